import { useEffect } from 'react';
import { useServices } from './useServices';

/** Calls `listener` after each reconnect and each return to the foreground. */
export const useSyncListener = (listener) => {
  const { networkStore } = useServices();
  useEffect(
    () =>
      networkStore.subscribe((state, previousState) => {
        if (state.syncCount !== previousState.syncCount) {
          listener();
        }
      }),
    [networkStore, listener],
  );
};
