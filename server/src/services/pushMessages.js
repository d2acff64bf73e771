import { Op } from 'sequelize';

const MESSAGE_LIFETIME_MS = 3 * 24 * 60 * 60 * 1000;
const MAX_MESSAGES_PER_POLL = 50;

const getExpiryCutoff = () => new Date(Date.now() - MESSAGE_LIFETIME_MS);

// The tokenHash condition keeps messages from a poll whose token was replaced while it waited.
const findMessages = (database, user) =>
  database.PushMessage.findAll({
    where: { recipientId: user.id, createdAt: { [Op.gt]: getExpiryCutoff() } },
    include: { association: 'recipient', attributes: [], where: { tokenHash: user.tokenHash } },
    order: ['createdAt'],
    limit: MAX_MESSAGES_PER_POLL,
    raw: true,
  });

/** Returns the user's messages. With none queued, waits for one, for `timeoutMs` or for `signal`. */
export const pollPushMessages = async (database, pushListener, { user, timeoutMs, signal }) => {
  // Subscribing before the query catches a message that is queued between the two.
  const subscription = pushListener.subscribe(user.id, { timeoutMs, signal });
  try {
    const messages = await findMessages(database, user);
    if (messages.length > 0) {
      return messages;
    }
    const wasNotified = await subscription.result;
    return wasNotified ? await findMessages(database, user) : [];
  } finally {
    subscription.cancel();
  }
};

export const acknowledgePushMessage = (database, userId, messageId) =>
  database.PushMessage.destroy({ where: { id: messageId, recipientId: userId } });

// SKIP LOCKED prevents a deadlock with an account deletion that cascades to the same rows.
export const deleteExpiredPushMessages = (database) =>
  database.sequelize.query(
    `DELETE FROM push_messages WHERE id IN (
       SELECT id FROM push_messages WHERE created_at <= $cutoff FOR UPDATE SKIP LOCKED
     )`,
    { bind: { cutoff: getExpiryCutoff() } },
  );
