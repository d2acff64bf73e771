import { createPhone } from '../../../test/createPhone';
import { launchServices } from '../../../test/launchServices';
import { createMemoryServer } from '../../../test/server/createMemoryServer.mjs';
import { advanceTime, flushPromises } from '../../../test/timers';
import { FEED_LIST } from '../../constants/lists';

const PRIVATE_TEXTS = /Gesicht remembers|Queued text|Draft text/;

let server, user, manga, phone, services;

// The phone holds a readable review, a draft, and a queued Send that is waiting for its retry.
beforeEach(async () => {
  server = createMemoryServer();
  user = server.createUser({ recoveryCode: 'OWN-CODE' });
  server.createUser({ recoveryCode: 'OTHER-CODE' });
  manga = server.createManga();
  server.createReview({ manga, text: 'Gesicht remembers.' });
  server.createReadEntry({ user, manga });
  phone = createPhone(server, user);
  services = await launchServices(phone);

  phone.network.loseRequest('PUT /read-entries');
  await services.reading.sendReview(manga.id, 'Queued text');
  services.drafts.saveDraft({ manga, text: 'Draft text' });
});

it.each([
  [401, 'GET /me'],
  [401, 'PUT /read-entries'],
  [500, 'GET /me'],
  [500, 'PUT /read-entries'],
])('keeps the account and its queue after one %i from %s at launch', async (status, route) => {
  phone.network.injectStatus(route, status);

  const { accountStore } = await launchServices(phone);
  await advanceTime(1000);

  expect(accountStore.getState()).toMatchObject({
    credentials: { id: user.id },
    isTokenRejected: false,
  });
  expect(server.findReviews(user)).toMatchObject([{ text: 'Queued text' }]);
  expect(phone.network.countRequests('POST /users')).toBe(0);
});

it('keeps the queue and drafts while signed out, and after restoring the same account', async () => {
  user.token = 'token-of-another-phone';
  await advanceTime(120_000);
  expect(services.accountStore.getState().isTokenRejected).toBe(true);

  await services.account.restoreAccount('OWN-CODE');
  await flushPromises();

  expect(server.findReviews(user)).toMatchObject([{ text: 'Queued text' }]);
  expect(services.drafts.getDraft(manga.id).text).toBe('Draft text');
});

it('changes nothing for an unknown recovery code', async () => {
  const restoration = services.account.restoreAccount('UNKNOWN-CODE');

  await expect(restoration).rejects.toMatchObject({ code: 'recovery_code_not_found' });
  expect(services.accountStore.getState().credentials.id).toBe(user.id);
  expect(services.drafts.getDraft(manga.id).text).toBe('Draft text');
});

const deleteAccount = () => {
  phone.network.interceptRequest('DELETE /me', () => new Response(null, { status: 204 }));
  return services.account.deleteAccount();
};

describe.each([
  ['restoring a different account', () => services.account.restoreAccount('OTHER-CODE')],
  ['starting fresh', () => services.account.createAccount()],
  ['deleting the account', deleteAccount],
])('after %s', (actionName, switchAccount) => {
  const getLocalText = () => phone.storage.getAllText() + JSON.stringify(phone.getCache());

  // Brings the phone online with the Send still queued.
  beforeEach(async () => {
    phone.network.injectStatus('PUT /read-entries', 503);
    phone.network.setConnected(true);
    await flushPromises();
  });

  it("holds none of the old account's data", async () => {
    await switchAccount();
    await flushPromises();

    expect(getLocalText()).not.toMatch(PRIVATE_TEXTS);
    expect(getLocalText()).not.toContain(user.id);
  });

  it("sends none of the old account's writes", async () => {
    phone.network.clearRequestLog();

    await switchAccount();
    await advanceTime(60_000);

    expect(phone.network.countRequests('PUT /read-entries')).toBe(0);
  });

  it('discards the responses that were in flight', async () => {
    const releaseFeed = phone.network.holdResponse('GET /reviews');
    const releaseWrite = phone.network.holdResponse('PUT /read-entries');
    services.listLoader.loadFirstPage(FEED_LIST);
    services.writeQueue.flushWrites();
    await switchAccount();

    releaseFeed();
    releaseWrite();
    await flushPromises();

    expect(getLocalText()).not.toMatch(PRIVATE_TEXTS);
  });

  it('discards a response whose body was still arriving', async () => {
    const releaseBody = phone.network.holdBody('PUT /read-entries');
    services.writeQueue.flushWrites();
    await flushPromises();
    await switchAccount();
    await flushPromises();

    releaseBody();
    await flushPromises();

    expect(getLocalText()).not.toMatch(PRIVATE_TEXTS);
  });

  it('settles a Send that was waiting', async () => {
    const releaseWrite = phone.network.holdResponse('PUT /read-entries');
    const onSettled = jest.fn();
    services.reading.sendReview(manga.id, 'Second.').then(onSettled);
    await switchAccount();

    releaseWrite();
    await flushPromises();

    expect(onSettled).toHaveBeenCalledTimes(1);
  });
});
