import { screen } from '@testing-library/react-native';
import { createFakePushGateway, FAKE_PUSH_TOKEN } from '../dev/standIns/createFakePushGateway';
import { createPhone } from '../test/createPhone';
import {
  pressButton,
  pressElement,
  returnToForeground,
  selectTab,
  flushAppUpdates,
} from '../test/gestures';
import { launchServices } from '../test/launchServices';
import { renderApp } from '../test/renderApp';
import { createMemoryServer } from '../test/server/createMemoryServer.mjs';

let server;

beforeEach(() => {
  server = createMemoryServer();
});

const launchNewInstall = async ({ grantsPermission }) => {
  const pushGateway = createFakePushGateway({ grantsPermission });
  const phone = createPhone(server, undefined, { pushGateway });
  await renderApp(phone);
  await pressButton('Agree and continue');
  const [user] = server.database.users.values();
  return { phone, user };
};

describe('with permission declined', () => {
  let phone, user;

  beforeEach(async () => {
    ({ phone, user } = await launchNewInstall({ grantsPermission: false }));
    await selectTab('Settings');
  });

  it('leaves the push token null', () => {
    expect(user.pushToken).toBeNull();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('links to the system settings', async () => {
    await pressButton(/Open settings/);

    expect(phone.linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('notices a granted permission on foreground', async () => {
    phone.pushGateway.setPermission(true);

    await returnToForeground(phone);

    expect(user.pushToken).toBe(FAKE_PUSH_TOKEN);
    expect(screen.getByRole('switch')).toBeChecked();
  });
});

describe('with permission granted', () => {
  let phone, user;

  beforeEach(async () => {
    ({ phone, user } = await launchNewInstall({ grantsPermission: true }));
  });

  it('registers the push token', () => {
    expect(user.pushToken).toBe(FAKE_PUSH_TOKEN);
  });

  it('notices a revoked permission on foreground', async () => {
    phone.pushGateway.setPermission(false);

    await returnToForeground(phone);

    expect(user.pushToken).toBeNull();
  });

  it('turns like notifications off from Settings', async () => {
    await selectTab('Settings');

    await pressElement(screen.getByRole('switch'));

    expect(user.notifyLikes).toBe(false);
  });

  it('shows the body of a received push', async () => {
    const { mangaId } = server.createReview({ user });

    await flushAppUpdates(() =>
      phone.pushGateway.sendPush({ type: 'received', mangaId, body: 'A like' }),
    );

    expect(screen.getByText(phone.pushGateway.sentPushes[0].body)).toBeOnTheScreen();
  });

  it('updates the bell when a push arrives', async () => {
    const { id, mangaId } = server.createReview({ user });
    const likerServices = await launchServices(createPhone(server, server.createUser()));
    await flushAppUpdates(() => likerServices.reading.toggleLike(id));

    await flushAppUpdates(() =>
      phone.pushGateway.sendPush({ type: 'received', mangaId, body: 'A like' }),
    );

    expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
  });

  it('opens Manga Detail for a tapped notification', async () => {
    const manga = server.createManga({ title: 'Pluto' });

    await flushAppUpdates(() => phone.pushGateway.sendPush({ type: 'opened', mangaId: manga.id }));

    expect(screen.getByRole('heading', { name: 'Pluto' })).toBeOnTheScreen();
  });
});
