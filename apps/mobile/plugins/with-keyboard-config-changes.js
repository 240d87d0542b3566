const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A keyboard with arrow keys can change Android's `navigation` configuration when it connects or
 * wakes. Unless the activity declares that change, Android recreates it in the middle of a count.
 */
module.exports = function withKeyboardConfigChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const configChanges = new Set(attributes['android:configChanges'].split('|')).add('navigation');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });
};
