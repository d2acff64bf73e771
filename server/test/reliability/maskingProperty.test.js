import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { deleteAllRows } from '../../dev/databases.js';
import { createClient, createRecordingLogger, createTestApp } from '../support/client.js';
import { database } from '../support/database.js';
import {
  createManga,
  createMany,
  createOperator,
  createUser,
  UNKNOWN_ID,
} from '../support/factories.js';
import { OPERATIONS, sendOperation } from '../support/operations.js';

const SEED = 1;
const RUN_COUNT = 12;
const USER_COUNT = 3;
const MANGA_COUNT = 2;
const REVIEW_TEXT_PATTERN = /spoiler-\d+/g;

const sendPush = vi.fn();
const { logger, logLines } = createRecordingLogger();
const app = createTestApp({ pushSender: { send: sendPush }, logger });

// The model: a reader's `entries` maps each manga id in their list to their review, or to null.
const createReader = async (role) => {
  const user = await createUser({ role, pushToken: 'phone' });
  return { ...user, entries: new Map() };
};

const createModel = async () => ({
  // The first reader is an operator, whose reader routes are masked like anyone's.
  readers: await createMany(USER_COUNT, (index) =>
    createReader(index === 0 ? 'operator' : 'reader'),
  ),
  mangaIds: await createMany(MANGA_COUNT, async () => (await createManga()).id),
  moderatorClient: createClient(await createOperator(), app),
  reviewIds: [UNKNOWN_ID],
});

const listPermittedTexts = (model, viewer) =>
  [...viewer.entries.keys()].flatMap((mangaId) =>
    model.readers.flatMap((author) => author.entries.get(mangaId)?.text ?? []),
  );

const extractTexts = (text) => text.match(REVIEW_TEXT_PATTERN) ?? [];

/** Sends a request as `viewer`, and asserts that the response discloses nothing. */
const sendCheckedRequest = async (model, viewer, operation) => {
  const response = await sendOperation(createClient(viewer, app), operation);
  expect(response.status).toBeLessThan(500);
  expect(listPermittedTexts(model, viewer)).toEqual(
    expect.arrayContaining(extractTexts(response.text)),
  );
  for (const otherReader of model.readers.filter((reader) => reader !== viewer)) {
    expect(response.text).not.toContain(otherReader.id);
  }
  return response;
};

// Each action updates the model and then sends its request.
const ACTIONS = {
  markRead: ({ model, reader, mangaId, send }) => {
    reader.entries.set(mangaId, reader.entries.get(mangaId) ?? null);
    return send('put', `/read-entries/${mangaId}`, { reviewIds: model.reviewIds });
  },
  importEntry: ({ reader, mangaId, send }) => {
    reader.entries.set(mangaId, reader.entries.get(mangaId) ?? null);
    return send('post', '/read-entries', { mangaIds: [mangaId] });
  },
  writeReview: async ({ model, reader, mangaId, send }) => {
    const review = { text: `spoiler-${model.reviewIds.length}` };
    reader.entries.set(mangaId, review);
    const response = await send('put', `/read-entries/${mangaId}`, { text: review.text });
    review.id = response.body.readEntry.review.id;
    model.reviewIds.push(review.id);
  },
  writeOversizedReview: ({ mangaId, send }) =>
    send('put', `/read-entries/${mangaId}`, { text: 'spoiler-0 '.repeat(200) }),
  clearReview: ({ reader, mangaId, send }) => {
    reader.entries.set(mangaId, null);
    return send('put', `/read-entries/${mangaId}`, { text: '' });
  },
  removeEntry: ({ reader, mangaId, send }) => {
    reader.entries.delete(mangaId);
    return send('delete', `/read-entries/${mangaId}`);
  },
  likeReview: ({ reviewId, send }) => send('put', `/likes/${reviewId}`),
  unlikeReview: ({ reviewId, send }) => send('delete', `/likes/${reviewId}`),
  reportReview: ({ reviewId, send }) => send('put', `/reports/${reviewId}`, { reason: 'spoiler' }),
  blockAuthor: ({ reviewId, send }) => send('post', '/blocks', { reviewId }),
  replaceAccount: async ({ reader, send }) => {
    await send('delete', '/me');
    Object.assign(reader, await createReader('reader'));
  },
  moderateReview: async ({ model, reader, mangaId }) => {
    const review = reader.entries.get(mangaId);
    if (review) {
      reader.entries.set(mangaId, null);
      await model.moderatorClient.get(`/admin/reviews?q=${review.text}`).expect(200);
      await model.moderatorClient.delete(`/admin/reviews/${review.id}`).expect(204);
    }
  },
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  readerIndex: fc.nat(USER_COUNT - 1),
  authorIndex: fc.nat(USER_COUNT - 1),
  mangaIndex: fc.nat(MANGA_COUNT - 1),
});

// Every run starts with one review per reader, so each reader has a title that is masked for them.
const INITIAL_STEPS = Array.from({ length: USER_COUNT }, (unused, index) => ({
  actionName: 'writeReview',
  readerIndex: index,
  authorIndex: index,
  mangaIndex: index % MANGA_COUNT,
}));

const runStep = async (model, { actionName, readerIndex, authorIndex, mangaIndex }) => {
  const reader = model.readers[readerIndex];
  const mangaId = model.mangaIds[mangaIndex];
  const reviewId = model.readers[authorIndex].entries.get(mangaId)?.id ?? model.reviewIds.at(-1);
  const send = (method, path, body) => sendCheckedRequest(model, reader, { method, path, body });
  await ACTIONS[actionName]({ model, reader, mangaId, reviewId, send });
  await send('get', '/reviews');
};

// The body of /push-messages is what the push sender received, which the property checks directly.
const isReaderQuery = ({ method, path, isAdmin }) =>
  method === 'get' && !isAdmin && path !== '/push-messages';

const checkAllReaderRoutes = (model, viewer) => {
  const paths = new Set([
    ...OPERATIONS.filter(isReaderQuery).flatMap(({ path }) =>
      model.mangaIds.map((mangaId) => path.replace(UNKNOWN_ID, mangaId)),
    ),
    '/reviews?filter=read',
    `/reviews?ids=${model.reviewIds.join(',')}`,
    '/manga?q=spoiler',
  ]);
  return Promise.all(
    [...paths].map((path) => sendCheckedRequest(model, viewer, { method: 'get', path })),
  );
};

describe('after any sequence of actions', () => {
  it('no response, push or log line holds text that its recipient may not see', async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
      async (steps) => {
        await deleteAllRows(database);
        logLines.length = 0;
        const model = await createModel();

        for (const step of [...INITIAL_STEPS, ...steps]) {
          await runStep(model, step);
        }

        for (const reader of model.readers) {
          await checkAllReaderRoutes(model, reader);
          expect(logLines.join('')).not.toContain(reader.token);
        }
        expect(extractTexts(logLines.join(''))).toEqual([]);
        expect(extractTexts(JSON.stringify(sendPush.mock.calls))).toEqual([]);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });

    // The property would hold trivially if the runs produced no push or log line.
    expect(sendPush).toHaveBeenCalled();
    expect(logLines).not.toHaveLength(0);
  });
});
