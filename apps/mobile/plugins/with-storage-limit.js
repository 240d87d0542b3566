const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises the size of AsyncStorage's database on Android from its default of 6 MB. */
module.exports = function withStorageLimit(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return modConfig;
  });
};
