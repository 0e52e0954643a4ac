const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const isLauncher = (filter) =>
  filter.category?.some(({ $ }) => $['android:name'] === 'android.intent.category.LAUNCHER');

/**
 * Gives the launcher entry to one alias an icon, and leaves links and shares on the main activity, which is then
 * never disabled. It must run after the plugins that add aliases or shortcuts, so it is listed before them.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const launcher = activity['intent-filter'].filter(isLauncher);
    if (launcher.length === 0) return mod;

    const classic = {
      $: {
        'android:name': '.MainActivityClassic',
        'android:exported': 'true',
        'android:targetActivity': '.MainActivity',
      },
    };
    activity['intent-filter'] = activity['intent-filter'].filter((filter) => !isLauncher(filter));
    application['activity-alias'] = [classic, ...application['activity-alias']].map(({ $ }) => ({
      $,
      'intent-filter': launcher,
      'meta-data': activity['meta-data'] ?? [],
    }));
    return mod;
  });
