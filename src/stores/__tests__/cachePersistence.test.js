import { noop, range } from 'es-toolkit';
import { createPhone } from '../../../test/createPhone';
import { launchServices } from '../../../test/launchServices';
import { createMemoryServer } from '../../../test/server/createMemoryServer.mjs';
import { flushPromises } from '../../../test/timers';
import { FEED_LIST } from '../../constants/lists';
import { getList } from '../cache/listUpdates';
import { selectReadEntries } from '../selectors';

let server, user, manga, review, phone, services;

beforeEach(async () => {
  server = createMemoryServer();
  user = server.createUser();
  manga = server.createManga();
  review = server.createReview({ manga });
  server.createReview({ user, manga });
  phone = createPhone(server, user);
  services = await launchServices(phone);
  phone.storage.setItem.mockClear();
});

const getWrittenKeys = () => new Set(phone.storage.setItem.mock.calls.map(([key]) => key));

it('does not rewrite the stored read list for a like', async () => {
  services.reading.toggleLike(review.id);
  await flushPromises();

  expect(getWrittenKeys()).toEqual(new Set(['pendingWrites', 'cache.feed']));
});

it('does not rewrite the stored read list when a reload finds no change', async () => {
  await services.readListLoader.loadReadList();

  expect(getWrittenKeys()).toEqual(new Set());
});

it('stores only the first page of the feed', async () => {
  range(30).forEach(() => server.createReview());
  await services.listLoader.loadFirstPage(FEED_LIST);
  await services.listLoader.loadNextPage(FEED_LIST);

  phone.startProcess();

  expect(getList(phone.getCache(), FEED_LIST.key).items).toHaveLength(20);
});

it('stores every page of the read list', async () => {
  range(500).forEach(() => server.createReadEntry({ user }));
  await services.readListLoader.loadReadList();

  phone.startProcess();

  expect(selectReadEntries(phone.getCache(), [])).toHaveLength(501);
});

describe.each(['cache.me', 'cache.readList', 'cache.feed'])('a damaged %s', (key) => {
  it.each([
    ['truncated JSON', '{"version":1,"sta'],
    ['an unknown version', '{"version":99,"state":{"items":[]}}'],
    ['no state', '{"version":1}'],
    ['a state of the wrong shape', '{"version":1,"state":"text"}'],
  ])(
    'with %s is discarded without touching the token, drafts or queue',
    async (damageName, json) => {
      phone.network.setConnected(false);
      await services.reading.sendReview(manga.id, 'Queued text');
      services.drafts.saveDraft({ manga, text: 'Draft text' });
      phone.storage.setItem(key, json);
      // The app logs each discarded section.
      console.log.mockImplementation(noop);

      const { accountStore, drafts } = await launchServices(phone);

      expect(phone.storage.getItem(key)).toBeNull();
      expect(accountStore.getState().credentials.token).toBe(user.token);
      expect(drafts.getDraft(manga.id).text).toBe('Draft text');
      expect(phone.getPendingWrites()).toMatchObject([{ text: 'Queued text' }]);
    },
  );
});
