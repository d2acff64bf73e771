import { getRetryDelayMs } from '../utils/getRetryDelayMs';

const BACKOFF_RESET_MS = 60_000;

/**
 * Calls `runSync` on request, with a growing minimum interval between consecutive calls. A sync in
 * which one request fails and another succeeds looks like a reconnect, and so requests the next.
 */
export const createSyncScheduler = (runSync) => {
  let consecutiveSyncCount = 0;
  let lastSyncTime = 0;
  let isSyncDelayed = false;
  let intervalTimer = null;

  const requestSync = () => {
    isSyncDelayed = intervalTimer !== null;
    if (isSyncDelayed) {
      return;
    }
    const isConsecutive = Date.now() - lastSyncTime < BACKOFF_RESET_MS;
    consecutiveSyncCount = isConsecutive ? consecutiveSyncCount + 1 : 1;
    lastSyncTime = Date.now();
    intervalTimer = setTimeout(() => {
      intervalTimer = null;
      if (isSyncDelayed) {
        requestSync();
      }
    }, getRetryDelayMs(consecutiveSyncCount));
    runSync();
  };

  /** Cancels a delayed sync, and lets the next request run at once. */
  const resetBackoff = () => {
    clearTimeout(intervalTimer);
    intervalTimer = null;
    consecutiveSyncCount = 0;
  };

  return { requestSync, resetBackoff };
};
