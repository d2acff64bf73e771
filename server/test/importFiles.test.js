import { gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it } from 'vitest';
import { createClient } from './support/client.js';
import { createManga, createUser } from './support/factories.js';
import { buildMyAnimeListExport } from './support/myAnimeList.js';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const VALID_XML = buildMyAnimeListExport([['Monster', 'Completed']]);

let client;

beforeEach(async () => {
  client = createClient(await createUser());
});

const previewFile = (content) =>
  client.post('/import-previews').attach('file', Buffer.from(content), 'list');

const buildXmlWithContent = (content) => `<myanimelist>${content}</myanimelist>`;

const buildXmlWithTitleMarkup = (markup, rowCount = 1) => {
  const entry = `<manga><manga_title>${markup}</manga_title><my_status>2</my_status></manga>`;
  return buildXmlWithContent(entry.repeat(rowCount));
};

describe('a MyAnimeList export', () => {
  it.each([
    ['plain', (xml) => xml],
    ['gzipped', gzipSync],
    ['preceded by a BOM and a blank line', (xml) => `\uFEFF\r\n${xml}`],
  ])('counts only Completed rows when %s', async (description, encode) => {
    await createManga({ title: 'Monster' });
    await createManga({ title: 'Berserk' });
    const xml = buildMyAnimeListExport([
      ['Monster', 'Completed'],
      ['Pluto', '2'],
      ['Berserk', 'Reading'],
      ['Nana', ''],
    ]);

    const response = await previewFile(encode(xml));

    expect(response.body).toMatchObject({
      matchedManga: [{ title: 'Monster' }],
      unmatchedTitles: ['Pluto'],
      skippedCount: 2,
    });
  });

  it.each([
    ['1.10', '1.10'],
    ['Yotsuba&amp;! &#233;&#x9032;', 'Yotsuba&! é進'],
    ['<![CDATA[ <A> & B ]]>', '<A> & B'],
    ['One <![CDATA[Piece]]>', 'One Piece'],
  ])('reads the title %s', async (markup, expectedTitle) => {
    const response = await previewFile(buildXmlWithTitleMarkup(markup));

    expect(response.body.unmatchedTitles).toEqual([expectedTitle]);
  });

  it('reads a list with thousands of entities', async () => {
    const response = await previewFile(buildXmlWithTitleMarkup('A &amp; B&#039;s', 2000));

    expect(response.body).toMatchObject({ unmatchedTitles: ["A & B's"] });
  });
});

describe('a CSV list', () => {
  it('uses the author to choose between works with one title', async () => {
    const manga = await createManga({ title: 'Orange', author: 'Ichigo Takano' });
    await createManga({ title: 'Orange', author: 'Benjamin' });

    const response = await previewFile('Title;Author\r\nOrange;Ichigo Takano');

    expect(response.body.matchedManga).toMatchObject([{ id: manga.id }]);
  });

  it('does not match a work by another author', async () => {
    await createManga({ title: 'Orange', author: 'Benjamin' });

    const response = await previewFile('title,author\nOrange,Ichigo Takano');

    expect(response.body).toMatchObject({
      matchedManga: [],
      ambiguousTitles: [{ title: 'Orange' }],
    });
  });

  it('lists an unmatched title once for rows with different authors', async () => {
    const response = await previewFile('title,author\nOrange,Ichigo Takano\nOrange,Benjamin');

    expect(response.body.unmatchedTitles).toEqual(['Orange']);
  });

  it('counts only Completed rows when it has a status column', async () => {
    const response = await previewFile('title,status\nMonster,completed\nPluto,Reading\nNana');

    expect(response.body).toMatchObject({ unmatchedTitles: ['Monster'], skippedCount: 2 });
  });
});

describe('a refused list', () => {
  it.each([
    [
      'an anime export',
      'anime_export',
      '<myanimelist><anime><series_title>A</series_title></anime></myanimelist>',
    ],
    ['an export with no rows', 'empty_list', buildMyAnimeListExport([])],
    ['an empty file', 'empty_list', ''],
    ['a CSV header alone', 'empty_list', 'title,author\n'],
    ['truncated XML', 'damaged_file', VALID_XML.slice(0, -20)],
    ['truncated gzip data', 'damaged_file', gzipSync(VALID_XML).subarray(0, 30)],
    ['XML of another kind', 'damaged_file', '<html></html>'],
    ['elements inside a title', 'damaged_file', buildXmlWithTitleMarkup('<manga>A</manga>')],
    [
      'XML with 21 levels',
      'damaged_file',
      buildXmlWithContent('<a>'.repeat(20) + '</a>'.repeat(20)),
    ],
    ['an XML tag of 2 MB', 'damaged_file', buildXmlWithContent(`<a${' b=""'.repeat(400_000)}/>`)],
    ['a title with NUL', 'damaged_file', 'title\nMon\0ster'],
    ['a title of 2,001 characters', 'damaged_file', `title\n${'a'.repeat(2001)}`],
    ['101 CSV columns', 'damaged_file', `title,${[...Array(100).keys()].join()}\nMonster`],
    ['an unclosed CSV quote', 'damaged_file', 'title,author\n"Monster,A\nPluto,B'],
    ['UTF-16 text', 'file_not_utf8', Buffer.from('\uFEFFtitle\nMonster', 'utf16le')],
    ['a CSV with other columns', 'title_column_missing', 'name,author\nMonster,A'],
  ])('reports %s as %s', async (description, code, content) => {
    const response = await previewFile(content);

    expect(response).toMatchObject({ status: 400, body: { code } });
  });

  it.each([
    ['a file over 20 MB', 'payload_too_large', () => Buffer.alloc(MAX_FILE_BYTES + 1)],
    [
      'gzip data that expands past 20 MB',
      'payload_too_large',
      () => gzipSync(Buffer.alloc(MAX_FILE_BYTES + 1)),
    ],
    ['20,001 CSV rows', 'too_many_rows', () => `title\n${'A\n'.repeat(20_001)}`],
    ['a million empty CSV rows', 'too_many_rows', () => `title${'\n'.repeat(1_000_000)}A`],
    ['20,001 XML rows', 'too_many_rows', () => buildXmlWithTitleMarkup('A', 20_001)],
  ])('reports %s as %s', async (description, code, buildContent) => {
    const response = await previewFile(buildContent());

    expect(response).toMatchObject({ status: 413, body: { code } });
  });

  it.each([
    ['blank pasted text', 'empty_list', ' \n '],
    ['20,001 pasted lines', 'too_many_rows', 'A\n'.repeat(20_001)],
  ])('reports %s as %s', async (description, code, text) => {
    const response = await client.post('/import-previews').send({ text });

    expect(response.body.code).toBe(code);
  });
});

describe('a list at the limits', () => {
  it.each([
    ['20,000 rows', () => `title\n${'A\n'.repeat(20_000)}`],
    ['exactly 20 MB', () => 'title\nA'.padEnd(MAX_FILE_BYTES)],
  ])('is accepted with %s', async (description, buildContent) => {
    const response = await previewFile(buildContent());

    expect(response.body).toMatchObject({ unmatchedTitles: ['A'] });
  });
});
