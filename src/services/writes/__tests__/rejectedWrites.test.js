import { noop } from 'es-toolkit';
import { createPhone } from '../../../../test/createPhone';
import { launchServices } from '../../../../test/launchServices';
import { createMemoryServer } from '../../../../test/server/createMemoryServer.mjs';
import { advanceTime, flushPromises } from '../../../../test/timers';
import { selectReadEntry, selectReview } from '../../../stores/selectors';

let server, user, manga, review, phone, services;

beforeEach(async () => {
  server = createMemoryServer();
  user = server.createUser();
  manga = server.createManga();
  review = server.createReview({ manga, text: 'Gesicht remembers.' });
  phone = createPhone(server, user);
  services = await launchServices(phone);
});

const getDraft = () => services.drafts.getDraft(manga.id);

describe('a Send that fails while online', () => {
  it('becomes a draft and is never published later', async () => {
    phone.network.injectStatus('PUT /read-entries', 500);

    const outcome = await services.reading.sendReview(manga.id, 'First.');
    await advanceTime(60_000);

    expect(outcome).toBe('rejected');
    expect(getDraft()).toMatchObject({ text: 'First.', errorCode: 'internal_error' });
    expect(server.findReviews(user)).toEqual([]);
  });

  it('becomes a draft when the write ahead of it fails', async () => {
    phone.network.injectStatus('PUT /likes', 503);
    services.reading.toggleLike(review.id);

    const outcome = await services.reading.sendReview(manga.id, 'First.');

    expect(outcome).toBe('rejected');
    expect(getDraft().text).toBe('First.');
  });

  it('becomes a draft when it times out before reaching the server', async () => {
    phone.network.interceptRequest('PUT /read-entries', () => new Promise(noop));

    services.reading.sendReview(manga.id, 'First.');
    await advanceTime(10_000);

    expect(getDraft()).toMatchObject({ text: 'First.', errorCode: 'timeout' });
  });

  it('shows as sent when only its response timed out', async () => {
    phone.network.holdResponse('PUT /read-entries');

    services.reading.sendReview(manga.id, 'First.');
    await advanceTime(10_000);

    expect(selectReadEntry(phone.getCache(), [], manga.id).review.text).toBe('First.');
    expect(getDraft()).toBeUndefined();
  });
});

describe('a queued Send that is refused', () => {
  const reconnectPhone = async () => {
    phone.network.setConnected(true);
    await flushPromises();
  };

  beforeEach(async () => {
    phone.network.setConnected(false);
    await services.reading.sendReview(manga.id, 'First.');
  });

  it('keeps the last of several refused texts', async () => {
    await services.reading.sendReview(manga.id, 'Second.');
    user.banned = true;

    await reconnectPhone();

    expect(getDraft()).toMatchObject({ text: 'Second.', errorCode: 'banned' });
  });

  it('does not overwrite a newer draft', async () => {
    services.drafts.saveDraft({ manga, text: 'Second.' });
    user.banned = true;

    await reconnectPhone();

    expect(getDraft()).toMatchObject({ text: 'Second.', errorCode: 'banned' });
  });

  it.each(['First.', 'Second.'])('leaves no draft when a later "%s" succeeds', async (text) => {
    await services.reading.sendReview(manga.id, text);
    phone.network.injectStatus('PUT /read-entries', 400);

    await reconnectPhone();

    expect(server.findReviews(user)).toMatchObject([{ text }]);
    expect(getDraft()).toBeUndefined();
  });
});

it('rolls back a refused like', async () => {
  user.banned = true;

  services.reading.toggleLike(review.id);
  await flushPromises();

  expect(selectReview(phone.getCache(), phone.getPendingWrites(), review.id)).toMatchObject({
    likedByMe: false,
    likeCount: 0,
  });
});

it('drops a review that a like finds deleted', async () => {
  server.database.reviews.delete(review.id);

  services.reading.toggleLike(review.id);
  await flushPromises();

  expect(phone.getCache().reviewsById).toEqual({});
});

it('loads the texts again after a refused removal', async () => {
  services.reading.markAsRead(manga.id);
  await flushPromises();
  user.banned = true;

  services.reading.removeFromList(manga.id);
  await flushPromises();

  expect(phone.getCache().reviewsById[review.id].text).toBe('Gesicht remembers.');
});
