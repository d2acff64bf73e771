import { test as baseTest, expect } from '../../e2e/support/fixtures.mjs';
import { createMemoryServer, MEMORY_API_URL } from '../server/createMemoryServer.mjs';

const createClient = (apiUrl, fetchResponse) => {
  /** Resolves to `{ status, body }`. `user` is null for a request with no token. */
  const sendRequest = async (user, method, path, body) => {
    const headers = {
      ...(user && { Authorization: `Bearer ${user.token}` }),
      ...(body && { 'Content-Type': 'application/json' }),
    };
    const request = new Request(apiUrl + path, { method, headers, body: JSON.stringify(body) });
    const response = await fetchResponse(request);
    const { status } = response;
    return { status, body: status === 204 ? null : await response.json() };
  };

  const getBody = async (user, path) => (await sendRequest(user, 'GET', path)).body;

  return { sendRequest, getBody };
};

const memoryServerTest = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  server: async ({}, use) => {
    const server = createMemoryServer();
    await use({ ...server, ...createClient(MEMORY_API_URL, server.handleRequest) });
  },
});

const realServerTest = baseTest.extend({
  server: async ({ backend, stack }, use) => {
    await use({ ...backend, ...createClient(stack.apiUrl, fetch) });
  },
});

/** Calls `defineTests(test)` once for each server. The `server` fixture has a client and factories. */
export const describeEachServer = (defineTests) => {
  memoryServerTest.describe('in-memory server', () => defineTests(memoryServerTest));
  realServerTest.describe('real server', () => defineTests(realServerTest));
};

export const ANY_ID = expect.any(String);
export const ANY_TIMESTAMP = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);

export { expect };
