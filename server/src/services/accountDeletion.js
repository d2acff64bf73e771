import { Op } from 'sequelize';
import { lockRows, runUserTransaction } from '../database/locks.js';

/** Deletes a locked `user` and corrects the counters. Foreign keys cascade to the user's rows. */
export const deleteUser = async (database, user, transaction) => {
  const { Block, Like, Manga, Notification, ReadEntry, Report, Review } = database;
  const userId = user.id;

  const likes = await Like.findAll({ where: { userId }, raw: true, transaction });
  const likedReviewIds = likes.map((like) => like.reviewId);
  const reports = await Report.findAll({ where: { userId }, raw: true, transaction });
  const referencedReviewIds = [...likedReviewIds, ...reports.map((report) => report.reviewId)];
  await lockRows(Review, { [Op.or]: { userId, id: referencedReviewIds } }, transaction);
  // A review that was erased while this transaction waited for its lock has likeCount 0.
  await Review.decrement('likeCount', {
    where: { id: likedReviewIds, deleted: false },
    transaction,
  });

  const readEntries = await ReadEntry.findAll({ where: { userId }, raw: true, transaction });
  const readMangaIds = readEntries.map((readEntry) => readEntry.mangaId);
  await lockRows(Manga, { id: readMangaIds }, transaction);
  await Manga.decrement('readerCount', { where: { id: readMangaIds }, transaction });

  // These rows reference two users, and a cascade would lock them in no defined order.
  await lockRows(Notification, { [Op.or]: { recipientId: userId, actorId: userId } }, transaction);
  await lockRows(Block, { [Op.or]: { blockerId: userId, blockedId: userId } }, transaction);

  await user.destroy({ transaction });
};

export const deleteOwnAccount = (database, userId) =>
  runUserTransaction(database, userId, (user, transaction) =>
    deleteUser(database, user, transaction),
  );
