import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import CoverTile from '../../components/manga/CoverTile';
import PagedList from '../../components/PagedList';
import GridSkeleton from '../../components/states/GridSkeleton';
import { useServices } from '../../hooks/useServices';
import { useCacheStore } from '../../hooks/useStores';
import { useTabReselect } from '../../hooks/useTabReselect';
import UnsentDraftNotices from './UnsentDraftNotices';

const REVIEWED_BADGE = { label: 'reviewed', icon: 'format-quote-close', color: 'accent' };
const WAITING_BADGE = { label: 'waiting', icon: 'clock-outline', color: 'warning' };

const getBadge = ({ review }) => {
  if (!review) {
    return undefined;
  }
  return review.isPending ? WAITING_BADGE : REVIEWED_BADGE;
};

const getMangaId = (entry) => entry.mangaId;

// The read list loads whole, so PagedList sees it as a single page.
const selectListState = (cache) => ({
  status: cache.hasReadListFailed ? 'failed' : 'loaded',
  pageCount: cache.isReadListComplete ? 1 : 0,
});

const ReadListGrid = ({ entries, emptyState }) => {
  const navigation = useNavigation();
  const { loadReadList } = useServices().readListLoader;
  const listState = useCacheStore(selectListState);
  const listRef = useTabReselect(loadReadList);

  const openManga = useCallback(
    (mangaId) => navigation.navigate('MangaDetail', { mangaId }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }) => <CoverTile mangaId={item.mangaId} badge={getBadge(item)} onPress={openManga} />,
    [openManga],
  );

  return (
    <PagedList
      isGrid
      ref={listRef}
      list={{ ...listState, items: entries, loadFirstPage: loadReadList }}
      keyExtractor={getMangaId}
      renderItem={renderItem}
      header={<UnsentDraftNotices />}
      skeleton={<GridSkeleton />}
      emptyState={emptyState}
    />
  );
};

export default ReadListGrid;
