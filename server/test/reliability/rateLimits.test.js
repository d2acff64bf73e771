import { describe, expect, it } from 'vitest';
import { createAnonymousClient, createClient } from '../support/client.js';
import { database } from '../support/database.js';
import { createMany, createUser } from '../support/factories.js';
import { startInstance } from '../support/instances.js';

const startTwoInstances = (config) => createMany(2, () => startInstance(config));

const signUp = (url, forwardedAddress = '192.0.2.1') =>
  createAnonymousClient(url).post('/users').set('X-Forwarded-For', forwardedAddress);

const sendWrite = (user, url) => createClient(user, url).put('/me').send({});

const expectRateLimited = (response) => {
  expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  expect(response.get('Retry-After')).toMatch(/^[1-9]\d*$/);
};

describe('the signup limit', () => {
  it('holds across instances', async () => {
    const [firstUrl, secondUrl] = await startTwoInstances({ signupRateLimit: 1 });
    await signUp(firstUrl).expect(201);

    expectRateLimited(await signUp(secondUrl));
  });

  it('ignores X-Forwarded-For by default', async () => {
    const url = await startInstance({ signupRateLimit: 1 });
    await signUp(url, '192.0.2.1').expect(201);

    expectRateLimited(await signUp(url, '192.0.2.2'));
  });

  it('counts each forwarded address separately behind a trusted proxy', async () => {
    const url = await startInstance({ signupRateLimit: 1, trustProxy: 1 });
    await signUp(url, '192.0.2.1').expect(201);

    expect((await signUp(url, '192.0.2.2')).status).toBe(201);
  });

  it('resets when its window ends', async () => {
    const url = await startInstance({ signupRateLimit: 1 });
    await signUp(url).expect(201);

    await database.sequelize.query('UPDATE rate_limits SET expire = expire - 3600 * 1000');

    expect((await signUp(url)).status).toBe(201);
  });
});

describe('the write limit', () => {
  it('holds across instances', async () => {
    const [firstUrl, secondUrl] = await startTwoInstances({ writeRateLimit: 1 });
    const user = await createUser();
    await sendWrite(user, firstUrl).expect(200);

    expectRateLimited(await sendWrite(user, secondUrl));
  });

  it("applies only to one user's writes", async () => {
    const url = await startInstance({ writeRateLimit: 1 });
    const user = await createUser();

    await sendWrite(user, url).expect(200);

    expect((await createClient(user, url).get('/me')).status).toBe(200);
    expect((await sendWrite(await createUser(), url)).status).toBe(200);
  });
});

describe('the recovery limit', () => {
  it('refuses the 11th attempt across instances', async () => {
    const urls = await startTwoInstances();
    const attemptRecovery = (url) =>
      createAnonymousClient(url).post('/account-recoveries').send({ recoveryCode: 'AAAA' });
    await createMany(10, (index) => attemptRecovery(urls[index % 2]).expect(404));

    expectRateLimited(await attemptRecovery(urls[0]));
  });
});
