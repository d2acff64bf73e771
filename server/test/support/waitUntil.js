import { vi } from 'vitest';

const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 10;

/** Resolves with the first truthy result of `getValue`. */
export const waitUntil = (getValue) =>
  vi.waitUntil(getValue, { timeout: TIMEOUT_MS, interval: POLL_INTERVAL_MS });
