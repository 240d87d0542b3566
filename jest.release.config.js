const { projects, testTimeout } = require('./jest.config');

const nodeProject = projects.find(({ displayName }) => displayName === 'node');

/** Checks of what ships: the production bundles, the native projects and the locked versions. */
module.exports = {
  ...nodeProject,
  displayName: 'release',
  testMatch: ['<rootDir>/test/release/*.test.ts'],
  testTimeout,
};
