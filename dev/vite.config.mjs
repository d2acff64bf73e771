import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

// Libraries ship their browser code in .web.js files. The app has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const JSX_IN_JS_FILES = { moduleTypes: { '.js': 'jsx' } };

const babelPlugin = {
  name: 'babel',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: async (source, filename) => {
      const { code, map } = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        plugins: [
          ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
          'react-native-worklets/plugin',
        ],
      });
      return { code, map };
    },
  },
};

/** Serves the API under /api on the preview's origin, so the server needs no CORS headers. */
export const createApiProxy = (apiPort) => ({
  '/api/': { target: `http://127.0.0.1:${apiPort}`, rewrite: (path) => path.slice('/api'.length) },
});

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  clearScreen: false,
  plugins: [babelPlugin],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: { ...JSX_IN_JS_FILES, resolve: { extensions: EXTENSIONS } },
  },
  build: { rolldownOptions: JSX_IN_JS_FILES },
  server: { proxy: createApiProxy(process.env.PORT ?? 3000) },
});
