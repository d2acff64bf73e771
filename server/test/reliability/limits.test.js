import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createClient } from '../support/client.js';
import { createManga, createOperator } from '../support/factories.js';

const MANGA_FIELDS = { title: 'Monster', author: '' };

let client;
let manga;

beforeEach(async () => {
  client = createClient(await createOperator());
  manga = await createManga();
});

// Each character is two UTF-16 units and four UTF-8 bytes, and the sequence does not compress.
const buildText = (length) =>
  Array.from({ length }, (unused, index) =>
    String.fromCodePoint(0x20000 + ((index * 7919) % 40_000)),
  ).join('');
const buildIds = (length) => Array.from({ length }, () => randomUUID());
const buildKeywords = (length) => Array(length).fill('keyword');
const buildOneKeyword = (length) => [buildText(length)];
const buildUrl = (length) => 'https://covers.example/'.padEnd(length, 'a');

describe.each([
  ['put', '/me', 'nickname', 20, buildText, {}],
  ['put', '/me', 'pushToken', 200, buildText, {}],
  ['put', '/read-entries/:mangaId', 'text', 1000, buildText, {}],
  ['put', '/read-entries/:mangaId', 'reviewIds', 200, buildIds, {}],
  ['post', '/read-entries', 'mangaIds', 20_000, buildIds, {}],
  ['put', '/notifications/read', 'ids', 200, buildIds, {}],
  ['post', '/title-requests', 'title', 200, buildText, {}],
  ['post', '/title-requests', 'author', 100, buildText, { title: 'Pluto' }],
  ['post', '/title-requests', 'note', 500, buildText, { title: 'Pluto' }],
  ['post', '/admin/manga', 'title', 300, buildText, { author: buildText(300) }],
  ['post', '/admin/manga', 'author', 300, buildText, MANGA_FIELDS],
  ['post', '/admin/manga', 'keywords', 30, buildKeywords, MANGA_FIELDS],
  ['post', '/admin/manga', 'keywords', 300, buildOneKeyword, MANGA_FIELDS],
  ['post', '/admin/manga', 'coverUrl', 2000, buildUrl, MANGA_FIELDS],
])('%s %s with %s limited to %i', (method, template, field, limit, buildValue, otherFields) => {
  const sendValue = (length) =>
    client[method](template.replace(':mangaId', manga.id)).send({
      ...otherFields,
      [field]: buildValue(length),
    });

  it('accepts a value at the limit', async () => {
    expect((await sendValue(limit)).status).toBeOneOf([200, 201, 204]);
  });

  it('names the field and the limit for a longer value', async () => {
    const response = await sendValue(limit + 1);

    expect(response.status).toBe(400);
    expect(response.body.message).toMatch(new RegExp(`${field}.* ${limit} `));
  });
});

describe('query limits', () => {
  it.each(['/reviews?limit=50', '/read-entries?limit=500'])('accept %s', async (path) => {
    expect((await client.get(path)).status).toBe(200);
  });

  it.each([
    ['/reviews?limit=0', /limit must be >= 1/],
    ['/reviews?limit=51', /limit must be <= 50/],
    ['/read-entries?limit=501', /limit must be <= 500/],
    ['/push-messages?waitSeconds=26', /waitSeconds must be <= 25/],
  ])('refuse %s', async (path, message) => {
    expect(await client.get(path)).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(message) },
    });
  });

  it('accept a q of 200 characters that normalization expands', async () => {
    expect((await client.get('/manga').query({ q: '\uFDFA'.repeat(200) })).status).toBe(200);
  });

  it('refuse a q of 201 characters', async () => {
    const response = await client.get('/manga').query({ q: 'a'.repeat(201) });

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(/q .* 200 /) },
    });
  });
});

describe('field rules', () => {
  it('apply a length limit after trimming', async () => {
    expect((await client.put('/me').send({ nickname: ` ${'a'.repeat(20)} ` })).status).toBe(200);
  });

  it('accept a title and an author that normalization expands past an index entry', async () => {
    // NFC decomposes each of these musical symbols into 12 bytes.
    const symbols = [...'\u{1D160}\u{1D161}\u{1D162}\u{1D163}\u{1D164}\u{1D1BD}\u{1D1C0}'];
    const characters = [...buildText(600)].map((character, index) =>
      index % 10 === 0 ? symbols[index % symbols.length] : character,
    );
    const fields = {
      title: characters.slice(0, 300).join(''),
      author: characters.slice(300).join(''),
    };

    const response = await client.post('/admin/manga').send(fields);

    expect(response.status).toBe(201);
  });

  it('refuse a blank title', async () => {
    const response = await client.post('/title-requests').send({ title: ' ' });

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(/title/) },
    });
  });

  it('refuse a coverUrl that is not https', async () => {
    const response = await client
      .post('/admin/manga')
      .send({ ...MANGA_FIELDS, coverUrl: 'http://covers.example/a' });

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(/coverUrl.*https/) },
    });
  });
});

describe('JSON body limits', () => {
  it.each([
    ['/title-requests', 100 * 1024],
    ['/import-previews', 1024 * 1024],
    ['/read-entries', 1024 * 1024],
  ])('refuse a body for %s over %i bytes', async (path, byteCount) => {
    const response = await client.post(path).send({ text: 'a'.repeat(byteCount) });

    expect(response).toMatchObject({
      status: 413,
      body: { code: 'payload_too_large', message: expect.stringContaining(`${byteCount} bytes`) },
    });
  });

  it('accept pasted titles over 100 kB', async () => {
    const response = await client
      .post('/import-previews')
      .send({ text: 'Fullmetal Alchemist\n'.repeat(10_000) });

    expect(response.status).toBe(200);
  });
});
