import { parsePageQuery } from '../database/paging.js';
import { serializeBlock } from '../serializers/block.js';
import { serializePage } from '../serializers/page.js';
import { blockReviewAuthor, deleteBlock, listBlocks } from '../services/blocks.js';
import { reportReview } from '../services/reports.js';

export const addSafetyRoutes = (router, { database }) => {
  router.put('/reports/:reviewId', async ({ user, params, body }, response) => {
    await reportReview(database, user.id, params.reviewId, body.reason);
    response.status(204).end();
  });

  router.get('/blocks', async ({ user, query }, response) => {
    const page = await listBlocks(database, user.id, parsePageQuery(query));
    response.json(serializePage(page, serializeBlock));
  });

  router.post('/blocks', async ({ user, body }, response) => {
    response.json(serializeBlock(await blockReviewAuthor(database, user.id, body.reviewId)));
  });

  router.delete('/blocks/:id', async ({ user, params }, response) => {
    await deleteBlock(database, user.id, params.id);
    response.status(204).end();
  });
};
