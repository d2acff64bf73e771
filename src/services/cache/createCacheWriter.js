import { flow, identity } from 'es-toolkit';
import { EMPTY_CACHE } from '../../stores/cache/emptyCache';
import { maskReviews, mergeManga } from '../../stores/cache/recordUpdates';
import { isReadEntryWrite } from '../../stores/selectors';

/** The only writer of cacheStore. An update is a pure, idempotent function of the cache state. */
export const createCacheWriter = ({ cacheStore, pendingWritesStore, draftsStore }) => {
  // One array for each read in flight, holding the updates confirmed since it started.
  const updateLogs = new Set();

  // No response may restore the texts of a title whose removal is still queued.
  const maskRemovedTitles = (cache) => {
    const { writes } = pendingWritesStore.getState();
    const removals = writes.filter((write) => write.type === 'deleteReadEntry');
    const mangaIds = removals.map((write) => write.manga.id);
    return maskReviews(cache, mangaIds);
  };

  const applyUpdate = (update) => cacheStore.setState(flow(update, maskRemovedTitles), true);

  /** Applies the result of a write that the server confirmed. */
  const applyConfirmedUpdate = (update) => {
    updateLogs.forEach((updateLog) => updateLog.push(update));
    applyUpdate(update);
  };

  /**
   * Stores the result of `fetchResult` with `mergeResult(cache, result)`. Updates confirmed in the
   * meantime are applied again on top, because the response may predate them.
   */
  const fetchAndMerge = async (fetchResult, mergeResult) => {
    const updateLog = [];
    updateLogs.add(updateLog);
    try {
      const result = await fetchResult();
      applyUpdate(flow((cache) => mergeResult(cache, result), ...updateLog));
      return result;
    } finally {
      updateLogs.delete(updateLog);
    }
  };

  /** Queued writes and drafts carry a copy of their manga, so they outlive a discarded cache. */
  const addUnsentManga = (cache) => {
    const writes = pendingWritesStore.getState().writes.filter(isReadEntryWrite);
    const drafts = Object.values(draftsStore.getState().draftsByMangaId);
    const missingManga = [...writes, ...drafts]
      .map(({ manga }) => manga)
      .filter((manga) => !(manga.id in cache.mangaById));
    return mergeManga(cache, missingManga);
  };

  const clearCache = () => applyUpdate(() => addUnsentManga(EMPTY_CACHE));

  applyUpdate(addUnsentManga);
  // Queuing a removal erases the title's texts at once.
  pendingWritesStore.subscribe(() => applyUpdate(identity));

  return { applyUpdate, applyConfirmedUpdate, fetchAndMerge, clearCache };
};
