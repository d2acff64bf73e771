import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, listItems } from './support/client.js';
import {
  createLike,
  createManga,
  createOperator,
  createReadEntry,
  createReview,
  createUser,
} from './support/factories.js';

const FIELDS = {
  title: 'Orange',
  author: 'Ichigo Takano',
  coverUrl: 'https://covers.example/orange.jpg',
  keywords: ['オレンジ', 'a "quoted", {braced} \\ $1', 'NULL'],
};

let client;

beforeEach(async () => {
  client = createClient(await createOperator());
});

describe('POST /admin/manga', () => {
  it('stores every field', async () => {
    const { body: manga } = await client.post('/admin/manga').send(FIELDS).expect(201);

    const response = await client.get(`/admin/manga/${manga.id}`);

    expect(response.body).toEqual({ id: manga.id, readerCount: 0, ...FIELDS });
  });

  it('refuses the same title and author in another letter case', async () => {
    await createManga(FIELDS);

    const response = await client
      .post('/admin/manga')
      .send({ title: 'ORANGE', author: 'ichigo takano' });

    expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_manga' } });
  });

  it('refuses the same title with a curly apostrophe', async () => {
    await createManga({ title: "Hell's Paradise" });

    const response = await client
      .post('/admin/manga')
      .send({ title: 'Hell’s Paradise', author: '' });

    expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_manga' } });
  });

  it('accepts the same title by another author', async () => {
    await createManga(FIELDS);

    const response = await client
      .post('/admin/manga')
      .send({ title: 'Orange', author: 'Benjamin' });

    expect(response.status).toBe(201);
  });
});

describe('PUT /admin/manga/:id', () => {
  const updateManga = (manga, fields) =>
    client.put(`/admin/manga/${manga.id}`).send({ title: 'Pluto', author: '', ...fields });

  it('shows a new title in the feed, the read list and notifications', async () => {
    const user = await createUser();
    const manga = await createManga(FIELDS);
    await createLike({ review: await createReview({ user, manga }) });

    await updateManga(manga, { title: 'Pluto' });

    const userClient = createClient(user);
    expect(await listItems(userClient, '/reviews')).toMatchObject([{ mangaTitle: 'Pluto' }]);
    expect(await listItems(userClient, '/notifications')).toMatchObject([{ mangaTitle: 'Pluto' }]);
    expect(await listItems(userClient, '/read-entries')).toMatchObject([
      { manga: { title: 'Pluto' } },
    ]);
  });

  it('replaces the old title in search', async () => {
    await updateManga(await createManga(FIELDS), { title: 'Pluto' });

    expect(await listItems(client, '/manga?q=orange')).toEqual([]);
    expect(await listItems(client, '/manga?q=pluto')).toHaveLength(1);
  });

  it('keeps an absent coverUrl and keywords', async () => {
    const response = await updateManga(await createManga(FIELDS), {});

    expect(response.body).toMatchObject({ coverUrl: FIELDS.coverUrl, keywords: FIELDS.keywords });
  });

  it('clears coverUrl and keywords', async () => {
    const response = await updateManga(await createManga(FIELDS), { coverUrl: null, keywords: [] });

    expect(response.body).toMatchObject({ coverUrl: null, keywords: [] });
  });

  it("refuses another manga's title and author", async () => {
    await createManga(FIELDS);

    const response = await updateManga(await createManga(), FIELDS);

    expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_manga' } });
  });
});

describe('DELETE /admin/manga/:id', () => {
  it('refuses a manga that has readers', async () => {
    const { mangaId } = await createReadEntry();

    const response = await client.delete(`/admin/manga/${mangaId}`);

    expect(response).toMatchObject({ status: 409, body: { code: 'manga_has_readers' } });
  });

  it('deletes a manga whose last reader has removed it', async () => {
    const user = await createUser();
    const review = await createReview({ user });
    await createLike({ review });
    await createClient(user).delete(`/read-entries/${review.mangaId}`);

    await client.delete(`/admin/manga/${review.mangaId}`).expect(204);

    expect(await listItems(client, '/manga')).toEqual([]);
  });
});
