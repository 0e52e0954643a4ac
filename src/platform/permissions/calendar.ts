import { getCalendarPermissions, requestCalendarPermissions } from 'expo-calendar';
import { PermissionsAndroid, Platform } from 'react-native';

import { expoPermission } from './expo-permission';
import type { Permission, PermissionStatus } from './types';

const READ_CALENDAR = 'android.permission.READ_CALENDAR';

/** expo-calendar's own request includes writing, which its reads don't need. */
function androidReadOnly(): Permission {
  // Android reports a permanent denial only in response to a request, so remember it.
  let refusal: PermissionStatus = 'askable';
  return {
    status: async () => ((await PermissionsAndroid.check(READ_CALENDAR)) ? 'granted' : refusal),
    async request() {
      const answer = await PermissionsAndroid.request(READ_CALENDAR);
      refusal = answer === 'never_ask_again' ? 'blocked' : 'askable';
      return answer === 'granted' ? answer : refusal;
    },
  };
}

export const calendarPermission: Permission =
  Platform.OS === 'android'
    ? androidReadOnly()
    : expoPermission(
        () => getCalendarPermissions(),
        () => requestCalendarPermissions(),
      );
