import { beforeEach, describe, expect, it } from 'vitest';
import { createPushSender } from '../src/push/createPushSender.js';
import { blockReviewAuthor } from '../src/services/blocks.js';
import { createClient } from './support/client.js';
import { database } from './support/database.js';
import {
  createLike,
  createManga,
  createOperator,
  createReadEntry,
  createReport,
  createReview,
  createTitleRequest,
  createUser,
} from './support/factories.js';

const deleteAsOwner = (user) => createClient(user).delete('/me').expect(204);

const deleteAsOperator = async (user) =>
  createClient(await createOperator())
    .delete(`/admin/users/${user.id}`)
    .expect(204);

const createInteractions = async (actor, author) => {
  const review = await createReview({ user: author });
  const { push } = await createLike({ user: actor, review });
  await createPushSender(database).send(push);
  await createReport({ user: actor, review });
  return review;
};

const dumpAllRows = async () => {
  const models = Object.values(database.sequelize.models);
  return JSON.stringify(await Promise.all(models.map((model) => model.unscoped().findAll())));
};

describe.each([
  ['its owner', deleteAsOwner],
  ['an operator', deleteAsOperator],
])('deletion of an account by %s', (description, deleteAccount) => {
  let user;

  beforeEach(async () => {
    user = await createUser({ pushToken: 'phone' });
  });

  it('revokes the token', async () => {
    await deleteAccount(user);

    expect((await createClient(user).get('/me')).status).toBe(401);
  });

  it("leaves no row that refers to the user or the user's review", async () => {
    const otherUser = await createUser({ pushToken: 'phone' });
    const ownReview = await createInteractions(otherUser, user);
    await createInteractions(user, otherUser);
    await blockReviewAuthor(database, user.id, (await createReview()).id);
    await blockReviewAuthor(database, (await createUser()).id, ownReview.id);
    await createTitleRequest({ user });

    await deleteAccount(user);

    const dump = await dumpAllRows();
    expect(dump).toContain(otherUser.id);
    expect(dump).not.toContain(user.id);
    expect(dump).not.toContain(ownReview.id);
  });

  it("subtracts the user's like from likeCount", async () => {
    const review = await createReview();
    await createLike({ review });
    await createLike({ review, user });

    await deleteAccount(user);

    expect((await database.Review.findByPk(review.id)).likeCount).toBe(1);
  });

  it('subtracts the user from readerCount', async () => {
    const manga = await createManga();
    await createReadEntry({ manga });
    await createReadEntry({ manga, user });

    await deleteAccount(user);

    expect((await manga.reload()).readerCount).toBe(1);
  });
});
