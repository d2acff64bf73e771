module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      // `allowlist` covers only imports from "@env". The plugin also inlines `process.env.NAME` for
      // every name in .env, so it runs on the entry point alone.
      test: './index.js',
      plugins: [
        ['module:react-native-dotenv', { allowlist: ['API_URL', 'SUPPORT_EMAIL'], quiet: true }],
      ],
    },
  ],
};
