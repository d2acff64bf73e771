import { serializeManga } from './manga.js';
import { serializeReview } from './review.js';

export const serializeReadEntry = (readEntry) => ({
  id: `${readEntry.userId}_${readEntry.mangaId}`,
  manga: serializeManga(readEntry.manga),
  source: readEntry.source,
  review: readEntry.review && serializeReview(readEntry.review),
  createdAt: readEntry.createdAt.toISOString(),
  updatedAt: readEntry.updatedAt.toISOString(),
});
