import { parsePageQuery } from '../database/paging.js';
import { searchManga } from '../search/searchManga.js';
import { serializeManga, serializeSearchResult } from '../serializers/manga.js';
import { serializePage } from '../serializers/page.js';
import { serializeReadEntry } from '../serializers/readEntry.js';
import { serializeReview } from '../serializers/review.js';
import { getManga } from '../services/catalog.js';
import { findReadEntry } from '../services/readEntries.js';
import { listOtherUsersReviews } from '../services/visibleReviews.js';

export const addMangaRoutes = (router, { database }) => {
  router.get('/manga', async ({ query }, response) => {
    const results = await searchManga(database, query.q ?? '', query.limit);
    response.json({ items: results.map(serializeSearchResult) });
  });

  router.get('/manga/:id', async ({ user, params }, response) => {
    const manga = await getManga(database, params.id);
    const readEntry = await findReadEntry(database, user.id, manga.id);
    response.json({
      ...serializeManga(manga),
      readEntry: readEntry && serializeReadEntry(readEntry),
    });
  });

  router.get('/manga/:id/reviews', async ({ user, params, query }, response) => {
    const page = await listOtherUsersReviews(database, user.id, params.id, parsePageQuery(query));
    if (page.items.length === 0) {
      // Throws a 404 for an unknown id. A page with reviews proves that the manga exists.
      await getManga(database, params.id);
    }
    response.json(serializePage(page, serializeReview));
  });
};
