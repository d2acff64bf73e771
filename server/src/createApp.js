import express from 'express';
import helmet from 'helmet';
import { createAuthenticator } from './middleware/authentication.js';
import { rejectBannedWrite, requireOperator } from './middleware/authorization.js';
import { createErrorHandler } from './middleware/errorHandler.js';
import { createJsonParser } from './middleware/jsonParser.js';
import { createRateLimits } from './middleware/rateLimits.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createValidator } from './middleware/validator.js';
import { createRoutes } from './routes/index.js';

const disableCaching = (request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export const createApp = ({ config, database, pushSender, pushListener, logger }) => {
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(disableCaching);

  app.use(createAuthenticator(database));
  app.use('/admin', requireOperator);
  app.use(createRateLimits({ config, database }));
  app.use(createJsonParser());
  app.use(createValidator({ validateResponses: config.validateResponses }));
  app.use(rejectBannedWrite);

  app.use(createRoutes({ database, pushSender, pushListener, logger }));
  app.use(createErrorHandler(logger));
  return app;
};
