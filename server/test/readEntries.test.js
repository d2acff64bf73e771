import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, listItems } from './support/client.js';
import { database } from './support/database.js';
import {
  createLike,
  createManga,
  createReadEntry,
  createReview,
  createUser,
  UNKNOWN_ID,
} from './support/factories.js';

const PAST_TIME = '2020-01-01T00:00:00.000Z';

let user;
let client;
let manga;

beforeEach(async () => {
  user = await createUser();
  client = createClient(user);
  manga = await createManga();
});

const saveEntry = async (body) =>
  (await client.put(`/read-entries/${manga.id}`).send(body).expect(200)).body;

const getMangaDetail = async () => (await client.get(`/manga/${manga.id}`).expect(200)).body;

const backdateEntries = () =>
  database.ReadEntry.update({ updatedAt: PAST_TIME }, { where: { userId: user.id } });

describe('"Read it"', () => {
  it('creates an entry with source read_it and counts the reader', async () => {
    const { readEntry } = await saveEntry({});

    expect(readEntry).toMatchObject({
      id: `${user.id}_${manga.id}`,
      source: 'read_it',
      review: null,
      manga: { readerCount: 1 },
    });
  });

  it('accepts a request with no body', async () => {
    const { readEntry } = await saveEntry(undefined);

    expect(readEntry.source).toBe('read_it');
  });

  it('returns the text of reviewIds in the same response', async () => {
    const review = await createReview({ manga, text: 'The captain survives.' });

    const { reviews } = await saveEntry({ reviewIds: [review.id, UNKNOWN_ID] });

    expect(reviews).toMatchObject([{ id: review.id, text: 'The captain survives.' }]);
  });

  it('keeps reviewIds of another manga masked', async () => {
    const review = await createReview();

    const { reviews } = await saveEntry({ reviewIds: [review.id] });

    expect(reviews).toMatchObject([{ text: null, masked: true }]);
  });

  it('leaves an existing entry and its review unchanged', async () => {
    const original = await saveEntry({ text: 'Mine.' });

    expect(await saveEntry({})).toEqual(original);
  });

  it('returns 404 for an unknown manga', async () => {
    const response = await client.put(`/read-entries/${UNKNOWN_ID}`).send({});

    expect(response).toMatchObject({ status: 404, body: { code: 'manga_not_found' } });
  });
});

describe('posting', () => {
  it('creates an entry with source added and an unedited review', async () => {
    const { readEntry } = await saveEntry({ text: ' Superb. ' });

    expect(readEntry).toMatchObject({
      source: 'added',
      review: { text: 'Superb.', isOwn: true, masked: false, editedAt: null },
    });
  });

  it.each(['', ' \n '])('creates an entry and no review for text %j', async (text) => {
    const { readEntry } = await saveEntry({ text });

    expect(readEntry).toMatchObject({ source: 'added', review: null });
    expect(await listItems(client, '/reviews')).toEqual([]);
  });

  it('stores quotes, backslashes and placeholders as text', async () => {
    const text = `It's $1, $viewerId, $$ or :id? "100%" \\0\n進撃 😭`;

    const { readEntry } = await saveEntry({ text });

    expect(readEntry.review.text).toBe(text);
  });

  it.each([{}, { text: '' }, { text: 'Superb.' }])(
    'changes nothing on a replay of %j',
    async (body) => {
      const original = await saveEntry(body);

      expect(await saveEntry(body)).toEqual(original);
    },
  );
});

describe('editing', () => {
  it('changes the same review, keeps its likes and sets editedAt', async () => {
    const review = await createReview({ user, manga });
    await createLike({ review });

    await saveEntry({ text: 'Revised.' });

    expect(await listItems(client, '/reviews')).toMatchObject([
      {
        id: review.id,
        text: 'Revised.',
        likeCount: 1,
        createdAt: review.createdAt.toISOString(),
        editedAt: expect.any(String),
      },
    ]);
  });

  it('moves the entry to the top of the read list', async () => {
    await createReview({ user, manga });
    await createReadEntry({ user });
    await backdateEntries();

    await saveEntry({ text: 'Revised.' });

    const [firstEntry] = await listItems(client, '/read-entries');
    expect(firstEntry.manga.id).toBe(manga.id);
    expect(firstEntry.updatedAt).not.toBe(PAST_TIME);
  });

  it('keeps source read_it when a review is added later', async () => {
    await createReadEntry({ user, manga });

    const { readEntry } = await saveEntry({ text: 'Superb.' });

    expect(readEntry).toMatchObject({ source: 'read_it', review: { editedAt: null } });
  });
});

describe('clearing the text', () => {
  it('deletes the review and keeps the entry', async () => {
    await createReview({ user, manga });

    await saveEntry({ text: '' });

    expect(await listItems(client, '/reviews')).toEqual([]);
    expect(await getMangaDetail()).toMatchObject({ readerCount: 1, readEntry: { review: null } });
  });

  it('erases the text from the database', async () => {
    const review = await createReview({ user, manga });

    await saveEntry({ text: '' });

    expect((await database.Review.unscoped().findByPk(review.id)).text).toBeNull();
  });

  it('makes the next text a new review with no likes', async () => {
    const review = await createReview({ user, manga });
    await createLike({ review });
    await saveEntry({ text: '' });

    const { readEntry } = await saveEntry({ text: review.text });

    expect(readEntry.review.id).not.toBe(review.id);
    expect(readEntry.review).toMatchObject({ likeCount: 0, editedAt: null });
  });
});

describe('removing an entry', () => {
  it('deletes the entry and its review', async () => {
    await createReview({ user, manga });

    await client.delete(`/read-entries/${manga.id}`).expect(204);

    expect(await getMangaDetail()).toMatchObject({ readerCount: 0, readEntry: null });
    expect(await listItems(client, '/reviews')).toEqual([]);
  });

  it("masks other users' reviews again", async () => {
    await createReview({ manga });
    await createReadEntry({ user, manga });

    await client.delete(`/read-entries/${manga.id}`);

    expect(await listItems(client, '/reviews')).toMatchObject([{ text: null, masked: true }]);
  });

  it('decrements readerCount once on a replay', async () => {
    await createReadEntry({ manga });
    await createReadEntry({ user, manga });
    await client.delete(`/read-entries/${manga.id}`);

    await client.delete(`/read-entries/${manga.id}`).expect(204);

    expect((await getMangaDetail()).readerCount).toBe(1);
  });
});

describe('POST /read-entries', () => {
  const addEntries = (mangaIds) => client.post('/read-entries').send({ mangaIds }).expect(200);

  it('adds each known manga once, with no review', async () => {
    const otherManga = await createManga();

    const response = await addEntries([manga.id, manga.id, otherManga.id, UNKNOWN_ID]);

    const expectedEntry = { review: null, manga: { readerCount: 1 } };
    expect(response.body).toEqual({ addedCount: 2 });
    expect(await listItems(client, '/read-entries')).toMatchObject([expectedEntry, expectedEntry]);
  });

  it('leaves an existing entry and its review unchanged', async () => {
    const { readEntry } = await saveEntry({ text: 'Mine.' });

    const response = await addEntries([manga.id]);

    expect(response.body).toEqual({ addedCount: 0 });
    expect(await listItems(client, '/read-entries')).toEqual([readEntry]);
  });
});
