import { parseConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './startServer.js';

const logger = createLogger();

try {
  const server = await startServer({ config: parseConfig(process.env), logger });
  logger.info({ port: server.port }, 'Listening');
  process.once('SIGTERM', server.stop);
  process.once('SIGINT', server.stop);
} catch (error) {
  logger.fatal(error.message);
  process.exit(1);
}
