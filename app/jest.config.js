const { availableParallelism } = require('node:os');

/** Packages that ship only ES modules or uncompiled source. */
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@sentry',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'flatbush',
  'flatqueue',
  '@noble',
];

function project(platform) {
  // Each project names its own Babel file, so that core and testing compile too.
  const { watchPlugins: _, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const SOURCE = '\\.[jt]sx?$';
  const [transformer, options] = preset.transform[SOURCE];
  const configFile = require.resolve('./babel.config.js');
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
    transform: {
      ...preset.transform,
      [SOURCE]: [transformer, { ...options, configFile }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
    testEnvironment: '<rootDir>/__tests__/support/environment.ts',
    resolver: '<rootDir>/__tests__/support/resolver.js',
    setupFiles: [
      ...preset.setupFiles,
      require.resolve('react-native-gesture-handler/jestSetup'),
    ],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  maxWorkers: Math.min(4, availableParallelism()),
  // On a cold cache the first test of a worker also compiles the app.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
};
