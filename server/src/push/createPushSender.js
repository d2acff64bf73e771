import { deleteExpiredPushMessages } from '../services/pushMessages.js';
import { PUSH_CHANNEL } from './createPushListener.js';

/** Queues pushes in PostgreSQL and notifies the listener of every instance. */
export const createPushSender = (database) => ({
  send: async ({ recipientId, actorId, mangaId, title, body }) => {
    await database.sequelize.transaction(async (transaction) => {
      const message = { recipientId, actorId, mangaId, title, body };
      await database.PushMessage.create(message, { transaction });
      await database.sequelize.query('SELECT pg_notify($channel, $recipientId)', {
        bind: { channel: PUSH_CHANNEL, recipientId },
        transaction,
      });
    });
    await deleteExpiredPushMessages(database);
  },
});
