import { parsePageQuery } from '../database/paging.js';
import { serializeNotification } from '../serializers/notification.js';
import { serializePage } from '../serializers/page.js';
import { serializePushMessage } from '../serializers/pushMessage.js';
import { listNotifications, markNotificationsRead } from '../services/notifications.js';
import { acknowledgePushMessage, pollPushMessages } from '../services/pushMessages.js';

export const addNotificationRoutes = (router, { database, pushListener }) => {
  router.get('/notifications', async ({ user, query }, response) => {
    const page = await listNotifications(database, user.id, parsePageQuery(query));
    response.json(serializePage(page, serializeNotification));
  });

  router.put('/notifications/read', async ({ user, body }, response) => {
    await markNotificationsRead(database, user.id, body.ids);
    response.status(204).end();
  });

  router.get('/push-messages', async ({ user, query }, response) => {
    const disconnectController = new AbortController();
    response.on('close', () => disconnectController.abort());
    const messages = await pollPushMessages(database, pushListener, {
      user,
      timeoutMs: query.waitSeconds * 1000,
      signal: disconnectController.signal,
    });
    response.json({ items: messages.map(serializePushMessage) });
  });

  router.delete('/push-messages/:id', async ({ user, params }, response) => {
    await acknowledgePushMessage(database, user.id, params.id);
    response.status(204).end();
  });
};
