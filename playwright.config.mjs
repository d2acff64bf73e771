import { defineConfig } from '@playwright/test';
import which from 'which';

const BROWSER_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const findChromium = () => {
  const path = BROWSER_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(
    Boolean,
  );
  if (!path) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return path;
};

const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};

export default defineConfig({
  globalSetup: './e2e/support/buildPreview.mjs',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...LARGE_PHONE,
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'contract', testDir: 'test/contract' },
    { name: 'e2e', testDir: 'e2e/flows' },
    { name: 'screenshots-large', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-small',
      testDir: 'e2e/screenshots',
      use: { ...SMALL_PHONE, deviceScaleFactor: 2 },
    },
  ],
});
