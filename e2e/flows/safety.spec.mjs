import { expect, test } from '../support/fixtures.mjs';
import { openSettingsItem } from '../support/navigation.mjs';

test('a masked review can be reported', async ({ backend, openApp }) => {
  const review = await backend.createReview();
  const app = await openApp(await backend.createUser());

  await app.pressButton(/^Options for the review/);
  await app.pressButton('Report this review');
  await app.getByRole('radio', 'Spoiler or abuse in the nickname').click();
  await app.pressButton('Send report');

  await expect
    .poll(() => backend.database.Report.findAll({ raw: true }))
    .toMatchObject([{ reviewId: review.id, reason: 'nickname' }]);
});

test("blocking hides all of the author's reviews and no others", async ({ backend, openApp }) => {
  const author = await backend.createUser({ nickname: 'Kappa' });
  const manga = await backend.createManga({ title: 'Planetes' });
  await backend.createReview({ user: author });
  await backend.createReview({ user: author, manga });
  await backend.createReview({ manga });
  const app = await openApp(await backend.createUser());

  await app.getButton('Options for the review by Kappa').first().click();
  await app.pressButton('Block Kappa');
  await app.pressButton('Block');

  await expect(app.page.getByRole('article')).toHaveText([/Nameless/]);
});

test('unblocking brings the reviews back', async ({ backend, openApp }) => {
  const user = await backend.createUser();
  const review = await backend.createReview({
    user: await backend.createUser({ nickname: 'Kappa' }),
  });
  await backend.callApi(user, 'POST', '/blocks', { reviewId: review.id });
  const app = await openApp(user);

  await openSettingsItem(app, 'Blocked readers');
  await app.pressButton('Unblock Kappa');
  await app.pressButton('Back');
  await app.selectTab('Public');

  await expect(app.getCard('Kappa')).toBeVisible();
});

test('the first-launch sheet returns after the rules are read', async ({ openApp }) => {
  const app = await openApp();

  await app.getByRole('link', /community rules/).click();
  await app.getByRole('heading', 'Rules and privacy').waitFor();
  await app.pressButton('Back');

  await expect(app.getButton('Agree and continue')).toBeVisible();
});

test('"Contact us" opens a mail to the configured address', async ({ backend, openApp }) => {
  const app = await openApp(await backend.createUser());
  await app.page.evaluate(() => {
    window.open = (url) => (window.openedUrl = url);
  });

  await openSettingsItem(app, 'Contact us');

  expect(await app.page.evaluate(() => window.openedUrl)).toBe('mailto:support@atogaki.example');
});

test('deleting the account erases it from the server and the phone', async ({
  backend,
  openApp,
}) => {
  const user = await backend.createUser({ nickname: 'Tanuki' });
  await backend.createReview({ user, text: 'The captain survives.' });
  const app = await openApp(user);
  await app.getCard('captain').waitFor();

  await openSettingsItem(app, 'Delete my account');
  await app.pressButton('Delete everything');

  await expect(app.getButton('Agree and continue')).toBeVisible();
  expect(await backend.database.User.findByPk(user.id)).toBeNull();
  const storedData = await app.page.evaluate(() => JSON.stringify(localStorage));
  expect(storedData).not.toMatch(new RegExp(`captain|Tanuki|Vinland|${user.id}`));
});
