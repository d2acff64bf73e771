import { getDisplayName } from '../utils/text.js';

const MIN_PUSH_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Returns the push for a like, or null if the review's author does not accept it. */
const buildPush = async (database, { actor, review }, transaction) => {
  const recipient = await database.User.findByPk(review.userId, { transaction });
  if (!recipient.notifyLikes || !recipient.pushToken) {
    return null;
  }
  const blockCount = await database.Block.count({
    where: { blockerId: recipient.id, blockedId: actor.id },
    transaction,
  });
  if (blockCount > 0) {
    return null;
  }

  const manga = await review.getManga({ transaction });
  return {
    recipientId: recipient.id,
    actorId: actor.id,
    reviewId: review.id,
    mangaId: manga.id,
    title: 'New like',
    body: `${getDisplayName(actor.nickname)} liked your review of ${manga.title}`,
  };
};

/**
 * Replaces the actor's notification for the review with a new one.
 * @returns The push to send after the commit, or null.
 */
export const createLikeNotification = async (database, { actor, review }, transaction) => {
  const where = { actorId: actor.id, reviewId: review.id };
  const previousNotification = await database.Notification.findOne({ where, transaction });
  await previousNotification?.destroy({ transaction });

  const lastPushedAt = previousNotification?.pushedAt;
  const wasPushedRecently = lastPushedAt && Date.now() - lastPushedAt < MIN_PUSH_INTERVAL_MS;
  const push = wasPushedRecently ? null : await buildPush(database, { actor, review }, transaction);

  await database.Notification.create(
    { ...where, recipientId: review.userId, pushedAt: push ? new Date() : lastPushedAt },
    { transaction },
  );
  return push;
};

/** Sends `push`. A failed push does not count towards the 24-hour interval. */
export const sendLikePush = async (database, pushSender, push) => {
  try {
    await pushSender.send(push);
  } catch (error) {
    const where = { actorId: push.actorId, reviewId: push.reviewId };
    await database.Notification.update({ pushedAt: null }, { where });
    throw error;
  }
};
