const paper = require('react-native-paper/lib/mappings.json');

// Paper's Babel plugin has no entry for its themes, and would import the whole library for one.
module.exports = {
  ...paper,
  mappings: {
    ...paper.mappings,
    MD3LightTheme: {
      path: 'lib/module/styles/themes/v3/LightTheme',
      name: 'MD3LightTheme',
    },
  },
};
