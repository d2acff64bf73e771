import { pick } from 'es-toolkit';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The format of all stored data. A change needs a `migrate` option below for each older version. */
export const STORAGE_VERSION = 1;

/** Creates a store that loads `persistedFields` from `storage` and saves them on each change. */
export const createPersistedStore = ({ storage, key, initialState, persistedFields }) =>
  createStore(
    persist(() => initialState, {
      name: key,
      version: STORAGE_VERSION,
      storage: createJSONStorage(() => storage),
      partialize: (state) => pick(state, persistedFields),
    }),
  );
