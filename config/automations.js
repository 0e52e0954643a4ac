const { classic: color } = require('../assets/icon-variants.json');

// Declared by the launcher badge library inside expo-notifications. The app sets no badge.
const BADGES = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** @type {import('./types').FeatureConfig} */
module.exports = {
  plugins: [
    './plugins/without-push',
    ['expo-notifications', { icon: './assets/icons/mark.png', color }],
    'expo-background-task',
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
        locationAlwaysPermission: false,
      },
    ],
  ],
  permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  blockedPermissions: ['com.google.android.c2dm.permission.RECEIVE', ...BADGES],
  usage: {
    NSLocationWhenInUseUsageDescription: {
      en: 'Notchbook uses your location to add the place and weather to entries of the trackers you choose, and to set a place for an automation.',
      es: 'Notchbook usa tu ubicación para añadir el lugar y el tiempo a las entradas de los seguimientos que elijas y para fijar el lugar de una automatización.',
    },
    NSLocationAlwaysAndWhenInUseUsageDescription: {
      en: 'Notchbook notices when you arrive at or leave the places of your automations, even while it’s closed.',
      es: 'Notchbook detecta cuándo llegas a los lugares de tus automatizaciones o sales de ellos, aunque esté cerrado.',
    },
    NSMotionUsageDescription: {
      en: 'Notchbook never reads your motion activity.',
      es: 'Notchbook nunca lee tu actividad de movimiento.',
    },
  },
};
