import { readFile } from 'node:fs/promises';
import { uniq } from 'es-toolkit';
import { parseCatalogFile } from '../../server/src/parsers/parseCatalogFile.js';
import { createAccount, updateAccount } from '../../server/src/services/accounts.js';
import { importCatalog } from '../../server/src/services/catalogImport.js';
import { likeReview } from '../../server/src/services/likes.js';
import { saveReadEntry } from '../../server/src/services/readEntries.js';
import { reportReview } from '../../server/src/services/reports.js';
import { createTitleRequest } from '../../server/src/services/titleRequests.js';
import { hashText } from '../../server/src/utils/hashText.js';
import { TEST_LOGINS } from '../testLogins.mjs';
import {
  REVIEWS,
  SPAM_REVIEW,
  TITLE_REQUESTS,
  UNREVIEWED_TITLES_BY_NICKNAME,
} from './activity.mjs';

const MINUTE_MS = 60_000;
const READER_NICKNAMES = uniq(REVIEWS.map(([nickname]) => nickname));
const [SPAMMER_NICKNAME] = SPAM_REVIEW;

export const createTestLogin = async (database, { id, token, nickname, role }) => {
  const tokenHash = hashText(token);
  const [user] = await database.User.findOrCreate({
    where: { id },
    defaults: { tokenHash, nickname, role },
  });
  // Restoring this account with a recovery code replaces its token.
  await user.update({ tokenHash });
};

const createUsers = async (database) => {
  const userIdsByNickname = {};
  for (const login of TEST_LOGINS) {
    await createTestLogin(database, login);
    userIdsByNickname[login.nickname] = login.id;
  }
  for (const nickname of [...READER_NICKNAMES, SPAMMER_NICKNAME]) {
    userIdsByNickname[nickname] ??= (await createAccount(database)).id;
    await updateAccount(database, userIdsByNickname[nickname], { nickname });
  }
  return userIdsByNickname;
};

// Spreads activity from minutes ago (ageIndex 0) to five weeks ago (ageIndex 30).
const getSampleTime = (ageIndex) =>
  new Date(Date.now() - (4 + 20 * ageIndex + 2 * ageIndex ** 3) * MINUTE_MS);

const createReadEntry = async (database, { userId, title, text, ageIndex }) => {
  const { id: mangaId } = await database.Manga.findOne({ where: { title } });
  const { readEntry } = await saveReadEntry(database, userId, mangaId, { text });
  const createdAt = getSampleTime(ageIndex);
  const where = { userId, mangaId };
  await database.ReadEntry.update({ createdAt, updatedAt: createdAt }, { where });
  await database.Review.update({ createdAt }, { where });
  return readEntry;
};

const createLikedReviews = async (database, userIds) => {
  for (const [ageIndex, [nickname, title, text]] of REVIEWS.entries()) {
    const { review } = await createReadEntry(database, {
      userId: userIds[nickname],
      title,
      text,
      ageIndex,
    });
    const otherNicknames = READER_NICKNAMES.filter((other) => other !== nickname);
    for (const likerNickname of otherNicknames.slice(text.length % READER_NICKNAMES.length)) {
      await likeReview(database, userIds[likerNickname], review.id);
    }
    await database.Notification.update(
      { createdAt: getSampleTime(ageIndex * 0.9), read: ageIndex > 6 },
      { where: { reviewId: review.id } },
    );
  }
};

const createReportedReview = async (database, userIds) => {
  const [nickname, title, text] = SPAM_REVIEW;
  const { review } = await createReadEntry(database, {
    userId: userIds[nickname],
    title,
    text,
    ageIndex: 12.5,
  });
  for (const reporterNickname of ['Kappa', 'mochi', 'yomu']) {
    await reportReview(database, userIds[reporterNickname], review.id, 'spam');
  }
};

/** Loads the sample data, unless one of its title requests shows that it is already loaded. */
export const loadSampleData = async (database) => {
  if (await database.TitleRequest.findOne({ where: { title: TITLE_REQUESTS[0].title } })) {
    return;
  }
  const { rows } = parseCatalogFile(await readFile(new URL('catalog.csv', import.meta.url)));
  await importCatalog(database, rows);

  const userIds = await createUsers(database);
  await createLikedReviews(database, userIds);
  await createReportedReview(database, userIds);
  for (const [nickname, titles] of Object.entries(UNREVIEWED_TITLES_BY_NICKNAME)) {
    for (const [index, title] of titles.entries()) {
      await createReadEntry(database, {
        userId: userIds[nickname],
        title,
        ageIndex: 10 + 3 * index,
      });
    }
  }
  for (const { nickname, ...fields } of TITLE_REQUESTS) {
    await createTitleRequest(database, userIds[nickname], fields);
  }
};
