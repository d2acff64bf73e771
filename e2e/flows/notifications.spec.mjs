import { expect, test } from '../support/fixtures.mjs';

const arrangeReview = async (backend) => {
  const author = await backend.createUser();
  const liker = await backend.createUser({ nickname: 'Kappa' });
  const review = await backend.createReview({ user: author });
  return {
    author,
    review,
    likeReview: () => backend.callApi(liker, 'PUT', `/likes/${review.id}`),
    fetchAccount: () => backend.callApi(author, 'GET', '/me'),
  };
};

const waitForPushToken = (fetchAccount) =>
  expect.poll(fetchAccount).toMatchObject({ pushToken: expect.any(String) });

const moveToBackground = (app) =>
  app.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

const runBackgroundTask = (app) =>
  app.page.evaluate(async () => {
    await window.operatingSystem.runBackgroundTask();
    return window.operatingSystem.notifications;
  });

test('a notification from the background task opens its manga', async ({ backend, openApp }) => {
  const { author, likeReview, fetchAccount } = await arrangeReview(backend);
  const app = await openApp(author);
  await waitForPushToken(fetchAccount);
  await moveToBackground(app);
  await likeReview();
  await expect
    .poll(() => runBackgroundTask(app))
    .toMatchObject([{ body: 'Kappa liked your review of Vinland Saga' }]);

  await app.page.evaluate(() => window.operatingSystem.pressNotification(0));

  await expect(app.getButton('Edit')).toBeVisible();
});

test('seeing a notification clears the unread count', async ({ backend, openApp }) => {
  const { author, likeReview } = await arrangeReview(backend);
  await likeReview();
  const app = await openApp(author);

  await app.pressButton('Notifications, 1 unread');
  await expect.poll(() => backend.database.Notification.count({ where: { read: true } })).toBe(1);
  await app.pressButton('Back');

  await expect(app.getButton('Notifications')).toBeVisible();
});

test('a notification in the list opens its manga', async ({ backend, openApp }) => {
  const { author, likeReview } = await arrangeReview(backend);
  await likeReview();
  const app = await openApp(author);
  await app.pressButton(/^Notifications/);

  await app.getByRole('link', /^Kappa liked/).click();

  await expect(app.getText(/· 1 like$/)).toBeVisible();
});

test('the notification of a deleted review says "review removed"', async ({ backend, openApp }) => {
  const { author, review, likeReview } = await arrangeReview(backend);
  await likeReview();
  await backend.callApi(author, 'DELETE', `/read-entries/${review.mangaId}`);
  const app = await openApp(author);

  await app.pressButton(/^Notifications/);

  await expect(app.getText(/review removed/)).toBeVisible();
});

test('the Settings toggle turns pushes off', async ({ backend, openApp }) => {
  const { author, fetchAccount } = await arrangeReview(backend);
  const app = await openApp(author);
  await app.selectTab('Settings');

  await app.getByRole('switch', 'Tell me about likes').click();

  await expect.poll(fetchAccount).toMatchObject({ notifyLikes: false });
});

test('revoking the permission clears the push token', async ({ backend, openApp }) => {
  const { author, fetchAccount } = await arrangeReview(backend);
  const app = await openApp(author);
  await waitForPushToken(fetchAccount);

  await app.page.evaluate(() => window.operatingSystem.setNotificationPermission(false));

  await expect.poll(fetchAccount).toMatchObject({ pushToken: null });
});

test('the toggle turns on after permission is granted in system settings', async ({
  backend,
  openApp,
}) => {
  const app = await openApp(await backend.createUser());
  await app.selectTab('Settings');
  await app.page.evaluate(() => window.operatingSystem.setNotificationPermission(false));

  await app.getText('Open settings').click();

  await expect(app.getByRole('switch', 'Tell me about likes')).toBeChecked();
});
