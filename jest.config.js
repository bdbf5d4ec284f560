// No test team is in this zone, so code that uses the device's zone by mistake fails.
process.env.TZ = 'America/Los_Angeles';

const nodeTransform = require('./test/support/node-transform');

module.exports = {
  // The first render of a run also compiles React Native.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/domain/src', '<rootDir>/functions/src', '<rootDir>/test/static'],
      testMatch: ['**/*.test.ts'],
      transform: nodeTransform,
    },
    {
      displayName: 'mobile',
      preset: 'jest-expo',
      roots: ['<rootDir>/mobile'],
      testMatch: ['**/*.test.ts?(x)'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/$1' },
      setupFilesAfterEnv: ['<rootDir>/test/support/mobile-setup.ts'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@?expo|@shopify|@formatjs|@?firebase|standard-navigation))',
      ],
    },
  ],
};
