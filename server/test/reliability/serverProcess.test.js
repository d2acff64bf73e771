import { once } from 'node:events';
import net from 'node:net';
import { describe, expect, it } from 'vitest';
import { createClient } from '../support/client.js';
import { database } from '../support/database.js';
import { createUser } from '../support/factories.js';
import { runNodeProcess, startNodeProcess } from '../support/processes.js';
import { holdRowLocks, holdTableLock, sendBlockedRequests } from '../support/transactions.js';
import { waitUntil } from '../support/waitUntil.js';

const findFreePort = async () => {
  const server = net.createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

const startServerProcess = async () => {
  const port = await findFreePort();
  const { child, output, result } = startNodeProcess(['src/index.js'], { PORT: port });
  await waitUntil(() => output.stdout.includes('Listening'));
  const sendSigterm = async () => {
    child.kill('SIGTERM');
    await waitUntil(() => output.stdout.includes('Stopping'));
  };
  return { url: `http://127.0.0.1:${port}`, result, sendSigterm };
};

describe('SIGTERM', () => {
  it('finishes a request in flight before the process exits', async () => {
    const server = await startServerProcess();
    const user = await createUser();
    const releaseLocks = await holdRowLocks(database.User, { id: user.id });
    const request = createClient(user, server.url)
      .put('/me')
      .set('Connection', 'keep-alive')
      .send({ nickname: 'Kappa' });

    const [response] = await sendBlockedRequests([request], async () => {
      await server.sendSigterm();
      await releaseLocks();
    });

    expect(response.body.nickname).toBe('Kappa');
    expect((await server.result).exitCode).toBe(0);
  });

  it('ends a long poll with an empty list', async () => {
    const server = await startServerProcess();
    const client = createClient(await createUser(), server.url);
    // The poll subscribes before its first query, so a blocked query proves that it has started.
    const releaseLock = await holdTableLock(database.PushMessage);
    const poll = client.get('/push-messages?waitSeconds=25').timeout(24_000);

    const [response] = await sendBlockedRequests([poll], async () => {
      await releaseLock();
      await server.sendSigterm();
    });

    expect(response.body).toEqual({ items: [] });
    expect((await server.result).exitCode).toBe(0);
  });
});

describe('an invalid configuration', () => {
  it('ends the process with a message that names the variable', async () => {
    const result = await runNodeProcess(['src/index.js'], { DATABASE_URL: '' });

    expect(result).toMatchObject({ exitCode: 1, stdout: expect.stringContaining('DATABASE_URL') });
  });
});
