// Helpers that force one interleaving of concurrent requests by holding a lock that they need.
import { once } from 'es-toolkit';
import { onTestFinished } from 'vitest';
import { selectRows } from '../../src/database/selectRows.js';
import { database } from './database.js';
import { waitUntil } from './waitUntil.js';

const SELECT_BLOCKED_QUERIES = `
  SELECT pid FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock'`;

const holdLocks = async (acquireLocks) => {
  const transaction = await database.sequelize.transaction();
  const releaseLocks = once(() => transaction.rollback());
  onTestFinished(() => releaseLocks());
  await acquireLocks(transaction);
  return releaseLocks;
};

/** Locks the matching rows until the returned function is called. */
export const holdRowLocks = (model, where) =>
  holdLocks((transaction) => model.findAll({ where, lock: true, transaction }));

/** Blocks reads of the model's table too, until the returned function is called. */
export const holdTableLock = (model) =>
  holdLocks((transaction) => database.sequelize.query(`LOCK ${model.tableName}`, { transaction }));

const countBlockedQueries = async () => (await selectRows(database, SELECT_BLOCKED_QUERIES)).length;

/** Sends each request until it waits for a lock, calls `releaseLocks` and returns the responses. */
export const sendBlockedRequests = async (requests, releaseLocks) => {
  const pendingResponses = [];
  for (const request of requests) {
    pendingResponses.push(request.then());
    await waitUntil(async () => (await countBlockedQueries()) === pendingResponses.length);
  }
  await releaseLocks();
  return Promise.all(pendingResponses);
};
