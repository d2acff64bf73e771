const STEP_MS = 100;

/** Runs every pending promise callback, which completes the requests that are not held. */
export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** Advances the fake clock in steps, so that requests complete between timers. */
export const advanceTime = async (durationMs) => {
  await flushPromises();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    jest.advanceTimersByTime(Math.min(STEP_MS, durationMs - elapsedMs));
    await flushPromises();
  }
};

/** Advances the fake clock, and returns each second at which `route` was requested. */
export const recordRequestSeconds = async (network, route, durationSeconds) => {
  const requestSeconds = [];
  await flushPromises();
  for (let second = 0; second <= durationSeconds; second += 1) {
    if (network.countRequests(route) > requestSeconds.length) {
      requestSeconds.push(second);
    }
    await advanceTime(1000);
  }
  return requestSeconds;
};
