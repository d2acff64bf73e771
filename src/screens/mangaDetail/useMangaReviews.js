import { orderBy, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { defineMangaReviewList, FEED_LIST, READ_FEED_LIST } from '../../constants/lists';
import { usePagedList } from '../../hooks/usePagedList';
import { useReviews } from '../../hooks/useReviews';
import { useCacheStore } from '../../hooks/useStores';
import { getList } from '../../stores/cache/listUpdates';

const selectFeedReferences = (cache, mangaId) => {
  const references = [FEED_LIST, READ_FEED_LIST]
    .flatMap(({ key }) => getList(cache, key).items)
    .filter((reference) => reference.mangaId === mangaId && !reference.isOwn);
  const uniqueReferences = uniqBy(references, (reference) => reference.id);
  return orderBy(uniqueReferences, ['createdAt'], ['desc']);
};

/** Returns the list of other users' reviews. Until it loads, its items are those in the feeds. */
export const useMangaReviews = (mangaId) => {
  const list = usePagedList(useMemo(() => defineMangaReviewList(mangaId), [mangaId]));
  const feedReferences = useCacheStore((cache) => selectFeedReferences(cache, mangaId));
  const reviews = useReviews(list.pageCount > 0 ? list.items : feedReferences);
  return { ...list, items: reviews };
};
