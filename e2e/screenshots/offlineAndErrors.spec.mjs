import { failRequests, READER, respondWithError, test } from './fixtures.mjs';

test('offline with queued writes', async ({ openSampleApp, captureScreen }) => {
  const app = await openSampleApp(READER);
  await app.getCard('Vinland Saga').waitFor();
  await app.selectTab('Mine');
  await app.getButton('Mushishi').waitFor();
  await app.setOffline(true);
  await app.pressButton('Mushishi');
  await app.pressButton('Write a review');
  await app.fillField('Review', 'Ghost stories with no villain in them.');
  await app.pressButton('Send');
  await captureScreen('offline-detail', app.getText('Waiting to send'));
  await app.pressButton('Back');
  await captureScreen('offline-mine', app.getButton('Mushishi, waiting'));
  await app.selectTab('Public');
  await captureScreen('offline-public', app.getText('Waiting to send'));
  await app.getButton('Read it').first().click();
  await app.scrollBy(200);
  await captureScreen('offline-public-read-it', app.getText('Added to Mine'));
  await app.pressButton('Add');
  await captureScreen('offline-search', app.getText('Search needs a connection.'));
});

test('a first launch offline', async ({ openApp, captureScreen }) => {
  const app = await openApp(undefined, {
    beforeLaunch: (page) => page.route('**/api/**', (route) => route.abort()),
  });
  await captureScreen('offline-first-launch', app.getText("You're offline."));
});

test('a failed load', async ({ openSampleApp, captureScreen }) => {
  const app = await openSampleApp(READER, failRequests('**/api/**'));
  await captureScreen('error-public', app.getText("Couldn't load."));
  await app.selectTab('Settings');
  await captureScreen('error-settings', app.getText('Try again'));
});

test('a failed refresh', async ({ openSampleApp, captureScreen }) => {
  const app = await openSampleApp(READER);
  await app.getCard('Vinland Saga').waitFor();
  await app.page.route('**/api/reviews*', respondWithError);
  await app.selectTab('Public');
  await captureScreen('error-refresh', app.getText("Couldn't load. Pull to retry."));
});

test('a rejected token', async ({ openSampleApp, captureScreen }) => {
  const app = await openSampleApp({ ...READER, token: 'replaced-token' });
  await captureScreen('error-signed-out', app.getButton('Start fresh'));
});

test.describe(() => {
  test.use({ allowsConsoleProblems: true });

  test('a render error', async ({ openSampleApp, captureScreen }) => {
    const malformedPage = { items: [{ id: 'review', mangaId: 'manga' }] };
    const app = await openSampleApp(READER, {
      beforeLaunch: (page) =>
        page.route('**/api/reviews*', (route) => route.fulfill({ json: malformedPage })),
    });
    await captureScreen('error-render', app.getButton('Reload Atogaki'));
  });
});
