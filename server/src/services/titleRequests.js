import { UniqueConstraintError } from 'sequelize';
import { runUserTransaction } from '../database/locks.js';
import { findPage } from '../database/paging.js';
import { RequestError } from '../errors.js';
import { getIdentityKey } from '../utils/text.js';

const MAX_PENDING_REQUESTS_PER_USER = 100;

export const listOwnTitleRequests = (database, userId, pageQuery) =>
  findPage(database.TitleRequest, pageQuery, { where: { userId }, raw: true });

const assertBelowPendingLimit = async (database, userId, transaction) => {
  const where = { userId, status: 'pending' };
  const pendingCount = await database.TitleRequest.count({ where, transaction });
  if (pendingCount >= MAX_PENDING_REQUESTS_PER_USER) {
    const message = `A user can have at most ${MAX_PENDING_REQUESTS_PER_USER} pending requests`;
    throw new RequestError(409, 'too_many_pending_requests', message);
  }
};

export const createTitleRequest = (database, userId, { title, author, note }) =>
  runUserTransaction(database, userId, async (user, transaction) => {
    await assertBelowPendingLimit(database, userId, transaction);
    const attributes = {
      userId,
      title,
      titleLower: getIdentityKey(title),
      author: author || null,
      note: note || null,
    };
    try {
      return await database.TitleRequest.create(attributes, { transaction });
    } catch (error) {
      if (error instanceof UniqueConstraintError) {
        throw new RequestError(409, 'already_requested', 'Already requested');
      }
      throw error;
    }
  });
