const path = require('node:path');
const resolveAsReactNative = require('@react-native/jest-preset/jest/resolver');

const APP = path.resolve(__dirname, '../..');

// The app gets the axios that a phone gets, which talks through the fake
// XMLHttpRequest. The tests' own set-up calls get Node's, and so stay online.
module.exports = (request, options) =>
  request === 'axios' && !options.basedir.startsWith(APP)
    ? require.resolve('axios')
    : resolveAsReactNative(request, options);
