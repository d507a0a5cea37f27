const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const METRICS_UPLOADER =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';

function removeMetricsUploader(androidManifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  application.service = withEntry(application.service, {
    'android:name': METRICS_UPLOADER,
    'tools:node': 'remove',
  });
}

// The camera needs this permission on Android 7 to 9, and nothing needs it after that.
function capWriteStorage({ manifest }) {
  manifest['uses-permission'] = withEntry(manifest['uses-permission'], {
    'android:name': WRITE_STORAGE,
    'android:maxSdkVersion': '28',
    'tools:replace': 'android:maxSdkVersion',
  });
}

function withEntry(entries, attributes) {
  const others = (entries ?? []).filter(
    ({ $ }) => $['android:name'] !== attributes['android:name'],
  );
  return [...others, { $: attributes }];
}

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    removeMetricsUploader(mod.modResults);
    capWriteStorage(mod.modResults);
    return mod;
  });
