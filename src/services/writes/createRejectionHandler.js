import { removeReviews } from '../../stores/cache/recordUpdates';
import { selectReadEntry } from '../../stores/selectors';
import { getErrorMessage } from '../../utils/getErrorMessage';

/** Returns the write queue's `onRejected` callback, which runs while the write is still queued. */
export const createRejectionHandler = (dependencies) => {
  const { cacheStore, cacheWriter, pendingWritesStore, drafts, showToast } = dependencies;

  const keepTextAsDraft = ({ manga, text }, errorCode) => {
    const { writes } = pendingWritesStore.getState();
    const latestText = selectReadEntry(cacheStore.getState(), writes, manga.id)?.review?.text;
    // A later write or an existing draft holds a newer version of this text.
    if (text === latestText) {
      drafts.saveDraft({ manga, text: drafts.getDraft(manga.id)?.text ?? text, errorCode });
    }
  };

  return (write, error, { isAwaited }) => {
    if (error.code === 'review_not_found') {
      cacheWriter.applyConfirmedUpdate((cache) => removeReviews(cache, [write.reviewId]));
    }
    if (write.text) {
      keepTextAsDraft(write, error.code);
    }
    // Compose shows the reason for an awaited write beside its draft.
    if (!isAwaited || !write.text) {
      showToast({ tone: 'danger', message: getErrorMessage(error.code) });
    }
  };
};
