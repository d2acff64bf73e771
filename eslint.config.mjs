import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const PHONE_FILES = ['index.js', 'App.js', 'src/**/*.js'];
const JEST_FILES = ['**/__tests__/**', 'test/**'];

// The phone app may use only the globals that React Native provides.
const PHONE_GLOBALS = {
  __DEV__: 'readonly',
  AbortController: 'readonly',
  clearInterval: 'readonly',
  clearTimeout: 'readonly',
  fetch: 'readonly',
  FormData: 'readonly',
  setInterval: 'readonly',
  setTimeout: 'readonly',
};

// These exist in Node and Chromium, so no test would catch them.
const APIS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

export default [
  { ignores: ['android/', 'ios/', 'server/', 'build/', 'test-results/', 'vendor/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: { import: importPlugin },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'react/no-unescaped-entities': 'off',
      'react/prop-types': 'off',
    },
  },
  { ignores: PHONE_FILES, languageOptions: { globals: globals.node } },
  { files: ['dev/**', 'e2e/**'], languageOptions: { globals: globals.browser } },
  { files: JEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: PHONE_FILES,
    ignores: JEST_FILES,
    languageOptions: { globals: PHONE_GLOBALS },
    plugins: { 'react-hooks': reactHooks, 'react-native': reactNative },
    rules: {
      ...reactHooks.configs.flat.recommended.rules,
      'no-restricted-properties': ['error', ...APIS_MISSING_IN_HERMES],
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-unused-styles': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['src', 'App.js', 'index.js'], from: ['dev', 'test', 'e2e', 'server'] },
            {
              target: ['App.js', 'src/!(services)/**', 'src/services/!(native){,/**}'],
              from: 'src/services/native',
              message: 'Only index.js imports the native adapters.',
            },
          ],
        },
      ],
    },
  },
];
