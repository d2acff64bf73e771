import { runUserTransaction } from '../database/locks.js';
import { findPage } from '../database/paging.js';
import { lockOtherUsersReview } from './reviews.js';

export const listBlocks = (database, userId, pageQuery) =>
  findPage(database.Block, pageQuery, { where: { blockerId: userId }, raw: true });

export const blockReviewAuthor = (database, userId, reviewId) =>
  runUserTransaction(database, userId, async (user, transaction) => {
    const review = await lockOtherUsersReview(database, userId, reviewId, transaction);
    const where = { blockerId: userId, blockedId: review.userId };
    const existingBlock = await database.Block.findOne({ where, transaction });
    if (existingBlock) {
      return existingBlock;
    }
    await database.PushMessage.destroy({
      where: { recipientId: userId, actorId: review.userId },
      transaction,
    });
    return database.Block.create({ ...where, nickname: review.authorNickname }, { transaction });
  });

export const deleteBlock = (database, userId, blockId) =>
  database.Block.destroy({ where: { id: blockId, blockerId: userId } });
