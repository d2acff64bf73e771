import Screen from '../../components/layout/Screen';
import StackHeader from '../../components/layout/StackHeader';
import MangaPlaceholder from '../../components/states/MangaPlaceholder';
import { useMangaDetail } from '../../hooks/useMangaDetail';
import { useHasDraft } from '../../hooks/useStores';
import ReviewEditor from './ReviewEditor';

const ComposeScreen = ({ navigation, route }) => {
  const { mangaId } = route.params;
  const { manga, readEntry, isReadEntryKnown, error, reloadData } = useMangaDetail(mangaId);
  const hasDraft = useHasDraft(mangaId);

  // Replaces the finished flow, so that Back from Manga Detail returns to where the flow began.
  const openMangaDetail = () => {
    const earlierRoutes = navigation
      .getState()
      .routes.filter(({ name }) => name !== 'Search' && name !== 'Compose');
    const startedFromDetail = earlierRoutes.at(-1).params?.mangaId === mangaId;
    const routes = startedFromDetail
      ? earlierRoutes
      : [...earlierRoutes, { name: 'MangaDetail', params: { mangaId } }];
    navigation.reset({ index: routes.length - 1, routes });
  };

  // An empty editor over a review that has not loaded would overwrite that review.
  if (!isReadEntryKnown && !hasDraft && !readEntry?.review) {
    return (
      <Screen>
        <StackHeader title="Your review" />
        <MangaPlaceholder error={error} onRetry={reloadData} />
      </Screen>
    );
  }
  return <ReviewEditor manga={manga} readEntry={readEntry} onSent={openMangaDetail} />;
};

export default ComposeScreen;
