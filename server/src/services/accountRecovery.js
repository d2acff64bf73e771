import { randomInt } from 'node:crypto';
import { runUserTransaction } from '../database/locks.js';
import { RequestError } from '../errors.js';
import { hashText } from '../utils/hashText.js';
import { generateToken } from './accounts.js';

// Crockford's base 32: 16 characters of 5 bits give 80 bits.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_COUNT = 4;
const GROUP_LENGTH = 4;

const generateCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
const generateGroup = () => Array.from({ length: GROUP_LENGTH }, generateCharacter).join('');

// The alphabet omits O, I and L, so they are read as the digits that they resemble.
const hashRecoveryCode = (recoveryCode) =>
  hashText(
    recoveryCode
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  );

export const createRecoveryCode = (database, userId) =>
  runUserTransaction(database, userId, async (user, transaction) => {
    const recoveryCode = Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
    await user.update({ recoveryCodeHash: hashRecoveryCode(recoveryCode) }, { transaction });
    return recoveryCode;
  });

/** Issues a new token, and ends the previous phone's token and pushes. */
export const recoverAccount = (database, recoveryCode) =>
  database.sequelize.transaction(async (transaction) => {
    const token = generateToken();
    const [, [user]] = await database.User.update(
      { tokenHash: hashText(token), pushToken: null },
      { where: { recoveryCodeHash: hashRecoveryCode(recoveryCode) }, returning: true, transaction },
    );
    if (!user) {
      throw new RequestError(404, 'recovery_code_not_found', 'recoveryCode matches no account');
    }
    await database.PushMessage.destroy({ where: { recipientId: user.id }, transaction });
    return { id: user.id, token };
  });
