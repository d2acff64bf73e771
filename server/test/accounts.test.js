import { describe, expect, it } from 'vitest';
import { createAnonymousClient, createClient, listItems } from './support/client.js';
import { database } from './support/database.js';
import { createMany, createReview, createUser, UNKNOWN_ID } from './support/factories.js';

describe('POST /users', () => {
  it('returns a token for a new reader with no nickname', async () => {
    const { body: credentials } = await createAnonymousClient().post('/users').expect(201);

    const response = await createClient(credentials).get('/me');

    expect(response.body).toEqual({
      id: credentials.id,
      nickname: '',
      role: 'reader',
      banned: false,
      notifyLikes: true,
      pushToken: null,
      unreadNotificationCount: 0,
      createdAt: expect.any(String),
    });
  });

  it('does not store the token', async () => {
    const { body: credentials } = await createAnonymousClient().post('/users').expect(201);

    const row = await database.User.findByPk(credentials.id, { rejectOnEmpty: true });

    expect(JSON.stringify(row)).not.toContain(credentials.token);
  });
});

describe('PUT /me', () => {
  it('trims the nickname', async () => {
    const response = await createClient(await createUser())
      .put('/me')
      .send({ nickname: '  Kappa\u3000' });

    expect(response.body.nickname).toBe('Kappa');
  });

  it('keeps the fields that the body omits', async () => {
    const client = createClient(await createUser({ nickname: 'Kappa', pushToken: 'phone' }));

    const response = await client.put('/me').send({ notifyLikes: false });

    expect(response.body).toMatchObject({
      nickname: 'Kappa',
      pushToken: 'phone',
      notifyLikes: false,
    });
  });

  it('clears pushToken for null', async () => {
    const client = createClient(await createUser({ pushToken: 'phone' }));

    const response = await client.put('/me').send({ pushToken: null });

    expect(response.body.pushToken).toBeNull();
  });

  it.each([{ role: 'operator' }, { banned: false }, { id: UNKNOWN_ID }])(
    'refuses %j',
    async (body) => {
      const response = await createClient(await createUser())
        .put('/me')
        .send(body);

      expect(response.status).toBe(400);
    },
  );
});

describe('the name on a review', () => {
  it('is "Nameless" for an author with no nickname', async () => {
    await createReview();

    const reviews = await listItems(createClient(await createUser()), '/reviews');

    expect(reviews).toMatchObject([{ authorNickname: 'Nameless' }]);
  });

  it("follows a nickname change on all of the author's reviews and no others", async () => {
    const user = await createUser({ nickname: 'Tengu' });
    await createMany(2, () => createReview({ user }));
    await createReview({ user: await createUser({ nickname: 'Tengu' }) });
    const client = createClient(user);

    await client.put('/me').send({ nickname: 'Kappa' });

    const reviews = await listItems(client, '/reviews');
    expect(reviews.map((review) => review.authorNickname).sort()).toEqual([
      'Kappa',
      'Kappa',
      'Tengu',
    ]);
  });

  it('returns to "Nameless" when the nickname is cleared', async () => {
    const user = await createUser({ nickname: 'Kappa' });
    await createReview({ user });
    const client = createClient(user);

    await client.put('/me').send({ nickname: ' ' });

    expect(await listItems(client, '/reviews')).toMatchObject([{ authorNickname: 'Nameless' }]);
  });
});
