import { selectReadEntry } from '../stores/selectors';
import { useCacheStore, usePendingWritesStore } from './useStores';

/** Returns the user's entry for a manga with pending writes applied, or null if it is unread. */
export const useReadEntry = (mangaId) => {
  const readEntriesByMangaId = useCacheStore((cache) => ({
    [mangaId]: cache.readEntriesByMangaId[mangaId],
  }));
  const writes = usePendingWritesStore((state) =>
    state.writes.filter((write) => write.manga?.id === mangaId),
  );
  return selectReadEntry({ readEntriesByMangaId }, writes, mangaId);
};
