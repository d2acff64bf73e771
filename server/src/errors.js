/** An expected failure. The error handler sends it as `{ code, message }` with `status`. */
export class RequestError extends Error {
  constructor(status, code, message) {
    super(message);
    this.name = 'RequestError';
    this.status = status;
    this.code = code;
  }
}

export const createInvalidRequestError = (message) =>
  new RequestError(400, 'invalid_request', message);

export const createDamagedFileError = (message) => new RequestError(400, 'damaged_file', message);

export const createUnauthorizedError = () =>
  new RequestError(401, 'unauthorized', 'The Authorization header must hold a valid bearer token');

export const createBannedError = () =>
  new RequestError(403, 'banned', "Your account can't post right now.");

export const createNotFoundError = (resourceName, id) =>
  new RequestError(404, `${resourceName}_not_found`, `No ${resourceName} has id "${id}"`);
