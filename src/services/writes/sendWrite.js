import { prependToFeeds } from '../../stores/cache/listUpdates';
import {
  mergeReadEntries,
  mergeReviews,
  removeReadEntries,
} from '../../stores/cache/recordUpdates';
import { LIMITS } from '../api/generated/limits';

const sendLike = async (api, { reviewId, isLiked }) => {
  const method = isLiked ? 'put' : 'delete';
  const { data } = await api.request(method, '/likes/{reviewId}', {
    params: { path: { reviewId } },
  });
  return (cache) => mergeReviews(cache, [data]);
};

const findMaskedReviewIds = (cache, mangaId) =>
  Object.values(cache.reviewsById)
    .filter((review) => review.mangaId === mangaId && review.masked)
    .map((review) => review.id)
    .slice(0, LIMITS.maskedReviewIds);

const sendReadEntry = async (api, { manga, text }, currentCache) => {
  const { data } = await api.PUT('/read-entries/{mangaId}', {
    params: { path: { mangaId: manga.id } },
    body: { text, reviewIds: findMaskedReviewIds(currentCache, manga.id) },
  });
  const { readEntry, reviews } = data;
  return (cache) => {
    const mergedCache = mergeReviews(mergeReadEntries(cache, [readEntry]), reviews);
    return readEntry.review ? prependToFeeds(mergedCache, readEntry.review) : mergedCache;
  };
};

const sendRemoval = async (api, { manga }) => {
  await api.DELETE('/read-entries/{mangaId}', { params: { path: { mangaId: manga.id } } });
  return (cache) => removeReadEntries(cache, [manga.id]);
};

/** Sends one queued write and returns the cache update for its result. */
export const sendWrite = (api, write, currentCache) => {
  switch (write.type) {
    case 'setLike':
      return sendLike(api, write);
    case 'saveReadEntry':
      return sendReadEntry(api, write, currentCache);
    case 'deleteReadEntry':
      return sendRemoval(api, write);
    default:
      throw new Error(`write.type is not supported, received "${write.type}"`);
  }
};
