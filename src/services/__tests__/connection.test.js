import { noop } from 'es-toolkit';
import { createPhone } from '../../../test/createPhone';
import { launchServices } from '../../../test/launchServices';
import { createMemoryServer } from '../../../test/server/createMemoryServer.mjs';
import { advanceTime, flushPromises } from '../../../test/timers';
import { FEED_LIST } from '../../constants/lists';

let phone, services;

beforeEach(async () => {
  const server = createMemoryServer();
  phone = createPhone(server, server.createUser());
  services = await launchServices(phone);
  phone.network.clearRequestLog();
});

const isOnline = () => services.networkStore.getState().isOnline;

it('sends nothing while online and idle', async () => {
  await advanceTime(120_000);

  expect(phone.network.requestLog).toEqual([]);
});

it('sends only a health probe every 3 s while offline', async () => {
  phone.network.setConnected(false);

  await advanceTime(9000);

  expect(phone.network.requestLog).toEqual(Array(3).fill('GET /health'));
});

it('stays online when one request times out', async () => {
  phone.network.holdResponse('GET /reviews');

  services.listLoader.loadFirstPage(FEED_LIST);
  await advanceTime(10_000);

  expect(services.networkStore.getState()).toEqual({ isOnline: true, syncCount: 0 });
});

it('goes offline when the health probe times out too', async () => {
  phone.network.holdResponse('', { count: Infinity });

  services.listLoader.loadFirstPage(FEED_LIST);
  await advanceTime(20_000);

  expect(isOnline()).toBe(false);
});

it('does not treat a cancelled request as a reconnect', async () => {
  const controller = new AbortController();
  phone.network.holdResponse('GET /me');
  services.api.GET('/me', { signal: controller.signal }).catch(noop);
  await flushPromises();
  phone.network.setConnected(false);

  controller.abort();
  await flushPromises();

  expect(services.networkStore.getState()).toEqual({ isOnline: false, syncCount: 0 });
});

describe('when one route always answers with an HTML page', () => {
  beforeEach(async () => {
    phone.network.injectHtmlPage('GET /read-entries', 502, { count: Infinity });
    services.readListLoader.loadReadList();
    await advanceTime(120_000);
    phone.network.clearRequestLog();
  });

  it('slows to one sync every 30 s', async () => {
    await advanceTime(120_000);

    expect(phone.network.countRequests('GET /read-entries')).toBe(4);
  });

  it('still syncs at once on foreground', async () => {
    phone.appState.setState('active');
    await flushPromises();

    expect(phone.network.countRequests('GET /read-entries')).toBe(1);
  });

  it('still syncs at once on a reconnect that the system reports', async () => {
    phone.network.setConnected(false);
    phone.network.setConnected(true);
    await flushPromises();

    expect(phone.network.countRequests('GET /read-entries')).toBe(1);
  });
});
