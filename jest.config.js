// Has daylight saving time, which exposes date arithmetic in milliseconds.
const DEFAULT_TIME_ZONE = 'America/New_York';
// UTC+14 and UTC-11, where the local date most often differs from UTC's.
const EXTREME_TIME_ZONES = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'];

// Packages published as ES modules, Flow or JSX. Each entry is a name prefix.
const UNCOMPILED_PACKAGES = [
  '@exodus',
  '@noble',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@rneui',
  '@sentry',
  '@shopify',
  'd3-',
  'get-port',
  'immer',
  'internmap',
  'lodash-es',
  'nanoid',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'saxen',
  'standard-navigation',
];

process.env.TZ = DEFAULT_TIME_ZONE;

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/(\\.cache|android|ios|server)/'],
  moduleNameMapper: {
    // The same functions in one file, instead of 640 modules per test file.
    '^lodash-es($|/.*)': 'lodash$1',
  },
  setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleError.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/e2e/'],
  transform: {
    '/node_modules/.+\\.m?[jt]sx?$':
      '<rootDir>/test/setup/dependencyTransformer.js',
    '\\.[jt]sx?$': 'babel-jest',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
};

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      id: 'tallyjar-node',
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
    },
    ...EXTREME_TIME_ZONES.map(timeZone => ({
      ...sharedConfig,
      id: `tallyjar-${timeZone}`,
      displayName: timeZone,
      testMatch: ['**/*.zones.test.ts'],
      testEnvironment: '<rootDir>/test/setup/TimeZoneEnvironment.js',
      testEnvironmentOptions: {timeZone},
    })),
    {
      ...sharedConfig,
      id: 'tallyjar-react-native',
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      testEnvironmentOptions: {
        customExportConditions: ['require', 'react-native'],
      },
      resolver: 'react-native-reanimated/jest/resolver',
      transform: {
        ...sharedConfig.transform,
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
      ],
      setupFilesAfterEnv: [
        ...sharedConfig.setupFilesAfterEnv,
        '<rootDir>/test/setup/reactNative.ts',
      ],
    },
  ],
};
