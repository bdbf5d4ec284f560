// Tests that run on Node are compiled for a server, without React Native's transforms.
module.exports = {
  '\\.ts$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
};
