import { useMemo } from 'react';
import { isReadEntryWrite, selectReadEntries } from '../stores/selectors';
import { useCacheStore, usePendingWritesStore } from './useStores';

/** Returns the whole read list with pending writes applied, most recently updated first. */
export const useReadEntries = () => {
  const readEntriesByMangaId = useCacheStore((cache) => cache.readEntriesByMangaId);
  const writes = usePendingWritesStore((state) => state.writes.filter(isReadEntryWrite));
  return useMemo(
    () => selectReadEntries({ readEntriesByMangaId }, writes),
    [readEntriesByMangaId, writes],
  );
};

export const useReadMangaIds = () => {
  const entries = useReadEntries();
  return useMemo(() => new Set(entries.map((entry) => entry.mangaId)), [entries]);
};
