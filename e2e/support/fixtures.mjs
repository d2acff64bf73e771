import { test as baseTest, expect } from '@playwright/test';
import { deleteAllRows } from '../../server/dev/databases.js';
import { createAppDriver } from './createAppDriver.mjs';
import { createFactories } from './createFactories.mjs';
import { startStack } from './startStack.mjs';

// The browser reports failed requests, and react-native-web reports props that libraries pass.
const EXTERNAL_MESSAGE = /Failed to load resource|props\.pointerEvents is deprecated/;

const buildStorageState = (previewUrl, user) => {
  const account = {
    version: 1,
    state: { credentials: { id: user.id, token: user.token }, hasAcceptedRules: true },
  };
  const localStorage = [{ name: 'new:account', value: JSON.stringify(account) }];
  return { cookies: [], origins: [{ origin: new URL(previewUrl).origin, localStorage }] };
};

const collectConsoleProblems = (page, problems) => {
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type()) && !EXTERNAL_MESSAGE.test(message.text())) {
      problems.push(message.text());
    }
  });
};

export const test = baseTest.extend({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  allowsConsoleProblems: [false, { option: true }],

  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const stack = await startStack();
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  /** The emptied `database`, and the factories that fill it. */
  backend: async ({ stack }, use) => {
    await deleteAllRows(stack.database);
    await use({ database: stack.database, ...createFactories(stack) });
  },

  /**
   * Opens the app on a new phone: signed in as `user`, or as a new install without one.
   * `beforeLaunch(page)` runs before the app loads. A console warning fails the test.
   */
  openApp: async ({ browser, stack, safeAreaInsets, allowsConsoleProblems }, use) => {
    const contexts = [];
    const consoleProblems = [];

    await use(async (user, { beforeLaunch } = {}) => {
      const context = await browser.newContext({
        storageState: user && buildStorageState(stack.previewUrl, user),
      });
      contexts.push(context);
      const page = await context.newPage();
      collectConsoleProblems(page, consoleProblems);
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
      await beforeLaunch?.(page);
      await page.goto(`${stack.previewUrl}?toolbar=off`);
      return createAppDriver(page);
    });

    await Promise.all(contexts.map((context) => context.close()));
    if (!allowsConsoleProblems) {
      expect(consoleProblems).toEqual([]);
    }
  },
});

export { expect };
