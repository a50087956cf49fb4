const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's default of 6 MB fills at about 25,000 answers. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '100',
    );
    return gradle;
  });
