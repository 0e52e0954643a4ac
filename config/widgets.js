const APP_GROUP = 'group.app.notchbook';

/** @type {import('./types').FeatureConfig} */
module.exports = {
  plugins: [
    './plugins/with-siri',
    './plugins/with-private-widget-images',
    './plugins/with-icon-font',
    ['@bacons/apple-targets', { appleTeamId: process.env.APPLE_TEAM_ID }],
  ],
  infoPlist: { NotchbookAppGroup: APP_GROUP },
  entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
};
