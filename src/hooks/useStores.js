import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useServices } from './useServices';

// Selected values are compared shallowly, so a selector may build a new object or array.
const useSelection = (store, selector) => useStore(store, useShallow(selector));

export const useAccountStore = (selector) => useSelection(useServices().accountStore, selector);

export const useCacheStore = (selector) => useSelection(useServices().cacheStore, selector);

export const useDraftsStore = (selector) => useSelection(useServices().draftsStore, selector);

const useNetworkStore = (selector) => useSelection(useServices().networkStore, selector);

export const usePendingWritesStore = (selector) =>
  useSelection(useServices().pendingWritesStore, selector);

export const useIsOnline = () => useNetworkStore((network) => network.isOnline);

export const useManga = (mangaId) => useCacheStore((cache) => cache.mangaById[mangaId]);

export const useDraft = (mangaId) => useDraftsStore((state) => state.draftsByMangaId[mangaId]);

export const useHasDraft = (mangaId) => useDraftsStore((state) => mangaId in state.draftsByMangaId);
