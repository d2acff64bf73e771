import { OPERATOR, READER, test } from './fixtures.mjs';

test('Settings', async ({ openSampleApp, backend, captureScreen }) => {
  const requestTitle = (title) => backend.callApi(OPERATOR, 'POST', '/title-requests', { title });
  const rejectedRequest = await requestTitle('One Peace');
  const approvedRequest = await requestTitle('Akira');
  await requestTitle('Kingdom');
  await backend.callApi(OPERATOR, 'POST', `/admin/title-requests/${rejectedRequest.id}/reject`);
  await backend.callApi(OPERATOR, 'POST', `/admin/title-requests/${approvedRequest.id}/approve`, {
    title: 'Akira',
    author: 'Katsuhiro Otomo',
  });

  const app = await openSampleApp(OPERATOR);
  await app.selectTab('Settings');
  await captureScreen('settings', app.getText('approved'));
  await app.page.evaluate(() => window.operatingSystem.setNotificationPermission(false));
  await captureScreen('settings-permission-denied', app.getText('Open settings'));
  await app.scrollBy(2000);
  await captureScreen('settings-scrolled', app.getButton('Delete my account'));
  await app.pressButton('Delete my account');
  await captureScreen('sheet-delete-account', app.getText('Delete your account?'));
});

test('moving to a new phone', async ({ openSampleApp, captureScreen }) => {
  const app = await openSampleApp(READER);
  await app.selectTab('Settings');
  await app.pressButton('Move to a new phone');
  await captureScreen('settings-move', app.getButton('Make a code'));
  await app.pressButton('Make a code');
  await captureScreen('settings-move-code', app.getButton('Copy code'));
  await app.fillField('Recovery code', '7KQ2-M9XD-4TRB-H6WC');
  await app.pressButton('Restore my account');
  await captureScreen('sheet-restore-warning', app.getText('Restore on this phone?'));
});

test('Admin', async ({ openSampleApp, captureScreen }) => {
  const app = await openSampleApp(OPERATOR);
  await app.selectTab('Settings');
  await app.pressButton(/^Admin/);
  await captureScreen('admin-requests', app.getCard('Hirayasumi'));
  await app.getButton('Approve').first().click();
  await app.fillField('Other titles and keywords', 'ひらやすみ');
  await app.scrollBy(-1000);
  await captureScreen('admin-manga-form', app.getText('Add to catalog'));
  await app.pressButton('Back');
  await app.pressButton('Discard');
  await app.selectTab(/^Moderation/);
  await captureScreen('admin-moderation', app.getText('Spam × 3'));
  await app.pressButton('Options for the review by free4u');
  await captureScreen('admin-moderation-menu', app.getButton('Delete user'));
  await app.pressButton('Cancel');
  await app.selectTab('Catalog');
  await captureScreen('admin-catalog', app.getButton(/^Monster/));
  await app.pressButton(/^Monster/);
  await app.fillField('Cover URL', 'covers/monster.jpg');
  await app.scrollBy(1000);
  await captureScreen('admin-manga-edit', app.getText(/starts with https/));
});
