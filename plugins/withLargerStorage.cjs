const { withGradleProperties } = require('expo/config-plugins');

const STORAGE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '50' };

/** AsyncStorage holds 6 MB on Android by default, which many seasons of former players can fill. */
module.exports = function withLargerStorage(config) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [
      ...gradleConfig.modResults.filter(({ key }) => key !== STORAGE_SIZE.key),
      STORAGE_SIZE,
    ],
  }));
};
