import { randomUUID } from 'node:crypto';

/** The in-memory server's tables, and the writes that routes and factories share. */
export const createDatabase = () => {
  const users = new Map();
  const catalog = new Map();
  const readEntries = new Map();
  const reviews = new Map();
  let lastTime = 0;

  // Strictly increasing, so a timestamp alone orders rows even while the clock is frozen.
  const createTimestamp = () => {
    lastTime = Math.max(Date.now(), lastTime + 1);
    return new Date(lastTime).toISOString();
  };

  const insertRow = (table, fields) => {
    const row = { id: randomUUID(), createdAt: createTimestamp(), ...fields };
    table.set(row.id, row);
    return row;
  };

  const findReadEntry = (userId, mangaId) => readEntries.get(`${userId}_${mangaId}`);

  const setReviewText = (readEntry, text) => {
    const review = reviews.get(readEntry.reviewId);
    if (text === (review?.text ?? '')) {
      return;
    }
    readEntry.updatedAt = createTimestamp();
    if (text === '') {
      reviews.delete(review.id);
    } else if (review) {
      Object.assign(review, { text, editedAt: createTimestamp() });
    } else {
      const { userId, mangaId } = readEntry;
      const fields = { userId, mangaId, text, editedAt: null, likerIds: new Set() };
      readEntry.reviewId = insertRow(reviews, fields).id;
    }
  };

  const saveReadEntry = (userId, mangaId, text) => {
    const readEntry =
      findReadEntry(userId, mangaId) ??
      insertRow(readEntries, {
        id: `${userId}_${mangaId}`,
        userId,
        mangaId,
        source: text === undefined ? 'read_it' : 'added',
        updatedAt: createTimestamp(),
      });
    catalog.get(mangaId).readerIds.add(userId);
    if (text !== undefined) {
      setReviewText(readEntry, text.trim());
    }
    return readEntry;
  };

  const deleteReadEntry = (userId, mangaId) => {
    const readEntry = findReadEntry(userId, mangaId);
    if (readEntry) {
      reviews.delete(readEntry.reviewId);
      readEntries.delete(readEntry.id);
      catalog.get(mangaId).readerIds.delete(userId);
    }
  };

  return {
    users,
    catalog,
    readEntries,
    reviews,
    notifications: new Map(),
    titleRequests: new Map(),
    insertRow,
    findReadEntry,
    saveReadEntry,
    deleteReadEntry,
  };
};

export const findRows = (table, predicate) => [...table.values()].filter(predicate);
