import { serializeAccount } from '../serializers/account.js';
import { deleteOwnAccount } from '../services/accountDeletion.js';
import { createRecoveryCode, recoverAccount } from '../services/accountRecovery.js';
import { createAccount, updateAccount } from '../services/accounts.js';
import { countUnreadNotifications } from '../services/notifications.js';

export const addAccountRoutes = (router, { database }) => {
  router.post('/users', async (request, response) => {
    response.status(201).json(await createAccount(database));
  });

  router.get('/me', async ({ user }, response) => {
    const unreadCount = await countUnreadNotifications(database, user.id);
    response.json(serializeAccount(user, unreadCount));
  });

  router.put('/me', async ({ user, body }, response) => {
    const updatedUser = await updateAccount(database, user.id, body);
    const unreadCount = await countUnreadNotifications(database, user.id);
    response.json(serializeAccount(updatedUser, unreadCount));
  });

  router.delete('/me', async ({ user }, response) => {
    await deleteOwnAccount(database, user.id);
    response.status(204).end();
  });

  router.post('/me/recovery-code', async ({ user }, response) => {
    response.json({ recoveryCode: await createRecoveryCode(database, user.id) });
  });

  router.post('/account-recoveries', async ({ body }, response) => {
    response.json(await recoverAccount(database, body.recoveryCode));
  });
};
