import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { createPhone } from '../test/createPhone';
import { confirmAction, fillField, pressButton, setConnected } from '../test/gestures';
import { launchServices } from '../test/launchServices';
import { renderApp } from '../test/renderApp';
import { createMemoryServer } from '../test/server/createMemoryServer.mjs';

let server;

beforeEach(() => {
  server = createMemoryServer();
});

describe('a new install', () => {
  it('creates one account and keeps it across launches', async () => {
    const phone = createPhone(server);
    await renderApp(phone);
    await pressButton('Agree and continue');

    await renderApp(phone);

    expect(server.database.users.size).toBe(1);
    expect(screen.queryByText('Agree and continue')).toBeNull();
  });

  it('waits for a connection and continues by itself', async () => {
    const phone = createPhone(server);
    phone.network.setConnected(false);

    await renderApp(phone);
    expect(screen.getByText("You're offline.")).toBeOnTheScreen();

    await setConnected(phone, true);
    expect(screen.getByText('Agree and continue')).toBeOnTheScreen();
  });
});

describe('with a token that the server rejects', () => {
  let phone;

  beforeEach(async () => {
    const user = server.createUser({ recoveryCode: 'OWN-CODE' });
    server.createReview({ user, text: 'My own review.' });
    phone = createPhone(server, user);
    await launchServices(phone);
    user.token = 'token-of-another-phone';
    await renderApp(phone);
  });

  it('asks the user, and creates no account', () => {
    expect(screen.getByText('This phone is signed out.')).toBeOnTheScreen();
    expect(phone.network.countRequests('POST /users')).toBe(0);
  });

  it('returns to the account with its recovery code', async () => {
    await fillField('Recovery code', 'OWN-CODE');
    await pressButton('Restore my account');
    await confirmAction('Restore');

    expect(screen.getByText('My own review.')).toBeOnTheScreen();
  });

  it("masks the old account's review after Start fresh", async () => {
    await pressButton('Start fresh');
    await confirmAction('Start a new account');

    expect(screen.getByText('Hidden to avoid spoilers')).toBeOnTheScreen();
    expect(phone.storage.getAllText()).not.toContain('My own review.');
  });
});

describe('with a stored review that cannot be rendered', () => {
  beforeEach(async () => {
    const user = server.createUser();
    server.createReview({ user, text: 'My own review.' });
    const phone = createPhone(server, user);
    await launchServices(phone);
    const storedFeed = phone.storage.getItem('cache.feed');
    phone.storage.setItem('cache.feed', storedFeed.replace('"My own review."', '{}'));
    // React logs the error that the boundary catches.
    console.error.mockImplementation(noop);
    await renderApp(phone);
  });

  it('shows the recovery screen', () => {
    expect(screen.getByText('Something went wrong.')).toBeOnTheScreen();
  });

  it('shows the feed after a reload', async () => {
    await pressButton('Reload Atogaki');

    expect(screen.getByText('My own review.')).toBeOnTheScreen();
  });
});

it('keeps unsent text for a restore when the stored credentials are damaged', async () => {
  const phone = createPhone(server, server.createUser());
  const { id, title } = server.createManga();
  const { drafts } = await launchServices(phone);
  drafts.saveDraft({ manga: { id, title }, text: 'Half a thought' });
  phone.storage.setItem('account', '{"version":1,"sta');

  await renderApp(phone);

  expect(screen.getByRole('button', { name: 'Restore my account' })).toBeOnTheScreen();
  expect(phone.storage.getAllText()).toContain('Half a thought');
});
