import { noop } from 'es-toolkit';
import { createPhone } from '../../../test/createPhone';
import { launchServices } from '../../../test/launchServices';
import { createMemoryServer } from '../../../test/server/createMemoryServer.mjs';
import { flushPromises } from '../../../test/timers';
import { FEED_LIST } from '../../constants/lists';
import { createPollingPushGateway } from '../../services/push/createPollingPushGateway';
import { getList } from '../cache/listUpdates';
import { resolveReviews, selectReadEntries } from '../selectors';

// Installed apps hold this format, so the file never changes. A new format needs a migration.
import storedData from './storageVersion1.json';

let server, phone, services;

beforeEach(async () => {
  server = createMemoryServer();
  phone = createPhone(server);
  for (const [key, value] of Object.entries(storedData)) {
    phone.storage.setItem(key, JSON.stringify(value));
  }
  phone.network.setConnected(false);
  services = await launchServices(phone);
});

const getTitle = (mangaId) => phone.getCache().mangaById[mangaId].title;

it('opens the account', () => {
  expect(services.accountStore.getState()).toMatchObject({
    credentials: { token: 'stored-token' },
    hasAcceptedRules: true,
  });
  expect(phone.getCache().me).toMatchObject({ nickname: 'Kappa', unreadNotificationCount: 2 });
});

it('opens the read list with the queued writes applied', () => {
  const entries = selectReadEntries(phone.getCache(), phone.getPendingWrites());

  expect(entries.map(({ mangaId, review }) => [getTitle(mangaId), review.text])).toEqual([
    ['Planetes', 'A queued review.'],
    ['Pluto', 'A sent review.'],
  ]);
  expect(phone.getCache().isReadListComplete).toBe(true);
});

it('opens the feed with the queued like applied', () => {
  const { items } = getList(phone.getCache(), FEED_LIST.key);

  expect(resolveReviews(phone.getCache(), phone.getPendingWrites(), items)).toMatchObject([
    { text: 'Gesicht remembers.', likedByMe: true, likeCount: 5 },
  ]);
});

it('opens the draft with its manga', () => {
  const [mangaId] = Object.keys(storedData.drafts.state.draftsByMangaId);

  expect(services.drafts.getDraft(mangaId).text).toBe('書きかけの感想');
  expect(getTitle(mangaId)).toBe('Mushishi');
});

it('opens the push token', async () => {
  const gateway = createPollingPushGateway({
    storage: phone.storage,
    notifier: { hasPermission: async () => true },
    backgroundTask: { register: noop },
  });

  expect(await gateway.getToken()).toBe('stored-push-token');
});

it('sends the queued review', async () => {
  const user = server.createUser(storedData.account.state.credentials);
  server.createManga(storedData.pendingWrites.state.writes[1].manga);

  phone.network.setConnected(true);
  await flushPromises();

  expect(server.findReviews(user)).toMatchObject([{ text: 'A queued review.' }]);
  expect(phone.getPendingWrites()).toEqual([]);
});
