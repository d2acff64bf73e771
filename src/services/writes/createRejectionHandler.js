import { removeReviews } from '../../stores/cache/recordUpdates';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { logUnexpectedError } from '../api/ApiError';

const isReviewWrite = (write) => write.type === 'deleteReadEntry' || write.text !== undefined;

/** Returns the write queue's `onRejected` callback, which runs while the write is still queued. */
export const createRejectionHandler = (dependencies) => {
  const { cacheWriter, pendingWritesStore, readListLoader, drafts, showToast } = dependencies;

  const findLastReviewWrite = (mangaId) =>
    pendingWritesStore
      .getState()
      .writes.findLast((write) => isReviewWrite(write) && write.manga.id === mangaId);

  const keepTextAsDraft = ({ id, manga, text }, errorCode) => {
    // A later write or an existing draft holds a newer version of this text.
    if (findLastReviewWrite(manga.id)?.id === id) {
      drafts.saveDraft({ manga, text: drafts.getDraft(manga.id)?.text ?? text, errorCode });
    }
  };

  // The server may have committed a write whose response timed out.
  const verifyTimedOutWrite = async ({ manga, text }) => {
    const { data } = await readListLoader.loadMangaDetail(manga.id);
    const isPublished = data.readEntry?.review?.text === text && !findLastReviewWrite(manga.id);
    if (isPublished && drafts.getDraft(manga.id)?.text === text) {
      drafts.deleteDraft(manga.id);
      showToast({ message: 'Your review was sent after all' });
    }
  };

  return (write, error, { isAwaited }) => {
    if (error.code === 'review_not_found') {
      cacheWriter.applyConfirmedUpdate((cache) => removeReviews(cache, [write.reviewId]));
    }
    if (write.text) {
      keepTextAsDraft(write, error.code);
    }
    if (error.code === 'timeout') {
      verifyTimedOutWrite(write).catch(logUnexpectedError);
    }
    // Compose shows the reason for an awaited write beside its draft.
    if (!isAwaited || !write.text) {
      showToast({ tone: 'danger', message: getErrorMessage(error.code) });
    }
  };
};
