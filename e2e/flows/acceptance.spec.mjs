import { expect, test } from '../support/fixtures.mjs';
import {
  openAdminSection,
  openCompose,
  openMangaFromFeed,
  refreshFeed,
  searchCatalog,
} from '../support/navigation.mjs';

const SPOILER = 'The captain survives.';
const MASK = 'Hidden to avoid spoilers';

test('Acceptance check 1: spoiler masking in the feed', async ({ backend, openApp }) => {
  await backend.createReview({ text: SPOILER });
  const responses = [];
  const recordResponses = (page) => page.on('response', (response) => responses.push(response));

  const app = await openApp(await backend.createUser(), { beforeLaunch: recordResponses });

  await expect(app.getCard(MASK).getByRole('button', { name: 'Read it' })).toBeVisible();
  const apiResponses = responses.filter((response) => response.url().includes('/api/'));
  const receivedText = (await Promise.all(apiResponses.map((response) => response.text()))).join();
  expect(receivedText).toContain('"masked":true');
  expect(receivedText).not.toContain(SPOILER);
});

test('Acceptance check 2: Read it reveals text', async ({ backend, openApp }) => {
  await backend.createReview({ text: SPOILER });
  const app = await openApp(await backend.createUser());

  await app.pressButton('Read it');

  await expect(app.getText(SPOILER)).toBeVisible();
  await app.selectTab('Mine');
  await app.pressButton('Vinland Saga');
  await expect(app.getText('2 readers')).toBeVisible();
});

test('Acceptance check 3: add without text', async ({ backend, openApp }) => {
  const manga = await backend.createManga();
  const app = await openApp();
  await app.pressButton('Agree and continue');

  await openCompose(app, manga);
  await app.pressButton('Send');

  await expect(app.getText('1 reader')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getText('No reviews yet.')).toBeVisible();
  await app.selectTab('Mine');
  await expect(app.getButton('Vinland Saga')).not.toContainText('reviewed');
  expect(await backend.database.Review.count()).toBe(0);
});

test('Acceptance check 4: placeholder name', async ({ backend, openApp }) => {
  const manga = await backend.createManga();
  const app = await openApp(await backend.createUser());

  await openCompose(app, manga);
  await app.fillField('Review', SPOILER);
  await app.pressButton('Send');
  await app.getButton('Edit').waitFor();
  await app.pressButton('Back');

  await expect(app.getCard(SPOILER)).toContainText('Nameless');
});

test('Acceptance check 5: nickname change propagates', async ({ backend, openApp }) => {
  const user = await backend.createUser();
  await backend.createReview({ user });
  await backend.createReview({ user, manga: await backend.createManga({ title: 'Planetes' }) });
  const app = await openApp(user);

  await app.selectTab('Settings');
  await app.fillField('Nickname', 'Kappa');
  await app.pressButton('Save');
  await app.selectTab('Public');

  await expect(app.getCard('Kappa')).toHaveCount(2);
  const otherApp = await openApp(await backend.createUser());
  await expect(otherApp.getCard('Kappa')).toHaveCount(2);
});

test('Acceptance check 6: edit a review', async ({ backend, openApp }) => {
  const user = await backend.createUser();
  await backend.createReview({ user, text: 'First version.' });
  const app = await openApp(user);

  await openMangaFromFeed(app, 'Vinland Saga');
  await app.pressButton('Edit');
  await expect(app.getByRole('textbox', 'Review')).toHaveValue('First version.');
  await app.fillField('Review', 'Second version.');
  await app.pressButton('Send');

  await expect(app.getText(/· edited/)).toBeVisible();
  await expect(app.getText('Second version.')).toBeVisible();
  expect(await backend.database.Review.count()).toBe(1);
});

test('Acceptance check 7: like and notify', async ({ backend, openApp }) => {
  const manga = await backend.createManga();
  const author = await backend.createUser();
  const liker = await backend.createUser({ nickname: 'Kappa' });
  await backend.createReview({ user: author, manga });
  await backend.createReadEntry({ user: liker, manga });
  const authorApp = await openApp(author);
  await expect
    .poll(async () => (await backend.callApi(author, 'GET', '/me')).pushToken)
    .not.toBeNull();
  const likerApp = await openApp(liker);

  await likerApp.pressButton('Like, 0 likes');

  const pushBody = 'Kappa liked your review of Vinland Saga';
  await expect(authorApp.page.getByRole('alert')).toContainText(pushBody);
  await expect(likerApp.getButton('Unlike, 1 like')).toBeVisible();
  await authorApp.pressButton('Notifications, 1 unread');
  await expect(authorApp.getByRole('link', new RegExp(pushBody))).toBeVisible();
});

test('Acceptance check 8: no self-like', async ({ backend, openApp }) => {
  const user = await backend.createUser();
  await backend.createReview({ user, text: SPOILER });

  const app = await openApp(user);

  await expect(app.getCard(SPOILER)).toBeVisible();
  await expect(app.getButton(/like/i)).toHaveCount(0);
});

test('Acceptance check 9: missing title request', async ({ backend, openApp }) => {
  const app = await openApp(await backend.createUser());
  await searchCatalog(app, 'hiraya');

  await app.pressButton('Request this title');
  await app.fillField('Title', 'Hirayasumi');
  await app.pressButton('Submit');

  await expect(app.getText('Request sent')).toBeVisible();
  await app.pressButton('Close');
  await app.selectTab('Settings');
  await expect(app.page.getByLabel('Hirayasumi, pending')).toBeVisible();
});

test('Acceptance check 10: offline queue', async ({ backend, openApp }) => {
  await backend.createReview({ text: SPOILER });
  const user = await backend.createUser();
  const app = await openApp(user);
  await app.getCard(MASK).waitFor();
  await app.setOffline(true);

  await app.pressButton('Read it');

  await expect(app.getCard('Marked as read')).toBeVisible();
  await app.selectTab('Mine');
  await expect(app.getButton('Vinland Saga')).toBeVisible();
  await app.selectTab('Public');

  await app.setOffline(false);

  await expect(app.getText(SPOILER)).toBeVisible();
  expect(await backend.database.ReadEntry.count({ where: { userId: user.id } })).toBe(1);
});

test('Acceptance check 11: moderation', async ({ backend, openApp }) => {
  await backend.createReview({ text: 'Abusive text.' });
  const readerApp = await openApp(await backend.createUser());
  await readerApp.getCard(MASK).waitFor();
  const operatorApp = await openApp(await backend.createUser({ role: 'operator' }));
  await openAdminSection(operatorApp, 'Moderation');

  await operatorApp.pressButton('Options for the review by Nameless');
  await operatorApp.confirmMenuItem('Delete review');
  await operatorApp.getText('Review deleted').waitFor();
  await refreshFeed(readerApp);

  await expect(readerApp.getText('No reviews yet.')).toBeVisible();
});
