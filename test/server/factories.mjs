import { randomUUID } from 'node:crypto';

/** Each factory takes overrides, creates missing parents and returns the live row. */
export const createFactories = (database) => {
  const createUser = (overrides) =>
    database.insertRow(database.users, {
      token: randomUUID(),
      nickname: '',
      role: 'reader',
      banned: false,
      notifyLikes: true,
      pushToken: null,
      ...overrides,
    });

  const createManga = (overrides) =>
    database.insertRow(database.catalog, {
      title: `Manga ${database.catalog.size + 1}`,
      author: 'Makoto Yukimura',
      coverUrl: null,
      readerIds: new Set(),
      ...overrides,
    });

  const createReadEntry = ({ user = createUser(), manga = createManga(), text } = {}) =>
    database.saveReadEntry(user.id, manga.id, text);

  const createReview = ({ user, manga, text = 'A review.' } = {}) =>
    database.reviews.get(createReadEntry({ user, manga, text }).reviewId);

  return { createUser, createManga, createReadEntry, createReview };
};
