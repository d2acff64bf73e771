import { range } from 'es-toolkit';
import { expect, test } from '../support/fixtures.mjs';
import { openMangaFromFeed } from '../support/navigation.mjs';

/** Creates reviews of "Volume 0" (oldest) to "Volume <count - 1>". */
const createReviews = async (backend, count) => {
  const user = await backend.createUser();
  for (const index of range(count)) {
    const manga = await backend.createManga({ title: `Volume ${index}` });
    await backend.createReview({ user, manga, text: `Spoiler ${index}` });
  }
};

const scrollToText = (app, text) =>
  expect(async () => {
    await app.scrollBy(1500);
    expect(await app.getText(text).isVisible()).toBe(true);
  }).toPass({ intervals: [100] });

test('no recycled row keeps the like or the text of the first card', async ({
  backend,
  openApp,
}) => {
  await createReviews(backend, 101);
  const app = await openApp(await backend.createUser());
  await app.getCard('Volume 100').getByRole('button', { name: /^Like/ }).click();
  await app.getCard('Volume 100').getByRole('button', { name: 'Read it' }).click();
  await app.getText('Spoiler 100').waitFor();

  await scrollToText(app, 'Volume 0');

  await expect(app.getButton(/^Unlike/)).toHaveCount(0);
  await expect(app.getText(/^Spoiler/)).toHaveCount(0);
});

test('pressing the active tab scrolls the feed to the top', async ({ backend, openApp }) => {
  await createReviews(backend, 25);
  const app = await openApp(await backend.createUser());
  await scrollToText(app, 'Volume 0');

  await app.selectTab('Public');

  await expect(app.getText('Volume 24')).toBeInViewport();
});

test('removing a title erases its texts from storage', async ({ backend, openApp }) => {
  await backend.createReview({ text: 'The captain survives.' });
  const app = await openApp(await backend.createUser());
  const readStorage = () => app.page.evaluate(() => JSON.stringify(localStorage));
  await app.pressButton('Read it');
  await expect.poll(readStorage).toContain('captain');
  await openMangaFromFeed(app, 'Vinland Saga');

  await app.pressButton('Manga options');
  await app.confirmMenuItem('Remove from my list');

  await expect.poll(readStorage).not.toContain('captain');
});

test('More expands a long review without leaving the feed', async ({ backend, openApp }) => {
  const user = await backend.createUser();
  await backend.createReview({ user, text: `${'Long. '.repeat(100)}The end.` });
  const app = await openApp(user);

  await app.pressButton('More');

  await expect(app.getCard('Vinland Saga')).toContainText('The end.');
});

test('dragging a sheet down closes it', async ({ backend, openApp }) => {
  await backend.createReview();
  const app = await openApp(await backend.createUser());
  await app.pressButton(/^Options for the review/);
  await app.pressButton('Report this review');

  await app.getText("What's wrong?").hover();
  await app.page.mouse.down();
  await app.page.mouse.move(195, 800, { steps: 10 });
  await app.page.mouse.up();

  await expect(app.getText("What's wrong?")).toBeHidden();
});
