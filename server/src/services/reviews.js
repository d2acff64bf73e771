import { lockLiveReview, lockReviewWithText } from '../database/locks.js';
import { RequestError } from '../errors.js';
import { hashText } from '../utils/hashText.js';

/** Locks a live review for a like, report or block. Throws a 403 if `userId` is its author. */
export const lockOtherUsersReview = async (database, userId, reviewId, transaction) => {
  const review = await lockLiveReview(database, reviewId, transaction);
  if (review.userId === userId) {
    throw new RequestError(403, 'own_review', `Review "${reviewId}" is the caller's own`);
  }
  return review;
};

/** Erases a locked `review`. The row remains so that its notifications can report the removal. */
export const eraseReview = async (database, review, transaction) => {
  const where = { reviewId: review.id };
  await database.Like.destroy({ where, transaction });
  await database.Report.destroy({ where, transaction });
  await review.update(
    { deleted: true, text: null, authorNickname: '', likeCount: 0 },
    { transaction },
  );
};

const assertNotRemovedByOperator = async (database, { userId, mangaId, text }, transaction) => {
  const removedCount = await database.Review.count({
    where: { userId, mangaId, removedTextHash: hashText(text) },
    transaction,
  });
  if (removedCount > 0) {
    const message = `An operator removed this text from manga "${mangaId}"`;
    throw new RequestError(409, 'review_removed', message);
  }
};

/**
 * Creates, edits or, for empty `text`, erases the review of a locked `user`.
 * @returns {Promise<boolean>} Whether the review changed.
 */
export const setReviewText = async (database, { user, mangaId, text }, transaction) => {
  const userId = user.id;
  const review = await lockReviewWithText(database, { userId, mangaId }, transaction);
  const currentText = review?.text ?? '';
  if (text === currentText) {
    return false;
  }
  if (text === '') {
    await eraseReview(database, review, transaction);
    return true;
  }

  await assertNotRemovedByOperator(database, { userId, mangaId, text }, transaction);
  if (review) {
    await review.update({ text, editedAt: new Date() }, { transaction });
  } else {
    const authorNickname = user.nickname;
    await database.Review.create({ userId, mangaId, text, authorNickname }, { transaction });
  }
  return true;
};
