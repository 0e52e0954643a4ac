// After expo-location's GeofencingTaskConsumer.kt and EXGeofencingTaskConsumer.m.

import { device, systemState } from '../device';
import { permission } from './system';
import { runTasks, tasks } from './tasks';

const TYPES = jest.requireActual('expo-location/build/Location.types');
const { LocationGeofencingEventType: Event, LocationGeofencingRegionState: State } = TYPES;
const METERS_PER_DEGREE = 111_000;

export const location = systemState(() => ({
  isOn: true,
  /** Whether the system knows where it is when a fence is registered. */
  hasFix: true,
  /** The fences that the system really watches. */
  regions: [],
}));

function report(region, state) {
  region.state = state;
  return runTasks('geofencing', {
    eventType: state === State.Inside ? Event.Enter : Event.Exit,
    region: { ...region },
  });
}

function sideOf({ latitude, longitude, radius }) {
  const degrees = Math.hypot(latitude - device.position.latitude, longitude - device.position.longitude);
  return degrees * METERS_PER_DEGREE < radius ? State.Inside : State.Outside;
}

export function walkTo({ lat, lon }) {
  const before = location.regions.map(sideOf);
  device.position = { latitude: lat, longitude: lon };
  location.regions.forEach((region, index) => sideOf(region) !== before[index] && report(region, sideOf(region)));
}

export function switchLocation(isOn: boolean) {
  location.isOn = isOn;
  if (!isOn && device.platform === 'android') location.regions = [];
}

async function startGeofencingAsync(name, regions) {
  if (regions.length === 0) throw new Error('Regions array cannot be empty.');
  if (!device.grantsPermissions) throw new Error('Not authorized to use background location services');
  if (regions.length > (device.platform === 'ios' ? 20 : 100)) throw new Error('Too many geofences.');
  tasks.registered.set(name, { type: 'geofencing' });
  if (!location.isOn && device.platform === 'android') return;
  location.regions = regions.map((region) => ({ ...region }));
  if (location.hasFix) for (const region of location.regions) void report(region, sideOf(region));
}

jest.doMock('expo-location', () => ({
  Accuracy: TYPES.LocationAccuracy,
  GeofencingEventType: Event,
  GeofencingRegionState: State,
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync: permission,
  getBackgroundPermissionsAsync: permission,
  requestBackgroundPermissionsAsync: permission,
  hasServicesEnabledAsync: async () => location.isOn,
  getLastKnownPositionAsync: async () => (location.isOn ? { coords: device.position } : null),
  getCurrentPositionAsync: () => Promise.reject(new Error('Current location is unavailable.')),
  startGeofencingAsync,
}));
