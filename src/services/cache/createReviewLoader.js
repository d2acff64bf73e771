import { chunk, difference } from 'es-toolkit';
import { mergeReviews, removeReviews } from '../../stores/cache/recordUpdates';
import { getWrittenMangaIds } from '../../stores/selectors';
import { logUnexpectedError } from '../api/ApiError';

const MAX_IDS_PER_REQUEST = 50;
const RETRY_DELAY_MS = 3000;

/** Reloads cached reviews by id, which updates their cards without changing any list's position. */
export const createReviewLoader = ({
  api,
  cacheStore,
  cacheWriter,
  pendingWritesStore,
  networkStore,
}) => {
  let isRunning = false;
  let isLoadingTexts = false;
  let retryTimer;

  const reloadBatch = (ids) =>
    cacheWriter.fetchAndMerge(
      () => api.GET('/reviews', { params: { query: { ids: ids.join(',') } } }),
      (cache, { data }) => {
        const returnedIds = data.items.map((review) => review.id);
        return removeReviews(mergeReviews(cache, data.items), difference(ids, returnedIds));
      },
    );

  const reloadReviews = (reviewIds) =>
    Promise.all(chunk(reviewIds, MAX_IDS_PER_REQUEST).map(reloadBatch)).catch(logUnexpectedError);

  const reloadCachedReviews = () => reloadReviews(Object.keys(cacheStore.getState().reviewsById));

  // A manga with a queued write is left out, because that write's response settles its reviews.
  const findIdsMissingText = () => {
    const { reviewsById, readEntriesByMangaId } = cacheStore.getState();
    const writtenMangaIds = getWrittenMangaIds(pendingWritesStore.getState().writes);
    return Object.values(reviewsById)
      .filter((review) => review.masked && review.mangaId in readEntriesByMangaId)
      .filter((review) => !writtenMangaIds.includes(review.mangaId))
      .map((review) => review.id);
  };

  const loadMissingTexts = async () => {
    const reviewIds = findIdsMissingText();
    if (reviewIds.length === 0 || isLoadingTexts || !networkStore.getState().isOnline) {
      return;
    }
    clearTimeout(retryTimer);
    isLoadingTexts = true;
    await reloadReviews(reviewIds);
    isLoadingTexts = false;
    if (isRunning) {
      retryTimer = setTimeout(loadMissingTexts, RETRY_DELAY_MS);
    }
  };

  /** Fetches the text of any masked review of a read title, until the returned function is called. */
  const watchMissingTexts = () => {
    isRunning = true;
    const stores = [cacheStore, pendingWritesStore, networkStore];
    const unsubscribers = stores.map((store) => store.subscribe(loadMissingTexts));
    return () => {
      isRunning = false;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      clearTimeout(retryTimer);
    };
  };

  return { reloadCachedReviews, watchMissingTexts };
};
