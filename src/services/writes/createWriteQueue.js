import { createLocalId } from '../../utils/createLocalId';
import { getRetryDelayMs } from '../../utils/getRetryDelayMs';
import { logUnexpectedError } from '../api/ApiError';
import { sendWrite } from './sendWrite';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
const MAX_SERVER_ERROR_COUNT = 5;

const isPermanentError = ({ status }) =>
  status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);

// These failures say nothing about the write, so even an awaited write stays queued.
const isTransportOrAuthError = ({ code }) =>
  ['no_connection', 'unauthorized', 'cancelled'].includes(code);

/**
 * Sends the persisted writes one at a time, in order.
 * `onRejected(write, error, { isAwaited })` runs for a write that leaves the queue unsent.
 */
export const createWriteQueue = (dependencies) => {
  const { api, cacheStore, cacheWriter, pendingWritesStore, networkStore, onRejected } =
    dependencies;
  const resolversByWriteId = new Map();
  let isRunning = false;
  let isFlushing = false;
  let failureCount = 0;
  let retryTimer = null;

  const getWrites = () => pendingWritesStore.getState().writes;
  const setWrites = (writes) => pendingWritesStore.setState({ writes });
  const removeWrite = (write) => setWrites(getWrites().filter(({ id }) => id !== write.id));
  const canSendWrites = () => isRunning && networkStore.getState().isOnline;

  const reportOutcome = (write, outcome) => {
    resolversByWriteId.get(write.id)?.(outcome);
    resolversByWriteId.delete(write.id);
  };

  const rejectWrite = (write, error) => {
    onRejected(write, error, { isAwaited: resolversByWriteId.has(write.id) });
    removeWrite(write);
    reportOutcome(write, 'rejected');
  };

  /** Returns how many 500 responses `write` has received, including this one. */
  const countServerError = (write) => {
    const countedWrite = { ...write, serverErrorCount: write.serverErrorCount + 1 };
    setWrites(getWrites().map((queued) => (queued.id === write.id ? countedWrite : queued)));
    return countedWrite.serverErrorCount;
  };

  /** Confirms or rejects `write`. Throws if it must be retried. */
  const settleWrite = async (write) => {
    try {
      cacheWriter.applyConfirmedUpdate(await sendWrite(api, write, cacheStore.getState()));
      removeWrite(write);
      reportOutcome(write, 'confirmed');
    } catch (error) {
      const isLastAttempt =
        error.status === 500 && countServerError(write) >= MAX_SERVER_ERROR_COUNT;
      if (!isPermanentError(error) && !isLastAttempt) {
        throw error;
      }
      rejectWrite(write, error);
    }
  };

  const rejectAwaitedWrites = (error) => {
    const awaitedWrites = getWrites().filter(({ id }) => resolversByWriteId.has(id));
    awaitedWrites.forEach((write) => rejectWrite(write, error));
  };

  // Includes any write that an account change removed from the queue.
  const releaseAwaitedWrites = () => {
    resolversByWriteId.forEach((resolve) => resolve('queued'));
    resolversByWriteId.clear();
  };

  const flushWrites = async () => {
    if (isFlushing || !canSendWrites()) {
      return;
    }
    clearTimeout(retryTimer);
    retryTimer = null;
    isFlushing = true;
    try {
      while (isRunning && getWrites().length > 0) {
        await settleWrite(getWrites()[0]);
        failureCount = 0;
      }
    } catch (error) {
      logUnexpectedError(error);
      if (!isTransportOrAuthError(error)) {
        rejectAwaitedWrites(error);
      }
      failureCount += 1;
      if (isRunning) {
        retryTimer = setTimeout(flushWrites, error.retryAfterMs || getRetryDelayMs(failureCount));
      }
    } finally {
      isFlushing = false;
      releaseAwaitedWrites();
    }
  };

  /** Appends a write. A setLike replaces the queued setLike for the same review. */
  const enqueueWrite = (fields) => {
    const createdAt = new Date().toISOString();
    const write = { ...fields, id: createLocalId(), createdAt, serverErrorCount: 0 };
    const isReplaced = (queued) => write.type === 'setLike' && queued.reviewId === write.reviewId;
    setWrites([...getWrites().filter((queued) => !isReplaced(queued)), write]);
    // A new write must not shorten the backoff of the one ahead of it.
    if (retryTimer === null || getWrites().length === 1) {
      flushWrites();
    }
    return write;
  };

  /**
   * Appends a write that the user waits for. It is rejected if it, or a write ahead of it, times
   * out or gets an error other than 401, so that text which the user then abandons is never
   * published later. With no connection it stays queued.
   * @returns {Promise<'confirmed' | 'queued' | 'rejected'>}
   */
  const enqueueAwaitedWrite = async (fields) => {
    const write = enqueueWrite(fields);
    if (!canSendWrites()) {
      return 'queued';
    }
    flushWrites();
    return new Promise((resolve) => resolversByWriteId.set(write.id, resolve));
  };

  /** Allows sending until the returned function is called. */
  const startQueue = () => {
    isRunning = true;
    return () => {
      isRunning = false;
      clearTimeout(retryTimer);
    };
  };

  return { enqueueWrite, enqueueAwaitedWrite, flushWrites, startQueue };
};
