import { describe, expect, it } from 'vitest';
import { createClient } from '../support/client.js';
import { database } from '../support/database.js';
import {
  createLike,
  createManga,
  createMany,
  createOperator,
  createReadEntry,
  createReport,
  createReview,
  createUser,
} from '../support/factories.js';
import { holdRowLocks, sendBlockedRequests } from '../support/transactions.js';

const getStatuses = (responses) => responses.map((response) => response.status);

describe('an account deletion', () => {
  it('succeeds when a review that the user liked is deleted just before it', async () => {
    const user = await createUser();
    const review = await createReview();
    await createLike({ user, review });
    const requests = [
      createClient(await createOperator()).delete(`/admin/reviews/${review.id}`),
      createClient(user).delete('/me'),
    ];

    const responses = await sendBlockedRequests(requests, await holdRowLocks(database.Review, {}));

    expect(getStatuses(responses)).toEqual([204, 204]);
  });

  it('makes a waiting like of its review a 404', async () => {
    const user = await createUser();
    const review = await createReview({ user });
    const requests = [
      createClient(user).delete('/me'),
      createClient(await createUser()).put(`/likes/${review.id}`),
    ];

    const responses = await sendBlockedRequests(requests, await holdRowLocks(database.Review, {}));

    expect(getStatuses(responses)).toEqual([204, 404]);
  });

  it('does not deadlock for two users who reported each other', async () => {
    const [firstUser, secondUser] = await createMany(2, () => createUser());
    const firstReview = await createReview({ user: firstUser });
    const secondReview = await createReview({ user: secondUser });
    await createReport({ user: firstUser, review: secondReview });
    await createReport({ user: secondUser, review: firstReview });
    // A cascade deletes the reports by a user before these likes, and those about the user after.
    await createLike({ review: firstReview });
    await createLike({ review: secondReview });
    const requests = [firstUser, secondUser].map((user) => createClient(user).delete('/me'));

    const responses = await sendBlockedRequests(requests, await holdRowLocks(database.Like, {}));

    expect(getStatuses(responses)).toEqual([204, 204]);
  });

  it('does not deadlock with the removal of a review that the user reported', async () => {
    const [user, author] = await createMany(2, () => createUser());
    const manga = await createManga();
    await createReadEntry({ user, manga });
    await createReport({ user, review: await createReview({ user: author, manga }) });
    const requests = [
      createClient(user).delete('/me'),
      createClient(author).delete(`/read-entries/${manga.id}`),
    ];

    const responses = await sendBlockedRequests(requests, await holdRowLocks(database.Manga, {}));

    expect(getStatuses(responses)).toEqual([204, 204]);
  });
});

describe('a manga deletion', () => {
  const buildRequests = async () => {
    const manga = await createManga();
    return {
      deletion: createClient(await createOperator()).delete(`/admin/manga/${manga.id}`),
      post: createClient(await createUser())
        .put(`/read-entries/${manga.id}`)
        .send({ text: 'A review.' }),
    };
  };

  it('makes a waiting post a 404', async () => {
    const { deletion, post } = await buildRequests();

    const responses = await sendBlockedRequests(
      [deletion, post],
      await holdRowLocks(database.Manga, {}),
    );

    expect(getStatuses(responses)).toEqual([204, 404]);
  });

  it('is refused when it waited for the first post', async () => {
    const { deletion, post } = await buildRequests();

    const responses = await sendBlockedRequests(
      [post, deletion],
      await holdRowLocks(database.Manga, {}),
    );

    expect(getStatuses(responses)).toEqual([200, 409]);
  });
});
