// Factories take overrides, create missing parents, and write through the services so that
// counters and search terms stay consistent.
import { randomUUID } from 'node:crypto';
import { createAccount } from '../../src/services/accounts.js';
import * as catalog from '../../src/services/catalog.js';
import { likeReview } from '../../src/services/likes.js';
import { saveReadEntry } from '../../src/services/readEntries.js';
import { reportReview } from '../../src/services/reports.js';
import * as titleRequests from '../../src/services/titleRequests.js';
import { database } from './database.js';

export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Calls `create(index)` `count` times in sequence and returns the results. */
export const createMany = async (count, create) => {
  const records = [];
  for (let index = 0; index < count; index += 1) {
    records.push(await create(index));
  }
  return records;
};

export const createUser = async (overrides = {}) => {
  const { id, token } = await createAccount(database);
  await database.User.update(overrides, { where: { id } });
  return { id, token };
};

export const createOperator = () => createUser({ role: 'operator' });

export const createManga = (overrides) =>
  catalog.createManga(database, { title: `Title ${randomUUID()}`, author: '', ...overrides });

export const createReadEntry = async ({ user, manga, text } = {}) => {
  const userId = (user ?? (await createUser())).id;
  const mangaId = (manga ?? (await createManga())).id;
  const { readEntry } = await saveReadEntry(database, userId, mangaId, { text });
  return readEntry;
};

export const createReview = async ({ user, manga, text = 'A review.', ...overrides } = {}) => {
  const { review } = await createReadEntry({ user, manga, text });
  await database.Review.update(overrides, { where: { id: review.id } });
  return review;
};

export const createLike = async ({ user, review }) =>
  likeReview(database, (user ?? (await createUser())).id, review.id);

export const createReport = async ({ user, review, reason = 'abuse' }) =>
  reportReview(database, (user ?? (await createUser())).id, review.id, reason);

export const createTitleRequest = async ({ user, title = `Title ${randomUUID()}` } = {}) =>
  titleRequests.createTitleRequest(database, (user ?? (await createUser())).id, { title });
