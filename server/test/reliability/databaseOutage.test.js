import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, createRecordingLogger, listItems } from '../support/client.js';
import { database } from '../support/database.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { createReview, createUser } from '../support/factories.js';
import { startInstance } from '../support/instances.js';
import { OPERATIONS, sendOperation } from '../support/operations.js';
import { holdRowLocks, sendBlockedRequests } from '../support/transactions.js';

let proxy;
let user;

beforeEach(async () => {
  proxy = await startDatabaseProxy();
  user = await createUser();
});

const createProxiedClient = async (logger) =>
  createClient(user, await startInstance({ databaseUrl: proxy.databaseUrl }, logger));

describe('a database outage', () => {
  it('gives 503 on every route', async () => {
    const client = await createProxiedClient();
    await client.get('/health').expect(200);

    proxy.startOutage();

    for (const operation of OPERATIONS) {
      expect(await sendOperation(client, operation), operation.name).toMatchObject({
        status: 503,
        body: { code: 'database_unavailable' },
      });
    }
  });

  it('needs no restart of the server when it ends', async () => {
    const client = await createProxiedClient();
    await client.put('/me').send({ nickname: 'Before' }).expect(200);
    proxy.startOutage();
    await client.get('/health').expect(503);

    proxy.endOutage();

    expect((await client.put('/me').send({ nickname: 'After' })).status).toBe(200);
  });

  it('does not prevent the server from starting', async () => {
    proxy.startOutage();
    const client = await createProxiedClient();
    await client.get('/health').expect(503);

    proxy.endOutage();

    expect((await client.get('/health')).body).toEqual({ status: 'ok' });
  });
});

describe('a connection lost during a transaction', () => {
  const sendInterruptedEdit = async (logger) => {
    const client = await createProxiedClient(logger);
    const review = await createReview({ user, text: 'Original.' });
    // The edit updates the review and then waits for the read entry.
    const releaseLocks = await holdRowLocks(database.ReadEntry, {});
    const request = client
      .put(`/read-entries/${review.mangaId}`)
      .send({ text: 'The captain survives.' });
    const [response] = await sendBlockedRequests([request], () => {
      proxy.startOutage();
      return releaseLocks();
    });
    return response;
  };

  it('gives 503 and saves nothing', async () => {
    const response = await sendInterruptedEdit();

    expect(response.status).toBe(503);
    expect(await listItems(createClient(user), '/reviews')).toMatchObject([{ text: 'Original.' }]);
  });

  it('is logged without the review text', async () => {
    const { logger, logLines } = createRecordingLogger();

    await sendInterruptedEdit(logger);

    expect(logLines.join('')).toContain('The database is unavailable');
    expect(logLines.join('')).not.toContain('captain');
  });
});
