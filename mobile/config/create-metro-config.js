const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The browser's barcode decoder ships as an asset instead of loading from a CDN.
  config.resolver.assetExts.push('wasm');
  return config;
};
