import { createPhone } from '../../../../test/createPhone';
import { launchServices } from '../../../../test/launchServices';
import { createMemoryServer } from '../../../../test/server/createMemoryServer.mjs';
import { advanceTime, flushPromises, recordRequestSeconds } from '../../../../test/timers';
import { selectReaderCount } from '../../../stores/selectors';

let server, user, manga, review, phone, services;

beforeEach(async () => {
  server = createMemoryServer();
  user = server.createUser();
  manga = server.createManga();
  review = server.createReview({ manga });
  phone = createPhone(server, user);
  services = await launchServices(phone);
  phone.network.clearRequestLog();
});

describe('replay', () => {
  const queueWrites = () => {
    services.reading.markAsRead(manga.id);
    services.reading.toggleLike(review.id);
    services.reading.removeFromList(manga.id);
  };

  const getWriteRequests = () => phone.network.requestLog.filter((line) => !line.startsWith('GET'));

  it.each([
    ['reconnect', () => phone.network.setConnected(true)],
    ['foreground', () => phone.appState.setState('active')],
    ['launch', () => launchServices(phone)],
    ['a reconnect that the system does not report', () => advanceTime(3000)],
  ])('sends the writes in order on %s', async (eventName, triggerEvent) => {
    phone.network.setConnected(false);
    queueWrites();
    phone.network.setConnected(true, { isReported: false });

    await triggerEvent();
    await flushPromises();

    expect(getWriteRequests()).toEqual([
      `PUT /read-entries/${manga.id}`,
      `PUT /likes/${review.id}`,
      `DELETE /read-entries/${manga.id}`,
    ]);
  });

  it('sends one write at a time', async () => {
    phone.network.holdResponse('PUT /read-entries');

    queueWrites();
    await flushPromises();

    expect(getWriteRequests()).toEqual([`PUT /read-entries/${manga.id}`]);
  });

  it('creates one unedited review when the response to a Send is lost', async () => {
    phone.network.loseResponse('PUT /read-entries');

    await services.reading.sendReview(manga.id, 'First.');
    await advanceTime(3000);

    expect(getWriteRequests()).toHaveLength(2);
    expect(server.findReviews(user)).toMatchObject([{ text: 'First.', editedAt: null }]);
    expect(selectReaderCount(phone.getCache(), phone.getPendingWrites(), manga.id)).toBe(2);
  });

  it("leaves the user's review untouched when Read it is replayed", async () => {
    phone.network.setConnected(false);
    services.reading.markAsRead(manga.id);
    server.createReview({ user, manga, text: 'First.' });

    phone.network.setConnected(true);
    await flushPromises();

    expect(getWriteRequests()).toHaveLength(1);
    expect(server.findReviews(user)).toMatchObject([{ text: 'First.', editedAt: null }]);
  });
});

describe('a failed write', () => {
  it.each([401, 408, 429, 500, 503])('is retried after status %i', async (status) => {
    phone.network.injectStatus('PUT /likes', status);

    services.reading.toggleLike(review.id);
    await advanceTime(1000);

    expect(review.likerIds).toContain(user.id);
  });

  it('is retried after 1, 2, 4, 8 and 16 s', async () => {
    phone.network.injectStatus('PUT /likes', 503, { count: Infinity });

    services.reading.toggleLike(review.id);
    const requestSeconds = await recordRequestSeconds(phone.network, 'PUT /likes', 31);

    expect(requestSeconds).toEqual([0, 1, 3, 7, 15, 31]);
  });

  it('keeps its backoff when more writes are queued', async () => {
    phone.network.injectStatus('PUT /read-entries', 500, { count: Infinity });
    services.reading.markAsRead(manga.id);
    await flushPromises();

    services.reading.toggleLike(review.id);
    await flushPromises();

    expect(phone.network.countRequests('PUT /read-entries')).toBe(1);
  });

  it('waits for Retry-After', async () => {
    const options = { status: 429, headers: { 'Retry-After': '20' } };
    phone.network.interceptRequest('PUT', () => Response.json({ code: 'rate_limited' }, options));
    services.reading.toggleLike(review.id);

    await advanceTime(19_000);
    expect(review.likerIds.size).toBe(0);

    await advanceTime(1000);
    expect(review.likerIds.size).toBe(1);
  });

  it.each([
    { status: 400, attemptCount: 1 },
    { status: 500, attemptCount: 5 },
  ])(
    'leaves the queue on attempt $attemptCount with status $status',
    async ({ status, attemptCount }) => {
      phone.network.injectStatus('PUT /likes', status, { count: Infinity });

      services.reading.toggleLike(review.id);
      services.reading.markAsRead(manga.id);
      await advanceTime(60_000);

      expect(phone.network.countRequests('PUT /likes')).toBe(attemptCount);
      expect(manga.readerIds).toContain(user.id);
    },
  );

  it.each([200, 403, 511])('stays queued after an HTML page with status %i', async (status) => {
    phone.network.injectHtmlPage('', status, { count: Infinity });

    const outcome = await services.reading.sendReview(manga.id, 'First.');
    await advanceTime(60_000);

    expect(outcome).toBe('queued');
    expect(phone.getPendingWrites()).toMatchObject([{ text: 'First.' }]);
  });
});

it('ignores Undo once the cache has been cleared', async () => {
  services.reading.markAsRead(manga.id);
  await flushPromises();
  services.cacheWriter.clearCache();

  services.toastStore.getState().toast.action.onPress();

  expect(phone.getPendingWrites()).toEqual([]);
});

it('ignores Undo once the title has a review', async () => {
  services.reading.markAsRead(manga.id);
  await services.reading.sendReview(manga.id, 'First.');

  services.toastStore.getState().toast.action.onPress();
  await flushPromises();

  expect(server.findReviews(user)).toHaveLength(1);
});
