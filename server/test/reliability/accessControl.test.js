import { describe, expect, it } from 'vitest';
import { createAnonymousClient, createClient } from '../support/client.js';
import { createUser } from '../support/factories.js';
import { OPERATIONS, selectOperations, sendOperation } from '../support/operations.js';

const PUBLIC_OPERATIONS = ['GET /health', 'POST /users', 'POST /account-recoveries'];
const WRITES_ALLOWED_WHEN_BANNED = [
  'PUT /me',
  'DELETE /me',
  'PUT /notifications/read',
  'DELETE /push-messages/{id}',
];

const isAllowedWhenBanned = ({ name }) => WRITES_ALLOWED_WHEN_BANNED.includes(name);

const isRefusedWhenBanned = (operation) =>
  operation.method !== 'get' && !operation.isPublic && !isAllowedWhenBanned(operation);

describe('authentication', () => {
  it('is waived in openapi.yaml for three operations', () => {
    const names = OPERATIONS.filter(({ isPublic }) => isPublic).map(({ name }) => name);

    expect(names).toEqual(PUBLIC_OPERATIONS);
  });

  it.each(selectOperations(({ isPublic }) => !isPublic))(
    'is required by %s',
    async (name, operation) => {
      const response = await sendOperation(createAnonymousClient(), operation);

      expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    },
  );

  it.each(['Bearer unknown', 'Bearer', 'Basic :token', ':token'])(
    'fails for the header "%s"',
    async (template) => {
      const user = await createUser();

      const response = await createAnonymousClient()
        .get('/me')
        .set('Authorization', template.replace(':token', user.token));

      expect(response.status).toBe(401);
    },
  );
});

describe('a reader', () => {
  it.each(selectOperations(({ isAdmin }) => isAdmin))('is refused %s', async (name, operation) => {
    const response = await sendOperation(createClient(await createUser()), operation);

    expect(response).toMatchObject({ status: 403, body: { code: 'operator_required' } });
  });

  it.each([
    ['/ADMIN/reviews', 403],
    ['/admin/reviews/', 403],
    ['//admin/reviews', 404],
    ['/%61dmin/reviews', 404],
  ])('is refused the spelling %s', async (path, status) => {
    const response = await createClient(await createUser()).get(path);

    expect(response.status).toBe(status);
  });
});

describe('a banned user', () => {
  it.each(selectOperations(isRefusedWhenBanned))('is refused %s', async (name, operation) => {
    const user = await createUser({
      banned: true,
      role: operation.isAdmin ? 'operator' : 'reader',
    });

    const response = await sendOperation(createClient(user), operation);

    expect(response).toMatchObject({
      status: 403,
      body: { code: 'banned', message: "Your account can't post right now." },
    });
  });

  it.each(selectOperations(isAllowedWhenBanned))('is allowed %s', async (name, operation) => {
    const response = await sendOperation(
      createClient(await createUser({ banned: true })),
      operation,
    );

    expect(response.status).toBeOneOf([200, 204]);
  });
});
