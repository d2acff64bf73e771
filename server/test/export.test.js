import Papa from 'papaparse';
import { beforeEach, describe, expect, it } from 'vitest';
import { createClient } from './support/client.js';
import { createManga, createReadEntry, createReview, createUser } from './support/factories.js';

let user;
let client;

beforeEach(async () => {
  user = await createUser();
  client = createClient(user);
});

const exportCsv = async () => (await client.get('/me/export').expect(200)).text;

const exportRows = async () => Papa.parse(await exportCsv(), { header: true }).data;

describe('GET /me/export', () => {
  it('is a UTF-8 CSV with a byte order mark', async () => {
    const response = await client.get('/me/export');

    expect(response.get('Content-Type')).toBe('text/csv; charset=utf-8');
    expect(response.text).toBe('\uFEFFtitle,author,review,added_on,reviewed_on,edited_on');
  });

  it('holds the title, author, review and dates', async () => {
    const manga = await createManga({ title: '進撃の巨人', author: '諫山創' });
    const text = 'First, "this".\nThen that.';
    await createReview({ user, manga, text, createdAt: '2024-03-04T12:00:00Z' });

    expect(await exportRows()).toEqual([
      {
        title: '進撃の巨人',
        author: '諫山創',
        review: text,
        added_on: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
        reviewed_on: '2024-03-04',
        edited_on: '',
      },
    ]);
  });

  it("omits other users' entries and reviews", async () => {
    const manga = await createManga();
    await createReview({ manga });
    await createReadEntry({ manga, user });

    expect(await exportRows()).toMatchObject([{ review: '' }]);
  });

  it.each(['=1+1', '+1', '-1', '@name', '=1\n+1'])('escapes the formula %j', async (text) => {
    await createReview({ user, text });

    expect(await exportRows()).toMatchObject([{ review: `'${text}` }]);
  });

  it('previews as exactly the exported manga', async () => {
    const titles = [
      '+Anima',
      "'Tis Time",
      'Steins;Gate',
      'Yes, "No"',
      '銀魂',
      '&',
      'Title',
      'Orange',
    ];
    const mangaList = await Promise.all(
      titles.map((title) => createManga({ title, author: '@Author' })),
    );
    await Promise.all(
      mangaList.map((manga) => createReview({ user, manga, text: '=a;b;c\ntitle,"d"' })),
    );
    await createManga({ title: 'Orange', author: 'Benjamin' });
    const file = Buffer.from(await exportCsv());

    const response = await client.post('/import-previews').attach('file', file, 'list.csv');

    const matchedIds = response.body.matchedManga.map((manga) => manga.id);
    expect(matchedIds.sort()).toEqual(mangaList.map((manga) => manga.id).sort());
  });
});
