// What the screens show: the confirmed cache with the pending writes applied on top. A refresh
// therefore cannot undo an optimistic change, and removing a write from the queue is its rollback.
//
// A write states a target value:
//   { type: 'setLike', reviewId, isLiked }
//   { type: 'saveReadEntry', manga, text? }
//   { type: 'deleteReadEntry', manga }
import { compact, orderBy, uniq } from 'es-toolkit';
import { getDisplayName } from '../utils/text';

export const isReadEntryWrite = (write) => write.type !== 'setLike';

export const getWrittenMangaIds = (writes) =>
  uniq(writes.filter(isReadEntryWrite).map((write) => write.manga.id));

const applyText = (review, write) => {
  if (write.text === '') {
    return null;
  }
  if (review) {
    return { ...review, text: write.text, isPending: true };
  }
  return {
    id: write.id,
    mangaId: write.manga.id,
    text: write.text,
    masked: false,
    likeCount: 0,
    isOwn: true,
    createdAt: write.createdAt,
    isPending: true,
  };
};

const applyReadEntryWrite = (entry, write) => {
  if (write.type === 'deleteReadEntry') {
    return null;
  }
  const savedEntry = entry ?? { mangaId: write.manga.id, review: null, updatedAt: write.createdAt };
  const currentText = savedEntry.review?.text ?? '';
  if (write.text === undefined || write.text === currentText) {
    return savedEntry;
  }
  return { ...savedEntry, review: applyText(savedEntry.review, write), updatedAt: write.createdAt };
};

/** Returns `{ mangaId, review, updatedAt }`, or null if the manga is not in the user's list. */
export const selectReadEntry = (cache, writes, mangaId) =>
  writes
    .filter((write) => write.manga?.id === mangaId)
    .reduce(applyReadEntryWrite, cache.readEntriesByMangaId[mangaId] ?? null);

/** Returns all read entries, most recently updated first. */
export const selectReadEntries = (cache, writes) => {
  const mangaIds = uniq([
    ...Object.keys(cache.readEntriesByMangaId),
    ...getWrittenMangaIds(writes),
  ]);
  const entries = compact(mangaIds.map((mangaId) => selectReadEntry(cache, writes, mangaId)));
  return orderBy(entries, ['updatedAt'], ['desc']);
};

/** Returns undefined until the server has sent the manga's count. */
export const selectReaderCount = (cache, writes, mangaId) => {
  const confirmedCount = cache.mangaById[mangaId]?.readerCount;
  const isCounted = mangaId in cache.readEntriesByMangaId;
  const isRead = selectReadEntry(cache, writes, mangaId) !== null;
  if (confirmedCount === undefined || isRead === isCounted) {
    return confirmedCount;
  }
  return isRead ? confirmedCount + 1 : confirmedCount - 1;
};

/** Returns another user's review, or undefined if it is not cached. */
export const selectReview = (cache, writes, reviewId) => {
  const review = cache.reviewsById[reviewId];
  // The queue holds at most one setLike for a review.
  const likeWrite = writes.find((write) => write.reviewId === reviewId);
  if (!review || !likeWrite || likeWrite.isLiked === review.likedByMe) {
    return review;
  }
  const likeCount = likeWrite.isLiked ? review.likeCount + 1 : review.likeCount - 1;
  return { ...review, likedByMe: likeWrite.isLiked, likeCount };
};

const resolveReview = (cache, writes, reference) => {
  if (!reference.isOwn) {
    return selectReview(cache, writes, reference.id);
  }
  const ownReview = selectReadEntry(cache, writes, reference.mangaId)?.review;
  return ownReview?.id === reference.id ? ownReview : undefined;
};

/** Resolves a list's review references, leaving out reviews that no longer exist. */
export const resolveReviews = (cache, writes, references) =>
  compact(references.map((reference) => resolveReview(cache, writes, reference)));

/** Returns the user's reviews that exist only in the queue, newest first. */
export const selectUnsentReviews = (cache, writes) => {
  const writeIds = writes.map((write) => write.id);
  const reviews = getWrittenMangaIds(writes)
    .map((mangaId) => selectReadEntry(cache, writes, mangaId)?.review)
    .filter((review) => writeIds.includes(review?.id))
    .map((review) => ({ ...review, authorNickname: getDisplayName(cache.me?.nickname) }));
  return orderBy(reviews, ['createdAt'], ['desc']);
};
