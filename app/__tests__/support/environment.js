module.exports = require('@react-native/jest-preset/jest/react-native-env');
