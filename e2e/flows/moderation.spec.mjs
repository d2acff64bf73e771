import { expect, test } from '../support/fixtures.mjs';
import { openAdminSection } from '../support/navigation.mjs';

let app;

test.beforeEach(async ({ backend, openApp }) => {
  const manga = await backend.createManga();
  const spammer = await backend.createUser({ nickname: 'free4u' });
  const reader = await backend.createUser({ nickname: 'Kappa' });
  const spamReview = await backend.createReview({ user: spammer, manga, text: 'Visit my site.' });
  await backend.createReview({ user: reader, manga, text: 'The captain survives.' });
  await backend.callApi(reader, 'PUT', `/reports/${spamReview.id}`, { reason: 'spam' });
  app = await openApp(await backend.createUser({ role: 'operator' }));
  await openAdminSection(app, 'Moderation');
  await app.getCard('Kappa').waitFor();
});

const moderateSpammer = async (actionName) => {
  await app.pressButton('Options for the review by free4u');
  await app.confirmMenuItem(actionName);
};

test('a reported review comes before newer ones', async () => {
  const reportedBox = await app.getCard('Spam × 1').boundingBox();
  const newerBox = await app.getCard('Kappa').boundingBox();

  expect(reportedBox.y).toBeLessThan(newerBox.y);
});

test('Show reveals one review of an unread title', async () => {
  await app.getCard('free4u').getByRole('button', { name: 'Show' }).click();

  await expect(app.getText('Visit my site.')).toBeVisible();
  await expect(app.getText('The captain survives.')).toBeHidden();
});

test('search finds a review by its text', async () => {
  await app.fillSearch('captain');

  await expect(app.page.getByRole('article')).toHaveText([/Kappa/]);
});

test('Dismiss clears the reports', async () => {
  await app.pressButton('Dismiss');

  await expect(app.getByRole('tab', 'Moderation')).toBeVisible();
  await expect(app.getCard('Spam × 1')).toBeHidden();
});

test('a banned user is marked', async () => {
  await moderateSpammer('Ban user');

  await expect(app.getCard('free4u')).toContainText('Banned');
});

test('a ban can be lifted', async ({ backend }) => {
  await moderateSpammer('Ban user');

  await moderateSpammer('Unban user');

  expect(await backend.database.User.count({ where: { banned: true } })).toBe(0);
});

test('a cleared nickname shows as Nameless', async () => {
  await moderateSpammer('Clear nickname');

  await expect(app.getCard('Spam × 1')).toContainText('Nameless');
});

test("a deleted user's review disappears", async () => {
  await moderateSpammer('Delete user');

  await expect(app.page.getByRole('article')).toHaveText([/Kappa/]);
});
