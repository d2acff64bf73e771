import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, listItems } from './support/client.js';
import { createOperator, createReport, createReview, createUser } from './support/factories.js';

let operatorClient;
let review;

beforeEach(async () => {
  operatorClient = createClient(await createOperator());
  review = await createReview();
});

const listReportedReviews = () => listItems(operatorClient, '/admin/reviews?reported=true');

const sendReport = (user, reviewId, reason) =>
  createClient(user).put(`/reports/${reviewId}`).send({ reason });

describe('PUT /reports/:reviewId', () => {
  it.each(['spoiler', 'nickname', 'abuse', 'spam'])(
    'records "%s" for a masked review',
    async (reason) => {
      await sendReport(await createUser(), review.id, reason).expect(204);

      expect(await listReportedReviews()).toMatchObject([{ reports: [{ reason, count: 1 }] }]);
    },
  );

  it("replaces the same user's earlier reason", async () => {
    const user = await createUser();
    await createReport({ user, review, reason: 'spam' });

    await sendReport(user, review.id, 'abuse').expect(204);

    expect(await listReportedReviews()).toMatchObject([
      { reports: [{ reason: 'abuse', count: 1 }] },
    ]);
  });

  it("refuses the caller's own review", async () => {
    const user = await createUser();
    const ownReview = await createReview({ user });

    const response = await sendReport(user, ownReview.id, 'spam');

    expect(response).toMatchObject({ status: 403, body: { code: 'own_review' } });
  });
});

describe('reports in moderation', () => {
  beforeEach(() =>
    Promise.all(['abuse', 'spam', 'spam'].map((reason) => createReport({ review, reason }))),
  );

  const getReportedCount = async () =>
    (await operatorClient.get('/admin/summary')).body.reportedReviewCount;

  it('are counted by reason, most frequent first', async () => {
    await createReview();

    expect(await listReportedReviews()).toMatchObject([
      {
        reports: [
          { reason: 'spam', count: 2 },
          { reason: 'abuse', count: 1 },
        ],
      },
    ]);
  });

  it('exclude their review from reported=false', async () => {
    const otherReview = await createReview();

    const reviews = await listItems(operatorClient, '/admin/reviews?reported=false');

    expect(reviews).toMatchObject([{ id: otherReview.id }]);
  });

  it('count once per review in the summary', async () => {
    expect(await getReportedCount()).toBe(1);
  });

  it('can be dismissed without deleting the review', async () => {
    await operatorClient.delete(`/admin/reviews/${review.id}/reports`).expect(204);

    expect(await listItems(operatorClient, '/admin/reviews')).toMatchObject([{ reports: [] }]);
  });

  it('are deleted with their review', async () => {
    await operatorClient.delete(`/admin/reviews/${review.id}`);

    expect(await getReportedCount()).toBe(0);
  });
});
