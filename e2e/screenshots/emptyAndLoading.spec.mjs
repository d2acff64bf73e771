import { stallRequests, test } from './fixtures.mjs';

test('the first launch', async ({ openSampleApp, captureScreen }) => {
  const app = await openSampleApp();
  await captureScreen('empty-first-launch', app.getButton('Agree and continue'));
  await app.getByRole('link', /community rules/).click();
  await captureScreen('settings-rules', app.getText('Community rules'));
});

test('signing up', async ({ openApp, captureScreen }) => {
  const app = await openApp(undefined, stallRequests('**/api/users'));
  await captureScreen('loading-signup', app.getText('Atogaki'));
});

test('empty screens', async ({ openApp, backend, captureScreen }) => {
  const app = await openApp(await backend.createUser({ role: 'operator' }));
  await captureScreen('empty-public', app.getText('No reviews yet.'));
  await app.pressButton('Notifications');
  await captureScreen('empty-notifications', app.getText('No likes yet.'));
  await app.pressButton('Back');
  await app.selectTab('Mine');
  await captureScreen('empty-mine', app.getText("Add a manga you've read"));
  await app.pressButton('Add a manga');
  await captureScreen('empty-search', app.getText('The catalog is empty.'));
  await app.pressButton('Close');
  await app.selectTab('Settings');
  await captureScreen('empty-settings', app.getText(/^No requests yet/));
  await app.pressButton('Blocked readers');
  await captureScreen('empty-blocked-readers', app.getText("You haven't blocked anyone."));
  await app.pressButton('Back');
  await app.pressButton('Admin');
  await captureScreen('empty-admin-requests', app.getText('No requests waiting.'));
  await app.selectTab('Moderation');
  await captureScreen('empty-admin-moderation', app.getText('No reviews yet.'));
  await app.selectTab('Catalog');
  await captureScreen('empty-admin-catalog', app.getText('The catalog is empty.'));
});

test('the read filter with no titles', async ({ openSampleApp, backend, captureScreen }) => {
  const app = await openSampleApp(await backend.createUser());
  await app.selectTab("Titles I've read");
  await captureScreen('empty-public-read-filter', app.getText('Nothing to read here yet.'));
});

test('loading screens', async ({ openApp, backend, captureScreen }) => {
  const app = await openApp(await backend.createUser(), stallRequests('**/api/**'));
  const skeleton = app.getByRole('progressbar', 'Loading');
  await captureScreen('loading-public', skeleton);
  await app.selectTab('Mine');
  await captureScreen('loading-mine', skeleton);
  // The stalled requests time out after 10 seconds.
  await app.page.reload();
  await app.pressButton('Notifications');
  await captureScreen('loading-notifications', skeleton);
  await app.pressButton('Back');
  await app.selectTab('Settings');
  await captureScreen('loading-settings', skeleton);
});
