import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, listItems } from './support/client.js';
import { database } from './support/database.js';
import { createLike, createReview, createUser } from './support/factories.js';

let user;
let client;

beforeEach(async () => {
  user = await createUser();
  client = createClient(user);
});

describe('PUT /likes/:reviewId', () => {
  it('counts a like on a masked review without revealing its text', async () => {
    const review = await createReview();

    const response = await client.put(`/likes/${review.id}`);

    expect(response.body).toMatchObject({ likeCount: 1, likedByMe: true, text: null });
  });

  it('counts a replay once', async () => {
    const review = await createReview();
    await createLike({ user, review });

    const response = await client.put(`/likes/${review.id}`);

    expect(response.body).toMatchObject({ likeCount: 1, likedByMe: true });
  });

  it('does not set likedByMe for other viewers', async () => {
    await createLike({ review: await createReview() });

    expect(await listItems(client, '/reviews')).toMatchObject([{ likeCount: 1, likedByMe: false }]);
  });

  it("refuses the caller's own review", async () => {
    const review = await createReview({ user });

    const response = await client.put(`/likes/${review.id}`);

    expect(response).toMatchObject({ status: 403, body: { code: 'own_review' } });
    expect(await database.Like.count()).toBe(0);
  });

  it('returns 404 for a deleted review', async () => {
    const author = await createUser();
    const review = await createReview({ user: author });
    await createClient(author).delete(`/read-entries/${review.mangaId}`);

    const response = await client.put(`/likes/${review.id}`);

    expect(response).toMatchObject({ status: 404, body: { code: 'review_not_found' } });
  });
});

describe('DELETE /likes/:reviewId', () => {
  it('removes the like', async () => {
    const review = await createReview();
    await createLike({ user, review });

    const response = await client.delete(`/likes/${review.id}`);

    expect(response.body).toMatchObject({ likeCount: 0, likedByMe: false });
  });

  it('keeps likeCount when the caller has no like', async () => {
    const review = await createReview();
    await createLike({ review });

    const response = await client.delete(`/likes/${review.id}`);

    expect(response.body).toMatchObject({ likeCount: 1, likedByMe: false });
  });
});
