const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

/** The window shows while the phone turns, so it takes the launch screen's light or dark ground. */
module.exports = function withWindowColor(config) {
  return withAndroidStyles(config, (mod) => {
    mod.modResults = assignStylesValue(mod.modResults, {
      name: 'android:windowBackground',
      value: '@color/splashscreen_background',
      add: true,
      parent: getAppThemeGroup(),
    });
    return mod;
  });
};
