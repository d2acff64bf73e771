import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';
import { createDatabase } from '../../server/src/database/createDatabase.js';
import { createTestLogin, loadSampleData } from '../sampleData/loadSampleData.mjs';
import { TEST_LOGINS } from '../testLogins.mjs';

const database = createDatabase(process.env.DATABASE_URL);

const createCommandHandler = (runCommand) => (request, response, next) => {
  runCommand().then(() => response.end(), next);
};

// The preview's toolbar calls these routes. The API has no development routes.
const devCommandsPlugin = {
  name: 'dev-commands',
  configureServer: ({ middlewares }) => {
    middlewares.use(
      '/dev-commands/seed',
      createCommandHandler(() => loadSampleData(database)),
    );
    for (const login of TEST_LOGINS) {
      middlewares.use(
        `/dev-commands/logins/${login.key}`,
        createCommandHandler(() => createTestLogin(database, login)),
      );
    }
  },
};

const server = await createServer({
  configFile: fileURLToPath(new URL('../vite.config.mjs', import.meta.url)),
  plugins: [devCommandsPlugin],
});
await server.listen();
console.log(`Browser preview: ${server.resolvedUrls.local[0]}`);
