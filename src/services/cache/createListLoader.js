import {
  appendPage,
  getList,
  replacePages,
  resetList,
  updateList,
  updateListItems,
} from '../../stores/cache/listUpdates';
import { logUnexpectedError } from '../api/ApiError';

/** Loads the lists defined in constants/lists.js. A failure is recorded in the list's status. */
export const createListLoader = ({ api, cacheStore, cacheWriter, reviewLoader }) => {
  const latestRequestsByKey = new Map();

  const setStatus = (key, status) =>
    cacheWriter.applyUpdate((cache) => updateList(cache, key, { status }));

  const loadPage = async (definition, cursor) => {
    const { key, path, pathParameters, query } = definition;
    const request = { params: { path: pathParameters, query: { ...query, ...cursor } } };
    latestRequestsByKey.set(key, request);
    const isLatest = () => latestRequestsByKey.get(key) === request;
    const { pageCount } = getList(cacheStore.getState(), key);
    const mergePage = (cache, page) =>
      cursor
        ? appendPage(cache, definition, page, pageCount + 1)
        : replacePages(cache, definition, page);

    setStatus(key, cursor ? 'loadingMore' : 'loading');
    try {
      await cacheWriter.fetchAndMerge(
        async () => {
          const { data: page } = await api.GET(path, request);
          return isLatest() ? page : null;
        },
        (cache, page) => (page ? mergePage(cache, page) : cache),
      );
    } catch (error) {
      logUnexpectedError(error);
      if (isLatest()) {
        setStatus(key, cursor ? 'loadMoreFailed' : 'failed');
      }
    }
  };

  const loadFirstPage = (definition) => loadPage(definition, null);

  const loadNextPage = async (definition) => {
    const { nextCursor, status } = getList(cacheStore.getState(), definition.key);
    const isLoading = status === 'loading' || status === 'loadingMore';
    if (nextCursor && !isLoading) {
      await loadPage(definition, nextCursor);
    }
  };

  /** Reloads without moving rows that the user has scrolled to. */
  const revalidateList = async (definition, { isScrolled = false } = {}) => {
    const { items, pageCount, status } = getList(cacheStore.getState(), definition.key);
    if (status === 'loadMoreFailed') {
      await loadNextPage(definition);
    } else if (status === 'failed' || pageCount === 0 || !isScrolled) {
      await loadFirstPage(definition);
    } else if (definition.itemType === 'review') {
      await reviewLoader.reloadReviews(items.map((reference) => reference.id));
    }
  };

  const clearList = (key) => {
    latestRequestsByKey.delete(key);
    cacheWriter.applyUpdate((cache) => resetList(cache, key));
  };

  /** Mirrors a confirmed write in a loaded list. */
  const transformItems = (key, transform) =>
    cacheWriter.applyConfirmedUpdate((cache) => updateListItems(cache, key, transform));

  const removeItem = (key, id) =>
    transformItems(key, (items) => items.filter((item) => item.id !== id));

  return { loadFirstPage, loadNextPage, revalidateList, clearList, transformItems, removeItem };
};
