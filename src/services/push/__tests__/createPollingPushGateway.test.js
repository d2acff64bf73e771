import { delay, noop } from 'es-toolkit';
import { createNetwork } from '../../../../test/createNetwork';
import { MEMORY_API_URL } from '../../../../test/server/createMemoryServer.mjs';
import { createMemoryAppState, createMemoryStorage } from '../../../../test/standIns';
import { advanceTime, flushPromises, recordRequestSeconds } from '../../../../test/timers';
import { createApiClient } from '../../api/createApiClient';
import { createPollingPushGateway } from '../createPollingPushGateway';

const POLL_ROUTE = 'GET /push-messages';
const FIRST_MESSAGE = { id: 'message-1', title: 'Atogaki', body: 'A like', mangaId: 'manga-1' };
const SECOND_MESSAGE = { ...FIRST_MESSAGE, id: 'message-2', body: 'Another like' };

let queuedMessages, network, storage, appState, notifier, listener, gateway, runBackgroundTask;

// Like the server, this repeats a message until its DELETE, and holds a poll that finds none.
const handleRequest = async (request) => {
  const { pathname, searchParams } = new URL(request.url);
  if (request.method === 'DELETE') {
    queuedMessages = queuedMessages.filter(({ id }) => pathname !== `/push-messages/${id}`);
    return new Response(null, { status: 204 });
  }
  const waitMs = searchParams.get('waitSeconds') * 1000;
  if (queuedMessages.length === 0 && waitMs > 0) {
    await delay(waitMs);
  }
  return Response.json({ items: queuedMessages });
};

const startGateway = () => {
  const api = createApiClient({
    apiUrl: MEMORY_API_URL,
    fetchResponse: network.fetchResponse,
    getToken: () => 'token',
    onSettled: noop,
  });
  const backgroundTask = {
    register: (task) => {
      runBackgroundTask = task;
    },
  };
  gateway = createPollingPushGateway({ api, storage, appState, notifier, backgroundTask });
};

beforeEach(() => {
  queuedMessages = [];
  network = createNetwork(handleRequest);
  storage = createMemoryStorage();
  appState = createMemoryAppState();
  listener = jest.fn();
  notifier = {
    hasPermission: jest.fn().mockResolvedValue(true),
    showNotification: jest.fn(),
    onPress: jest.fn().mockReturnValue(noop),
  };
  startGateway();
});

describe('the token', () => {
  it('is null without permission', async () => {
    notifier.hasPermission.mockResolvedValue(false);

    expect(await gateway.getToken()).toBeNull();
  });

  it('is the same after a restart', async () => {
    const token = await gateway.getToken();

    startGateway();

    expect(token).toEqual(expect.any(String));
    expect(await gateway.getToken()).toBe(token);
  });
});

describe('the long poll', () => {
  it('passes a message to the listener and acknowledges it', async () => {
    queuedMessages = [FIRST_MESSAGE];

    gateway.onNotification(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([
      [{ type: 'received', mangaId: 'manga-1', body: 'A like' }],
    ]);
    expect(queuedMessages).toEqual([]);
  });

  it('lasts 25 s, past the standard timeout', async () => {
    gateway.onNotification(listener);

    await advanceTime(60_000);

    expect(network.countRequests(POLL_ROUTE)).toBe(3);
  });

  it('does not start until the app is active', async () => {
    appState.setState('background');
    gateway.onNotification(listener);
    await advanceTime(60_000);
    expect(network.countRequests(POLL_ROUTE)).toBe(0);

    appState.setState('active');
    await flushPromises();
    expect(network.countRequests(POLL_ROUTE)).toBe(1);
  });

  it.each([
    ['in the background', () => appState.setState('background')],
    ['on unsubscribe', (unsubscribe) => unsubscribe()],
  ])('stops %s', async (eventName, triggerEvent) => {
    const unsubscribe = gateway.onNotification(listener);
    await flushPromises();

    triggerEvent(unsubscribe);
    queuedMessages = [FIRST_MESSAGE];
    await advanceTime(60_000);

    expect(network.requestLog).toEqual([POLL_ROUTE]);
    expect(listener).not.toHaveBeenCalled();
  });

  it('retries after 1, 2, 4, 8 and 16 s', async () => {
    network.injectStatus(POLL_ROUTE, 503, { count: Infinity });

    gateway.onNotification(listener);
    const requestSeconds = await recordRequestSeconds(network, POLL_ROUTE, 31);

    expect(requestSeconds).toEqual([0, 1, 3, 7, 15, 31]);
  });

  it('runs once a second when the server answers without waiting', async () => {
    network.interceptRequest(POLL_ROUTE, () => Response.json({ items: [] }), { count: 100 });

    gateway.onNotification(listener);
    await advanceTime(4500);

    expect(network.countRequests(POLL_ROUTE)).toBe(5);
  });

  it('shows a message once when its acknowledgement fails', async () => {
    queuedMessages = [FIRST_MESSAGE];
    network.loseRequest('DELETE');

    gateway.onNotification(listener);
    await advanceTime(1000);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(queuedMessages).toEqual([]);
  });

  it('leaves the rest of a batch to the background task when the app leaves the screen', async () => {
    queuedMessages = [FIRST_MESSAGE, SECOND_MESSAGE];
    listener.mockImplementation(() => appState.setState('background'));
    gateway.onNotification(listener);
    await flushPromises();

    await runBackgroundTask();

    expect(notifier.showNotification.mock.calls).toEqual([[SECOND_MESSAGE]]);
  });
});

describe('the background task', () => {
  it('shows each message as a local notification', async () => {
    queuedMessages = [FIRST_MESSAGE, SECOND_MESSAGE];

    await runBackgroundTask();

    expect(notifier.showNotification.mock.calls).toEqual([[FIRST_MESSAGE], [SECOND_MESSAGE]]);
  });

  it('does not repeat an unacknowledged message after a restart', async () => {
    queuedMessages = [FIRST_MESSAGE];
    network.loseRequest('DELETE');
    await runBackgroundTask();

    startGateway();
    await runBackgroundTask();

    expect(notifier.showNotification).toHaveBeenCalledTimes(1);
    expect(queuedMessages).toEqual([]);
  });

  it('ends without waiting when there is no message', async () => {
    const onFinished = jest.fn();

    runBackgroundTask().then(onFinished);
    await flushPromises();

    expect(onFinished).toHaveBeenCalled();
  });

  it('sends no request without permission', async () => {
    notifier.hasPermission.mockResolvedValue(false);

    await runBackgroundTask();

    expect(network.requestLog).toEqual([]);
  });
});

it('reports a tapped notification as opened', () => {
  gateway.onNotification(listener);
  const [pressNotification] = notifier.onPress.mock.lastCall;

  pressNotification('manga-1');

  expect(listener).toHaveBeenCalledWith({ type: 'opened', mangaId: 'manga-1' });
});
