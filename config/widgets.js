const APP_GROUP = 'group.app.notchbook';

/** @type {import('./types').FeatureConfig} */
module.exports = {
  plugins: [
    './plugins/with-private-widget-images',
    './plugins/with-icon-font',
    ['@bacons/apple-targets', { appleTeamId: process.env.APPLE_TEAM_ID }],
  ],
  // NetInfo and WorkManager declare these. The app reads no Wi-Fi details and runs no foreground service.
  blockedPermissions: ['android.permission.ACCESS_WIFI_STATE', 'android.permission.FOREGROUND_SERVICE'],
  infoPlist: { NotchbookAppGroup: APP_GROUP },
  entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
};
