import { getWrittenMangaIds } from '../../stores/selectors';
import { getRetryDelayMs } from '../../utils/getRetryDelayMs';

// A manga with a queued write is left out, because that write's response updates its reviews.
const findIdsMissingText = ({ reviewsById, readEntriesByMangaId }, writes) => {
  const writtenMangaIds = getWrittenMangaIds(writes);
  return Object.values(reviewsById)
    .filter((review) => review.masked && review.mangaId in readEntriesByMangaId)
    .filter((review) => !writtenMangaIds.includes(review.mangaId))
    .map((review) => review.id);
};

/** Fetches the text of any masked review of a read title, until the returned function is called. */
export const watchMissingTexts = ({
  cacheStore,
  pendingWritesStore,
  networkStore,
  reviewLoader,
}) => {
  let isStopped = false;
  let isLoading = false;
  let attemptCount = 0;
  let retryTimer;

  const loadMissingTexts = async () => {
    const reviewIds = findIdsMissingText(
      cacheStore.getState(),
      pendingWritesStore.getState().writes,
    );
    if (reviewIds.length === 0) {
      attemptCount = 0;
      return;
    }
    if (isLoading || !networkStore.getState().isOnline) {
      return;
    }
    clearTimeout(retryTimer);
    isLoading = true;
    await reviewLoader.reloadReviews(reviewIds);
    isLoading = false;
    attemptCount += 1;
    if (!isStopped) {
      retryTimer = setTimeout(loadMissingTexts, getRetryDelayMs(attemptCount));
    }
  };

  const stores = [cacheStore, pendingWritesStore, networkStore];
  const unsubscribers = stores.map((store) => store.subscribe(loadMissingTexts));
  return () => {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearTimeout(retryTimer);
  };
};
