import { logUnexpectedError } from './api/ApiError';
import { createSyncScheduler } from './createSyncScheduler';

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
  const { accountStore, networkStore, appState, connectivity } = services;
  const { networkMonitor, reviewLoader, writeQueue } = services;

  const { requestSync, resetBackoff } = createSyncScheduler(() => {
    syncAccount(services);
    networkStore.setState(({ syncCount }) => ({ syncCount: syncCount + 1 }));
  });

  const appStateSubscription = appState.addEventListener('change', (state) => {
    if (state === 'active') {
      resetBackoff();
      requestSync();
    }
  });

  const cleanups = [
    writeQueue.startQueue(),
    networkMonitor.startMonitoring(),
    reviewLoader.watchMissingTexts(),
    connectivity.subscribe((isConnected) => {
      if (!isConnected) {
        resetBackoff();
      }
    }),
    networkStore.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) {
        writeQueue.flushWrites();
        requestSync();
      }
    }),
    accountStore.subscribe((state, previousState) => {
      if (state.credentials !== previousState.credentials) {
        syncAccount(services);
      }
    }),
    () => appStateSubscription.remove(),
    resetBackoff,
  ];

  syncAccount(services);
  return () => cleanups.forEach((cleanup) => cleanup());
};
