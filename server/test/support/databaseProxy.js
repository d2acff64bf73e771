import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { TEST_DATABASE_URL } from './database.js';

const DEFAULT_POSTGRES_PORT = 5432;

/** Starts a TCP proxy to the test database, so that a test can interrupt its own connections. */
export const startDatabaseProxy = async () => {
  const { hostname, port } = new URL(TEST_DATABASE_URL);
  const clientSockets = new Set();
  let isAvailable = true;

  const server = net.createServer({ noDelay: true }, (clientSocket) => {
    if (!isAvailable) {
      clientSocket.destroy();
      return;
    }
    clientSockets.add(clientSocket);
    const databaseSocket = net.connect(port || DEFAULT_POSTGRES_PORT, hostname).setNoDelay();
    pipeline(clientSocket, databaseSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const startOutage = () => {
    isAvailable = false;
    clientSockets.forEach((socket) => socket.destroy());
  };
  const endOutage = () => {
    isAvailable = true;
  };
  onTestFinished(() => {
    startOutage();
    server.close();
  });

  const proxyUrl = new URL(TEST_DATABASE_URL);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;
  return { databaseUrl: proxyUrl.href, startOutage, endOutage };
};
