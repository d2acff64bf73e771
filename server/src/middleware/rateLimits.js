import { Router } from 'express';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RequestError } from '../errors.js';
import { hashText } from '../utils/hashText.js';
import { isAuthenticatedWrite } from './authentication.js';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;
const RECOVERY_RATE_LIMIT = 10;

const getAddressKey = (request) => hashText(String(request.ip));
const getUserKey = (request) => request.user.id;

const createRateLimit = (database, { name, limit, windowSeconds, getKey }) => {
  const limiter = new RateLimiterPostgres({
    storeClient: database.sequelize,
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: limit,
    duration: windowSeconds,
  });

  return async (request, response, next) => {
    try {
      await limiter.consume(getKey(request));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      response.set('Retry-After', Math.ceil(rejection.msBeforeNext / 1000));
      const message = `The ${name} limit is ${limit} requests in ${windowSeconds} seconds`;
      throw new RequestError(429, 'rate_limited', message);
    }
    next();
  };
};

/** The counters are stored in PostgreSQL, so the limits hold across instances. */
export const createRateLimits = ({ config, database }) => {
  const limitSignups = createRateLimit(database, {
    name: 'signup',
    limit: config.signupRateLimit,
    windowSeconds: HOUR_SECONDS,
    getKey: getAddressKey,
  });
  const limitRecoveries = createRateLimit(database, {
    name: 'recovery',
    limit: RECOVERY_RATE_LIMIT,
    windowSeconds: HOUR_SECONDS,
    getKey: getAddressKey,
  });
  const limitWrites = createRateLimit(database, {
    name: 'write',
    limit: config.writeRateLimit,
    windowSeconds: MINUTE_SECONDS,
    getKey: getUserKey,
  });

  const router = Router();
  router.post('/users', limitSignups);
  router.post('/account-recoveries', limitRecoveries);
  router.use((request, response, next) =>
    isAuthenticatedWrite(request) ? limitWrites(request, response, next) : next(),
  );
  return router;
};
