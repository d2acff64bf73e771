import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createClient, createRecordingLogger, createTestApp } from './support/client.js';
import { database } from './support/database.js';
import { createManga, createReview, createUser } from './support/factories.js';
import { waitUntil } from './support/waitUntil.js';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const sendPush = vi.fn();
const { logger, logLines } = createRecordingLogger();
const app = createTestApp({ pushSender: { send: sendPush }, logger });

let author;
let actor;
let review;

beforeEach(async () => {
  sendPush.mockReset();
  logLines.length = 0;
  author = await createUser({ pushToken: 'phone' });
  actor = await createUser({ nickname: 'Kappa' });
  review = await createReview({ user: author, manga: await createManga({ title: 'Monster' }) });
});

const likeReview = (user = actor) => createClient(user, app).put(`/likes/${review.id}`).expect(200);

const unlikeReview = () => createClient(actor, app).delete(`/likes/${review.id}`).expect(200);

const setLastPushAge = (ageMs) =>
  database.Notification.update({ pushedAt: new Date(Date.now() - ageMs) }, { where: {} });

const waitForFailureLog = () =>
  waitUntil(() => logLines.find((line) => line.includes('Failed to send a push')));

describe('the push for a like', () => {
  it("is addressed to the review's author", async () => {
    await likeReview();

    expect(sendPush).toHaveBeenCalledExactlyOnceWith(
      expect.objectContaining({
        recipientId: author.id,
        mangaId: review.mangaId,
        body: 'Kappa liked your review of Monster',
      }),
    );
  });

  it.each([{ notifyLikes: false }, { pushToken: null }])(
    'is not sent with %j',
    async (settings) => {
      await createClient(author).put('/me').send(settings);

      await likeReview();

      expect(sendPush).not.toHaveBeenCalled();
      expect(await database.Notification.count()).toBe(1);
    },
  );

  it('is not sent for a blocked actor', async () => {
    const actorReview = await createReview({ user: actor });
    await createClient(author).post('/blocks').send({ reviewId: actorReview.id });

    await likeReview();

    expect(sendPush).not.toHaveBeenCalled();
  });

  it('is sent for each actor', async () => {
    await likeReview();

    await likeReview(await createUser());

    expect(sendPush).toHaveBeenCalledTimes(2);
  });

  it('is sent once for repeated likes and unlikes', async () => {
    await likeReview();
    await unlikeReview();
    await likeReview();
    await unlikeReview();

    await likeReview();

    expect(sendPush).toHaveBeenCalledOnce();
  });

  it.each([
    ['is not sent again just before 24 hours', DAY_MS - 5 * MINUTE_MS, 1],
    ['is sent again after 24 hours', DAY_MS, 2],
  ])('%s', async (title, ageMs, expectedCount) => {
    await likeReview();
    await unlikeReview();
    await setLastPushAge(ageMs);

    await likeReview();

    expect(sendPush).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('a faulty push sender', () => {
  it('has its failure logged while the like succeeds', async () => {
    sendPush.mockRejectedValue(new Error('Sender offline'));

    const response = await likeReview();

    expect(response.body.likeCount).toBe(1);
    expect(await waitForFailureLog()).toContain('Sender offline');
  });

  it('does not start the 24-hour interval with a failed push', async () => {
    sendPush.mockRejectedValueOnce(new Error('Sender offline'));
    await likeReview();
    await waitForFailureLog();
    await unlikeReview();

    await likeReview();

    expect(sendPush).toHaveBeenCalledTimes(2);
  });

  it('does not block the like by never settling', async () => {
    sendPush.mockReturnValue(new Promise(() => {}));

    const response = await likeReview();

    expect(response.body.likeCount).toBe(1);
    expect(sendPush).toHaveBeenCalledOnce();
  });
});
