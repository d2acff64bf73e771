import Screen from '../../components/layout/Screen';
import StackHeader from '../../components/layout/StackHeader';
import MangaPlaceholder from '../../components/states/MangaPlaceholder';
import { useMangaDetail } from '../../hooks/useMangaDetail';
import MangaDetailContent from './MangaDetailContent';
import { useMangaReviews } from './useMangaReviews';

const MangaDetailScreen = ({ route }) => {
  // Both requests start on mount, so the screen waits for one round trip at most.
  const detail = useMangaDetail(route.params.mangaId);
  const reviewList = useMangaReviews(route.params.mangaId);

  if (!detail.manga || !detail.isReadEntryKnown || detail.error?.code === 'manga_not_found') {
    return (
      <Screen>
        <StackHeader title={detail.manga?.title} />
        <MangaPlaceholder error={detail.error} onRetry={detail.reloadData} />
      </Screen>
    );
  }
  return <MangaDetailContent detail={detail} reviewList={reviewList} />;
};

export default MangaDetailScreen;
