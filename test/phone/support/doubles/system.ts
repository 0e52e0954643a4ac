import 'react-native-gesture-handler/jestSetup';

import { device } from '../device';

export const permission = async () => ({ granted: device.grantsPermissions, canAskAgain: false });

// jest-expo poses as Expo Go, where some modules refuse to work.
globalThis.expo.modules.ExpoGo = false;

jest.doMock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

jest.doMock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.doMock('react-native-reanimated/lib/module/platformFunctions/measure', () => ({
  measure: () => ({ ...device.measuredFrame, pageX: device.measuredFrame.x, pageY: device.measuredFrame.y }),
}));

jest.doMock('react-native-reanimated/lib/module/platformFunctions/scrollTo', () => ({ scrollTo() {} }));

jest.doMock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: jest.requireActual('../../../../app.config'), executionEnvironment: 'bare' },
}));

jest.doMock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: () => device.launchUrl }));

for (const [module, action] of [
  ['NativeModuleDatePicker', 'dateSetAction'],
  ['NativeModuleTimePicker', 'timeSetAction'],
  ['NativeModuleMaterialDatePicker', 'dateSetAction'],
  ['NativeModuleMaterialTimePicker', 'timeSetAction'],
]) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/${module}`, () => ({
    open: (options) =>
      new Promise((resolve) => {
        device.picker = { options, choose: (timestamp) => resolve({ action, timestamp, utcOffset: 0 }) };
      }).finally(() => (device.picker = null)),
  }));
}

jest.doMock('@iternio/react-native-auto-play', () => ({ setIconFont() {}, HybridAutoPlay: { addListener() {} } }));

jest.doMock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  getWidgetInfo: async () => [],
}));
