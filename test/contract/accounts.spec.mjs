import { ANY_ID, ANY_TIMESTAMP, describeEachServer, expect } from './fixtures.mjs';

describeEachServer((test) => {
  test('reports its health without a token', async ({ server }) => {
    expect(await server.sendRequest(null, 'GET', '/health')).toMatchObject({ status: 200 });
  });

  test('creates an anonymous reader', async ({ server }) => {
    const { status, body: user } = await server.sendRequest(null, 'POST', '/users');

    expect(status).toBe(201);
    expect(await server.getBody(user, '/me')).toEqual({
      id: user.id,
      nickname: '',
      role: 'reader',
      banned: false,
      notifyLikes: true,
      pushToken: null,
      unreadNotificationCount: 0,
      createdAt: ANY_TIMESTAMP,
    });
  });

  test('refuses an unknown token', async ({ server }) => {
    const response = await server.sendRequest({ token: 'unknown' }, 'GET', '/me');

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  test('shows a new, trimmed nickname on existing reviews', async ({ server }) => {
    const user = await server.createUser();
    await server.createReview({ user });

    await server.sendRequest(user, 'PUT', '/me', { nickname: ' Kappa ' });

    expect((await server.getBody(user, '/reviews')).items[0].authorNickname).toBe('Kappa');
  });

  test("refuses a banned user's writes", async ({ server }) => {
    const user = await server.createUser({ banned: true });
    const review = await server.createReview();

    const responses = await Promise.all([
      server.sendRequest(user, 'PUT', `/read-entries/${review.mangaId}`, {}),
      server.sendRequest(user, 'DELETE', `/read-entries/${review.mangaId}`),
      server.sendRequest(user, 'PUT', `/likes/${review.id}`),
      server.sendRequest(user, 'PUT', '/me', { nickname: '' }),
      server.sendRequest(user, 'POST', '/title-requests', { title: 'Pluto' }),
    ]);

    const body = { code: 'banned', message: "Your account can't post right now." };
    expect(responses).toEqual(Array(5).fill({ status: 403, body }));
  });

  test("accepts a banned user's notification settings", async ({ server }) => {
    const user = await server.createUser({ banned: true });
    const settings = { notifyLikes: false, pushToken: 'push-token' };

    const response = await server.sendRequest(user, 'PUT', '/me', settings);

    expect(response).toMatchObject({ status: 200, body: settings });
  });

  test('ends the old token and push token on recovery', async ({ server }) => {
    const { id, token } = await server.createUser({ pushToken: 'push-token' });
    const { body } = await server.sendRequest({ token }, 'POST', '/me/recovery-code');

    const recovery = await server.sendRequest(
      { token: 'unknown' },
      'POST',
      '/account-recoveries',
      body,
    );

    expect(await server.getBody(recovery.body, '/me')).toMatchObject({ id, pushToken: null });
    expect(await server.sendRequest({ token }, 'GET', '/me')).toMatchObject({ status: 401 });
  });

  test('refuses an unknown recovery code', async ({ server }) => {
    const body = { recoveryCode: 'AAAA-AAAA-AAAA-AAAA' };

    const response = await server.sendRequest(null, 'POST', '/account-recoveries', body);

    expect(response).toMatchObject({ status: 404, body: { code: 'recovery_code_not_found' } });
  });

  test('lists a new title request as pending', async ({ server }) => {
    const user = await server.createUser();

    await server.sendRequest(user, 'POST', '/title-requests', { title: 'Pluto', author: '' });

    expect((await server.getBody(user, '/title-requests/mine')).items).toEqual([
      {
        id: ANY_ID,
        title: 'Pluto',
        author: null,
        note: null,
        status: 'pending',
        mangaId: null,
        createdAt: ANY_TIMESTAMP,
        decidedAt: null,
      },
    ]);
  });

  test('refuses a request for a pending title, whatever its case', async ({ server }) => {
    const user = await server.createUser();
    await server.sendRequest(user, 'POST', '/title-requests', { title: 'Pluto' });

    const response = await server.sendRequest(user, 'POST', '/title-requests', { title: 'PLUTO' });

    expect(response).toEqual({
      status: 409,
      body: { code: 'already_requested', message: 'Already requested' },
    });
  });
});
