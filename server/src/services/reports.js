import { lockRows, runUserTransaction } from '../database/locks.js';
import { lockOtherUsersReview } from './reviews.js';

export const reportReview = (database, userId, reviewId, reason) =>
  runUserTransaction(database, userId, async (user, transaction) => {
    await lockOtherUsersReview(database, userId, reviewId, transaction);
    await database.Report.upsert({ reviewId, userId, reason }, { transaction });
  });

export const dismissReports = (database, reviewId) =>
  database.sequelize.transaction(async (transaction) => {
    await lockRows(database.Review, { id: reviewId }, transaction);
    await database.Report.destroy({ where: { reviewId }, transaction });
  });

export const countReportedReviews = (database) =>
  database.Report.count({ distinct: true, col: 'reviewId' });
