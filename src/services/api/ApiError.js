import logger from '../../utils/logger';

/**
 * A failed API call. `code` is the server's error code. When no response arrived, `status` is
 * undefined and `code` is "no_connection", "timeout" or "cancelled".
 */
export class ApiError extends Error {
  constructor({ code, message, status, retryAfterMs = 0 }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

/** Logs `error` unless it is an ApiError, which is normal on a mobile connection. */
export const logUnexpectedError = (error) => {
  if (!(error instanceof ApiError)) {
    logger.error(error);
  }
};
