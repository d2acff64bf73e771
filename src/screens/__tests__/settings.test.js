import { screen } from '@testing-library/react-native';
import { createPhone } from '../../../test/createPhone';
import { fillField, pressButton, selectTab, flushAppUpdates } from '../../../test/gestures';
import { renderApp } from '../../../test/renderApp';
import { createMemoryServer } from '../../../test/server/createMemoryServer.mjs';

let server, user, manga, phone;

beforeEach(() => {
  server = createMemoryServer();
  user = server.createUser();
  manga = server.createManga({ title: 'Pluto' });
  phone = createPhone(server, user);
});

const openSettings = async () => {
  await renderApp(phone);
  await selectTab('Settings');
};

const saveNickname = async (nickname) => {
  await fillField('Nickname', nickname);
  await pressButton('Save');
};

describe('the nickname', () => {
  it("appears on all of the user's reviews once saved", async () => {
    server.createReview({ user });
    server.createReview({ user });
    await openSettings();

    await saveNickname(' Kappa ');
    await selectTab('Public');

    expect(screen.getAllByText('Kappa')).toHaveLength(2);
  });

  it('is not sent when longer than 20 characters', async () => {
    await openSettings();

    await saveNickname('k'.repeat(21));

    expect(screen.getByText('Too long by 1 character.')).toBeOnTheScreen();
    expect(user.nickname).toBe('');
  });

  it('stays in its field with the reason when refused', async () => {
    user.banned = true;
    await openSettings();

    await saveNickname('Kappa');

    expect(screen.getByText("Your account can't post right now.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Kappa');
  });
});

it('copies the account id', async () => {
  await openSettings();

  await pressButton(/Copy account ID/);

  expect(phone.clipboard.copyText).toHaveBeenCalledWith(user.id);
});

it('shows the error state when the account fails to load', async () => {
  phone.network.injectStatus('GET /me', 500, { count: Infinity });

  await openSettings();

  expect(screen.getByText("Couldn't load. Pull to retry.")).toBeOnTheScreen();
});

it('names the list and the unsent text that a restore would leave behind', async () => {
  server.createReadEntry({ user });
  await openSettings();
  await flushAppUpdates(() => phone.services.drafts.saveDraft({ manga, text: 'Half a thought' }));
  await pressButton('Move to a new phone');
  await fillField('Recovery code', 'ANY-CODE');

  await pressButton('Restore my account');

  expect(screen.getByText(/your list of 1 title and unsent text for Pluto/)).toBeOnTheScreen();
});
