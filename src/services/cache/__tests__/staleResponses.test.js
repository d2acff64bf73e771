import { range } from 'es-toolkit';
import { createPhone } from '../../../../test/createPhone';
import { launchServices } from '../../../../test/launchServices';
import { createMemoryServer } from '../../../../test/server/createMemoryServer.mjs';
import { advanceTime, flushPromises } from '../../../../test/timers';
import { defineSearchList, FEED_LIST } from '../../../constants/lists';
import { getList } from '../../../stores/cache/listUpdates';
import { selectReadEntries, selectReadEntry, selectReview } from '../../../stores/selectors';

const SPOILER = 'Gesicht remembers.';

let server, user, manga, review, phone, services;

beforeEach(async () => {
  server = createMemoryServer();
  user = server.createUser();
  manga = server.createManga({ title: 'Pluto' });
  review = server.createReview({ manga, text: SPOILER });
  server.createReview({ user, manga, text: 'First.' });
  phone = createPhone(server, user);
  services = await launchServices(phone);
});

/** Has the server answer `sendRequest` now, and returns a function that delivers the response. */
const startSlowRequest = async (sendRequest) => {
  const releaseResponse = phone.network.holdResponse('');
  const completion = sendRequest();
  await flushPromises();
  return () => {
    releaseResponse();
    return completion;
  };
};

const refreshFeed = () => services.listLoader.loadFirstPage(FEED_LIST);

describe('a response that predates a write', () => {
  it('does not undo a like or count it twice', async () => {
    const deliverResponse = await startSlowRequest(refreshFeed);
    services.reading.toggleLike(review.id);
    await flushPromises();

    await deliverResponse();

    expect(phone.getCache().reviewsById[review.id]).toMatchObject({
      likedByMe: true,
      likeCount: 1,
    });
  });

  it('does not undo an edit', async () => {
    const deliverResponse = await startSlowRequest(refreshFeed);
    await services.reading.sendReview(manga.id, 'Second.');

    await deliverResponse();

    expect(selectReadEntry(phone.getCache(), [], manga.id).review.text).toBe('Second.');
  });

  it('does not restore a spoiler after a confirmed removal', async () => {
    const deliverResponse = await startSlowRequest(refreshFeed);
    services.reading.removeFromList(manga.id);
    await flushPromises();

    await deliverResponse();

    expect(JSON.stringify(phone.getCache())).not.toContain(SPOILER);
  });

  it('does not restore a spoiler while the removal is queued', async () => {
    const deliverResponse = await startSlowRequest(refreshFeed);
    phone.network.holdResponse('DELETE');
    services.reading.removeFromList(manga.id);

    await deliverResponse();

    expect(JSON.stringify(phone.getCache())).not.toContain(SPOILER);
  });

  it('does not undo a nickname with the result of another setting', async () => {
    const deliverResponse = await startSlowRequest(() =>
      services.account.updateMe({ notifyLikes: false }),
    );
    await services.account.updateMe({ nickname: 'Kappa' });

    await deliverResponse();

    expect(phone.getCache().me).toMatchObject({ nickname: 'Kappa', notifyLikes: false });
  });
});

it('counts a like once when a refresh includes it before it is confirmed', async () => {
  await startSlowRequest(() => services.reading.toggleLike(review.id));

  await refreshFeed();

  expect(selectReview(phone.getCache(), phone.getPendingWrites(), review.id).likeCount).toBe(1);
});

describe('a response that predates another read', () => {
  it('does not remove titles that a newer read list has', async () => {
    const deliverResponse = await startSlowRequest(services.readListLoader.loadReadList);
    server.createReadEntry({ user });
    await services.readListLoader.loadReadList();

    await deliverResponse();

    expect(selectReadEntries(phone.getCache(), [])).toHaveLength(2);
  });

  it('does not mark a loaded read list as failed when it times out', async () => {
    await startSlowRequest(services.readListLoader.loadReadList);
    await services.readListLoader.loadReadList();

    await advanceTime(10_000);

    expect(phone.getCache().hasReadListFailed).toBe(false);
  });

  it('does not restore a deleted review', async () => {
    const deliverResponse = await startSlowRequest(refreshFeed);
    server.database.reviews.delete(review.id);
    await services.reviewLoader.reloadCachedReviews();

    await deliverResponse();

    expect(phone.getCache().reviewsById).toEqual({});
  });

  it('does not replace a newer account', async () => {
    const deliverResponse = await startSlowRequest(services.account.loadMe);
    user.role = 'operator';
    await services.account.loadMe();

    await deliverResponse();

    expect(phone.getCache().me.role).toBe('operator');
  });

  it('does not replace newer search results', async () => {
    server.createManga({ title: 'Monster' });
    const searchManga = (text) => services.listLoader.loadFirstPage(defineSearchList(text));
    const deliverResponse = await startSlowRequest(() => searchManga('Pluto'));
    await searchManga('Monster');

    await deliverResponse();

    expect(getList(phone.getCache(), 'search').items).toMatchObject([{ title: 'Monster' }]);
  });

  describe('in a feed of two pages', () => {
    const loadNextPage = () => services.listLoader.loadNextPage(FEED_LIST);

    beforeEach(async () => {
      range(20).forEach(() => server.createReview());
      await refreshFeed();
    });

    it('does not append its page while a refresh is loading', async () => {
      const deliverResponse = await startSlowRequest(loadNextPage);
      await startSlowRequest(refreshFeed);

      await deliverResponse();

      expect(getList(phone.getCache(), FEED_LIST.key)).toMatchObject({
        pageCount: 1,
        status: 'loading',
      });
    });

    it('does not count a newer page twice', async () => {
      const deliverResponse = await startSlowRequest(services.account.loadMe);
      await loadNextPage();

      await deliverResponse();

      expect(getList(phone.getCache(), FEED_LIST.key).pageCount).toBe(2);
    });
  });
});
