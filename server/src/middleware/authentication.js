import { createUnauthorizedError } from '../errors.js';
import { findUserByToken } from '../services/accounts.js';

const PUBLIC_PATHS = new Set(['/health', '/users', '/account-recoveries']);

/** Sets `request.user` from the bearer token on every path except the public ones. */
export const createAuthenticator = (database) => async (request, response, next) => {
  if (PUBLIC_PATHS.has(request.path)) {
    return next();
  }
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  request.user = token && (await findUserByToken(database, token));
  if (!request.user) {
    throw createUnauthorizedError();
  }
  next();
};

export const isAuthenticatedWrite = (request) => Boolean(request.user) && request.method !== 'GET';
