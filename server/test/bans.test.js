import { describe, expect, it } from 'vitest';
import { createClient, listItems } from './support/client.js';
import { database } from './support/database.js';
import { createManga, createOperator, createReview, createUser } from './support/factories.js';

describe('a ban', () => {
  it('refuses a post and stores nothing', async () => {
    const user = await createUser();
    const manga = await createManga();
    await createClient(await createOperator())
      .put(`/admin/users/${user.id}/ban`)
      .expect(204);

    const response = await createClient(user)
      .put(`/read-entries/${manga.id}`)
      .send({ text: 'Spam.' });

    expect(response).toMatchObject({ status: 403, body: { code: 'banned' } });
    expect(await database.ReadEntry.count()).toBe(0);
  });

  it('refuses the whole account update when it includes a nickname', async () => {
    const client = createClient(await createUser({ banned: true }));

    const response = await client.put('/me').send({ nickname: 'Spam', notifyLikes: false });

    expect(response).toMatchObject({ status: 403, body: { code: 'banned' } });
    expect((await client.get('/me')).body).toMatchObject({
      banned: true,
      nickname: '',
      notifyLikes: true,
    });
  });

  it('leaves the feed readable', async () => {
    await createReview();

    const reviews = await listItems(createClient(await createUser({ banned: true })), '/reviews');

    expect(reviews).toHaveLength(1);
  });

  it('ends when an operator removes it', async () => {
    const user = await createUser({ banned: true });
    const review = await createReview();
    await createClient(await createOperator())
      .delete(`/admin/users/${user.id}/ban`)
      .expect(204);

    const response = await createClient(user).put(`/likes/${review.id}`);

    expect(response.status).toBe(200);
  });
});
