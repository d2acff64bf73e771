import { hash } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAnonymousClient, createClient } from './support/client.js';
import { database } from './support/database.js';
import { createUser, UNKNOWN_ID } from './support/factories.js';

let user;

beforeEach(async () => {
  user = await createUser({ pushToken: 'old-phone' });
});

const createCode = async () =>
  (await createClient(user).post('/me/recovery-code').expect(200)).body.recoveryCode;

const recoverAccount = (recoveryCode) =>
  createAnonymousClient().post('/account-recoveries').send({ recoveryCode });

describe('a recovery code', () => {
  it('has 16 base-32 characters, which hold 80 bits', async () => {
    expect(await createCode()).toMatch(/^[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){3}$/);
  });

  it('is stored as a SHA-256 hash', async () => {
    const code = await createCode();

    const row = await database.User.findByPk(user.id);

    expect(row.recoveryCodeHash).toBe(hash('sha256', code.replaceAll('-', '')));
  });

  it.each([
    'ab01-cd23-ef45-gh67',
    'AB01 CD23  EF45 GH67',
    'AB01CD23EF45GH67',
    'ABOl–CD23–EF45–GH67',
    'ＡＢ０１-CD23-EF45-GH67',
  ])('is accepted when typed as "%s"', async (typedCode) => {
    const owner = await createUser({ recoveryCodeHash: hash('sha256', 'AB01CD23EF45GH67') });

    const response = await recoverAccount(typedCode);

    expect(response.body.id).toBe(owner.id);
  });

  it('stays valid after use', async () => {
    const code = await createCode();
    await recoverAccount(code).expect(200);

    expect((await recoverAccount(code)).body.id).toBe(user.id);
  });

  it('is invalid once replaced', async () => {
    const replacedCode = await createCode();
    await createCode();

    const response = await recoverAccount(replacedCode);

    expect(response).toMatchObject({ status: 404, body: { code: 'recovery_code_not_found' } });
  });
});

describe('restoring an account', () => {
  it('issues a working token', async () => {
    const { body: credentials } = await recoverAccount(await createCode());

    expect((await createClient(credentials).get('/me')).body.id).toBe(user.id);
  });

  it('revokes the previous token', async () => {
    await recoverAccount(await createCode());

    expect((await createClient(user).get('/me')).status).toBe(401);
  });

  it("clears the previous phone's pushToken and queued pushes", async () => {
    const actor = await createUser();
    await database.PushMessage.create({
      recipientId: user.id,
      actorId: actor.id,
      mangaId: UNKNOWN_ID,
      title: 'Title',
      body: 'Body',
    });

    const { body: credentials } = await recoverAccount(await createCode());

    expect((await createClient(credentials).get('/me')).body.pushToken).toBeNull();
    expect(await database.PushMessage.count()).toBe(0);
  });
});
