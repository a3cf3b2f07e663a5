const fs = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

const defaultConfig = getDefaultConfig(__dirname);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines these variables, and Metro's cache key does not cover them.
  cacheVersion: `${process.env.TALLYJAR_API_URL} ${process.env.TALLYJAR_SENTRY_DSN}`,
  // Metro reads only files below these directories, after resolving symlinks.
  watchFolders: [
    path.dirname(fs.realpathSync(path.join(__dirname, 'node_modules'))),
  ],
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...['server', '.cache', 'test-results'].map(
        directory =>
          new RegExp(`^${escapeRegExp(path.join(__dirname, directory, '/'))}`),
      ),
    ].flat(),
    // jschardet's default build imports node:zlib.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        moduleName === 'jschardet'
          ? {...context, unstable_conditionNames: ['browser']}
          : context,
        moduleName,
        platform,
      ),
  },
  transformer: {
    // A module is evaluated on first use, which shortens the app's start.
    getTransformOptions: async () => ({
      transform: {experimentalImportSupport: false, inlineRequires: true},
    }),
  },
};

module.exports = mergeConfig(defaultConfig, config);
