import { range } from 'es-toolkit';
import { expect, test } from '../support/fixtures.mjs';
import { openAdminSection, openSettingsItem, searchCatalog } from '../support/navigation.mjs';

const requestTitle = async (backend, title, user) =>
  backend.callApi(user ?? (await backend.createUser()), 'POST', '/title-requests', { title });

test.describe('a reader', () => {
  test('gets a request form prefilled with the query after the results', async ({
    backend,
    openApp,
  }) => {
    await backend.createManga();
    const app = await openApp(await backend.createUser());
    await searchCatalog(app, 'Vinland');

    await app.getByRole('link', /Request this title/).click();

    await expect(app.getByRole('textbox', 'Title')).toHaveValue('Vinland');
  });

  test('sees "Already requested" for a pending title', async ({ backend, openApp }) => {
    await requestTitle(backend, 'Hirayasumi');
    const app = await openApp(await backend.createUser());
    await searchCatalog(app, 'HIRAYASUMI');
    await app.pressButton('Request this title');

    await app.pressButton('Submit');

    await expect(app.getText('Already requested')).toBeVisible();
  });

  test('reaches older requests through "All requests"', async ({ backend, openApp }) => {
    const user = await backend.createUser();
    for (const index of range(7)) {
      await requestTitle(backend, `Title ${index}`, user);
    }
    const app = await openApp(user);

    await openSettingsItem(app, 'All requests');

    await expect(app.getText('Title 0')).toBeVisible();
  });
});

test.describe('an operator', () => {
  let requester;
  let app;

  test.beforeEach(async ({ backend, openApp }) => {
    requester = await backend.createUser();
    await backend.createManga({ title: 'Delicious in Dungeon', keywords: ['Dungeon Meshi'] });
    await requestTitle(backend, 'Dungeon Meshi', requester);
    app = await openApp(await backend.createUser({ role: 'operator' }));
    await openAdminSection(app, 'Requests');
  });

  test('approves a request, which then opens the new manga', async ({ openApp }) => {
    await app.pressButton('Approve');
    await app.fillField('Author', 'Ryoko Kui');
    await app.pressButton('Approve');
    await app.getText('No requests waiting.').waitFor();

    const requesterApp = await openApp(requester);
    await openSettingsItem(requesterApp, 'Dungeon Meshi, approved');

    await expect(requesterApp.getText('Ryoko Kui')).toBeVisible();
  });

  test('links a request to a similar title', async ({ openApp }) => {
    await app.pressButton('Link to Delicious in Dungeon');
    await app.pressButton('Link request');
    await app.getText('No requests waiting.').waitFor();

    const requesterApp = await openApp(requester);
    await openSettingsItem(requesterApp, 'Dungeon Meshi, approved');

    await expect(requesterApp.getByRole('heading', 'Delicious in Dungeon')).toBeVisible();
  });

  test('rejects a request', async ({ openApp }) => {
    await app.pressButton('Reject');
    await app.pressButton('Reject request');
    await app.getText('No requests waiting.').waitFor();

    const requesterApp = await openApp(requester);
    await requesterApp.selectTab('Settings');

    await expect(requesterApp.page.getByLabel('Dungeon Meshi, rejected')).toBeVisible();
  });
});
