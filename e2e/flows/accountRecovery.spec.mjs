import { expect, test } from '../support/fixtures.mjs';
import { openCompose, openSettingsItem } from '../support/navigation.mjs';

const createRecoveryCode = async (backend, user) =>
  (await backend.callApi(user, 'POST', '/me/recovery-code')).recoveryCode;

const submitCode = async (app, recoveryCode) => {
  await app.fillField('Recovery code', recoveryCode);
  await app.pressButton('Restore my account');
};

const leaveDraft = async (app, manga) => {
  await openCompose(app, manga);
  await app.fillField('Review', 'Half a thought');
  await app.pressButton('Back');
  await app.pressButton('Close');
};

/** Restores the account elsewhere, which ends this phone's token. Returns the recovery code. */
const signOutPhone = async (backend, app, user) => {
  const recoveryCode = await createRecoveryCode(backend, user);
  await backend.callApi(user, 'POST', '/account-recoveries', { recoveryCode });
  await app.page.reload();
  return recoveryCode;
};

test('a loosely typed code moves the list to a new phone', async ({ backend, openApp }) => {
  const user = await backend.createUser();
  await backend.createReadEntry({ user });
  const oldApp = await openApp(user);
  await openSettingsItem(oldApp, 'Move to a new phone');
  await oldApp.pressButton('Make a code');
  const recoveryCode = await oldApp.getText(/^(\w{4}-){3}\w{4}$/).textContent();
  const newApp = await openApp();
  await newApp.pressButton('Agree and continue');

  await openSettingsItem(newApp, 'Move to a new phone');
  await submitCode(newApp, recoveryCode.toLowerCase().replaceAll('-', ' '));

  await newApp.selectTab('Mine');
  await expect(newApp.getButton('Vinland Saga')).toBeVisible();
});

test('an unknown code gets a message', async ({ backend, openApp }) => {
  const app = await openApp(await backend.createUser());
  await openSettingsItem(app, 'Move to a new phone');

  await submitCode(app, 'AAAA-AAAA-AAAA-AAAA');

  await expect(app.getText(/^That code doesn't match/)).toBeVisible();
});

test('the warning names the entries and unsent text left behind', async ({ backend, openApp }) => {
  const user = await backend.createUser();
  await backend.createReadEntry({ user });
  const app = await openApp(user);
  await leaveDraft(app, await backend.createManga({ title: 'Planetes' }));
  await openSettingsItem(app, 'Move to a new phone');

  await submitCode(app, await createRecoveryCode(backend, await backend.createUser()));

  await expect(app.getSheet()).toContainText('your list of 1 title and unsent text for Planetes');
});

test('a signed-out phone keeps its draft when its own account is restored', async ({
  backend,
  openApp,
}) => {
  const user = await backend.createUser();
  const manga = await backend.createManga();
  const app = await openApp(user);
  await leaveDraft(app, manga);
  const recoveryCode = await signOutPhone(backend, app, user);

  await submitCode(app, recoveryCode);
  await app.pressButton('Restore');

  await openCompose(app, manga);
  await expect(app.getByRole('textbox', 'Review')).toHaveValue('Half a thought');
});

test('a signed-out phone can start fresh', async ({ backend, openApp }) => {
  const user = await backend.createUser();
  await backend.createReadEntry({ user });
  const app = await openApp(user);
  await signOutPhone(backend, app, user);

  await app.pressButton('Start fresh');
  await app.pressButton('Start a new account');

  await app.selectTab('Mine');
  await expect(app.getText("Add a manga you've read")).toBeVisible();
});

test('replacing a code needs a confirmation', async ({ backend, openApp }) => {
  const app = await openApp(await backend.createUser());
  await openSettingsItem(app, 'Move to a new phone');
  await app.pressButton('Make a code');
  await app.getButton('Copy code').waitFor();
  await app.page.reload();
  await openSettingsItem(app, 'Move to a new phone');

  await app.pressButton('Make a new code');

  await expect(app.getSheet()).toContainText('Replace your code?');
});
