import { describe, expect, it } from 'vitest';
import { createClient } from './support/client.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { createUser, UNKNOWN_ID } from './support/factories.js';
import { runNodeProcess } from './support/processes.js';

const runGrant = (userId, env) => runNodeProcess(['scripts/grantOperator.js', userId], env);

describe('operator:grant', () => {
  it('gives the user access to the admin routes', async () => {
    const user = await createUser();

    const result = await runGrant(user.id);

    expect(result.exitCode).toBe(0);
    expect((await createClient(user).get('/admin/summary')).status).toBe(200);
  });

  it.each([
    [UNKNOWN_ID, `No user has id "${UNKNOWN_ID}"`],
    ['Kappa', 'userId must be a UUID, received "Kappa"'],
  ])('fails for userId %s', async (userId, message) => {
    const result = await runGrant(userId);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(message) });
  });

  it('names DATABASE_URL when the database is unreachable', async () => {
    const proxy = await startDatabaseProxy();
    proxy.startOutage();

    const result = await runGrant(UNKNOWN_ID, { DATABASE_URL: proxy.databaseUrl });

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('DATABASE_URL') });
  });
});
