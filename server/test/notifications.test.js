import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, listItems } from './support/client.js';
import { createLike, createManga, createReview, createUser } from './support/factories.js';

let authorClient;
let actor;
let actorClient;
let review;

beforeEach(async () => {
  const author = await createUser();
  authorClient = createClient(author);
  actor = await createUser({ nickname: 'Kappa' });
  actorClient = createClient(actor);
  review = await createReview({ user: author, manga: await createManga({ title: 'Monster' }) });
  await createLike({ user: actor, review });
});

const listNotifications = () => listItems(authorClient, '/notifications');

const getUnreadCount = async () => (await authorClient.get('/me')).body.unreadNotificationCount;

const markNewestRead = async (client) => {
  const [notification] = await listNotifications();
  await client
    .put('/notifications/read')
    .send({ ids: [notification.id] })
    .expect(204);
};

describe('a like notification', () => {
  it('names the actor and the manga, without a user id', async () => {
    expect(await listNotifications()).toEqual([
      {
        id: expect.any(String),
        type: 'like',
        actorNickname: 'Kappa',
        reviewId: review.id,
        mangaId: review.mangaId,
        mangaTitle: 'Monster',
        coverUrl: null,
        reviewRemoved: false,
        read: false,
        createdAt: expect.any(String),
      },
    ]);
  });

  it('is not listed for the actor', async () => {
    expect(await listItems(actorClient, '/notifications')).toEqual([]);
  });

  it('shows "Nameless" after the actor clears the nickname', async () => {
    await actorClient.put('/me').send({ nickname: '' });

    expect(await listNotifications()).toMatchObject([{ actorNickname: 'Nameless' }]);
  });

  it.each([
    ['a repeated like', 'put'],
    ['an unlike', 'delete'],
  ])('is unchanged by %s', async (description, method) => {
    const original = await listNotifications();

    await actorClient[method](`/likes/${review.id}`).expect(200);

    expect(await listNotifications()).toEqual(original);
  });

  it('is replaced by an unread one on a like after an unlike', async () => {
    await markNewestRead(authorClient);
    await actorClient.delete(`/likes/${review.id}`);

    await actorClient.put(`/likes/${review.id}`);

    expect(await listNotifications()).toMatchObject([{ read: false }]);
  });

  it('reports that its review was removed', async () => {
    await authorClient.delete(`/read-entries/${review.mangaId}`);

    expect(await listNotifications()).toMatchObject([
      { reviewRemoved: true, mangaTitle: 'Monster' },
    ]);
  });
});

describe('PUT /notifications/read', () => {
  it('marks only the given ids', async () => {
    await createLike({ review });

    await markNewestRead(authorClient);

    expect(await listNotifications()).toMatchObject([{ read: true }, { read: false }]);
    expect(await getUnreadCount()).toBe(1);
  });

  it("ignores another user's ids", async () => {
    await markNewestRead(actorClient);

    expect(await getUnreadCount()).toBe(1);
  });
});
