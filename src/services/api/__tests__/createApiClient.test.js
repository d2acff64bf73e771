import { noop } from 'es-toolkit';
import { createNetwork } from '../../../../test/createNetwork';
import { createMemoryServer, MEMORY_API_URL } from '../../../../test/server/createMemoryServer.mjs';
import { advanceTime } from '../../../../test/timers';
import { createApiClient } from '../createApiClient';

let network, user, api;

beforeEach(() => {
  const server = createMemoryServer();
  user = server.createUser();
  network = createNetwork(server.handleRequest);
  api = createApiClient({
    apiUrl: MEMORY_API_URL,
    fetchResponse: network.fetchResponse,
    getToken: () => user.token,
    onSettled: noop,
  });
});

const createResponse = (body, contentType) =>
  new Response(body, { headers: { 'Content-Type': contentType } });

it('authenticates with the token', async () => {
  const { data } = await api.GET('/me');

  expect(data.id).toBe(user.id);
});

it("rejects with the server's status and code", async () => {
  user.banned = true;

  const request = api.PUT('/me', { body: { nickname: 'Kappa' } });

  await expect(request).rejects.toMatchObject({ name: 'ApiError', status: 403, code: 'banned' });
});

it('returns a CSV body as text', async () => {
  network.interceptRequest('', () =>
    createResponse('title\nプルートウ', 'text/csv; charset=utf-8'),
  );

  const { data } = await api.GET('/me/export', { parseAs: 'text' });

  expect(data).toBe('title\nプルートウ');
});

it.each([
  ['response', () => network.holdResponse('')],
  ['body', () => network.holdBody('')],
])('times out after 10 s without a %s', async (partName, injectFault) => {
  injectFault();
  const onError = jest.fn();
  api.GET('/me').catch(onError);

  await advanceTime(9999);
  expect(onError).not.toHaveBeenCalled();

  await advanceTime(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

it.each([
  ['an HTML page', () => createResponse('<h1>Wi-Fi login</h1>', 'text/html')],
  ['truncated JSON', () => createResponse('{"id":', 'application/json')],
  ["a proxy's JSON error", () => Response.json({ error: 'Forbidden' }, { status: 403 })],
])('treats %s as no connection', async (responseName, createForeignResponse) => {
  network.interceptRequest('', createForeignResponse);

  await expect(api.GET('/me')).rejects.toMatchObject({ code: 'no_connection', status: undefined });
});
