const { withAndroidManifest } = require('expo/config-plugins');

const NAME = 'android.permission.SCHEDULE_EXACT_ALARM';

/** Android 12 needs this to ring on time. From 13 on, USE_EXACT_ALARM in app.json takes its place. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter((permission) => permission.$['android:name'] !== NAME),
      { $: { 'android:name': NAME, 'android:maxSdkVersion': '32' } },
    ];
    return mod;
  });
