const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };

/** Android's AsyncStorage defaults to 6 MB, which a large catalogue would fill. */
module.exports = function withStorageSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key),
      SIZE_PROPERTY,
    ];
    return config;
  });
};
