const {default: createCacheKey} = require('@jest/create-cache-key-function');
const {createTransformer} = require('babel-jest');

const {process: processSource} = createTransformer();

// Compiling the dependencies takes about a minute. babel-jest's own cache key
// covers the whole Jest configuration; this one covers only Babel's inputs.
module.exports = {
  process: processSource,
  getCacheKey: createCacheKey([
    require.resolve('../../babel.config.js'),
    require.resolve('@babel/core/package.json'),
    require.resolve('@react-native/babel-preset/package.json'),
    require.resolve('react-native-worklets/package.json'),
  ]),
};
