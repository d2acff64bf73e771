import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from '../database/createDatabase.js';

export const PUSH_CHANNEL = 'push_messages';
const RECONNECT_DELAY_MS = 1000;

/**
 * Resumes waiting long polls. One connection outside the pool LISTENs for the whole instance, so a
 * waiting poll holds no connection. Each NOTIFY payload is a recipient's user id.
 */
export const createPushListener = ({ databaseUrl, logger }) => {
  const subscribers = new EventEmitter().setMaxListeners(0);
  const stopController = new AbortController();
  const stopSignal = stopController.signal;

  const resolveAllSubscriptions = (wasNotified) => {
    subscribers.eventNames().forEach((userId) => subscribers.emit(userId, wasNotified));
  };

  const listenUntilDisconnected = async () => {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
    });
    // pg emits "error" more than once for a lost connection; once() below reports the first.
    client.on('error', noop);
    client.on('notification', ({ payload: userId }) => subscribers.emit(userId, true));
    try {
      await client.connect();
      await client.query(`LISTEN ${PUSH_CHANNEL}`);
      // NOTIFY events from before this connection are lost, so every waiting poll queries again.
      resolveAllSubscriptions(true);
      await once(client, 'end', { signal: stopSignal });
    } finally {
      await client.end();
    }
  };

  const listenUntilStopped = async () => {
    while (!stopSignal.aborted) {
      try {
        await listenUntilDisconnected();
      } catch (error) {
        if (!stopSignal.aborted) {
          logger.warn({ err: error }, 'The push listener has no database connection');
          await sleep(RECONNECT_DELAY_MS);
        }
      }
    }
  };

  /** `result` resolves to true on a NOTIFY for `userId`, or to false on timeout, abort or stop. */
  const subscribe = (userId, { timeoutMs, signal }) => {
    let finish;
    const result = new Promise((resolve) => {
      const timer = setTimeout(() => finish(false), stopSignal.aborted ? 0 : timeoutMs);
      finish = (wasNotified) => {
        clearTimeout(timer);
        subscribers.off(userId, finish);
        resolve(wasNotified);
      };
    });
    const cancel = () => finish(false);
    subscribers.on(userId, finish);
    signal.addEventListener('abort', cancel);
    return { result, cancel };
  };

  const listenLoop = listenUntilStopped();

  const stop = async () => {
    stopController.abort();
    resolveAllSubscriptions(false);
    await listenLoop;
  };

  return { subscribe, stop };
};
