import { describe, expect, it } from 'vitest';
import { markPrepared } from '../src/database/preparedStatements.js';
import { selectRows } from '../src/database/selectRows.js';
import { database } from './support/database.js';

/** Runs `sql` twice on one connection and returns that connection's prepared statements for it. */
const listStatementsAfterRunning = (sql) =>
  database.sequelize.transaction(async (transaction) => {
    await selectRows(database, sql, ['first'], transaction);
    await selectRows(database, sql, ['second'], transaction);
    const statementsSql = 'SELECT name FROM pg_prepared_statements WHERE statement = $sql';
    return selectRows(database, statementsSql, { sql }, transaction);
  });

describe('a query', () => {
  it('is prepared once on a connection if it is marked', async () => {
    expect(await listStatementsAfterRunning(markPrepared('SELECT $1::text'))).toHaveLength(1);
  });

  it('is not prepared if it is unmarked', async () => {
    expect(await listStatementsAfterRunning('SELECT $1::text')).toEqual([]);
  });
});
