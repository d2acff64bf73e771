import { useCallback, useEffect, useRef } from 'react';
import { getList } from '../stores/cache/listUpdates';
import { useServices } from './useServices';
import { useCacheStore } from './useStores';
import { useSyncListener } from './useSyncListener';

/**
 * Returns a list's cached state and loads it on mount. `definition` must keep its identity between
 * renders. `clearsOnUnmount` suits a search, whose results must not appear on the next visit.
 */
export const usePagedList = (definition, { clearsOnUnmount = false } = {}) => {
  const { listLoader } = useServices();
  const { key } = definition;
  const list = useCacheStore((cache) => getList(cache, key));
  const scrollOffsetRef = useRef(0);

  const loadFirstPage = useCallback(
    () => listLoader.loadFirstPage(definition),
    [listLoader, definition],
  );
  const loadNextPage = useCallback(
    () => listLoader.loadNextPage(definition),
    [listLoader, definition],
  );
  const revalidateList = useCallback(
    () => listLoader.revalidateList(definition, { isScrolled: scrollOffsetRef.current > 0 }),
    [listLoader, definition],
  );

  useEffect(() => {
    loadFirstPage();
  }, [loadFirstPage]);

  useEffect(() => {
    if (clearsOnUnmount) {
      return () => listLoader.clearList(key);
    }
  }, [listLoader, key, clearsOnUnmount]);

  useSyncListener(revalidateList);

  const recordScrollOffset = (offset) => {
    scrollOffsetRef.current = offset;
  };

  return { ...list, loadFirstPage, loadNextPage, revalidateList, recordScrollOffset };
};
