import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, listItems } from './support/client.js';
import { createOperator, createReview, createUser, UNKNOWN_ID } from './support/factories.js';
import { selectOperations, sendOperation } from './support/operations.js';

let operatorClient;
let author;
let authorClient;
let review;

beforeEach(async () => {
  operatorClient = createClient(await createOperator());
  author = await createUser({ nickname: 'Kappa' });
  authorClient = createClient(author);
  review = await createReview({ user: author, text: 'A 100% rude_remark.' });
});

describe('GET /admin/reviews', () => {
  const searchReviews = (query) =>
    listItems(operatorClient, `/admin/reviews?q=${encodeURIComponent(query)}`);

  it("returns an unread title's text with masked true", async () => {
    expect(await searchReviews('')).toMatchObject([
      {
        text: review.text,
        masked: true,
        author: { id: author.id, nickname: 'Kappa', banned: false },
      },
    ]);
  });

  it('returns masked false for a title that the operator has read', async () => {
    await operatorClient.put(`/read-entries/${review.mangaId}`).send({});

    expect(await searchReviews('')).toMatchObject([{ masked: false }]);
  });

  it.each(['kapp', ' RUDE ', '%', '_'])('matches "%s" in the nickname or text', async (query) => {
    await createReview();

    expect(await searchReviews(query)).toMatchObject([{ id: review.id }]);
  });

  it('matches an account id', async () => {
    await createReview();

    expect(await searchReviews(author.id.toUpperCase())).toMatchObject([{ id: review.id }]);
  });

  it('matches "Nameless" to an author with no nickname', async () => {
    const namelessReview = await createReview();

    expect(await searchReviews('nameless')).toMatchObject([{ id: namelessReview.id }]);
  });
});

describe("after an operator's deletion of a review", () => {
  beforeEach(() => operatorClient.delete(`/admin/reviews/${review.id}`).expect(204));

  const postText = (text) => authorClient.put(`/read-entries/${review.mangaId}`).send({ text });

  it.each(['/reviews', '/reviews?ids=:reviewId', '/manga/:mangaId/reviews', '/admin/reviews'])(
    '%s omits it',
    async (template) => {
      const path = template.replace(':reviewId', review.id).replace(':mangaId', review.mangaId);

      expect(await listItems(operatorClient, path)).toEqual([]);
    },
  );

  it('the author keeps the read entry', async () => {
    expect(await listItems(authorClient, '/read-entries')).toMatchObject([
      { review: null, manga: { readerCount: 1 } },
    ]);
  });

  it('the same text is refused with review_removed', async () => {
    const response = await postText(review.text);

    expect(response).toMatchObject({ status: 409, body: { code: 'review_removed' } });
  });

  it('the refused text does not recreate a removed read entry', async () => {
    await authorClient.delete(`/read-entries/${review.mangaId}`);

    await postText(review.text).expect(409);

    expect(await listItems(authorClient, '/read-entries')).toEqual([]);
  });

  it('a different text is accepted', async () => {
    const response = await postText('A polite remark.');

    expect(response.body.readEntry.review.text).toBe('A polite remark.');
  });

  it('a second deletion succeeds', async () => {
    const response = await operatorClient.delete(`/admin/reviews/${review.id}`);

    expect(response.status).toBe(204);
  });
});

describe('the routes under /admin/users', () => {
  const userOperations = selectOperations(({ path }) => path.startsWith('/admin/users/'));

  it('clear a nickname from the account and its reviews', async () => {
    await operatorClient.delete(`/admin/users/${author.id}/nickname`).expect(204);

    expect((await authorClient.get('/me')).body.nickname).toBe('');
    expect(await listItems(authorClient, '/reviews')).toMatchObject([
      { authorNickname: 'Nameless' },
    ]);
  });

  it.each(userOperations)('refuse %s for an operator', async (name, { method, path }) => {
    const otherOperator = await createOperator();

    const response = await operatorClient[method](path.replace(UNKNOWN_ID, otherOperator.id));

    expect(response).toMatchObject({ status: 403, body: { code: 'target_is_operator' } });
  });

  it.each(userOperations)('return 404 at %s for an unknown id', async (name, operation) => {
    const response = await sendOperation(operatorClient, operation);

    expect(response).toMatchObject({ status: 404, body: { code: 'user_not_found' } });
  });
});
