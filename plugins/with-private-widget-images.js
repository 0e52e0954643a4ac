const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const OPEN_PROVIDER = 'com.reactnativeandroidwidget.RNWidgetImageProvider';

/** Removes the provider that lets any app read a widget. `LauncherImageProvider` takes over its address. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults),
    );
    const others = (application.provider ?? []).filter(({ $ }) => $['android:name'] !== OPEN_PROVIDER);
    application.provider = [...others, { $: { 'android:name': OPEN_PROVIDER, 'tools:node': 'remove' } }];
    return mod;
  });
