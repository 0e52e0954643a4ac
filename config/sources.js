const hasPhotoCount = require('./has-photo-count');

const calendar = {
  en: 'Notchbook reads your calendar to count events, or to note the one you’re in, on the trackers you choose. It never changes it.',
  es: 'Notchbook lee tu calendario para contar eventos, o anotar en cuál estás, en los seguimientos que elijas. Nunca lo modifica.',
};
const reminders = {
  en: 'Notchbook counts the reminders you complete each day. It never changes them.',
  es: 'Notchbook cuenta los recordatorios que completas cada día. Nunca los modifica.',
};
const photos = {
  en: 'Notchbook attaches the photos you pick, and counts your photos by date if you connect them to a tracker.',
  es: 'Notchbook adjunta las fotos que elijas y cuenta tus fotos por fecha si las conectas a un seguimiento.',
};
const health = {
  en: 'Notchbook reads the health measures you connect, to chart them. They stay on this device.',
  es: 'Notchbook lee los datos de salud que conectes para mostrarlos en gráficos. Se quedan en este dispositivo.',
};
const healthUpdate = {
  en: 'Notchbook never changes your health data.',
  es: 'Notchbook nunca modifica tus datos de salud.',
};
const localNetwork = {
  en: 'Notchbook reads numbers from addresses you enter, which can be on your own network.',
  es: 'Notchbook lee números de las direcciones que escribas, que pueden estar en tu propia red.',
};

const HEALTH_READS = [
  'STEPS',
  'DISTANCE',
  'WEIGHT',
  'SLEEP',
  'HEART_RATE',
  'ACTIVE_CALORIES_BURNED',
  'HEALTH_DATA_HISTORY',
];

const PHOTO_READS = ['android.permission.READ_MEDIA_IMAGES', 'android.permission.READ_MEDIA_VISUAL_USER_SELECTED'];

/** @type {import('./types').FeatureConfig} */
module.exports = {
  plugins: [
    [
      '@kingstinct/react-native-healthkit',
      { NSHealthShareUsageDescription: health.en, NSHealthUpdateUsageDescription: healthUpdate.en, background: false },
    ],
    'react-native-health-connect',
    'expo-calendar',
    './plugins/with-scoped-storage',
    ['expo-media-library', { savePhotosPermission: false, granularPermissions: ['photo'] }],
    // Health Connect needs Android 8. A sensor at home seldom has a certificate.
    ['expo-build-properties', { android: { minSdkVersion: 26, usesCleartextTraffic: true } }],
  ],
  usage: {
    NSHealthShareUsageDescription: health,
    NSHealthUpdateUsageDescription: healthUpdate,
    NSPhotoLibraryUsageDescription: photos,
    NSCalendarsUsageDescription: calendar,
    NSCalendarsFullAccessUsageDescription: calendar,
    NSRemindersUsageDescription: reminders,
    NSRemindersFullAccessUsageDescription: reminders,
    NSLocalNetworkUsageDescription: localNetwork,
  },
  // The user types the addresses, so no list of exceptions could cover the http ones.
  infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } },
  permissions: HEALTH_READS.map((name) => `android.permission.health.READ_${name}`),
  blockedPermissions: ['android.permission.WRITE_CALENDAR', ...(hasPhotoCount ? [] : PHOTO_READS)],
};
