const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns the exponential backoff after `failureCount` consecutive failures. */
export const getRetryDelayMs = (failureCount) =>
  Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
