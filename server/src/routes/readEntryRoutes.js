import { parsePageQuery } from '../database/paging.js';
import { serializePage } from '../serializers/page.js';
import { serializeReadEntry } from '../serializers/readEntry.js';
import { serializeReview } from '../serializers/review.js';
import { deleteReadEntry, listReadEntries, saveReadEntry } from '../services/readEntries.js';

export const addReadEntryRoutes = (router, { database }) => {
  router.get('/read-entries', async ({ user, query }, response) => {
    const page = await listReadEntries(database, user.id, parsePageQuery(query));
    response.json(serializePage(page, serializeReadEntry));
  });

  router.put('/read-entries/:mangaId', async ({ user, params, body = {} }, response) => {
    const { readEntry, reviews } = await saveReadEntry(database, user.id, params.mangaId, body);
    response.json({
      readEntry: serializeReadEntry(readEntry),
      reviews: reviews.map(serializeReview),
    });
  });

  router.delete('/read-entries/:mangaId', async ({ user, params }, response) => {
    await deleteReadEntry(database, user.id, params.mangaId);
    response.status(204).end();
  });
};
