import { createPhone } from '../../../../test/createPhone';
import { launchServices } from '../../../../test/launchServices';
import { createMemoryServer } from '../../../../test/server/createMemoryServer.mjs';
import { advanceTime } from '../../../../test/timers';

let server, user, manga, review, phone, services;

// The cached feed holds a masked review, and the title is then read on the server alone.
beforeEach(async () => {
  server = createMemoryServer();
  user = server.createUser();
  manga = server.createManga();
  review = server.createReview({ manga, text: 'Gesicht remembers.' });
  phone = createPhone(server, user);
  services = await launchServices(phone);
  server.createReadEntry({ user, manga });
  phone.network.clearRequestLog();
});

it('fetches the text of a masked review once its title is in the read list', async () => {
  await services.readListLoader.loadReadList();
  await advanceTime(60_000);

  expect(phone.getCache().reviewsById[review.id].text).toBe('Gesicht remembers.');
  expect(phone.network.countRequests('GET /reviews')).toBe(1);
});

it('retries with backoff', async () => {
  phone.network.injectStatus('GET /reviews', 500, { count: Infinity });

  await services.readListLoader.loadReadList();
  await advanceTime(60_000);

  expect(phone.network.countRequests('GET /reviews')).toBe(6);
});

it('drops the cached entry and stops when the server still masks the review', async () => {
  phone.network.injectStatus('GET /reviews', 500);
  await services.readListLoader.loadReadList();
  server.database.deleteReadEntry(user.id, manga.id);

  await advanceTime(60_000);

  expect(phone.getCache().readEntriesByMangaId).toEqual({});
  expect(phone.network.countRequests('GET /reviews')).toBe(2);
});
