const { classic: TINT } = require('./assets/icon-variants.json');
const { version } = require('./package.json');

const ID = 'app.notchbook';

// An app built with Xcode 27 stops at launch unless it has scenes.
const UIApplicationSceneManifest = {
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      { UISceneConfigurationName: 'Phone', UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).PhoneSceneDelegate' },
    ],
  },
};

const features = [
  require('./config/attachments'),
  require('./config/automations'),
  require('./config/sources'),
  require('./config/themes'),
  require('./config/widgets'),
  require('./config/incoming'),
  require('./config/car'),
  require('./config/lock'),
];
const listed = (name) => features.flatMap((feature) => feature[name] ?? []);
const merged = (name) => Object.assign({}, ...features.map((feature) => feature[name]));
const usageIn = (language) =>
  Object.fromEntries(Object.entries(merged('usage')).map(([key, text]) => [key, text[language]]));

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Notchbook',
  // It also names the app's folder in iCloud Drive.
  slug: 'Notchbook',
  scheme: 'notchbook',
  version,
  icon: './assets/icons/classic.png',
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: usageIn('en') }, es: { ios: usageIn('es') } },
  ios: {
    bundleIdentifier: ID,
    supportsTablet: true,
    infoPlist: { UIApplicationSceneManifest, ...usageIn('en'), ...merged('infoPlist') },
    entitlements: merged('entitlements'),
    privacyManifests: require('./config/privacy-manifest'),
  },
  android: {
    package: ID,
    allowBackup: false,
    permissions: listed('permissions'),
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', ...listed('blockedPermissions')],
    intentFilters: listed('intentFilters'),
    adaptiveIcon: {
      backgroundColor: TINT,
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/adaptive.png',
    },
  },
  web: { output: 'single' },
  platforms: ['ios', 'android', 'web'],
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    'react-native-cloud-storage',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-splash-screen', { backgroundColor: TINT, image: './assets/icons/splash.png', imageWidth: 160 }],
    './plugins/with-app-sources',
    ...listed('plugins'),
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};
