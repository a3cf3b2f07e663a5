import path from 'node:path';

import {defineConfig} from 'vite';

import {createWorkletsPlugin} from './workletsPlugin.mts';

const CACHE_DIRECTORY = path.resolve(import.meta.dirname, '../../.cache');
const WORKLETS_CACHE_DIRECTORY = path.join(CACHE_DIRECTORY, 'worklets');

// Libraries ship their browser implementations as `.web` files.
const EXTENSIONS = ['.mjs', '.js', '.ts', '.jsx', '.tsx', '.json'];
const WEB_FIRST_EXTENSIONS = [
  ...EXTENSIONS.map(extension => `.web${extension}`),
  ...EXTENSIONS,
];

// react-native-calendars ships JSX in `.js` files.
const MODULE_TYPES = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: import.meta.dirname,
    cacheDir: path.join(CACHE_DIRECTORY, 'vite'),
    clearScreen: false,
    define,
    plugins: [createWorkletsPlugin(WORKLETS_CACHE_DIRECTORY)],
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: WEB_FIRST_EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [createWorkletsPlugin(WORKLETS_CACHE_DIRECTORY)],
        resolve: {extensions: WEB_FIRST_EXTENSIONS},
        transform: {define},
      },
    },
    build: {
      outDir: path.join(CACHE_DIRECTORY, 'preview'),
      emptyOutDir: true,
      // Only tests use the build, and they need readable stack traces.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        checks: {moduleLevelDirective: false},
      },
    },
  };
});
