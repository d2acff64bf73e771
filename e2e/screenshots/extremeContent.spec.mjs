import { test } from './fixtures.mjs';

const LONG_TITLE =
  'I Was Reincarnated as the Seventh Son of a Minor Lord and Only Wanted a Quiet Life, but '
    .repeat(3)
    .slice(0, 250);
const LONG_REVIEW = 'The second half changes how every early chapter reads. '
  .repeat(19)
  .slice(0, 1000);
const LINE_BREAK_REVIEW = `Wait for it${'\n'.repeat(300)}there.`;
const EMOJI_NICKNAME = '🍙'.repeat(20);
const COVER_URL = 'https://covers.example/cover.png';
const BROKEN_COVER_URL = 'https://covers.example/missing.png';

const serveCovers = async (page) => {
  await page.route(COVER_URL, (route) => route.fulfill({ path: 'e2e/screenshots/cover.jpg' }));
  await page.route(BROKEN_COVER_URL, (route) => route.fulfill({ status: 404 }));
};

test('extreme content', async ({ openApp, backend, captureScreen }) => {
  const viewer = await backend.createUser({ nickname: EMOJI_NICKNAME });
  const author = await backend.createUser({ nickname: EMOJI_NICKNAME });
  const reviewsByManga = [
    [{ title: 'よつばと!', author: '', coverUrl: COVER_URL }, LINE_BREAK_REVIEW],
    [{ title: LONG_TITLE, coverUrl: BROKEN_COVER_URL }, LONG_REVIEW],
  ];
  for (const [fields, text] of reviewsByManga) {
    const manga = await backend.createManga(fields);
    await backend.createReview({ user: author, manga, text });
    await backend.createReadEntry({ user: viewer, manga });
  }
  await backend.database.Review.update({ likeCount: 12_345, editedAt: new Date() }, { where: {} });

  const app = await openApp(viewer, { beforeLaunch: serveCovers });
  await captureScreen('extreme-public', app.getButton('More'));
  await app.getByRole('link', /^I Was Reincarnated/).click();
  await captureScreen('extreme-detail', app.getText('2 readers'));
  await app.scrollBy(600);
  await app.pressButton('More');
  await app.scrollBy(2000);
  await captureScreen('extreme-detail-expanded', app.getButton('Less'));
  await app.pressButton('Back');
  await app.selectTab('Settings');
  await captureScreen('extreme-settings', app.getText('20/20'));
  await app.selectTab('Mine');
  await captureScreen('extreme-mine', app.getButton('よつばと!'));
  await app.pressButton('よつばと!');
  await captureScreen('extreme-detail-no-author', app.getText('2 readers'));
});
