import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceLock, Prompt } from './types';

const FULL_BLUR = 1;

const isAvailable = async (): Promise<boolean> => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

const authenticate = async ({ reason, cancel }: Prompt): Promise<boolean> =>
  (await authenticateAsync({ promptMessage: reason, cancelLabel: cancel, requireConfirmation: false })).success;

export const deviceLock: DeviceLock = {
  isAvailable,
  enroll: async (prompt) => ((await authenticate(prompt)) ? '' : null),
  // Only someone who knew the passcode could have removed it, and without one there is nothing to check.
  verify: async (prompt) => !(await isAvailable()) || authenticate(prompt),
  async coverInSwitcher(covered) {
    if (Platform.OS === 'ios') {
      await disableAppSwitcherProtectionAsync();
      if (covered) await enableAppSwitcherProtectionAsync(FULL_BLUR);
    } else {
      // The library skips a request that it has had before, although a new activity starts without the flag.
      await allowScreenCaptureAsync();
      if (covered) await preventScreenCaptureAsync();
    }
  },
};
