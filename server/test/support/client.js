import supertest from 'supertest';
import { parseConfig } from '../../src/config.js';
import { createApp } from '../../src/createApp.js';
import { createLogger } from '../../src/logger.js';
import { database, TEST_DATABASE_URL } from './database.js';

export const TEST_CONFIG = {
  ...parseConfig({ DATABASE_URL: TEST_DATABASE_URL }),
  port: 0,
  validateResponses: true,
};

export const silentLogger = createLogger({ write: () => {} });

export const createRecordingLogger = () => {
  const logLines = [];
  return { logLines, logger: createLogger({ write: (line) => logLines.push(line) }) };
};

export const createTestApp = (overrides) =>
  createApp({
    config: TEST_CONFIG,
    database,
    pushSender: { send: async () => {} },
    logger: silentLogger,
    ...overrides,
  });

const defaultApp = createTestApp();

/** `app` is an Express app or the URL of a running instance. */
export const createAnonymousClient = (app = defaultApp) => supertest.agent(app);

export const createClient = (user, app) =>
  createAnonymousClient(app).auth(user.token, { type: 'bearer' });

/** Returns the items of the first page at `path`. Any status except 200 fails the test. */
export const listItems = async (client, path) => (await client.get(path).expect(200)).body.items;
