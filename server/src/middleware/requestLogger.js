import pinoHttp from 'pino-http';
import { serializeError } from '../logger.js';

// The default serializers log the bearer token, and a query string can hold review text.
export const createRequestLogger = (logger) =>
  pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request) => ({ method: request.method, path: request.path }),
      res: (response) => ({ status: response.statusCode }),
      err: serializeError,
    },
  });
