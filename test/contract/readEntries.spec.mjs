import { randomUUID } from 'node:crypto';
import { ANY_TIMESTAMP, describeEachServer, expect } from './fixtures.mjs';

describeEachServer((test) => {
  let user, manga;

  const saveReadEntry = async (server, body) =>
    (await server.sendRequest(user, 'PUT', `/read-entries/${manga.id}`, body)).body;

  test.beforeEach(async ({ server }) => {
    user = await server.createUser();
    manga = await server.createManga({ title: 'Pluto', author: 'Naoki Urasawa' });
  });

  test('finds a manga by title prefix', async ({ server }) => {
    await server.createManga({ title: 'Monster' });

    expect((await server.getBody(user, '/manga?q=plu')).items).toMatchObject([
      { id: manga.id, title: 'Pluto', author: 'Naoki Urasawa', coverUrl: null, readerCount: 0 },
    ]);
  });

  test('creates an entry with no review when text is absent', async ({ server }) => {
    expect(await saveReadEntry(server, {})).toEqual({
      readEntry: {
        id: `${user.id}_${manga.id}`,
        manga: {
          id: manga.id,
          title: 'Pluto',
          author: 'Naoki Urasawa',
          coverUrl: null,
          readerCount: 1,
        },
        source: 'read_it',
        review: null,
        createdAt: ANY_TIMESTAMP,
        updatedAt: ANY_TIMESTAMP,
      },
      reviews: [],
    });
  });

  test('returns the texts of reviewIds with the new entry', async ({ server }) => {
    const review = await server.createReview({ manga, text: 'Gesicht remembers.' });

    const { reviews } = await saveReadEntry(server, { reviewIds: [review.id] });

    expect(reviews).toMatchObject([{ text: 'Gesicht remembers.', masked: false }]);
  });

  test('changes nothing when the same text is sent again', async ({ server }) => {
    const firstResult = await saveReadEntry(server, { text: 'First.' });

    expect(await saveReadEntry(server, { text: 'First.' })).toEqual(firstResult);
  });

  test('keeps an existing review when text is absent', async ({ server }) => {
    const firstResult = await saveReadEntry(server, { text: 'First.' });

    expect(await saveReadEntry(server, {})).toEqual(firstResult);
  });

  test('keeps the id of an edited review', async ({ server }) => {
    const { id } = await server.createReview({ user, manga });

    const { readEntry } = await saveReadEntry(server, { text: 'Second.' });

    expect(readEntry.review).toMatchObject({ id, text: 'Second.', editedAt: ANY_TIMESTAMP });
  });

  test('deletes the review and keeps the entry when text is blank', async ({ server }) => {
    await server.createReview({ user, manga });

    await saveReadEntry(server, { text: ' ' });

    const { readEntry } = await server.getBody(user, `/manga/${manga.id}`);
    expect(readEntry).toMatchObject({ source: 'added', review: null });
  });

  test('deletes an entry and its review idempotently', async ({ server }) => {
    await server.createReview({ user, manga });
    await server.sendRequest(user, 'DELETE', `/read-entries/${manga.id}`);

    const { status } = await server.sendRequest(user, 'DELETE', `/read-entries/${manga.id}`);

    expect(status).toBe(204);
    expect(await server.getBody(user, `/manga/${manga.id}`)).toMatchObject({
      readerCount: 0,
      readEntry: null,
    });
    expect((await server.getBody(user, '/reviews')).items).toEqual([]);
  });

  test('pages the read list, most recently updated first', async ({ server }) => {
    await saveReadEntry(server, {});
    await server.createReadEntry({ user, manga: await server.createManga({ title: 'Monster' }) });
    await saveReadEntry(server, { text: 'First.' });

    const firstPage = await server.getBody(user, '/read-entries?limit=1');
    const lastPage = await server.getBody(
      user,
      `/read-entries?${new URLSearchParams(firstPage.nextCursor)}`,
    );

    expect(firstPage.items).toMatchObject([{ manga: { title: 'Pluto' } }]);
    expect(lastPage).toMatchObject({ items: [{ manga: { title: 'Monster' } }], nextCursor: null });
  });

  test('refuses a manga that is not in the catalog', async ({ server }) => {
    const responses = await Promise.all([
      server.sendRequest(user, 'GET', `/manga/${randomUUID()}`),
      server.sendRequest(user, 'PUT', `/read-entries/${randomUUID()}`, {}),
    ]);

    expect(responses).toMatchObject(
      Array(2).fill({ status: 404, body: { code: 'manga_not_found' } }),
    );
  });
});
