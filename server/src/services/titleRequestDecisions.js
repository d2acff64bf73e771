import { Transaction } from 'sequelize';
import { findPage } from '../database/paging.js';
import { createNotFoundError, RequestError } from '../errors.js';
import { searchManga } from '../search/searchManga.js';
import { getManga, insertManga } from './catalog.js';

const SIMILAR_MANGA_LIMIT = 3;

export const countPendingTitleRequests = (database) =>
  database.TitleRequest.count({ where: { status: 'pending' } });

export const listPendingTitleRequests = async (database, pageQuery) => {
  const page = await findPage(database.TitleRequest, pageQuery, {
    where: { status: 'pending' },
    include: { association: 'user', attributes: ['nickname'] },
    raw: true,
    nest: true,
  });
  const items = await Promise.all(
    page.items.map(async (titleRequest) => ({
      ...titleRequest,
      similarManga: await searchManga(database, titleRequest.title, SIMILAR_MANGA_LIMIT),
    })),
  );
  return { ...page, items };
};

const lockPendingRequest = async (database, requestId, transaction) => {
  const titleRequest = await database.TitleRequest.findByPk(requestId, {
    rejectOnEmpty: createNotFoundError('request', requestId),
    lock: true,
    transaction,
  });
  if (titleRequest.status !== 'pending') {
    const message = `Request "${requestId}" is already ${titleRequest.status}`;
    throw new RequestError(409, 'request_decided', message);
  }
  return titleRequest;
};

/** Links the request to `mangaId` if given, and otherwise to a new manga with `mangaFields`. */
export const approveTitleRequest = (database, requestId, { mangaId, ...mangaFields }) =>
  database.sequelize.transaction(async (transaction) => {
    const titleRequest = await lockPendingRequest(database, requestId, transaction);
    const manga = mangaId
      ? await getManga(database, mangaId, { lock: Transaction.LOCK.KEY_SHARE, transaction })
      : await insertManga(database, mangaFields, transaction);
    return titleRequest.update(
      { status: 'approved', mangaId: manga.id, decidedAt: new Date() },
      { transaction },
    );
  });

export const rejectTitleRequest = (database, requestId) =>
  database.sequelize.transaction(async (transaction) => {
    const titleRequest = await lockPendingRequest(database, requestId, transaction);
    return titleRequest.update({ status: 'rejected', decidedAt: new Date() }, { transaction });
  });
