import { parsePageQuery } from '../database/paging.js';
import { serializePage } from '../serializers/page.js';
import { serializeReview } from '../serializers/review.js';
import { sendLikePush } from '../services/likeNotifications.js';
import { likeReview, unlikeReview } from '../services/likes.js';
import {
  findReviewsByIds,
  listAllReviews,
  listReadTitleReviews,
} from '../services/visibleReviews.js';

const findReviewPage = async (database, viewerId, query) => {
  if (query.ids) {
    return { items: await findReviewsByIds(database, viewerId, query.ids), nextCursor: null };
  }
  const listReviews = query.filter === 'read' ? listReadTitleReviews : listAllReviews;
  return listReviews(database, viewerId, parsePageQuery(query));
};

export const addReviewRoutes = (router, { database, pushSender, logger }) => {
  router.get('/reviews', async ({ user, query }, response) => {
    const page = await findReviewPage(database, user.id, query);
    response.json(serializePage(page, serializeReview));
  });

  router.put('/likes/:reviewId', async ({ user, params }, response) => {
    const { review, push } = await likeReview(database, user.id, params.reviewId);
    if (push) {
      // Not awaited: a slow or failed push must not affect the like.
      sendLikePush(database, pushSender, push).catch((error) => {
        logger.error({ err: error, reviewId: review.id }, 'Failed to send a push');
      });
    }
    response.json(serializeReview(review));
  });

  router.delete('/likes/:reviewId', async ({ user, params }, response) => {
    const review = await unlikeReview(database, user.id, params.reviewId);
    response.json(serializeReview(review));
  });
};
