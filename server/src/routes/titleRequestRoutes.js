import { parsePageQuery } from '../database/paging.js';
import { serializePage } from '../serializers/page.js';
import { serializeTitleRequest } from '../serializers/titleRequest.js';
import { createTitleRequest, listOwnTitleRequests } from '../services/titleRequests.js';

export const addTitleRequestRoutes = (router, { database }) => {
  router.post('/title-requests', async ({ user, body }, response) => {
    const titleRequest = await createTitleRequest(database, user.id, body);
    response.status(201).json(serializeTitleRequest(titleRequest));
  });

  router.get('/title-requests/mine', async ({ user, query }, response) => {
    const page = await listOwnTitleRequests(database, user.id, parsePageQuery(query));
    response.json(serializePage(page, serializeTitleRequest));
  });
};
