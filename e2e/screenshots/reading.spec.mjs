import { READER, test } from './fixtures.mjs';

test('the feed and its sheets', async ({ openSampleApp, captureScreen }) => {
  const app = await openSampleApp(READER);
  await captureScreen('reading-public', app.getCard('Vinland Saga'));
  await app.getButton('Options for the review by Kappa').first().click();
  await captureScreen('sheet-review-menu', app.getText('Report this review'));
  await app.pressButton('Report this review');
  await app.getByRole('radio', 'Spoils a different manga').click();
  await captureScreen('sheet-report', app.getText("What's wrong?"));
  await app.pressButton('Send report');
  await app.getButton('Options for the review by Kappa').first().click();
  await app.pressButton('Block Kappa');
  await captureScreen('sheet-block', app.getText('Block Kappa?'));
  await app.pressButton('Block');
  await app.selectTab('Settings');
  await app.pressButton('Blocked readers');
  await captureScreen('settings-blocked-readers', app.getButton('Unblock Kappa'));
});

test('a reviewed manga', async ({ openSampleApp, captureScreen }) => {
  const app = await openSampleApp(READER);
  await app.selectTab('Mine');
  await app.pressButton(/^Frieren/);
  await captureScreen('reading-detail-reviewed', app.getCard('grandmother'));
  await app.pressButton('Manga options');
  await app.pressButton('Remove from my list');
  await captureScreen('sheet-remove', app.getText('Remove from your list?'));
});

test('an unread manga', async ({ openSampleApp, captureScreen }) => {
  const app = await openSampleApp(READER);
  await app.getCard('Vinland Saga').waitFor();
  await app.scrollBy(600);
  await app
    .getByRole('link', /^Golden Kamuy/)
    .first()
    .click();
  await captureScreen('reading-detail-unread', app.getText('3 readers'));
  await app.pressButton('Read it');
  await captureScreen('reading-detail-read', app.getText('Added to Mine'));
});

test('Mine and its filters', async ({ openSampleApp, captureScreen }) => {
  const app = await openSampleApp(READER);
  await app.selectTab('Mine');
  await captureScreen('reading-mine', app.getButton(/^Frieren/));
  await app.pressButton('Search my list');
  await app.fillSearch('blue');
  await captureScreen('reading-mine-filtered', app.getText('All 2'));
  await app.fillSearch('zzz');
  await captureScreen('empty-mine-no-match', app.getText('No titles match.'));
});

test('notifications', async ({ openSampleApp, backend, captureScreen }) => {
  const manga = await backend.database.Manga.findOne({ where: { title: 'Monster' } });
  await backend.createReadEntry({ user: READER, manga, text: '' });
  const app = await openSampleApp(READER);
  await app.pressButton(/^Notifications/);
  await captureScreen('settings-notifications', app.getText('Earlier'));
});
