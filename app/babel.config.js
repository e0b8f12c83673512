module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Bundles only the parts of Paper that the app uses.
    production: {
      plugins: [
        [
          'react-native-paper/babel',
          { mappings: require.resolve('./config/paperMappings') },
        ],
      ],
    },
  },
};
