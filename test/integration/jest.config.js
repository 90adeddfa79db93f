const {projects} = require('../../jest.config');

module.exports = {
  ...projects.find(({displayName}) => displayName === 'logic'),
  displayName: 'integration',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/integration/**/*.test.js'],
  // The first run also compiles Kotlin.
  testTimeout: 600000,
  verbose: true,
};
