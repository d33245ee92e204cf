const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const ITEMS = [
  { name: 'android:windowBackground', value: '@color/splashscreen_background' },
  { name: 'android:enforceNavigationBarContrast', value: 'false', targetApi: '29' },
];

/** Without this, a phone in light mode shows white behind the app and under its buttons. */
module.exports = function withDarkWindow(config) {
  return withAndroidStyles(config, (mod) => {
    for (const item of ITEMS) {
      mod.modResults = assignStylesValue(mod.modResults, {
        ...item,
        add: true,
        parent: getAppThemeGroup(),
      });
    }
    return mod;
  });
};
