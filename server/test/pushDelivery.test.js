import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../src/database/createDatabase.js';
import { createPushListener } from '../src/push/createPushListener.js';
import { createPushSender } from '../src/push/createPushSender.js';
import {
  createAnonymousClient,
  createClient,
  createTestApp,
  listItems,
  silentLogger,
} from './support/client.js';
import { database, TEST_DATABASE_URL } from './support/database.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import {
  createManga,
  createOperator,
  createReview,
  createUser,
  UNKNOWN_ID,
} from './support/factories.js';
import { startInstance } from './support/instances.js';
import { holdRowLocks } from './support/transactions.js';
import { waitUntil } from './support/waitUntil.js';

const MESSAGE_LIFETIME_MS = 3 * 24 * 60 * 60 * 1000;

let recipient;

beforeEach(async () => {
  recipient = await createUser({ pushToken: 'phone' });
});

const queuePush = async ({ user = recipient, actor } = {}) =>
  createPushSender(database).send({
    recipientId: user.id,
    actorId: (actor ?? (await createUser())).id,
    mangaId: UNKNOWN_ID,
    title: 'New like',
    body: 'Kappa liked your review of Monster',
  });

// The listener resolves every subscription each time that it connects.
const waitForConnection = (pushListener) =>
  pushListener.subscribe(UNKNOWN_ID, { timeoutMs: 20_000, signal: new AbortController().signal })
    .result;

/** Assembles an instance whose pool and message queries a test can observe. */
const createObservedInstance = async (listenerUrl = TEST_DATABASE_URL) => {
  const instanceDatabase = createDatabase(TEST_DATABASE_URL);
  const pushListener = createPushListener({ databaseUrl: listenerUrl, logger: silentLogger });
  onTestFinished(async () => {
    await pushListener.stop();
    await instanceDatabase.sequelize.close();
  });
  await waitForConnection(pushListener);

  let queryCount = 0;
  instanceDatabase.PushMessage.afterFind(() => {
    queryCount += 1;
  });
  const app = createTestApp({ database: instanceDatabase, pushListener });
  return {
    pool: instanceDatabase.sequelize.connectionManager.pool,
    startPoll: () => listItems(createClient(recipient, app), '/push-messages?waitSeconds=25'),
    waitForPolls: (pollCount) => waitUntil(() => queryCount === pollCount),
  };
};

describe('a queued message', () => {
  let instanceUrl;
  let client;

  beforeEach(async () => {
    instanceUrl = await startInstance();
    client = createClient(recipient, instanceUrl);
  });

  const listMessages = () => listItems(client, '/push-messages');

  const expireMessages = () =>
    database.PushMessage.update(
      { createdAt: new Date(Date.now() - MESSAGE_LIFETIME_MS) },
      { where: {} },
    );

  it('is returned until its recipient acknowledges it', async () => {
    await queuePush();
    await listMessages();
    const [message] = await listMessages();

    await client.delete(`/push-messages/${message.id}`).expect(204);

    expect(await listMessages()).toEqual([]);
  });

  it('is inaccessible to another user', async () => {
    await queuePush();
    const [message] = await listMessages();
    const otherClient = createClient(await createUser(), instanceUrl);

    await otherClient.delete(`/push-messages/${message.id}`).expect(204);

    expect(await listItems(otherClient, '/push-messages')).toEqual([]);
    expect(await listMessages()).toEqual([message]);
  });

  it('is not returned after three days', async () => {
    await queuePush();

    await expireMessages();

    expect(await listMessages()).toEqual([]);
  });

  it('is deleted by the next push after it expires', async () => {
    await queuePush();
    await expireMessages();

    await queuePush({ user: await createUser() });

    expect(await database.PushMessage.count({ where: { recipientId: recipient.id } })).toBe(0);
  });

  it('does not block the next push when it is expired and locked', async () => {
    await queuePush();
    await expireMessages();
    await holdRowLocks(database.PushMessage, {});

    await queuePush();

    expect(await listMessages()).toHaveLength(1);
  });

  it('is deleted when the recipient blocks its actor', async () => {
    const actor = await createUser();
    const actorReview = await createReview({ user: actor });
    await queuePush({ actor });

    await client.post('/blocks').send({ reviewId: actorReview.id });

    expect(await listMessages()).toEqual([]);
  });

  it("is deleted when an operator clears its actor's nickname", async () => {
    const actor = await createUser({ nickname: 'Kappa' });
    await queuePush({ actor });

    await createClient(await createOperator()).delete(`/admin/users/${actor.id}/nickname`);

    expect(await listMessages()).toEqual([]);
  });
});

describe('a waiting poll', () => {
  it('returns no messages after waitSeconds', async () => {
    const client = createClient(recipient, await startInstance());

    expect(await listItems(client, '/push-messages?waitSeconds=1')).toEqual([]);
  });

  it('returns the push for a like on another instance', async () => {
    const review = await createReview({
      user: recipient,
      manga: await createManga({ title: 'Monster' }),
    });
    const actorClient = createClient(await createUser(), await startInstance());
    const instance = await createObservedInstance();
    const poll = instance.startPoll();
    await instance.waitForPolls(1);

    await actorClient.put(`/likes/${review.id}`);

    expect(await poll).toEqual([
      {
        id: expect.any(String),
        title: 'New like',
        body: 'Nameless liked your review of Monster',
        mangaId: review.mangaId,
      },
    ]);
  });

  it('holds no pooled connection', async () => {
    const instance = await createObservedInstance();
    const polls = Array.from({ length: instance.pool.maxSize + 1 }, instance.startPoll);
    await instance.waitForPolls(polls.length);

    const usedConnectionCount = instance.pool.using;
    await queuePush();
    await Promise.all(polls);

    expect(usedConnectionCount).toBe(0);
  });

  it('returns a push that was queued while the listener was disconnected', async () => {
    const proxy = await startDatabaseProxy();
    const instance = await createObservedInstance(proxy.databaseUrl);
    const poll = instance.startPoll();
    await instance.waitForPolls(1);
    proxy.startOutage();
    await queuePush();

    proxy.endOutage();

    expect(await poll).toHaveLength(1);
  });

  it('returns no push after its token was replaced', async () => {
    const { body } = await createClient(recipient).post('/me/recovery-code');
    const instance = await createObservedInstance();
    const poll = instance.startPoll();
    await instance.waitForPolls(1);
    await createAnonymousClient().post('/account-recoveries').send(body).expect(200);

    await queuePush();

    expect(await poll).toEqual([]);
  });
});
