import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, listItems } from '../support/client.js';
import { createManga, createOperator, UNKNOWN_ID } from '../support/factories.js';
import { selectOperations, sendOperation } from '../support/operations.js';

let client;

beforeEach(async () => {
  client = createClient(await createOperator());
});

const expectInvalidRequest = (response, cause) => {
  expect(response.body).toEqual({ code: 'invalid_request', message: expect.stringMatching(cause) });
  expect(response.status).toBe(400);
};

describe.each(selectOperations(({ hasBody }) => hasBody))(
  'the body of %s',
  (name, { method, path }) => {
    it.each([
      ['malformed JSON', '{"text":', /JSON/],
      ['an array', '[]', /must be object/],
      ['NUL', '{"text":"a\\u0000"}', /"text" must not contain NUL/],
      ['a lone surrogate', '{"text":"\\ud83d"}', /"text" must not .* lone surrogate/],
    ])('is refused for %s', async (description, json, cause) => {
      expectInvalidRequest(await client[method](path).type('json').send(json), cause);
    });
  },
);

describe('a request body', () => {
  it.each([
    ['null', /JSON/],
    ['{"nickname":5}', /nickname must be string/],
    ['{"nickname":null}', /nickname must be string/],
    ['{"notifyLikes":"false"}', /notifyLikes must be boolean/],
    ['{"role":"operator"}', /role/],
  ])('is refused for %s', async (json, cause) => {
    expectInvalidRequest(await client.put('/me').type('json').send(json), cause);
  });

  it('is refused when deeply nested', async () => {
    const json = `{"nickname":${'['.repeat(40_000)}${']'.repeat(40_000)}}`;

    const response = await client.put('/me').type('json').send(json);

    expect(response.status).toBe(400);
  });

  it('is refused when its gzip encoding is invalid', async () => {
    const response = await client
      .put('/me')
      .set('Content-Encoding', 'gzip')
      .send({ nickname: 'A' });

    expectInvalidRequest(response, /header check/);
  });

  it.each([
    'text/plain',
    'application/json; charset=latin1',
    'application/vnd.api+json',
    'multipart/form-data; boundary=x',
    ';',
  ])('is refused as Content-Type "%s" and not taken for "Read it"', async (contentType) => {
    const manga = await createManga();

    const response = await client
      .put(`/read-entries/${manga.id}`)
      .set('Content-Type', contentType)
      .send('{"text":"A review."}');

    expect(response).toMatchObject({ status: 415, body: { code: 'invalid_request' } });
  });

  it.each(selectOperations(({ hasBody }) => hasBody))(
    'gives a 4xx when absent from %s',
    async (name, { method, path }) => {
      const response = await client[method](path).type('json');

      expect(response.status).toBeOneOf([400, 404]);
    },
  );
});

describe('a path', () => {
  it.each(selectOperations(({ idParameter }) => idParameter))(
    'is refused for a malformed id in %s',
    async (name, operation) => {
      const path = operation.path.replace(UNKNOWN_ID, 'not-a-uuid');

      const response = await sendOperation(client, { ...operation, path });

      expectInvalidRequest(response, `params/${operation.idParameter} must`);
    },
  );

  it.each(['%00', '%E0%A4%A', `${UNKNOWN_ID}%0A`])('is refused for the id %s', async (id) => {
    expectInvalidRequest(await client.get(`/manga/${id}`), /params\/id|malformed|decode/);
  });

  it.each(['/unknown', '/'])('gives 404 for %s', async (path) => {
    expect(await client.get(path)).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it('is validated in any letter case', async () => {
    expectInvalidRequest(await client.get('/Manga/not-a-uuid'), 'params/id must');
  });

  it.each(['patch', 'head', 'options'])('gives 405 for the method %s', async (method) => {
    expect((await client[method]('/reviews')).status).toBe(405);
  });
});

describe('a query string', () => {
  it.each(selectOperations(({ isPaged }) => isPaged))(
    'is refused for year 0 in %s',
    async (name, { path }) => {
      expectInvalidRequest(await client.get(`${path}?before=0000-01-01T00:00:00Z`), /before/);
    },
  );

  it.each([
    ['/reviews?before=yesterday', /before/],
    ['/reviews?before=', /before/],
    ['/reviews?before=2024-02-30T00:00:00Z', /before/],
    ['/reviews?before=2016-12-31T23:59:60Z', /before/],
    ['/reviews?before=9999-12-31T23:59:59-10:00', /before/],
    ['/reviews?beforeId=1', /beforeId/],
    ['/reviews?limit=1.5', /limit/],
    ['/reviews?limit=1&limit=2', /limit/],
    ['/reviews?limit=Infinity', /limit/],
    ['/push-messages?waitSeconds=-1e999', /waitSeconds/],
    ['/reviews?filter=all', /filter/],
    ['/reviews?ids=1,2', /ids/],
    ['/reviews?ids=', /ids/],
    ['/reviews?page=2', /page/],
    ['/manga?q=a%00', /query\/q/],
    ['/manga?q=a&q=b', /query\/q/],
    ['/manga?q[a]=b', /q/],
    ['/admin/reviews?q=%00', /query\/q/],
    ['/admin/reviews?reported=maybe', /reported/],
  ])('is refused for %s', async (path, cause) => {
    expectInvalidRequest(await client.get(path), cause);
  });

  it.each(['%', '100%', '%ED%A0%80', '%E0%A4%A'])('is read as text for q=%s', async (query) => {
    expect(await listItems(client, `/manga?q=${query}`)).toEqual([]);
  });
});

describe('a multipart body', () => {
  const FILE_HEADERS = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
  const FILE = Buffer.from('title\nMonster');

  it.each([
    ['no boundary', '', 'text'],
    ['no parts', '; boundary=x', 'text'],
    ['a truncated file', '; boundary=x', `${FILE_HEADERS}title`],
    ['a malformed part header', '; boundary=x', '--x\r\nnot a header\r\n\r\na\r\n--x--'],
  ])('is refused for %s', async (description, typeParameters, body) => {
    const response = await client
      .post('/import-previews')
      .set('Content-Type', `multipart/form-data${typeParameters}`)
      .send(body);

    expectInvalidRequest(response, /multipart/);
  });

  it('is refused for a file under another field name', async () => {
    expectInvalidRequest(await client.post('/import-previews').attach('list', FILE, 'a'), /file/);
  });

  it('is refused for a text field in place of the file', async () => {
    expectInvalidRequest(await client.post('/import-previews').field('file', 'Monster'), /file/);
  });

  it('is refused when it has no file', async () => {
    const response = await client
      .post('/import-previews')
      .set('Content-Type', 'multipart/form-data; boundary=x')
      .send('--x--\r\n');

    expectInvalidRequest(response, /file/);
  });

  it('is refused for two files', async () => {
    const response = await client
      .post('/import-previews')
      .attach('file', FILE, 'a')
      .attach('file', FILE, 'b');

    expect(response).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('one file') },
    });
  });
});
