import { range } from 'es-toolkit';
import fc from 'fast-check';
import { createPhone } from '../../../test/createPhone';
import { launchServices } from '../../../test/launchServices';
import { createMemoryServer } from '../../../test/server/createMemoryServer.mjs';
import { advanceTime, flushPromises } from '../../../test/timers';
import { FEED_LIST } from '../../constants/lists';
import { selectReadEntry, selectReview } from '../../stores/selectors';
import { logUnexpectedError } from '../api/ApiError';

const TITLE_COUNT = 2;
// Longer than the health probe interval and the longest retry delay together.
const RECOVERY_TIME_MS = 40_000;

/** Each title has another user's review, and a `model` that only the user's actions change. */
const createScenario = async () => {
  const server = createMemoryServer();
  const user = server.createUser();
  const titles = range(TITLE_COUNT).map((index) => {
    const manga = server.createManga();
    const review = server.createReview({ manga, text: `Spoiler ${index}.` });
    return { manga, review, model: { isRead: false, ownText: '', isLiked: false } };
  });
  const phone = createPhone(server, user);
  await launchServices(phone);
  return { server, user, phone, titles, responseReleasers: [] };
};

const releaseAllResponses = ({ responseReleasers }) =>
  responseReleasers.splice(0).forEach((releaseResponse) => releaseResponse());

const STEPS = {
  markAsRead: ({ phone, manga, model }) => {
    phone.services.reading.markAsRead(manga.id);
    model.isRead = true;
  },
  sendReview: ({ phone, manga, model, text }) => {
    phone.services.reading.sendReview(manga.id, text);
    Object.assign(model, { isRead: true, ownText: text });
  },
  toggleLike: ({ phone, review, model }) => {
    phone.services.reading.toggleLike(review.id);
    model.isLiked = !model.isLiked;
  },
  removeFromList: ({ phone, manga, model }) => {
    phone.services.reading.removeFromList(manga.id);
    Object.assign(model, { isRead: false, ownText: '' });
  },

  refreshFeed: ({ phone }) => phone.services.listLoader.loadFirstPage(FEED_LIST),
  startSlowRefresh: ({ phone, responseReleasers }) => {
    responseReleasers.push(phone.network.holdResponse('GET /reviews'));
    phone.services.listLoader.loadFirstPage(FEED_LIST);
  },
  loadDetail: ({ phone, manga }) =>
    phone.services.readListLoader.loadMangaDetail(manga.id).catch(logUnexpectedError),
  enterForeground: ({ phone }) => phone.appState.setState('active'),
  restartApp: ({ phone }) => launchServices(phone),

  disconnectPhone: ({ phone }) => phone.network.setConnected(false),
  disconnectSilently: ({ phone }) => phone.network.setConnected(false, { isReported: false }),
  reconnectPhone: ({ phone }) => phone.network.setConnected(true),
  loseResponse: ({ phone, method }) => phone.network.loseResponse(method),
  holdResponse: ({ phone, method, responseReleasers }) =>
    responseReleasers.push(phone.network.holdResponse(method)),
  releaseLastResponse: ({ responseReleasers }) => responseReleasers.pop()?.(),
};

// With equal weights the phone is mostly offline, and few writes overlap a slow response.
const FREQUENT_STEP_NAMES = ['sendReview', 'toggleLike', 'removeFromList', 'reconnectPhone'];

const stepArbitrary = fc.record({
  name: fc.oneof(fc.constantFrom(...Object.keys(STEPS)), fc.constantFrom(...FREQUENT_STEP_NAMES)),
  titleIndex: fc.nat(TITLE_COUNT - 1),
  text: fc.constantFrom('First.', 'Second.', ''),
  method: fc.constantFrom('GET', 'PUT', 'DELETE'),
  elapsedMs: fc.constantFrom(0, 300),
});
// At most 9 s pass, so no held Send reaches its timeout, which would turn it into a draft.
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });

const getExpectedState = ({ model }) => ({ ...model, likeCount: model.isLiked ? 1 : 0 });

const getAppState = ({ phone }, { manga, review }) => {
  const readEntry = selectReadEntry(phone.getCache(), phone.getPendingWrites(), manga.id);
  const { likedByMe, likeCount } = selectReview(
    phone.getCache(),
    phone.getPendingWrites(),
    review.id,
  );
  return {
    isRead: readEntry !== null,
    ownText: readEntry?.review?.text ?? '',
    isLiked: likedByMe,
    likeCount,
  };
};

const getServerState = ({ server, user }, { manga, review }) => ({
  isRead: manga.readerIds.has(user.id),
  ownText: server.findReviews(user).find(({ mangaId }) => mangaId === manga.id)?.text ?? '',
  isLiked: review.likerIds.has(user.id),
  likeCount: review.likerIds.size,
});

const expectAppToMatchModel = (scenario) => {
  const { phone, titles } = scenario;
  expect(titles.map((title) => getAppState(scenario, title))).toEqual(titles.map(getExpectedState));

  const localText = phone.storage.getAllText() + JSON.stringify(phone.getCache());
  for (const { review } of titles.filter(({ model }) => !model.isRead)) {
    expect(localText).not.toContain(review.text);
  }
};

const expectServerToMatchModel = (scenario) => {
  const { titles } = scenario;
  expect(titles.map((title) => getServerState(scenario, title))).toEqual(
    titles.map(getExpectedState),
  );
};

const expectReadTitlesToBeUnmasked = ({ phone, titles }) => {
  for (const { review } of titles.filter(({ model }) => model.isRead)) {
    expect(phone.getCache().reviewsById[review.id].text).toBe(review.text);
  }
};

const runScenario = async (steps) => {
  const scenario = await createScenario();
  for (const step of steps) {
    STEPS[step.name]({ ...scenario, ...scenario.titles[step.titleIndex], ...step });
    await advanceTime(step.elapsedMs);
    expectAppToMatchModel(scenario);
  }

  // Checked before the final sync, which would repair the effect of a stale response.
  releaseAllResponses(scenario);
  await flushPromises();
  expectAppToMatchModel(scenario);

  scenario.phone.network.clearFaults();
  scenario.phone.network.setConnected(true, { isReported: false });
  await advanceTime(RECOVERY_TIME_MS);

  expect(scenario.phone.getPendingWrites()).toEqual([]);
  expectAppToMatchModel(scenario);
  expectServerToMatchModel(scenario);
  expectReadTitlesToBeUnmasked(scenario);
};

it("ends with the app and the server matching the user's actions, whatever the network does", async () => {
  const property = fc.asyncProperty(stepsArbitrary, runScenario).afterEach(jest.clearAllTimers);

  await fc.assert(property, { seed: 20_260_615, numRuns: 100 });
});
