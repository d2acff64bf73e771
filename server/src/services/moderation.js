import { lockReviewWithText, lockUser } from '../database/locks.js';
import { createNotFoundError, RequestError } from '../errors.js';
import { hashText } from '../utils/hashText.js';
import { deleteUser } from './accountDeletion.js';
import { setNickname } from './accounts.js';
import { eraseReview } from './reviews.js';

/** Keeps a hash of the text, so that a retry of the original write cannot publish it again. */
export const removeReview = (database, reviewId) =>
  database.sequelize.transaction(async (transaction) => {
    const review = await lockReviewWithText(database, { id: reviewId }, transaction);
    if (!review) {
      return;
    }
    await review.update({ removedTextHash: hashText(review.text) }, { transaction });
    await eraseReview(database, review, transaction);
  });

const moderateReader = (database, userId, callback) =>
  database.sequelize.transaction(async (transaction) => {
    const user = await lockUser(database, userId, transaction);
    if (!user) {
      throw createNotFoundError('user', userId);
    }
    if (user.role === 'operator') {
      throw new RequestError(403, 'target_is_operator', `User "${userId}" is an operator`);
    }
    await callback(user, transaction);
  });

export const setReaderBanned = (database, userId, banned) =>
  moderateReader(database, userId, (user, transaction) => user.update({ banned }, { transaction }));

export const clearReaderNickname = (database, userId) =>
  moderateReader(database, userId, async (user, transaction) => {
    await setNickname(database, user, '', transaction);
    // The body of a queued push holds the nickname.
    await database.PushMessage.destroy({ where: { actorId: userId }, transaction });
  });

export const deleteReader = (database, userId) =>
  moderateReader(database, userId, (user, transaction) => deleteUser(database, user, transaction));
