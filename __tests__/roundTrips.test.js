import { screen } from '@testing-library/react-native';
import { createPhone } from '../test/createPhone';
import {
  pressButton,
  pressLink,
  searchCatalog,
  selectTab,
  flushAppUpdates,
} from '../test/gestures';
import { launchServices } from '../test/launchServices';
import { renderApp } from '../test/renderApp';
import { createMemoryServer } from '../test/server/createMemoryServer.mjs';

let server, user, manga, phone;

beforeEach(() => {
  server = createMemoryServer();
  user = server.createUser();
  manga = server.createManga({ title: 'Pluto' });
  server.createReview({ user, manga, text: 'My own review.' });
  phone = createPhone(server, user);
});

/** Returns the requests of `openScreen` that start before any response, and those that follow. */
const recordRoundTrips = async (openScreen) => {
  phone.network.clearRequestLog();
  const releaseResponses = phone.network.holdResponse('', { count: Infinity });
  await openScreen();
  const firstRequests = phone.network.requestLog.toSorted();

  phone.network.clearRequestLog();
  await flushAppUpdates(releaseResponses);
  return { firstRequests, laterRequests: phone.network.requestLog };
};

it('draws the cached feed before any response on a warm launch', async () => {
  await launchServices(phone);
  phone.network.holdResponse('', { count: Infinity });

  await renderApp(phone);

  expect(screen.getByText('My own review.')).toBeOnTheScreen();
});

it('loads Public and Mine in one round trip', async () => {
  const roundTrips = await recordRoundTrips(async () => {
    await renderApp(phone);
    await selectTab('Mine');
  });

  expect(roundTrips).toEqual({
    firstRequests: ['GET /me', 'GET /read-entries', 'GET /reviews'],
    laterRequests: [],
  });
});

it('loads Manga Detail in one round trip', async () => {
  await renderApp(phone);

  expect(await recordRoundTrips(() => pressLink('Pluto'))).toEqual({
    firstRequests: [`GET /manga/${manga.id}`, `GET /manga/${manga.id}/reviews`],
    laterRequests: [],
  });
});

it('loads Compose in one round trip', async () => {
  await renderApp(phone);
  await searchCatalog('Pluto');

  expect(await recordRoundTrips(() => pressButton('Pluto'))).toEqual({
    firstRequests: [`GET /manga/${manga.id}`],
    laterRequests: [],
  });
});

it.each([
  ['Search', () => pressButton('Add'), ['GET /manga']],
  ['Notifications', () => pressButton('Notifications'), ['GET /notifications']],
  ['Settings', () => selectTab('Settings'), ['GET /me', 'GET /title-requests/mine']],
])('loads %s in one round trip', async (screenName, openScreen, firstRequests) => {
  await renderApp(phone);

  expect(await recordRoundTrips(openScreen)).toEqual({ firstRequests, laterRequests: [] });
});
