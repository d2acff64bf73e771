import { difference } from 'es-toolkit';
import {
  mergeMangaDetail,
  mergeReadEntries,
  removeReadEntries,
} from '../../stores/cache/recordUpdates';
import { logUnexpectedError } from '../api/ApiError';

const READ_LIST_PAGE_SIZE = 500;

const completeReadList = (cache, listedMangaIds) => {
  const unlistedMangaIds = difference(Object.keys(cache.readEntriesByMangaId), listedMangaIds);
  return { ...removeReadEntries(cache, unlistedMangaIds), isReadListComplete: true };
};

export const createReadListLoader = ({ api, accountStore, cacheStore, cacheWriter }) => {
  let loadCount = 0;
  let fullyLoadedCredentials = null;

  const setHasFailed = (hasReadListFailed) =>
    cacheWriter.applyUpdate((cache) => ({ ...cache, hasReadListFailed }));

  const loadPage = (cursor) =>
    cacheWriter.fetchAndMerge(
      () =>
        api.GET('/read-entries', { params: { query: { limit: READ_LIST_PAGE_SIZE, ...cursor } } }),
      (cache, { data }) => mergeReadEntries(cache, data.items),
    );

  const loadAllPages = async () => {
    const listedMangaIds = [];
    let cursor = null;
    do {
      const { data: page } = await loadPage(cursor);
      listedMangaIds.push(...page.items.map((readEntry) => readEntry.manga.id));
      cursor = page.nextCursor;
    } while (cursor);
    return listedMangaIds;
  };

  /** Loads every page, showing each as it arrives, so that counts and the offline list are whole. */
  const loadReadList = async () => {
    loadCount += 1;
    const loadNumber = loadCount;
    fullyLoadedCredentials = null;
    setHasFailed(false);
    try {
      await cacheWriter.fetchAndMerge(loadAllPages, completeReadList);
      fullyLoadedCredentials = accountStore.getState().credentials;
    } catch (error) {
      logUnexpectedError(error);
      const isLatest = loadNumber === loadCount;
      if (isLatest && error.code !== 'cancelled') {
        setHasFailed(true);
      }
    }
  };

  /** Only this phone adds and removes entries, so a long list that it has loaded whole needs only its newest page. */
  const revalidateReadList = () => {
    const entryCount = Object.keys(cacheStore.getState().readEntriesByMangaId).length;
    const isFullyLoaded = fullyLoadedCredentials === accountStore.getState().credentials;
    if (isFullyLoaded && entryCount > READ_LIST_PAGE_SIZE) {
      return loadPage(null).catch(logUnexpectedError);
    }
    return loadReadList();
  };

  /** Loads one manga with the user's entry for it. */
  const loadMangaDetail = (mangaId) =>
    cacheWriter.fetchAndMerge(
      () => api.GET('/manga/{id}', { params: { path: { id: mangaId } } }),
      (cache, { data }) => mergeMangaDetail(cache, data),
    );

  return { loadReadList, revalidateReadList, loadMangaDetail };
};
