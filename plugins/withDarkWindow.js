const { AndroidConfig, withAndroidStyles, withMainApplication } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const ITEMS = [
  { name: 'android:windowBackground', value: '@color/splashscreen_background' },
  { name: 'android:enforceNavigationBarContrast', value: 'false', targetApi: '29' },
];

/** Without this, a phone in light mode shows white behind the app and under its buttons. */
function withDarkStyles(config) {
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
}

const NIGHT_MODE =
  'androidx.appcompat.app.AppCompatDelegate.setDefaultNightMode(androidx.appcompat.app.AppCompatDelegate.MODE_NIGHT_YES)';

/** Android 8 and 9 colour the navigation bar by the night mode in force when the window is made. */
function withNightMode(config) {
  return withMainApplication(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(NIGHT_MODE))
      mod.modResults.contents = contents.replace('super.onCreate()', `$&\n    ${NIGHT_MODE}`);
    return mod;
  });
}

module.exports = (config) => withNightMode(withDarkStyles(config));
