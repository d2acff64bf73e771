import { pick } from 'es-toolkit';
import { useMemo } from 'react';
import { resolveReviews, selectUnsentReviews } from '../stores/selectors';
import { useCacheStore, usePendingWritesStore } from './useStores';

/** Resolves a list's references. `includesUnsent` puts the user's queued new reviews first. */
export const useReviews = (references, { includesUnsent = false } = {}) => {
  const cache = useCacheStore((state) =>
    pick(state, ['me', 'reviewsById', 'readEntriesByMangaId']),
  );
  const writes = usePendingWritesStore((state) => state.writes);

  return useMemo(() => {
    const unsentReviews = includesUnsent ? selectUnsentReviews(cache, writes) : [];
    return [...unsentReviews, ...resolveReviews(cache, writes, references)];
  }, [cache, writes, references, includesUnsent]);
};
