// Doubles for other people's native modules, where jest-expo has none or an empty one. Ours get no double: the
// services that need them are handed in, in app.tsx.

import 'react-native-gesture-handler/jestSetup';

import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { sqliteDriver } from '../../support/sqlite-driver';
import { device } from './device';

// A restart loads every module afresh. React holds nothing of the app's, and the renderer must go on using the same one.
const react = jest.requireActual('react');
jest.doMock('react', () => react);

// Otherwise @exodus/bytes takes Expo's TextDecoder for Node's.
Buffer.TYPED_ARRAY_SUPPORT = true;

jest.doMock('expo-sqlite', () => ({
  async openDatabaseAsync(name) {
    const driver = sqliteDriver(join(device.folder, name));
    device.closeDatabase = driver.close;
    return {
      execAsync: (script) => driver.exec(script.replace('locking_mode = NORMAL', 'locking_mode = EXCLUSIVE')),
      prepareAsync: async (sql) => ({
        async executeAsync(params) {
          const rows = await driver.all(sql, params);
          return { changes: 0, getAllAsync: async () => rows };
        },
        finalizeAsync: async () => {},
      }),
      closeAsync: driver.close,
    };
  },
}));

jest.doMock('@react-native-async-storage/async-storage', () =>
  Object.assign(jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'), {
    __INTERNAL_MOCK_STORAGE__: device.storage,
  }),
);
jest.doMock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.doMock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.doMock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.doMock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: jest.requireActual('../../../app.config'), executionEnvironment: 'bare' },
}));
jest.doMock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digest: async (algorithm, bytes) => createHash(algorithm).update(bytes).digest(),
  getRandomValues: randomFillSync,
  randomUUID,
}));
jest.doMock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  getRecordingPermissionsAsync: async () => ({ granted: true }),
  requestRecordingPermissionsAsync: async () => ({ granted: true }),
  useAudioPlayer: () => react.useState({ replace() {}, pause() {} })[0],
  useAudioPlayerStatus: () => ({ playing: false, currentTime: 0 }),
}));
jest.doMock('@kingstinct/react-native-healthkit', () => ({
  isHealthDataAvailable: () => true,
  CategoryValueSleepAnalysis: {},
}));
globalThis.fetch = async () => new Response(readFileSync(join(__dirname, '../../../dev/sample/river.jpg')));
const granted = async () => ({ status: 'granted', granted: true, canAskAgain: true });
// jest-expo poses as Expo Go, where some modules refuse to work.
globalThis.expo.modules.ExpoGo = false;

jest.doMock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  getPermissionsAsync: granted,
  requestPermissionsAsync: granted,
  setNotificationHandler() {},
  addNotificationResponseReceivedListener() {},
  getLastNotificationResponse: () => null,
  registerTaskAsync: async () => {},
  setNotificationChannelAsync: async () => {},
  setNotificationCategoryAsync: async () => {},
  getAllScheduledNotificationsAsync: async () => [...device.notifications.values()],
  scheduleNotificationAsync: async (request) => device.notifications.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => device.notifications.delete(identifier),
}));
jest.doMock('@iternio/react-native-auto-play', () => ({ setIconFont() {}, HybridAutoPlay: { addListener() {} } }));
jest.doMock('expo-calendar', () => ({
  EntityTypes: {},
  getCalendars: async () => [],
  getCalendarPermissions: granted,
  requestCalendarPermissions: granted,
  getRemindersPermissions: granted,
  requestRemindersPermissions: granted,
}));
jest.doMock('expo-media-library', () => ({ getPermissionsAsync: granted, requestPermissionsAsync: granted }));
jest.doMock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: () => device.launchUrl }));
jest.doMock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: granted,
  requestForegroundPermissionsAsync: granted,
  getBackgroundPermissionsAsync: granted,
  requestBackgroundPermissionsAsync: granted,
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 40.7812, longitude: -73.9665 } }),
  startGeofencingAsync: async () => {},
}));
jest.doMock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  getWidgetInfo: async () => [],
}));
