import { once } from 'es-toolkit';
import { parseConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './startServer.js';

const logger = createLogger();

try {
  const server = await startServer({ config: parseConfig(process.env), logger });
  const stopServer = once((signal) => {
    logger.info({ signal }, 'Stopping');
    return server.stop();
  });
  process.once('SIGTERM', stopServer);
  process.once('SIGINT', stopServer);
  logger.info({ port: server.port }, 'Listening');
} catch (error) {
  logger.fatal(error.message);
  process.exit(1);
}
