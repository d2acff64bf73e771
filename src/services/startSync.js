import { throttle } from 'es-toolkit';
import { logUnexpectedError } from './api/ApiError';

// Bounds the request rate when a connection alternates between failing and working.
const MIN_SYNC_INTERVAL_MS = 1000;

/** Creates the account if there is none. Otherwise sends the queue and reloads the account's data. */
export const syncAccount = ({
  account,
  accountStore,
  pushRegistration,
  readListLoader,
  writeQueue,
}) => {
  if (!accountStore.getState().credentials) {
    account.signUp();
    return;
  }
  writeQueue.flushWrites();
  readListLoader.loadReadList();
  pushRegistration.checkPushPermission().catch(logUnexpectedError);
  account.loadMe().then(pushRegistration.syncPushToken).catch(logUnexpectedError);
};

/**
 * Synchronizes with the server now, on reconnect, on foreground and when the account changes,
 * until the returned function is called.
 */
export const startSync = (services) => {
  const { accountStore, networkStore, appState, networkMonitor, reviewLoader, writeQueue } =
    services;

  const syncAccountAndScreens = throttle(() => {
    syncAccount(services);
    networkStore.setState(({ syncCount }) => ({ syncCount: syncCount + 1 }));
  }, MIN_SYNC_INTERVAL_MS);

  const appStateSubscription = appState.addEventListener('change', (state) => {
    if (state === 'active') {
      syncAccountAndScreens();
    }
  });

  const cleanups = [
    writeQueue.startQueue(),
    networkMonitor.startMonitoring(),
    reviewLoader.watchMissingTexts(),
    networkStore.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) {
        syncAccountAndScreens();
      }
    }),
    accountStore.subscribe((state, previousState) => {
      if (state.credentials !== previousState.credentials) {
        syncAccount(services);
      }
    }),
    () => appStateSubscription.remove(),
    syncAccountAndScreens.cancel,
  ];

  syncAccount(services);
  return () => cleanups.forEach((cleanup) => cleanup());
};
