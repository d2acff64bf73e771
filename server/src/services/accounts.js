import { randomBytes } from 'node:crypto';
import { lockRows, runUserTransaction } from '../database/locks.js';
import { markPrepared } from '../database/preparedStatements.js';
import { selectRows } from '../database/selectRows.js';
import { createBannedError, createNotFoundError } from '../errors.js';
import { hashText } from '../utils/hashText.js';

const TOKEN_BYTE_COUNT = 32;

// This query precedes every request, and findOne spends more time building it than running it.
const SELECT_USER_BY_TOKEN = markPrepared(`
  SELECT id, nickname, role, banned, token_hash AS "tokenHash", push_token AS "pushToken",
    notify_likes AS "notifyLikes", created_at AS "createdAt"
  FROM users WHERE token_hash = $tokenHash`);

export const generateToken = () => randomBytes(TOKEN_BYTE_COUNT).toString('base64url');

export const createAccount = async (database) => {
  const token = generateToken();
  const user = await database.User.create({ tokenHash: hashText(token) });
  return { id: user.id, token };
};

export const findUserByToken = async (database, token) => {
  const [user] = await selectRows(database, SELECT_USER_BY_TOKEN, { tokenHash: hashText(token) });
  return user;
};

/** Sets the nickname of a locked `user` and its copy on each of their reviews. */
export const setNickname = async (database, user, nickname, transaction) => {
  await user.update({ nickname }, { transaction });
  const where = { userId: user.id, deleted: false };
  await lockRows(database.Review, where, transaction);
  await database.Review.update({ authorNickname: nickname }, { where, transaction });
};

export const updateAccount = (database, userId, { nickname, notifyLikes, pushToken }) =>
  runUserTransaction(database, userId, async (user, transaction) => {
    if (nickname !== undefined) {
      if (user.banned) {
        throw createBannedError();
      }
      await setNickname(database, user, nickname, transaction);
    }
    return user.update({ notifyLikes, pushToken }, { transaction });
  });

export const grantOperatorRole = async (database, userId) => {
  const [updatedCount] = await database.User.update(
    { role: 'operator', banned: false },
    { where: { id: userId } },
  );
  if (updatedCount === 0) {
    throw createNotFoundError('user', userId);
  }
};
