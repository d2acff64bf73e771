import { readFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { expect, test } from '../support/fixtures.mjs';
import { openSettingsItem } from '../support/navigation.mjs';

const MY_ANIME_LIST_EXPORT = `<myanimelist>
  <manga><manga_title>Vinland Saga</manga_title><my_status>Completed</my_status></manga>
  <manga><manga_title>Planetes</manga_title><my_status>Reading</my_status></manga>
</myanimelist>`;

const previewTitles = async (app, text) => {
  await app.selectTab('Mine');
  await app.pressButton('Import a list');
  await app.fillField('Titles, one per line', text);
  await app.pressButton('Find these titles');
};

test('a gzipped MyAnimeList export unmasks only the completed titles', async ({
  backend,
  openApp,
}) => {
  await backend.createReview({ text: 'The captain survives.' });
  await backend.createReview({ manga: await backend.createManga({ title: 'Planetes' }) });
  const app = await openApp(await backend.createUser());
  await openSettingsItem(app, 'Import a list');

  await app.chooseFile('mangalist.xml.gz', gzipSync(MY_ANIME_LIST_EXPORT));
  await app.pressButton('Add 1 title');

  await app.selectTab('Public');
  await expect(app.getCard('Vinland Saga')).toContainText('The captain survives.');
  await expect(app.getCard('Planetes')).toContainText('Hidden to avoid spoilers');
});

test('the user chooses between two works with one title', async ({ backend, openApp }) => {
  await backend.createManga({ title: 'Orange', author: 'Benjamin' });
  const chosenManga = await backend.createManga({ title: 'Orange', author: 'Ichigo Takano' });
  const app = await openApp(await backend.createUser());
  await previewTitles(app, 'Orange');

  await app.getByRole('checkbox', 'Orange Ichigo Takano').click();
  await app.pressButton('Add 1 title');

  await expect(app.getByRole('tab', 'All 1')).toBeVisible();
  expect(await backend.database.ReadEntry.findAll({ raw: true })).toMatchObject([
    { mangaId: chosenManga.id },
  ]);
});

test('a title that is not found can be requested', async ({ backend, openApp }) => {
  const app = await openApp(await backend.createUser());
  await previewTitles(app, 'Hirayasumi');

  await app.pressButton('Request Hirayasumi');
  await app.pressButton('Submit');

  await expect(app.getText('Request sent')).toBeVisible();
});

for (const [description, content, expectedMessage] of [
  ['an anime export', '<myanimelist><anime></anime></myanimelist>', /^That's an anime list/],
  ['an empty list', '<myanimelist></myanimelist>', /^There are no titles/],
  ['a damaged file', MY_ANIME_LIST_EXPORT.slice(0, 80), /^That file is damaged/],
  ['a list past the row limit', `title\n${'Nana\n'.repeat(20_001)}`, /more than 20,000 titles/],
  ['a file past the size limit', gzipSync(Buffer.alloc(21 * 1024 * 1024)), /^That list is too big/],
]) {
  test(`${description} gets its own message`, async ({ backend, openApp }) => {
    const app = await openApp(await backend.createUser());
    await openSettingsItem(app, 'Import a list');

    await app.chooseFile('list', content);

    await expect(app.getText(expectedMessage)).toBeVisible();
  });
}

test('the export reaches the share sheet as a CSV that a spreadsheet can open', async ({
  backend,
  openApp,
}) => {
  const user = await backend.createUser();
  const manga = await backend.createManga({ title: '蟲師', author: '漆原友紀' });
  await backend.createReview({ user, manga, text: '=1+1' });
  const app = await openApp(user);
  const downloadEvent = app.page.waitForEvent('download');

  await openSettingsItem(app, 'Export my list');

  const csv = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFtitle,author,review,.*\r\n蟲師,漆原友紀,"'=1\+1",/);
});

test('the preview does not offer a title that is already in the list', async ({
  backend,
  openApp,
}) => {
  const user = await backend.createUser();
  await backend.createReadEntry({ user });
  await backend.createManga({ title: 'Planetes' });
  const app = await openApp(user);
  await openSettingsItem(app, 'Import a list');

  await app.chooseFile('list.csv', 'title\nVinland Saga\nPlanetes');

  await expect(app.getButton('Add 1 title')).toBeVisible();
});
