const { projects } = require('./jest.config');

const nodeProject = projects.find((project) => project.displayName === 'node');

/** These tests need a running backend (`npm run backend`). */
module.exports = {
  ...nodeProject,
  displayName: 'emulator',
  testMatch: ['<rootDir>/test/emulator/**/*.test.ts'],
  setupFilesAfterEnv: [
    ...nodeProject.setupFilesAfterEnv,
    '<rootDir>/test/emulator/support/setup.ts',
  ],
  testTimeout: 120_000,
};
