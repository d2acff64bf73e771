import { parsePageQuery } from '../database/paging.js';
import { serializePage } from '../serializers/page.js';
import { serializeAdminReview } from '../serializers/review.js';
import {
  clearReaderNickname,
  deleteReader,
  removeReview,
  setReaderBanned,
} from '../services/moderation.js';
import { searchReviews } from '../services/moderationSearch.js';
import { countReportedReviews, dismissReports } from '../services/reports.js';
import { countPendingTitleRequests } from '../services/titleRequestDecisions.js';

export const addAdminModerationRoutes = (router, { database }) => {
  router.get('/admin/summary', async (request, response) => {
    response.json({
      pendingRequestCount: await countPendingTitleRequests(database),
      reportedReviewCount: await countReportedReviews(database),
    });
  });

  router.get('/admin/reviews', async ({ user, query }, response) => {
    const filters = { query: query.q?.trim() ?? '', reported: query.reported };
    const page = await searchReviews(database, user.id, filters, parsePageQuery(query));
    response.json(serializePage(page, serializeAdminReview));
  });

  router.delete('/admin/reviews/:id', async ({ params }, response) => {
    await removeReview(database, params.id);
    response.status(204).end();
  });

  router.delete('/admin/reviews/:id/reports', async ({ params }, response) => {
    await dismissReports(database, params.id);
    response.status(204).end();
  });

  router.put('/admin/users/:id/ban', async ({ params }, response) => {
    await setReaderBanned(database, params.id, true);
    response.status(204).end();
  });

  router.delete('/admin/users/:id/ban', async ({ params }, response) => {
    await setReaderBanned(database, params.id, false);
    response.status(204).end();
  });

  router.delete('/admin/users/:id/nickname', async ({ params }, response) => {
    await clearReaderNickname(database, params.id);
    response.status(204).end();
  });

  router.delete('/admin/users/:id', async ({ params }, response) => {
    await deleteReader(database, params.id);
    response.status(204).end();
  });
};
