import { ACCOUNT_ROUTES } from './accountRoutes.mjs';
import { createDatabase, findRows } from './database.mjs';
import { createFactories } from './factories.mjs';
import { READING_ROUTES } from './readingRoutes.mjs';
import { createBannedResponse, createErrorResponse } from './responses.mjs';
import { createSerializers } from './serializers.mjs';

export const MEMORY_API_URL = 'https://api.atogaki.test';

const ROUTES = { ...ACCOUNT_ROUTES, ...READING_ROUTES };
const UUID_PATTERN = /[0-9a-f-]{36}/;

/**
 * The core of the API as a function from Request to Response, with no input validation.
 * test/contract checks it against the real server.
 */
export const createMemoryServer = () => {
  const database = createDatabase();

  const handleRequest = async (request) => {
    const { pathname, searchParams } = new URL(request.url);
    const route = ROUTES[`${request.method} ${pathname.replace(UUID_PATTERN, ':id')}`];
    if (!route) {
      return createErrorResponse(404, 'route_not_found');
    }

    const authorization = request.headers.get('Authorization');
    const [user] = findRows(database.users, ({ token }) => authorization === `Bearer ${token}`);
    if (!route.isPublic && !user) {
      return createErrorResponse(401, 'unauthorized');
    }
    const isAuthenticatedWrite = !route.isPublic && request.method !== 'GET';
    if (isAuthenticatedWrite && user.banned && !route.allowsBannedUsers) {
      return createBannedResponse();
    }

    return route.handleRequest({
      ...createSerializers(database, user),
      database,
      user,
      id: pathname.match(UUID_PATTERN)?.[0],
      query: Object.fromEntries(searchParams),
      body: request.body ? await request.json() : {},
    });
  };

  const findReviews = (user) => findRows(database.reviews, ({ userId }) => userId === user.id);

  return { ...createFactories(database), database, handleRequest, findReviews };
};
