const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const DISPLAY_CHANGES = ['fontScale', 'density', 'fontWeightAdjustment', 'colorMode'];

// Android would recreate the activity for these. That drops an open form, and leaves Expo's
// camera and folder pickers unable to launch until the process ends.
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const handled = new Set([...activity['android:configChanges'].split('|'), ...DISPLAY_CHANGES]);
    activity['android:configChanges'] = [...handled].join('|');
    return mod;
  });
