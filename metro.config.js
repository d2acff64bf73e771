const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { escapeRegExp } = require('es-toolkit');

const ENV_FILE = path.join(__dirname, '.env');
const IGNORED_DIRECTORIES = ['build', 'screenshots', 'server', 'test-results'];

// A variable that is already in the environment takes precedence over the file.
if (existsSync(ENV_FILE)) {
  process.loadEnvFile(ENV_FILE);
}
const { API_URL = '', SUPPORT_EMAIL = '' } = process.env;

const assertReleaseSettings = () => {
  if (!API_URL.startsWith('https://') || !URL.canParse(API_URL)) {
    throw new Error(`API_URL must be an https URL in a release build, received "${API_URL}"`);
  }
  if (!/^\S+@\S+\.\S+$/.test(SUPPORT_EMAIL)) {
    throw new Error(
      `SUPPORT_EMAIL must be an email address in a release build, received "${SUPPORT_EMAIL}"`,
    );
  }
};

const createDirectoryPattern = (directory) =>
  new RegExp(`^${escapeRegExp(path.join(__dirname, directory))}([/\\\\]|$)`);

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines these values into index.js, so a change must invalidate the transform cache.
  cacheVersion: JSON.stringify({ API_URL, SUPPORT_EMAIL }),
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...IGNORED_DIRECTORIES.map(createDirectoryPattern),
    ],
  },
  transformer: {
    // Metro calls this for every bundle, whether Xcode, Gradle or `npm run bundle` requested it.
    getTransformOptions: (entryFiles, { dev }) => {
      if (!dev) {
        assertReleaseSettings();
      }
      return defaultConfig.transformer.getTransformOptions();
    },
  },
});
