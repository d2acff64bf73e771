// Pure functions from one cache state to the next. Each is idempotent, and keeps the identity of
// unchanged records so that their subscribers do not render or persist again.
import { isEqual, keyBy, omit, partition, pick } from 'es-toolkit';
import { getDisplayName } from '../../utils/text';

const MANGA_FIELDS = ['id', 'title', 'author', 'coverUrl', 'readerCount'];

const mergeRecords = (recordsByKey, records, keyField = 'id') => {
  const changedRecords = records
    .map((record) => ({ ...recordsByKey[record[keyField]], ...record }))
    .filter((record) => !isEqual(record, recordsByKey[record[keyField]]));
  if (changedRecords.length === 0) {
    return recordsByKey;
  }
  return { ...recordsByKey, ...keyBy(changedRecords, (record) => record[keyField]) };
};

const mergeEntryRecords = (cache, entries) => ({
  ...cache,
  readEntriesByMangaId: mergeRecords(cache.readEntriesByMangaId, entries, 'mangaId'),
});

/** @param {import('../../services/api/generated/types').Review} review */
export const getReviewManga = (review) => ({
  id: review.mangaId,
  title: review.mangaTitle,
  author: review.mangaAuthor,
  coverUrl: review.coverUrl,
});

/** @param {import('../../services/api/generated/types').Manga[]} mangaList */
export const mergeManga = (cache, mangaList) => {
  const records = mangaList.map((manga) => pick(manga, MANGA_FIELDS));
  return { ...cache, mangaById: mergeRecords(cache.mangaById, records) };
};

/** @param {import('../../services/api/generated/types').Review[]} reviews */
export const mergeReviews = (cache, reviews) => {
  const [ownReviews, otherReviews] = partition(reviews, (review) => review.isOwn);
  const ownEntries = ownReviews.map((review) => ({
    mangaId: review.mangaId,
    review,
    updatedAt: cache.readEntriesByMangaId[review.mangaId]?.updatedAt ?? review.createdAt,
  }));
  const cacheWithManga = mergeManga(cache, reviews.map(getReviewManga));
  return {
    ...mergeEntryRecords(cacheWithManga, ownEntries),
    reviewsById: mergeRecords(cache.reviewsById, otherReviews),
  };
};

export const removeReviews = (cache, reviewIds) => ({
  ...cache,
  reviewsById: omit(cache.reviewsById, reviewIds),
});

/** Erases the text of other users' reviews of `mangaIds`. */
export const maskReviews = (cache, mangaIds) => {
  const maskedReviews = Object.values(cache.reviewsById)
    .filter((review) => mangaIds.includes(review.mangaId))
    .map((review) => ({ ...review, text: null, masked: true }));
  return { ...cache, reviewsById: mergeRecords(cache.reviewsById, maskedReviews) };
};

/** @param {import('../../services/api/generated/types').ReadEntry[]} readEntries */
export const mergeReadEntries = (cache, readEntries) => {
  const mangaList = readEntries.map((readEntry) => readEntry.manga);
  const entries = readEntries.map(({ manga, review, updatedAt }) => ({
    mangaId: manga.id,
    review,
    updatedAt,
  }));
  return mergeEntryRecords(mergeManga(cache, mangaList), entries);
};

export const removeReadEntries = (cache, mangaIds) => {
  const maskedCache = maskReviews(cache, mangaIds);
  const removedMangaIds = mangaIds.filter((mangaId) => mangaId in cache.readEntriesByMangaId);
  if (removedMangaIds.length === 0) {
    return maskedCache;
  }
  const recountedManga = removedMangaIds
    .map((mangaId) => cache.mangaById[mangaId])
    .filter((manga) => manga.readerCount > 0)
    .map((manga) => ({ ...manga, readerCount: manga.readerCount - 1 }));
  return {
    ...mergeManga(maskedCache, recountedManga),
    readEntriesByMangaId: omit(cache.readEntriesByMangaId, removedMangaIds),
  };
};

/** @param {import('../../services/api/generated/types').MangaDetail} mangaDetail */
export const mergeMangaDetail = (cache, mangaDetail) =>
  mangaDetail.readEntry
    ? mergeReadEntries(cache, [mangaDetail.readEntry])
    : mergeManga(removeReadEntries(cache, [mangaDetail.id]), [mangaDetail]);

/**
 * Stores the account and copies its nickname onto the user's reviews.
 * @param {import('../../services/api/generated/types').Me} me
 */
export const mergeMe = (cache, me) => {
  const authorNickname = getDisplayName(me.nickname);
  const renamedEntries = Object.values(cache.readEntriesByMangaId)
    .filter(({ review }) => review && review.authorNickname !== authorNickname)
    .map((entry) => ({ ...entry, review: { ...entry.review, authorNickname } }));
  return { ...mergeEntryRecords(cache, renamedEntries), me };
};
