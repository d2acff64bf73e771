import { createBannedError, RequestError } from '../errors.js';
import { isAuthenticatedWrite } from './authentication.js';

export const requireOperator = (request, response, next) => {
  if (request.user.role !== 'operator') {
    throw new RequestError(403, 'operator_required', 'Routes under /admin require role "operator"');
  }
  next();
};

/** Refuses a banned user's write unless its operation in openapi.yaml allows it. */
export const rejectBannedWrite = (request, response, next) => {
  const isBannedWrite = isAuthenticatedWrite(request) && request.user.banned;
  if (isBannedWrite && !request.openapi?.schema['x-allows-banned-users']) {
    throw createBannedError();
  }
  next();
};
