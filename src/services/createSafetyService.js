import { BLOCK_LIST, FEED_LIST } from '../constants/lists';
import { removeReviews } from '../stores/cache/recordUpdates';
import { logUnexpectedError } from './api/ApiError';

export const createSafetyService = ({ api, account, cacheWriter, listLoader, reviewLoader }) => {
  const reloadUnreadCount = () => account.loadMe().catch(logUnexpectedError);

  const reportReview = (reviewId, reason) =>
    api.PUT('/reports/{reviewId}', { params: { path: { reviewId } }, body: { reason } });

  const blockAuthor = async (reviewId) => {
    await api.POST('/blocks', { body: { reviewId } });
    cacheWriter.applyConfirmedUpdate((cache) => removeReviews(cache, [reviewId]));
    // Only the server knows which other reviews have the same author.
    reviewLoader.reloadCachedReviews();
    reloadUnreadCount();
  };

  const removeBlock = async (blockId) => {
    await api.DELETE('/blocks/{id}', { params: { path: { id: blockId } } });
    listLoader.removeItem(BLOCK_LIST.key, blockId);
    listLoader.loadFirstPage(FEED_LIST);
    reloadUnreadCount();
  };

  return { reportReview, blockAuthor, removeBlock };
};
