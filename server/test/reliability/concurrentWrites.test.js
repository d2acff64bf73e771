import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { selectRows } from '../../src/database/selectRows.js';
import { createClient } from '../support/client.js';
import { database } from '../support/database.js';
import {
  createLike,
  createManga,
  createMany,
  createOperator,
  createReview,
  createUser,
} from '../support/factories.js';
import { startInstance } from '../support/instances.js';
import { sendOperation } from '../support/operations.js';

const WRITE_COUNT = 200;
// The outcomes of a write that runs after a deletion or a ban, or that targets the caller's review.
const EXPECTED_ERROR_CODES = ['unauthorized', 'banned', 'own_review', 'review_not_found'];

const SELECT_INCONSISTENCIES = `
  SELECT 'reader_count' AS name, id FROM manga
  WHERE reader_count <> (SELECT count(*) FROM read_entries WHERE manga_id = manga.id)
  UNION ALL
  SELECT 'like_count', id FROM reviews
  WHERE like_count <> (SELECT count(*) FROM likes WHERE review_id = reviews.id)
  UNION ALL
  SELECT 'author_nickname', id FROM reviews
  WHERE NOT deleted AND author_nickname <> (SELECT nickname FROM users WHERE id = user_id)
  UNION ALL
  SELECT 'read_entry', id FROM reviews
  WHERE NOT deleted AND (user_id, manga_id) NOT IN (SELECT user_id, manga_id FROM read_entries)`;

const READER_WRITES = [
  (review) => ({ method: 'put', path: `/likes/${review.id}` }),
  (review) => ({ method: 'delete', path: `/likes/${review.id}` }),
  (review, text) => ({ method: 'put', path: `/read-entries/${review.mangaId}`, body: { text } }),
  (review) => ({ method: 'put', path: `/read-entries/${review.mangaId}`, body: { text: '' } }),
  (review) => ({ method: 'delete', path: `/read-entries/${review.mangaId}` }),
  (review) => ({ method: 'post', path: '/read-entries', body: { mangaIds: [review.mangaId] } }),
  (review) => ({ method: 'put', path: `/reports/${review.id}`, body: { reason: 'spam' } }),
  (review, nickname) => ({ method: 'put', path: '/me', body: { nickname } }),
];

/** Each user reviews each manga, and the next user likes that review. */
const createLikedReviews = async (users, mangaList) => {
  const reviews = [];
  for (const manga of mangaList) {
    for (const [index, user] of users.entries()) {
      const review = await createReview({ user, manga });
      await createLike({ review, user: users[(index + 1) % users.length] });
      reviews.push(review);
    }
  }
  return reviews;
};

const buildWrites = ({ seed, operator, users, reviews }) => {
  const singleWrites = [
    { user: users[0], method: 'delete', path: '/me' },
    { user: operator, method: 'delete', path: `/admin/users/${users[1].id}` },
    { user: operator, method: 'put', path: `/admin/users/${users[2].id}/ban` },
    { user: operator, method: 'delete', path: `/admin/reviews/${reviews[3].id}` },
    {
      user: operator,
      method: 'put',
      path: `/admin/manga/${reviews[0].mangaId}`,
      body: { title: 'Renamed', author: '' },
    },
  ];
  const choices = fc.sample(
    fc.tuple(
      fc.constantFrom(...users),
      fc.constantFrom(...reviews),
      fc.constantFrom(...READER_WRITES),
    ),
    { seed, numRuns: WRITE_COUNT - singleWrites.length, unbiased: true },
  );
  const readerWrites = choices.map(([user, review, buildWrite], index) => ({
    user,
    ...buildWrite(review, `Text ${index}`),
  }));
  const permutation = fc.shuffledSubarray([...singleWrites, ...readerWrites], {
    minLength: WRITE_COUNT,
  });
  return fc.sample(permutation, { seed, numRuns: 1 })[0];
};

describe('concurrent writes over two instances', () => {
  it.each([1, 2])('keep every count exact with no server error for seed %i', async (seed) => {
    const urls = await createMany(2, () => startInstance());
    const users = await createMany(10, () => createUser({ pushToken: 'phone' }));
    const reviews = await createLikedReviews(users, await createMany(3, () => createManga()));
    const writes = buildWrites({ seed, operator: await createOperator(), users, reviews });

    const responses = await Promise.all(
      writes.map((write, index) => sendOperation(createClient(write.user, urls[index % 2]), write)),
    );

    const errorCodes = responses.filter(({ ok }) => !ok).map(({ body }) => body.code);
    expect(errorCodes.filter((code) => !EXPECTED_ERROR_CODES.includes(code))).toEqual([]);
    expect(await selectRows(database, SELECT_INCONSISTENCIES)).toEqual([]);
  });

  it('apply simultaneous replays of one post once', async () => {
    const urls = await createMany(2, () => startInstance());
    const user = await createUser();
    const manga = await createManga();
    const postReview = (url) =>
      createClient(user, url).put(`/read-entries/${manga.id}`).send({ text: 'Once.' }).expect(200);

    await Promise.all([...urls, ...urls, ...urls].map(postReview));

    expect(await database.Review.count()).toBe(1);
    expect((await manga.reload()).readerCount).toBe(1);
  });
});
