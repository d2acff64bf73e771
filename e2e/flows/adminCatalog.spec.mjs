import { expect, test } from '../support/fixtures.mjs';
import { openAdminSection } from '../support/navigation.mjs';

test('Settings has no Admin entry for a reader', async ({ backend, openApp }) => {
  const app = await openApp(await backend.createUser());

  await app.selectTab('Settings');

  await expect(app.getByRole('switch', 'Tell me about likes')).toBeVisible();
  await expect(app.getButton(/^Admin/)).toHaveCount(0);
});

test.describe('the catalog', () => {
  let app;

  test.beforeEach(async ({ backend, openApp }) => {
    await backend.createReview({ manga: await backend.createManga({ title: 'Vinland Saga' }) });
    await backend.createManga({ title: 'Planetes', author: '' });
    app = await openApp(await backend.createUser({ role: 'operator' }));
    await openAdminSection(app, 'Catalog');
  });

  test('finds a new title by its keyword', async () => {
    await app.pressButton('New');
    await app.fillField('Title', 'Attack on Titan');
    await app.fillField('Other titles and keywords', 'Shingeki no Kyojin\n進撃の巨人');
    await app.pressButton('Save');

    await app.fillSearch('進撃');

    await expect(app.getButton('Attack on Titan 進撃の巨人')).toBeVisible();
  });

  test('refuses the same title and author again', async () => {
    await app.pressButton('New');
    await app.fillField('Title', 'PLANETES');

    await app.pressButton('Save');

    await expect(app.getText('The catalog already has this title by this author.')).toBeVisible();
  });

  test('warns about a cover that does not load', async () => {
    const coverUrl = 'https://covers.example/missing.png';
    await app.page.route(coverUrl, (route) => route.fulfill({ status: 404 }));
    await app.pressButton('New');

    await app.fillField('Cover URL', coverUrl);

    await expect(app.getText(/^That image didn't load/)).toBeVisible();
  });

  test('shows a renamed title in the feed', async () => {
    await app.pressButton(/^Vinland Saga/);
    await app.fillField('Title', 'Vinland Saga Deluxe');
    await app.pressButton('Save');
    await app.getText('Title saved').waitFor();

    await app.pressButton('Back');
    await app.selectTab('Public');

    await expect(app.getCard('Vinland Saga Deluxe')).toBeVisible();
  });

  test('deletes a title with no readers', async () => {
    await app.pressButton('Planetes');

    await app.pressButton('Delete this title');
    await app.pressButton('Delete title');

    await expect(app.getButton(/^Vinland Saga/)).toBeVisible();
    await expect(app.getButton('Planetes')).toBeHidden();
  });
});
