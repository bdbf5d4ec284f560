// No test team is in this zone, so code that uses the device's zone by mistake fails.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/test/functions', '<rootDir>/test/rules'],
  transform: require('./support/node-transform'),
  globalSetup: '<rootDir>/test/support/jest-global-setup.ts',
  globalTeardown: '<rootDir>/test/support/jest-global-teardown.ts',
  maxWorkers: 2,
  testTimeout: 180_000,
};
