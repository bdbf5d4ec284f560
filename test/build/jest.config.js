module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/build'],
  transform: require('../support/node-transform'),
  testTimeout: 600_000,
};
