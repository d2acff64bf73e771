import { difference, keyBy } from 'es-toolkit';
import { Transaction } from 'sequelize';
import { lockRows, runUserTransaction } from '../database/locks.js';
import { findPage } from '../database/paging.js';
import { getManga } from './catalog.js';
import { setReviewText } from './reviews.js';
import { findOwnReviews, findReviewsByIds } from './visibleReviews.js';

const WITH_MANGA = {
  include: {
    association: 'manga',
    attributes: ['id', 'title', 'author', 'coverUrl', 'readerCount'],
  },
  raw: true,
  nest: true,
};

const attachOwnReviews = async (database, userId, readEntries, transaction) => {
  const mangaIds = readEntries.map((readEntry) => readEntry.mangaId);
  const reviews = await findOwnReviews(database, userId, mangaIds, transaction);
  const reviewsByMangaId = keyBy(reviews, (review) => review.mangaId);
  return readEntries.map((readEntry) => ({
    ...readEntry,
    review: reviewsByMangaId[readEntry.mangaId] ?? null,
  }));
};

export const listReadEntries = async (database, userId, pageQuery) => {
  const page = await findPage(database.ReadEntry, pageQuery, {
    ...WITH_MANGA,
    where: { userId },
    cursorAttributes: ['updatedAt', 'mangaId'],
  });
  return { ...page, items: await attachOwnReviews(database, userId, page.items) };
};

export const findAllReadEntries = async (database, userId) => {
  const readEntries = await database.ReadEntry.findAll({
    ...WITH_MANGA,
    where: { userId },
    order: [['updatedAt', 'DESC']],
  });
  return attachOwnReviews(database, userId, readEntries);
};

export const findReadEntry = async (database, userId, mangaId, transaction) => {
  const where = { userId, mangaId };
  const readEntry = await database.ReadEntry.findOne({ ...WITH_MANGA, where, transaction });
  if (!readEntry) {
    return null;
  }
  const [readEntryWithReview] = await attachOwnReviews(database, userId, [readEntry], transaction);
  return readEntryWithReview;
};

// bulkCreate builds a model instance for each row, which dominates the time of a large import.
const INSERT_READ_ENTRIES = `
  INSERT INTO read_entries (user_id, manga_id, source, created_at, updated_at)
  SELECT $userId, unnest($mangaIds::uuid[]), $source, $createdAt, $createdAt`;

// Locks the manga rows, so it runs after any review write of the transaction.
const createReadEntries = async (database, { userId, mangaIds, source }, transaction) => {
  await database.sequelize.query(INSERT_READ_ENTRIES, {
    bind: { userId, mangaIds, source, createdAt: new Date() },
    transaction,
  });
  await database.Manga.increment('readerCount', {
    where: { id: mangaIds },
    returning: false,
    transaction,
  });
};

/** Without `text` this is "Read it", which leaves an existing entry and its review unchanged. */
export const saveReadEntry = (database, userId, mangaId, { text, reviewIds = [] }) =>
  runUserTransaction(database, userId, async (user, transaction) => {
    const where = { userId, mangaId };
    // The lock order requires the review before the manga.
    await lockRows(database.Review, { ...where, deleted: false }, transaction);
    // KEY SHARE prevents the manga's deletion without blocking other readers' counter updates.
    await getManga(database, mangaId, { lock: Transaction.LOCK.KEY_SHARE, transaction });
    const isNewEntry = (await database.ReadEntry.count({ where, transaction })) === 0;

    const hasText = text !== undefined;
    const hasReviewChanged =
      hasText && (await setReviewText(database, { user, mangaId, text }, transaction));

    if (isNewEntry) {
      const source = hasText ? 'added' : 'read_it';
      await createReadEntries(database, { userId, mangaIds: [mangaId], source }, transaction);
    } else if (hasReviewChanged) {
      await database.ReadEntry.update({ updatedAt: new Date() }, { where, transaction });
    }

    return {
      readEntry: await findReadEntry(database, userId, mangaId, transaction),
      reviews: await findReviewsByIds(database, userId, reviewIds, transaction),
    };
  });

/**
 * Adds the manga that exist and are not yet in the user's list.
 * @returns {Promise<number>} The number of new entries.
 */
export const addReadEntries = (database, userId, requestedMangaIds) =>
  runUserTransaction(database, userId, async (user, transaction) => {
    const readEntries = await database.ReadEntry.findAll({
      attributes: ['mangaId'],
      where: { userId },
      raw: true,
      transaction,
    });
    const readMangaIds = readEntries.map((readEntry) => readEntry.mangaId);
    const unreadMangaIds = difference(requestedMangaIds, readMangaIds);
    const mangaIds = await lockRows(database.Manga, { id: unreadMangaIds }, transaction);
    await createReadEntries(database, { userId, mangaIds, source: 'added' }, transaction);
    return mangaIds.length;
  });

export const deleteReadEntry = (database, userId, mangaId) =>
  runUserTransaction(database, userId, async (user, transaction) => {
    const where = { userId, mangaId };
    const deletedCount = await database.ReadEntry.destroy({ where, transaction });
    if (deletedCount === 0) {
      return;
    }
    await setReviewText(database, { user, mangaId, text: '' }, transaction);
    await database.Manga.decrement('readerCount', { where: { id: mangaId }, transaction });
  });
