// Factories take overrides, create missing parents, and write through the services so that
// counters and search terms stay consistent.
import { randomUUID } from 'node:crypto';
import { createAccount } from '../../src/services/accounts.js';
import * as catalog from '../../src/services/catalog.js';
import { saveReadEntry } from '../../src/services/readEntries.js';
import { database } from './database.js';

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
