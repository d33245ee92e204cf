const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** A pedal counts as a means of navigation. Android would restart the app when one connects or sleeps. */
module.exports = function withPedal(config) {
  return withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const changes = new Set(activity['android:configChanges'].split('|')).add('navigation');
    activity['android:configChanges'] = [...changes].join('|');
    return mod;
  });
};
