import { ConnectionError } from 'sequelize';
import { RequestError } from '../errors.js';

// SQLSTATE classes 08 (connection) and 57P (shutdown), and socket errors.
const CONNECTION_FAILURE_CODE = /^(08|57P|ECONN|EPIPE|ETIMEDOUT)/;
// The pg driver gives these failures no code.
const CONNECTION_FAILURE_MESSAGE = /Connection terminated|Query read timeout|is not queryable/;

const isDatabaseUnavailable = (error) => {
  const driverError = error.original ?? error;
  return (
    error instanceof ConnectionError ||
    CONNECTION_FAILURE_CODE.test(driverError.code) ||
    CONNECTION_FAILURE_MESSAGE.test(driverError.message)
  );
};

/** Converts a 4xx error from Express, the JSON parser or the OpenAPI validator. */
const convertClientError = (error) => {
  if (error.type === 'entity.too.large') {
    const message = `The request body must be at most ${error.limit} bytes`;
    return new RequestError(413, 'payload_too_large', message);
  }
  const code = error.status === 404 ? 'not_found' : 'invalid_request';
  return new RequestError(error.status, code, error.message);
};

const convertError = (error) => {
  if (error instanceof RequestError) {
    return error;
  }
  if (error.status >= 400 && error.status < 500) {
    return convertClientError(error);
  }
  if (isDatabaseUnavailable(error)) {
    return new RequestError(503, 'database_unavailable', 'The database is unavailable');
  }
  return new RequestError(500, 'internal_error', 'The server failed to handle the request');
};

export const createErrorHandler = (logger) => (error, request, response, next) => {
  if (response.headersSent) {
    return next(error);
  }
  const { status, code, message } = convertError(error);
  if (status >= 500) {
    logger.error({ err: error }, message);
  }
  response.status(status).json({ code, message });
};
