import { selectReadEntry, selectReview } from '../../stores/selectors';

/** The reader's actions that work offline. Each one queues a write. */
export const createReadingService = (dependencies) => {
  const { cacheStore, pendingWritesStore, writeQueue, drafts, haptics, showToast } = dependencies;

  const selectCurrent = (selector, id) =>
    selector(cacheStore.getState(), pendingWritesStore.getState().writes, id);
  const getManga = (mangaId) => cacheStore.getState().mangaById[mangaId];

  const removeFromList = (mangaId) => {
    // An Undo toast can outlive the cache that held its entry and manga.
    if (selectCurrent(selectReadEntry, mangaId)) {
      writeQueue.enqueueWrite({ type: 'deleteReadEntry', manga: getManga(mangaId) });
    }
  };

  // A review written while the toast was visible must not be deleted without confirmation.
  const undoMarkAsRead = (mangaId) => {
    if (!selectCurrent(selectReadEntry, mangaId)?.review) {
      removeFromList(mangaId);
    }
  };

  const markAsRead = (mangaId) => {
    if (selectCurrent(selectReadEntry, mangaId)) {
      return;
    }
    writeQueue.enqueueWrite({ type: 'saveReadEntry', manga: getManga(mangaId) });
    haptics.playSuccess();
    showToast({
      message: 'Added to Mine',
      action: { label: 'Undo', onPress: () => undoMarkAsRead(mangaId) },
    });
  };

  /**
   * Moves the text from the draft into the queue; a rejection moves it back.
   * @returns {Promise<'confirmed' | 'queued' | 'rejected'>}
   */
  const sendReview = (mangaId, text) => {
    const write = { type: 'saveReadEntry', manga: getManga(mangaId), text: text.trim() };
    const outcome = writeQueue.enqueueAwaitedWrite(write);
    drafts.deleteDraft(mangaId);
    return outcome;
  };

  const toggleLike = (reviewId) => {
    const review = selectCurrent(selectReview, reviewId);
    if (review) {
      writeQueue.enqueueWrite({ type: 'setLike', reviewId, isLiked: !review.likedByMe });
      haptics.playLightImpact();
    }
  };

  return { markAsRead, sendReview, toggleLike, removeFromList };
};
