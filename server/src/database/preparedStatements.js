// Planning a short query takes longer than running it. PostgreSQL reuses the plan of a named
// statement on each connection, but Sequelize cannot name one, so the pg client does it here.
import pg from 'pg';
import { hashText } from '../utils/hashText.js';

const PREPARED_MARKER = '/* prepared */';
const STATEMENT_NAME_LENGTH = 32;

/** Marks `sql` to be prepared. Use it only where one plan suits all bind values. */
export const markPrepared = (sql) => `${PREPARED_MARKER} ${sql}`;

/** Returns a literal LIMIT. PostgreSQL does not reuse a plan whose LIMIT is a bind parameter. */
export const buildLimitClause = (rowCount) => `LIMIT ${Number(rowCount)}`;

class PreparingClient extends pg.Client {
  query(sql, ...otherArguments) {
    if (typeof sql !== 'string' || !sql.startsWith(PREPARED_MARKER)) {
      return super.query(sql, ...otherArguments);
    }
    const name = hashText(sql).slice(0, STATEMENT_NAME_LENGTH);
    return super.query({ name, text: sql }, ...otherArguments);
  }
}

/** The value for Sequelize's `dialectModule` option. */
export const preparingDriver = { ...pg, Client: PreparingClient };
