import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, listItems } from './support/client.js';
import { createLike, createReadEntry, createReview, createUser } from './support/factories.js';

let blocker;
let blockerClient;
let author;
let review;

beforeEach(async () => {
  blocker = await createUser();
  blockerClient = createClient(blocker);
  author = await createUser({ nickname: 'Kappa' });
  review = await createReview({ user: author });
});

const blockAuthor = async () =>
  (await blockerClient.post('/blocks').send({ reviewId: review.id }).expect(200)).body;

describe('a block', () => {
  it.each([
    '/reviews',
    '/reviews?filter=read',
    '/reviews?ids=:reviewId',
    '/manga/:mangaId/reviews',
  ])("hides the author's reviews from %s", async (template) => {
    const path = template.replace(':reviewId', review.id).replace(':mangaId', review.mangaId);
    await createReadEntry({ user: blocker, manga: { id: review.mangaId } });

    await blockAuthor();

    expect(await listItems(blockerClient, path)).toEqual([]);
  });

  it("hides the author's notifications from the list and the unread count", async () => {
    await createLike({ user: author, review: await createReview({ user: blocker }) });

    await blockAuthor();

    expect(await listItems(blockerClient, '/notifications')).toEqual([]);
    expect((await blockerClient.get('/me')).body.unreadNotificationCount).toBe(0);
  });

  it("lets the blocked user like the blocker's review as usual", async () => {
    const blockerReview = await createReview({ user: blocker });
    await blockAuthor();

    const response = await createClient(author).put(`/likes/${blockerReview.id}`);

    expect(response.body).toMatchObject({ likeCount: 1, likedByMe: true });
  });

  it('is not listed for the blocked user', async () => {
    await blockAuthor();

    expect(await listItems(createClient(author), '/blocks')).toEqual([]);
  });

  it('is listed under the nickname at the time of blocking', async () => {
    const block = await blockAuthor();

    await createClient(author).put('/me').send({ nickname: 'Tengu' }).expect(200);

    expect(await listItems(blockerClient, '/blocks')).toEqual([{ ...block, nickname: 'Kappa' }]);
  });

  it('is returned unchanged on a replay', async () => {
    const block = await blockAuthor();

    expect(await blockAuthor()).toEqual(block);
  });

  it("is refused for the caller's own review", async () => {
    const response = await createClient(author).post('/blocks').send({ reviewId: review.id });

    expect(response).toMatchObject({ status: 403, body: { code: 'own_review' } });
  });

  it('stops hiding reviews once removed', async () => {
    const block = await blockAuthor();

    await blockerClient.delete(`/blocks/${block.id}`).expect(204);

    expect(await listItems(blockerClient, '/reviews')).toHaveLength(1);
  });

  it('cannot be removed by another user', async () => {
    const block = await blockAuthor();

    await createClient(author).delete(`/blocks/${block.id}`).expect(204);

    expect(await listItems(blockerClient, '/blocks')).toEqual([block]);
  });
});
