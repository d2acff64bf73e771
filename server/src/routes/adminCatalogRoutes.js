import { parsePageQuery } from '../database/paging.js';
import { serializeAdminManga } from '../serializers/manga.js';
import { serializePage } from '../serializers/page.js';
import { serializeAdminTitleRequest, serializeTitleRequest } from '../serializers/titleRequest.js';
import { createManga, deleteManga, getManga, updateManga } from '../services/catalog.js';
import {
  approveTitleRequest,
  listPendingTitleRequests,
  rejectTitleRequest,
} from '../services/titleRequestDecisions.js';

export const addAdminCatalogRoutes = (router, { database }) => {
  router.post('/admin/manga', async ({ body }, response) => {
    response.status(201).json(serializeAdminManga(await createManga(database, body)));
  });

  router.get('/admin/manga/:id', async ({ params }, response) => {
    response.json(serializeAdminManga(await getManga(database, params.id)));
  });

  router.put('/admin/manga/:id', async ({ params, body }, response) => {
    response.json(serializeAdminManga(await updateManga(database, params.id, body)));
  });

  router.delete('/admin/manga/:id', async ({ params }, response) => {
    await deleteManga(database, params.id);
    response.status(204).end();
  });

  router.get('/admin/title-requests', async ({ query }, response) => {
    const page = await listPendingTitleRequests(database, parsePageQuery(query));
    response.json(serializePage(page, serializeAdminTitleRequest));
  });

  router.post('/admin/title-requests/:id/approve', async ({ params, body }, response) => {
    response.json(serializeTitleRequest(await approveTitleRequest(database, params.id, body)));
  });

  router.post('/admin/title-requests/:id/reject', async ({ params }, response) => {
    response.json(serializeTitleRequest(await rejectTitleRequest(database, params.id)));
  });
};
