import { flow, identity, sortBy } from 'es-toolkit';
import { EMPTY_CACHE } from '../../stores/cache/emptyCache';
import { maskReviews, mergeManga } from '../../stores/cache/recordUpdates';
import { isReadEntryWrite } from '../../stores/selectors';

/** The only writer of cacheStore. An update is a pure, idempotent function of the cache state. */
export const createCacheWriter = ({ cacheStore, pendingWritesStore, draftsStore }) => {
  // Sequence numbers order results by age. A read takes its number when it starts, and a write when
  // it is confirmed. The log holds each `{ sequence, update }` newer than a read in flight.
  const readSequences = new Set();
  let updateLog = [];
  let lastSequence = 0;

  const createSequence = () => {
    lastSequence += 1;
    return lastSequence;
  };

  // No response may restore the texts of a title whose removal is still queued.
  const maskRemovedTitles = (cache) => {
    const { writes } = pendingWritesStore.getState();
    const removals = writes.filter((write) => write.type === 'deleteReadEntry');
    const mangaIds = removals.map((write) => write.manga.id);
    return maskReviews(cache, mangaIds);
  };

  const applyUpdate = (update) => cacheStore.setState(flow(update, maskRemovedTitles), true);

  const findNewerEntries = (sequence) => updateLog.filter((entry) => entry.sequence > sequence);

  const pruneUpdateLog = () => {
    updateLog = findNewerEntries(Math.min(...readSequences));
  };

  const applyInSequence = (sequence, update) => {
    const newerUpdates = findNewerEntries(sequence).map((entry) => entry.update);
    applyUpdate(flow(update, ...newerUpdates));
    updateLog = sortBy([...updateLog, { sequence, update }], ['sequence']);
  };

  /** Applies the result of a write that the server confirmed. */
  const applyConfirmedUpdate = (update) => {
    applyInSequence(createSequence(), update);
    pruneUpdateLog();
  };

  /**
   * Stores the result of `fetchResult` with `mergeResult(cache, result)`. Writes confirmed and
   * reads started in the meantime are applied again on top, because the response may predate them.
   */
  const fetchAndMerge = async (fetchResult, mergeResult) => {
    const sequence = createSequence();
    readSequences.add(sequence);
    try {
      const result = await fetchResult();
      if (readSequences.has(sequence)) {
        applyInSequence(sequence, (cache) => mergeResult(cache, result));
      }
      return result;
    } finally {
      readSequences.delete(sequence);
      pruneUpdateLog();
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

  /** Empties the cache and discards the results of the reads in flight. */
  const clearCache = () => {
    readSequences.clear();
    pruneUpdateLog();
    applyUpdate(() => addUnsentManga(EMPTY_CACHE));
  };

  applyUpdate(addUnsentManga);
  // Queuing a removal erases the title's texts at once.
  pendingWritesStore.subscribe(() => applyUpdate(identity));

  return { applyUpdate, applyConfirmedUpdate, fetchAndMerge, clearCache };
};
