import { chunk, difference } from 'es-toolkit';
import { mergeReviews, removeReadEntries, removeReviews } from '../../stores/cache/recordUpdates';
import { getWrittenMangaIds } from '../../stores/selectors';
import { getRetryDelayMs } from '../../utils/getRetryDelayMs';
import { logUnexpectedError } from '../api/ApiError';

const MAX_IDS_PER_REQUEST = 50;

const mergeBatch = (cache, requestedIds, reviews) => {
  const returnedIds = reviews.map((review) => review.id);
  // A masked review shows that the server has no read entry for its manga.
  const unreadMangaIds = reviews.filter((review) => review.masked).map((review) => review.mangaId);
  const mergedCache = removeReadEntries(mergeReviews(cache, reviews), unreadMangaIds);
  return removeReviews(mergedCache, difference(requestedIds, returnedIds));
};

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
  let attemptCount = 0;
  let retryTimer;

  const reloadBatch = (ids) =>
    cacheWriter.fetchAndMerge(
      () => api.GET('/reviews', { params: { query: { ids: ids.join(',') } } }),
      (cache, { data }) => mergeBatch(cache, ids, data.items),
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
    if (reviewIds.length === 0) {
      attemptCount = 0;
      return;
    }
    if (isLoadingTexts || !networkStore.getState().isOnline) {
      return;
    }
    clearTimeout(retryTimer);
    isLoadingTexts = true;
    await reloadReviews(reviewIds);
    isLoadingTexts = false;
    attemptCount += 1;
    if (isRunning) {
      retryTimer = setTimeout(loadMissingTexts, getRetryDelayMs(attemptCount));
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
