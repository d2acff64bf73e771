import { chunk, difference } from 'es-toolkit';
import { mergeReviews, removeReadEntries, removeReviews } from '../../stores/cache/recordUpdates';
import { logUnexpectedError } from '../api/ApiError';
import { LIMITS } from '../api/generated/limits';

const mergeBatch = (cache, requestedIds, reviews) => {
  const returnedIds = reviews.map((review) => review.id);
  // A masked review shows that the server has no read entry for its manga.
  const unreadMangaIds = reviews.filter((review) => review.masked).map((review) => review.mangaId);
  const mergedCache = removeReadEntries(mergeReviews(cache, reviews), unreadMangaIds);
  return removeReviews(mergedCache, difference(requestedIds, returnedIds));
};

/** Reloads cached reviews by id, which updates their cards without changing any list's position. */
export const createReviewLoader = ({ api, cacheStore, cacheWriter }) => {
  const reloadBatch = (ids) =>
    cacheWriter.fetchAndMerge(
      () => api.GET('/reviews', { params: { query: { ids: ids.join(',') } } }),
      (cache, { data }) => mergeBatch(cache, ids, data.items),
    );

  const reloadReviews = (reviewIds) =>
    Promise.all(chunk(reviewIds, LIMITS.reviewLookupIds).map(reloadBatch)).catch(
      logUnexpectedError,
    );

  const reloadCachedReviews = () => reloadReviews(Object.keys(cacheStore.getState().reviewsById));

  return { reloadReviews, reloadCachedReviews };
};
