import { loadSampleData } from '../../dev/sampleData/loadSampleData.mjs';
import { TEST_LOGINS } from '../../dev/testLogins.mjs';
import { test as baseTest, expect } from '../support/fixtures.mjs';

const ANIMATION_SETTLE_MS = 600;

export const [READER, , OPERATOR] = TEST_LOGINS;

/** Options for openApp that leave requests matching `url` unanswered. */
export const stallRequests = (url) => ({ beforeLaunch: (page) => page.route(url, () => {}) });

export const respondWithError = (route) =>
  route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Injected failure' } });

/** Options for openApp that answer requests matching `url` with a 500. */
export const failRequests = (url) => ({
  beforeLaunch: (page) => page.route(url, respondWithError),
});

export const test = baseTest.extend({
  /** As openApp, with the sample data loaded. */
  openSampleApp: async ({ backend, openApp }, use) => {
    await loadSampleData(backend.database);
    await use(openApp);
  },

  /** Waits for `locator`, then saves its page as screenshots/<size>/<name>.png. */
  captureScreen: async ({ viewport }, use) => {
    await use(async (name, locator) => {
      await expect(locator.first()).toBeVisible();
      const page = locator.page();
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await page.screenshot({
        path: `screenshots/${viewport.width}x${viewport.height}/${name}.png`,
      });
    });
  },
});
