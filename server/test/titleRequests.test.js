import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, listItems } from './support/client.js';
import { database } from './support/database.js';
import {
  createManga,
  createMany,
  createOperator,
  createTitleRequest,
  createUser,
  UNKNOWN_ID,
} from './support/factories.js';
import { holdRowLocks, sendBlockedRequests } from './support/transactions.js';

describe('POST /title-requests', () => {
  const requestTitle = (user, body) => createClient(user).post('/title-requests').send(body);

  it("adds a pending request to the caller's own list", async () => {
    const user = await createUser();
    await createTitleRequest();

    await requestTitle(user, { title: ' Pluto ', author: 'Naoki Urasawa', note: ' ' }).expect(201);

    expect(await listItems(createClient(user), '/title-requests/mine')).toMatchObject([
      { title: 'Pluto', author: 'Naoki Urasawa', note: null, status: 'pending', decidedAt: null },
    ]);
  });

  it('refuses a pending title in another letter case', async () => {
    await createTitleRequest({ title: 'Éclair Blanche' });

    const response = await requestTitle(await createUser(), { title: 'éCLAIR  blanche' });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'already_requested', message: 'Already requested' },
    });
  });

  it('accepts one of two simultaneous requests', async () => {
    const users = await createMany(2, () => createUser());
    const releaseLocks = await holdRowLocks(database.User, {});
    const requests = users.map((user) => requestTitle(user, { title: 'Pluto' }));

    const responses = await sendBlockedRequests(requests, releaseLocks);

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it('accepts a title that differs in punctuation', async () => {
    await createTitleRequest({ title: 'Doubt' });

    const response = await requestTitle(await createUser(), { title: 'Doubt!!' });

    expect(response.status).toBe(201);
  });

  it('accepts a title again after its rejection', async () => {
    const titleRequest = await createTitleRequest({ title: 'Pluto' });
    await titleRequest.update({ status: 'rejected' });

    const response = await requestTitle(await createUser(), { title: 'Pluto' });

    expect(response.status).toBe(201);
  });

  it("refuses a user's 101st pending request", async () => {
    const user = await createUser();
    await createMany(100, () => createTitleRequest({ user }));

    const response = await requestTitle(user, { title: 'Pluto' });

    expect(response).toMatchObject({ status: 409, body: { code: 'too_many_pending_requests' } });
  });
});

describe("an operator's handling of requests", () => {
  const MANGA_FIELDS = { title: 'Pluto', author: 'Naoki Urasawa' };
  let client;
  let titleRequest;

  beforeEach(async () => {
    client = createClient(await createOperator());
    titleRequest = await createTitleRequest({ title: 'pluto' });
  });

  const decideRequest = (decision, body) =>
    client.post(`/admin/title-requests/${titleRequest.id}/${decision}`).send(body);

  it('lists a pending request with similar manga', async () => {
    const manga = await createManga(MANGA_FIELDS);

    expect(await listItems(client, '/admin/title-requests')).toMatchObject([
      { id: titleRequest.id, requesterNickname: 'Nameless', similarManga: [{ id: manga.id }] },
    ]);
  });

  it('counts pending requests in the summary', async () => {
    await createTitleRequest();
    await decideRequest('reject');

    const response = await client.get('/admin/summary');

    expect(response.body.pendingRequestCount).toBe(1);
  });

  it('creates a searchable manga on approval', async () => {
    const response = await decideRequest('approve', MANGA_FIELDS);

    expect(response.body).toMatchObject({ status: 'approved', decidedAt: expect.any(String) });
    expect(await listItems(client, '/manga?q=pluto')).toMatchObject([
      { id: response.body.mangaId },
    ]);
  });

  it('links an existing manga on approval with mangaId', async () => {
    const manga = await createManga();

    const response = await decideRequest('approve', { mangaId: manga.id });

    expect(response.body).toMatchObject({ status: 'approved', mangaId: manga.id });
  });

  it.each([
    ['duplicate_manga', MANGA_FIELDS],
    ['manga_not_found', { mangaId: UNKNOWN_ID }],
  ])('keeps the request pending after %s', async (code, body) => {
    await createManga(MANGA_FIELDS);

    const response = await decideRequest('approve', body);

    expect(response.body.code).toBe(code);
    expect(await listItems(client, '/admin/title-requests')).toHaveLength(1);
  });

  it('removes a rejected request from the pending list', async () => {
    const response = await decideRequest('reject');

    expect(response.body).toMatchObject({ status: 'rejected', mangaId: null });
    expect(await listItems(client, '/admin/title-requests')).toEqual([]);
  });

  it.each([
    ['approve', MANGA_FIELDS],
    ['reject', undefined],
  ])('refuses to %s a decided request', async (decision, body) => {
    await decideRequest('reject');

    const response = await decideRequest(decision, body);

    expect(response).toMatchObject({ status: 409, body: { code: 'request_decided' } });
  });
});
