import { delay, noop } from 'es-toolkit';
import { createPersistedStore } from '../../stores/createPersistedStore';
import { createLocalId } from '../../utils/createLocalId';
import { getRetryDelayMs } from '../../utils/getRetryDelayMs';
import { logUnexpectedError } from '../api/ApiError';
import { REQUEST_TIMEOUT_MS } from '../api/sendRequest';

const LONG_POLL_SECONDS = 25;
const MIN_POLL_INTERVAL_MS = 1000;
const MAX_SHOWN_ID_COUNT = 200;

/**
 * @typedef {object} PushGateway
 * @property {() => Promise<boolean>} requestPermission
 * @property {() => Promise<string | null>} getToken Null while permission is not granted.
 * @property {(listener: (event: PushEvent) => void) => () => void} onNotification
 *
 * @typedef {{ type: 'received', mangaId: string, body: string }
 *   | { type: 'opened', mangaId: string }} PushEvent
 */

/**
 * Delivers pushes from our own server: by long poll while the app is active, and otherwise from
 * the OS background task as local notifications.
 * @returns {PushGateway}
 */
export const createPollingPushGateway = ({ api, storage, appState, notifier, backgroundTask }) => {
  const pushStore = createPersistedStore({
    storage,
    key: 'push',
    initialState: { token: null, shownIds: [] },
    persistedFields: ['token', 'shownIds'],
  });

  // The server repeats a message until its acknowledgement arrives.
  const showOnce = async (message, showMessage) => {
    const { shownIds } = pushStore.getState();
    if (!shownIds.includes(message.id)) {
      pushStore.setState({ shownIds: [...shownIds, message.id].slice(-MAX_SHOWN_ID_COUNT) });
      await showMessage(message);
    }
  };

  const deliverMessages = async (showMessage, { waitSeconds = 0, signal } = {}) => {
    const { data } = await api.GET('/push-messages', {
      params: { query: { waitSeconds } },
      timeoutMs: REQUEST_TIMEOUT_MS + waitSeconds * 1000,
      signal,
    });
    for (const message of data.items) {
      // The listener is off screen after an abort, so the rest is left for the next poll.
      if (signal?.aborted) {
        return;
      }
      await showOnce(message, showMessage);
      await api.DELETE('/push-messages/{id}', { params: { path: { id: message.id } } });
    }
  };

  const pollUntilAborted = async (listener, signal) => {
    const emitMessage = ({ mangaId, body }) => listener({ type: 'received', mangaId, body });
    // delay rejects when `signal` aborts, which the loop condition handles.
    const waitUnlessAborted = (delayMs) => delay(delayMs, { signal }).catch(noop);
    let failureCount = 0;
    while (!signal.aborted) {
      try {
        // A server that is shutting down answers without waiting.
        await Promise.all([
          deliverMessages(emitMessage, { waitSeconds: LONG_POLL_SECONDS, signal }),
          waitUnlessAborted(MIN_POLL_INTERVAL_MS),
        ]);
        failureCount = 0;
      } catch (error) {
        logUnexpectedError(error);
        failureCount += 1;
        await waitUnlessAborted(getRetryDelayMs(failureCount));
      }
    }
  };

  const onNotification = (listener) => {
    let pollController;
    const restartPolling = (state) => {
      pollController?.abort();
      if (state === 'active') {
        pollController = new AbortController();
        pollUntilAborted(listener, pollController.signal);
      }
    };

    restartPolling(appState.currentState);
    const appStateSubscription = appState.addEventListener('change', restartPolling);
    const unsubscribeFromPresses = notifier.onPress((mangaId) =>
      listener({ type: 'opened', mangaId }),
    );

    return () => {
      pollController?.abort();
      appStateSubscription.remove();
      unsubscribeFromPresses();
    };
  };

  const getToken = async () => {
    if (!(await notifier.hasPermission())) {
      return null;
    }
    if (!pushStore.getState().token) {
      pushStore.setState({ token: createLocalId() });
    }
    return pushStore.getState().token;
  };

  backgroundTask.register(async () => {
    if (await notifier.hasPermission()) {
      await deliverMessages(notifier.showNotification).catch(logUnexpectedError);
    }
  });

  return { requestPermission: notifier.requestPermission, getToken, onNotification };
};
