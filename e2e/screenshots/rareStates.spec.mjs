import { range } from 'es-toolkit';
import {
  openAdminSection,
  openCompose,
  openMangaFromFeed,
  openSettingsItem,
} from '../support/navigation.mjs';
import { failRequests, OPERATOR, READER, stallRequests, test } from './fixtures.mjs';

test('Manga Detail while loading', async ({ openSampleApp, captureScreen }) => {
  const app = await openSampleApp(READER, stallRequests(/api\/(manga|read-entries)/));
  await openMangaFromFeed(app, 'Delicious in Dungeon');
  await captureScreen('loading-detail', app.getByRole('progressbar', 'Loading'));
});

test('a manga with no reviews, and its removal from the catalog', async ({
  openApp,
  backend,
  captureScreen,
}) => {
  const manga = await backend.createManga();
  const app = await openApp(await backend.createUser());
  await openCompose(app, manga);
  await captureScreen('empty-compose', app.getText('0/1000'));
  await app.pressButton('Send');
  await captureScreen('empty-detail', app.getText('No other reviews yet.'));
  await app.pressButton('Back');
  await app.selectTab('Mine');
  await backend.database.ReadEntry.destroy({ where: { mangaId: manga.id } });
  await manga.destroy();
  await app.pressButton(manga.title);
  await captureScreen('error-title-removed', app.getText('Title removed'));
});

test('a failed next page', async ({ openSampleApp, captureScreen }) => {
  const app = await openSampleApp(READER, failRequests(/api\/reviews\?before/));
  await app.getCard('Vinland Saga').waitFor();
  await app.scrollBy(10_000);
  await app.getText("Couldn't load more.").waitFor();
  await app.scrollBy(10_000);
  await captureScreen('error-next-page', app.getText("Couldn't load more."));
});

test('a catalog with no readers', async ({ openApp, backend, captureScreen }) => {
  await Promise.all(range(20).map((index) => backend.createManga({ title: `Volume ${index}` })));
  const app = await openApp(await backend.createUser());
  await app.pressButton('Add');
  await captureScreen('empty-search-no-readers', app.getText('What have you read?'));
});

test('many title requests', async ({ openSampleApp, backend, captureScreen }) => {
  for (const title of ['Akira', 'Kingdom', 'Gintama', 'Planetes', 'Real', 'Homunculus']) {
    await backend.callApi(OPERATOR, 'POST', '/title-requests', { title });
  }
  const app = await openSampleApp(OPERATOR);
  await openSettingsItem(app, 'All requests');
  await captureScreen('settings-all-requests', app.getText('Akira'));
});

test('linking a request', async ({ openSampleApp, captureScreen }) => {
  const app = await openSampleApp(OPERATOR);
  await openAdminSection(app, 'Requests');
  await app.pressButton('Link to Delicious in Dungeon');
  await captureScreen('admin-link-request', app.getText('Link this request?'));
});

test('a small catalog', async ({ openApp, backend, captureScreen }) => {
  await backend.createManga();
  await backend.createManga({ title: 'Planetes' });
  const app = await openApp(await backend.createUser());
  await app.pressButton('Add');
  await captureScreen('adding-search-small-catalog', app.getText('In the catalog'));
});

test("the end of the operator's catalog list", async ({ openSampleApp, captureScreen }) => {
  const app = await openSampleApp(OPERATOR);
  await openAdminSection(app, 'Catalog');
  await app.getButton(/^Monster/).waitFor();
  await app.scrollBy(10_000);
  await captureScreen('admin-catalog-end', app.getText(/^These are the first/));
});

test('replacing a recovery code', async ({ openApp, backend, captureScreen }) => {
  const app = await openApp(await backend.createUser());
  await openSettingsItem(app, 'Move to a new phone');
  await app.pressButton('Make a code');
  await app.getButton('Copy code').waitFor();
  await app.pressButton('Back');
  await app.pressButton('Move to a new phone');
  await app.pressButton('Make a new code');
  await captureScreen('sheet-replace-code', app.getText('Replace your code?'));
});

test('importing a listed title', async ({ openSampleApp, captureScreen }) => {
  const app = await openSampleApp(READER);
  await openSettingsItem(app, 'Import a list');
  await app.chooseFile('list.csv', 'title\nMonster\nPluto\nAkira');
  await captureScreen('settings-import-preview-listed', app.getButton('Add 1 title'));
});
