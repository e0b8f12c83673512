const { default: fake } = require('react-native-safe-area-context/jest/mock');

module.exports = fake;
