const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/**
 * expo-key-event's listener view fills the window and holds the focus. From the first key press,
 * Android would draw its default focus highlight on that view, which tints the whole Counter.
 */
module.exports = function withoutFocusHighlight(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:defaultFocusHighlightEnabled',
      value: 'false',
      targetApi: '26',
    });
    return modConfig;
  });
};
