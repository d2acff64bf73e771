import { createStore } from 'zustand';
import { createCacheStore } from './cache/createCacheStore';
import { createPersistedStore } from './createPersistedStore';

/** Stores hold state only. The services in src/services change it. */
export const createStores = (storage) => ({
  accountStore: createPersistedStore({
    storage,
    key: 'account',
    initialState: {
      credentials: null,
      hasAcceptedRules: false,
      hasRecoveryCode: false,
      isTokenRejected: false,
      signupErrorCode: null,
      hasPushPermission: null,
    },
    persistedFields: ['credentials', 'hasAcceptedRules', 'hasRecoveryCode'],
  }),

  pendingWritesStore: createPersistedStore({
    storage,
    key: 'pendingWrites',
    initialState: { writes: [] },
    persistedFields: ['writes'],
  }),

  draftsStore: createPersistedStore({
    storage,
    key: 'drafts',
    initialState: { draftsByMangaId: {} },
    persistedFields: ['draftsByMangaId'],
  }),

  cacheStore: createCacheStore(storage),

  // syncCount increases on reconnect and on foreground, which makes mounted screens reload.
  networkStore: createStore(() => ({ isOnline: true, syncCount: 0 })),

  toastStore: createStore(() => ({ toast: null })),
});
