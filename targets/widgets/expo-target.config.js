const GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'NotchbookWidgets',
  displayName: config.name,
  bundleIdentifier: '.widgets',
  // Widgets have buttons from iOS 17 on.
  deploymentTarget: '17.0',
  entitlements: { [GROUPS]: config.ios.entitlements[GROUPS] },
});
