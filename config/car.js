const hasCar = require('./has-car');

/** @type {import('./types').FeatureConfig} */
const car = {
  plugins: ['./plugins/with-car'],
  entitlements: { 'com.apple.developer.carplay-driving-task': true },
  usage: {
    NSSpeechRecognitionUsageDescription: {
      en: 'Notchbook never transcribes your speech.',
      es: 'Notchbook nunca transcribe tu voz.',
    },
  },
  // The car library asks for these on behalf of navigation apps.
  blockedPermissions: [
    'android.permission.FOREGROUND_SERVICE_LOCATION',
    ...['ACCESS_SURFACE', 'MAP_TEMPLATES', 'NAVIGATION_TEMPLATES'].map((name) => `androidx.car.app.${name}`),
    ...['FUEL', 'MILEAGE', 'SPEED'].map((name) => `com.google.android.gms.permission.CAR_${name}`),
  ],
};

module.exports = hasCar ? car : {};
