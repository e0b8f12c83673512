const { existsSync } = require('node:fs');
const path = require('node:path');
const resolveAsReactNative = require('@react-native/jest-preset/jest/resolver');

const APP = path.resolve(__dirname, '../..');

module.exports = (request, options) => {
  // The app gets the axios that a phone gets, which talks through the fake
  // XMLHttpRequest. The tests' own set-up calls get Node's, and so stay online.
  if (request === 'axios' && !options.basedir.startsWith(APP)) {
    return require.resolve('axios');
  }
  // Like Metro, take an image that exists at one density only.
  if (request.endsWith('.png')) {
    const dense = path.resolve(
      options.basedir,
      request.replace(/\.png$/, '@3x.png'),
    );
    if (existsSync(dense)) return dense;
  }
  return resolveAsReactNative(request, options);
};
