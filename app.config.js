const { version } = require('./package.json');

const TINT = '#2563eb';
const ID = 'app.notchbook';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Notchbook',
  // It also names the app's folder in iCloud Drive.
  slug: 'Notchbook',
  scheme: 'notchbook',
  version,
  icon: './assets/icons/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: ID, supportsTablet: true },
  android: {
    package: ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: TINT,
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/adaptive.png',
    },
  },
  web: { output: 'single' },
  platforms: ['ios', 'android', 'web'],
  plugins: [
    'expo-router',
    'expo-sqlite',
    'react-native-cloud-storage',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-splash-screen', { backgroundColor: TINT, image: './assets/icons/splash.png', imageWidth: 160 }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};
