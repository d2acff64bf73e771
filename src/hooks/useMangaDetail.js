import { useCallback } from 'react';
import { useReadEntry } from './useReadEntry';
import { useRequest } from './useRequest';
import { useServices } from './useServices';
import { useCacheStore, useManga } from './useStores';

/**
 * Returns the cached manga and read entry, and reloads them. Until `isReadEntryKnown`, the server
 * may hold an entry or a review that the cache lacks.
 */
export const useMangaDetail = (mangaId) => {
  const { readListLoader } = useServices();
  const { data, error, reloadData } = useRequest(
    useCallback(() => readListLoader.loadMangaDetail(mangaId), [readListLoader, mangaId]),
  );
  const isKnownFromCache = useCacheStore(
    (cache) => cache.isReadListComplete || mangaId in cache.readEntriesByMangaId,
  );

  return {
    manga: useManga(mangaId),
    readEntry: useReadEntry(mangaId),
    isReadEntryKnown: isKnownFromCache || data !== undefined,
    error,
    reloadData,
  };
};
