import { onTestFinished } from 'vitest';
import { startServer } from '../../src/startServer.js';
import { silentLogger, TEST_CONFIG } from './client.js';

/** Starts a server with its own pool and push listener for one test, and returns its URL. */
export const startInstance = async (configOverrides, logger = silentLogger) => {
  const server = await startServer({ config: { ...TEST_CONFIG, ...configOverrides }, logger });
  onTestFinished(server.stop);
  return `http://127.0.0.1:${server.port}`;
};
