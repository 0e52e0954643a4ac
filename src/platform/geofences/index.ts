import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { Platform } from 'react-native';

import { expoPermission } from '@/platform/permissions/expo-permission';

import type { Geofences } from './types';

const TASK = 'fence-crossed';
const FRESH_FIX_MS = 120_000;

interface Report {
  eventType: Location.GeofencingEventType;
  region: Location.LocationRegion;
}

// Both systems grant "always" only on top of "while using".
async function requestAlways(): Promise<Location.PermissionResponse> {
  const whileUsing = await Location.requestForegroundPermissionsAsync();
  return whileUsing.granted ? Location.requestBackgroundPermissionsAsync() : whileUsing;
}

export const geofences: Geofences | null = {
  permission: expoPermission(Location.getBackgroundPermissionsAsync, requestAlways),
  limit: Platform.OS === 'ios' ? 20 : 100,
  isLocationOn: () => Location.hasServicesEnabledAsync(),
  async watch(fences) {
    const regions = fences.map(({ id, lat, lon, radiusM }) => ({
      identifier: id,
      latitude: lat,
      longitude: lon,
      radius: radiusM,
    }));
    if (regions.length > 0) await Location.startGeofencingAsync(TASK, regions);
    // Unlike `stopGeofencingAsync`, this works after the permission was taken away.
    else if (await isTaskRegisteredAsync(TASK)) await unregisterTaskAsync(TASK);
  },
  onCrossing(listener) {
    defineTask<Report>(TASK, async ({ data, error }) => {
      // iOS reports losing track of the device as an exit.
      if (error || data.region.state === Location.GeofencingRegionState.Unknown) return;
      // The event has only the geofence's centre, so prefer a recent location fix if there is one.
      const fix = await Location.getLastKnownPositionAsync({ maxAge: FRESH_FIX_MS }).catch(() => null);
      const { latitude: lat, longitude: lon } = fix?.coords ?? data.region;
      const isInside = data.eventType === Location.GeofencingEventType.Enter;
      await listener({ fenceId: data.region.identifier ?? '', isInside, lat, lon });
    });
  },
};
