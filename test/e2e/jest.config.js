const {availableParallelism} = require('node:os');

module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/e2e/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  globalSetup: '<rootDir>/test/e2e/globalSetup.js',
  // Functions sent to the page must not refer to the app preset's Babel helpers.
  transform: {
    '\\.js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  testTimeout: 120000,
  maxWorkers: 1,
  maxConcurrency: availableParallelism(),
};
