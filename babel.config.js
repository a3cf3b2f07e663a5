module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The release build's settings, which index.js reads.
    [
      'transform-inline-environment-variables',
      {include: ['TALLYJAR_API_URL', 'TALLYJAR_SENTRY_DSN']},
    ],
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
  env: {
    production: {
      plugins: [
        // Metro has no tree shaking, and lodash's index evaluates 640 modules at launch.
        [
          'transform-imports',
          {'lodash-es': {transform: 'lodash-es/${member}'}},
        ],
      ],
    },
  },
};
