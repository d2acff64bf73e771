import { describe, expect, it } from 'vitest';
import { blockReviewAuthor } from '../src/services/blocks.js';
import { createClient, listItems } from './support/client.js';
import { database } from './support/database.js';
import {
  createLike,
  createManga,
  createMany,
  createOperator,
  createReview,
  createTitleRequest,
  createUser,
} from './support/factories.js';

const TIED_TIME = '2024-01-01T00:00:00.123Z';

const fetchAllPages = async (client, path, limit) => {
  const pages = [];
  let cursor = {};
  while (cursor) {
    const response = await client
      .get(path)
      .query({ ...cursor, limit })
      .expect(200);
    pages.push(response.body.items.map((item) => item.id));
    cursor = response.body.nextCursor;
  }
  return pages;
};

const createOwnReview = (user) => createReview({ user });
const createOwnRequest = (user) => createTitleRequest({ user });
const createNotification = async (user) => createLike({ review: await createReview({ user }) });
const createBlock = async (user) => blockReviewAuthor(database, user.id, (await createReview()).id);

describe('paging', () => {
  it.each([
    ['/reviews', 'Review', 'createdAt', createOwnReview],
    ['/reviews?filter=read', 'Review', 'createdAt', createOwnReview],
    ['/admin/reviews', 'Review', 'createdAt', createOwnReview],
    ['/read-entries', 'ReadEntry', 'updatedAt', createOwnReview],
    ['/notifications', 'Notification', 'createdAt', createNotification],
    ['/blocks', 'Block', 'createdAt', createBlock],
    ['/title-requests/mine', 'TitleRequest', 'createdAt', createOwnRequest],
    ['/admin/title-requests', 'TitleRequest', 'createdAt', createOwnRequest],
  ])('returns each tied row of %s once', async (path, modelName, timeAttribute, createRow) => {
    const user = await createOperator();
    await createMany(5, () => createRow(user));
    await database[modelName].update({ [timeAttribute]: TIED_TIME }, { where: {} });

    const pages = await fetchAllPages(createClient(user), path, 2);

    expect(pages.map((ids) => ids.length)).toEqual([2, 2, 1]);
    expect(new Set(pages.flat()).size).toBe(5);
  });

  it('has no empty page after a full last page', async () => {
    const manga = await createManga();
    await createMany(4, () => createReview({ manga, createdAt: TIED_TIME }));

    const pages = await fetchAllPages(
      createClient(await createUser()),
      `/manga/${manga.id}/reviews`,
      2,
    );

    expect(pages.map((ids) => ids.length)).toEqual([2, 2]);
  });

  it('returns 20 items by default', async () => {
    const manga = await createManga();
    await createMany(21, () => createReview({ manga }));

    const reviews = await listItems(createClient(await createUser()), '/reviews');

    expect(reviews).toHaveLength(20);
  });

  it('returns strictly older items for before without beforeId', async () => {
    await createReview({ createdAt: TIED_TIME });
    const olderReview = await createReview({ createdAt: '2024-01-01T00:00:00.122Z' });

    const reviews = await listItems(
      createClient(await createUser()),
      `/reviews?before=${TIED_TIME}`,
    );

    expect(reviews).toMatchObject([{ id: olderReview.id }]);
  });
});
