import { once } from 'node:events';
import { createApp } from './createApp.js';
import { createDatabase } from './database/createDatabase.js';
import { createPushListener } from './push/createPushListener.js';
import { createPushSender } from './push/createPushSender.js';

const QUERY_TIMEOUT_MS = 8000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;

/** Starts one API instance. `stop` ends long polls and resolves after the last response. */
export const startServer = async ({ config, logger }) => {
  const database = createDatabase(config.databaseUrl, { queryTimeoutMs: QUERY_TIMEOUT_MS });
  const pushSender = createPushSender(database);
  const pushListener = createPushListener({ databaseUrl: config.databaseUrl, logger });
  const app = createApp({ config, database, pushSender, pushListener, logger });

  const httpServer = app.listen(config.port);
  await once(httpServer, 'listening');

  const stop = async () => {
    // close() leaves a keep-alive connection open if its request is still in flight.
    const idleCheckTimer = setInterval(
      () => httpServer.closeIdleConnections(),
      IDLE_CONNECTION_CHECK_INTERVAL_MS,
    );
    await Promise.all([once(httpServer.close(), 'close'), pushListener.stop()]);
    clearInterval(idleCheckTimer);
    await database.sequelize.close();
  };

  return { port: httpServer.address().port, stop };
};
