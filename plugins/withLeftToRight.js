const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** On a phone set to a right-to-left language, the board's buttons would flip and its drawing not. */
module.exports = function withLeftToRight(config) {
  return withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] =
      'false';
    return mod;
  });
};
