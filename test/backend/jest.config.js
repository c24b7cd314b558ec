// These tests need the emulators: `npm run backend -- npm run test:backend`.
const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'unit'),
  displayName: 'backend',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/backend/**/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/backend/support/setup.ts'],
  testTimeout: 90_000,
  // The cleanup tests advance the clock, which would expire the uploads of a concurrent test.
  maxWorkers: 1,
};
