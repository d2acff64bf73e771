// Transactions avoid deadlocks by locking in one order: user, reviews, manga, and by id within a
// table. NO KEY UPDATE does not conflict with foreign key checks on the row; UPDATE would deadlock.
// A review's lock also guards its likes and reports.
import { Transaction } from 'sequelize';
import { createNotFoundError, createUnauthorizedError } from '../errors.js';

const lock = Transaction.LOCK.NO_KEY_UPDATE;

export const lockUser = (database, userId, transaction) =>
  database.User.findByPk(userId, { lock, transaction });

/** Runs `callback(user, transaction)` under the user's row lock, which serializes their writes. */
export const runUserTransaction = (database, userId, callback) =>
  database.sequelize.transaction(async (transaction) => {
    const user = await lockUser(database, userId, transaction);
    if (!user) {
      throw createUnauthorizedError();
    }
    return callback(user, transaction);
  });

/** Locks and returns the review without its text. Throws a 404 if it is absent or deleted. */
export const lockLiveReview = (database, reviewId, transaction) =>
  database.Review.findOne({
    where: { id: reviewId, deleted: false },
    rejectOnEmpty: createNotFoundError('review', reviewId),
    lock,
    transaction,
  });

/** Locks and returns the live review that matches `where`, with its text, or null. */
export const lockReviewWithText = (database, where, transaction) =>
  database.Review.unscoped().findOne({ where: { ...where, deleted: false }, lock, transaction });

/** Locks the rows that match `where` in id order and returns their ids. */
export const lockRows = async (model, where, transaction) => {
  const rows = await model.findAll({
    attributes: ['id'],
    where,
    order: ['id'],
    raw: true,
    lock,
    transaction,
  });
  return rows.map((row) => row.id);
};
