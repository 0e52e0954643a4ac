import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { atMost } from '@/lib/async/waiting';
import { expoPermission } from '@/platform/permissions/expo-permission';

import { FIX_MAX_AGE, FIX_TIMEOUT, type Location, type Position } from './types';

async function locate(): Promise<Position> {
  // High accuracy uses satellites, so it also works with no network.
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: FIX_MAX_AGE })) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }));
  return { lat: coords.latitude, lon: coords.longitude };
}

export const location: Location = {
  permission: expoPermission(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  current: async () => (await atMost(FIX_TIMEOUT, locate()).catch(() => null)) ?? null,
};
