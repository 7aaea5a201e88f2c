const { projects, testTimeout } = require('../../jest.config');

// Apart from `npm test`, since these need Kannel.
module.exports = {
  ...projects.find(({ displayName }) => displayName === 'processes'),
  displayName: 'gateway',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/gateway/*.test.ts'],
  testTimeout,
};
