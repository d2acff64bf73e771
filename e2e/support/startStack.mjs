import { preview } from 'vite';
import { createApiProxy } from '../../dev/vite.config.mjs';
import { dropDatabase, getDatabaseUrl, recreateDatabase } from '../../server/dev/databases.js';
import { parseConfig } from '../../server/src/config.js';
import { createDatabase } from '../../server/src/database/createDatabase.js';
import { createLogger } from '../../server/src/logger.js';
import { startServer } from '../../server/src/startServer.js';

/** Starts a database, the real API and the preview for one worker, all on free ports. */
export const startStack = async () => {
  const databaseUrl = getDatabaseUrl(`_e2e_${process.pid}`);
  await recreateDatabase(databaseUrl);
  const database = createDatabase(databaseUrl);

  const apiServer = await startServer({
    config: { ...parseConfig({ DATABASE_URL: databaseUrl }), port: 0, validateResponses: true },
    logger: createLogger({ write: () => {} }),
  });
  const previewServer = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: process.env.PREVIEW_DIRECTORY },
    preview: { host: '127.0.0.1', port: 0, proxy: createApiProxy(apiServer.port) },
  });

  return {
    database,
    apiUrl: `http://127.0.0.1:${apiServer.port}`,
    previewUrl: previewServer.resolvedUrls.local[0],
    stop: async () => {
      await previewServer.close();
      await apiServer.stop();
      await database.sequelize.close();
      await dropDatabase(databaseUrl);
    },
  };
};
