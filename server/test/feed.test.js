import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, listItems } from './support/client.js';
import {
  createManga,
  createMany,
  createReadEntry,
  createReview,
  createUser,
  UNKNOWN_ID,
} from './support/factories.js';

let viewer;
let client;

beforeEach(async () => {
  viewer = await createUser();
  client = createClient(viewer);
});

describe('GET /reviews', () => {
  it('lists reviews newest first', async () => {
    const newerReview = await createReview({ createdAt: '2024-02-01T00:00:00Z' });
    const olderReview = await createReview({ createdAt: '2024-01-01T00:00:00Z' });

    const reviews = await listItems(client, '/reviews');

    expect(reviews).toMatchObject([{ id: newerReview.id }, { id: olderReview.id }]);
  });

  it('returns the card fields and no user id', async () => {
    const coverUrl = 'https://covers.example/monster.jpg';
    const manga = await createManga({ title: 'Monster', author: 'Naoki Urasawa', coverUrl });
    const review = await createReview({ manga, user: await createUser({ nickname: 'Kappa' }) });

    const reviews = await listItems(client, '/reviews');

    expect(reviews).toEqual([
      {
        id: review.id,
        mangaId: manga.id,
        mangaTitle: 'Monster',
        mangaAuthor: 'Naoki Urasawa',
        coverUrl,
        authorNickname: 'Kappa',
        text: null,
        masked: true,
        likeCount: 0,
        likedByMe: false,
        isOwn: false,
        createdAt: review.createdAt.toISOString(),
        editedAt: null,
      },
    ]);
  });

  it('keeps only read titles for filter=read', async () => {
    const manga = await createManga();
    await createReadEntry({ user: viewer, manga });
    const review = await createReview({ manga });
    await createReview();

    const reviews = await listItems(client, '/reviews?filter=read');

    expect(reviews).toMatchObject([{ id: review.id, masked: false }]);
  });

  it('merges the newest reviews of several titles for filter=read', async () => {
    const titles = await createMany(5, () => createManga());
    await Promise.all(titles.map((manga) => createReadEntry({ user: viewer, manga })));
    const titleIndexes = [0, 1, 2, 3, 4, 0, 1, 0];
    const reviews = await createMany(titleIndexes.length, (index) =>
      createReview({ manga: titles[titleIndexes[index]], createdAt: new Date(2026, 0, index + 1) }),
    );

    const page = await listItems(client, '/reviews?filter=read&limit=3');

    expect(page.map((review) => review.id)).toEqual([reviews[7].id, reviews[6].id, reviews[5].id]);
  });

  it.each([',', '%2C', '&ids='])(
    'returns only the reviews in ids separated by "%s"',
    async (separator) => {
      const [firstReview, secondReview] = await createMany(3, () => createReview());
      const ids = [firstReview.id, secondReview.id].sort();

      const reviews = await listItems(client, `/reviews?ids=${ids.join(separator)}`);

      expect(reviews.map((review) => review.id).sort()).toEqual(ids);
    },
  );

  it('forbids caching', async () => {
    const response = await client.get('/reviews');

    expect(response.get('Cache-Control')).toBe('no-store');
  });
});

describe('the routes of one manga', () => {
  it("return the viewer's own review with the manga", async () => {
    const review = await createReview({ user: viewer, text: 'Mine.' });

    const response = await client.get(`/manga/${review.mangaId}`);

    expect(response.body.readEntry.review).toMatchObject({ text: 'Mine.', isOwn: true });
  });

  it("list only other users' reviews of that manga", async () => {
    const manga = await createManga();
    const review = await createReview({ manga });
    await createReview({ manga, user: viewer });
    await createReview();

    const reviews = await listItems(client, `/manga/${manga.id}/reviews`);

    expect(reviews).toMatchObject([{ id: review.id }]);
  });

  it.each(['/manga/:id', '/manga/:id/reviews'])(
    'return 404 at %s for an unknown id',
    async (path) => {
      const response = await client.get(path.replace(':id', UNKNOWN_ID));

      expect(response).toMatchObject({ status: 404, body: { code: 'manga_not_found' } });
    },
  );
});
