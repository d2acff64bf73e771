import { randomUUID } from 'node:crypto';
import { ANY_ID, ANY_TIMESTAMP, describeEachServer, expect } from './fixtures.mjs';

const getIds = (page) => page.items.map(({ id }) => id);

describeEachServer((test) => {
  let viewer, author, manga, review;

  test.beforeEach(async ({ server }) => {
    viewer = await server.createUser({ nickname: 'Kappa' });
    author = await server.createUser();
    manga = await server.createManga({ title: 'Pluto', author: 'Naoki Urasawa' });
    review = await server.createReview({ user: author, manga, text: 'Gesicht remembers.' });
  });

  test('masks a review of an unread manga', async ({ server }) => {
    expect(await server.getBody(viewer, '/reviews')).toEqual({
      items: [
        {
          id: review.id,
          mangaId: manga.id,
          mangaTitle: 'Pluto',
          mangaAuthor: 'Naoki Urasawa',
          coverUrl: null,
          authorNickname: 'Nameless',
          text: null,
          masked: true,
          likeCount: 0,
          likedByMe: false,
          isOwn: false,
          createdAt: ANY_TIMESTAMP,
          editedAt: null,
        },
      ],
      nextCursor: null,
    });
  });

  test('returns only read titles, with their text, for filter=read', async ({ server }) => {
    await server.createReview();
    await server.createReadEntry({ user: viewer, manga });

    const { items } = await server.getBody(viewer, '/reviews?filter=read');

    expect(items).toMatchObject([{ text: 'Gesicht remembers.', masked: false }]);
  });

  test('pages the feed, newest first', async ({ server }) => {
    const newerReview = await server.createReview();

    const firstPage = await server.getBody(viewer, '/reviews?limit=1');
    const lastPage = await server.getBody(
      viewer,
      `/reviews?${new URLSearchParams(firstPage.nextCursor)}`,
    );

    expect([getIds(firstPage), getIds(lastPage)]).toEqual([[newerReview.id], [review.id]]);
    expect(lastPage.nextCursor).toBeNull();
  });

  test('returns the existing reviews among ids', async ({ server }) => {
    await server.createReview();

    const page = await server.getBody(viewer, `/reviews?ids=${review.id}%2C${randomUUID()}`);

    expect(page.items).toMatchObject([{ id: review.id, text: null }]);
  });

  test("leaves the caller's review out of a manga's reviews", async ({ server }) => {
    await server.createReview({ user: viewer, manga });

    expect(getIds(await server.getBody(viewer, `/manga/${manga.id}/reviews`))).toEqual([review.id]);
  });

  test('counts a repeated like once', async ({ server }) => {
    await server.sendRequest(viewer, 'PUT', `/likes/${review.id}`);

    const { body } = await server.sendRequest(viewer, 'PUT', `/likes/${review.id}`);

    expect(body).toMatchObject({ likeCount: 1, likedByMe: true, text: null });
  });

  test('counts a repeated unlike once', async ({ server }) => {
    await server.sendRequest(viewer, 'PUT', `/likes/${review.id}`);
    await server.sendRequest(viewer, 'DELETE', `/likes/${review.id}`);

    const { body } = await server.sendRequest(viewer, 'DELETE', `/likes/${review.id}`);

    expect(body).toMatchObject({ likeCount: 0, likedByMe: false });
  });

  test("refuses a like on the caller's own review", async ({ server }) => {
    const response = await server.sendRequest(author, 'PUT', `/likes/${review.id}`);

    expect(response).toMatchObject({ status: 403, body: { code: 'own_review' } });
  });

  test('refuses a like on a deleted review', async ({ server }) => {
    await server.sendRequest(author, 'DELETE', `/read-entries/${manga.id}`);

    const response = await server.sendRequest(viewer, 'PUT', `/likes/${review.id}`);

    expect(response).toMatchObject({ status: 404, body: { code: 'review_not_found' } });
  });

  test('notifies the author of a like', async ({ server }) => {
    await server.sendRequest(viewer, 'PUT', `/likes/${review.id}`);

    expect((await server.getBody(author, '/me')).unreadNotificationCount).toBe(1);
    expect((await server.getBody(author, '/notifications')).items).toEqual([
      {
        id: ANY_ID,
        type: 'like',
        actorNickname: 'Kappa',
        reviewId: review.id,
        mangaId: manga.id,
        mangaTitle: 'Pluto',
        coverUrl: null,
        reviewRemoved: false,
        read: false,
        createdAt: ANY_TIMESTAMP,
      },
    ]);
  });
});
