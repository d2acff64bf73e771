import { runUserTransaction } from '../database/locks.js';
import { createLikeNotification } from './likeNotifications.js';
import { lockOtherUsersReview } from './reviews.js';
import { getVisibleReview } from './visibleReviews.js';

/** Returns the review, and the push to send after the commit or null. */
export const likeReview = (database, userId, reviewId) =>
  runUserTransaction(database, userId, async (user, transaction) => {
    const review = await lockOtherUsersReview(database, userId, reviewId, transaction);
    const like = { userId, reviewId };
    const isNewLike = (await database.Like.count({ where: like, transaction })) === 0;

    let push = null;
    if (isNewLike) {
      await database.Like.create(like, { transaction });
      await review.increment('likeCount', { returning: false, transaction });
      push = await createLikeNotification(database, { actor: user, review }, transaction);
    }
    return { review: await getVisibleReview(database, userId, reviewId, transaction), push };
  });

export const unlikeReview = (database, userId, reviewId) =>
  runUserTransaction(database, userId, async (user, transaction) => {
    const review = await lockOtherUsersReview(database, userId, reviewId, transaction);
    const deletedCount = await database.Like.destroy({ where: { userId, reviewId }, transaction });
    if (deletedCount > 0) {
      await review.decrement('likeCount', { returning: false, transaction });
    }
    return getVisibleReview(database, userId, reviewId, transaction);
  });
