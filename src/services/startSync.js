import { watchMissingTexts } from './cache/watchMissingTexts';
import { createSyncScheduler } from './createSyncScheduler';
import { syncUserData } from './syncUserData';

/**
 * Synchronizes with the server now, on reconnect, on foreground and when the account changes,
 * until the returned function is called.
 */
export const startSync = (services) => {
  const { accountStore, networkStore, appState, connectivity } = services;
  const { networkMonitor, writeQueue } = services;

  const { requestSync, resetBackoff } = createSyncScheduler(() => {
    syncUserData(services);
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
    watchMissingTexts(services),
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
        syncUserData(services);
      }
    }),
    () => appStateSubscription.remove(),
    resetBackoff,
  ];

  syncUserData(services);
  return () => cleanups.forEach((cleanup) => cleanup());
};
