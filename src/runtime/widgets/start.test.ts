import { afterEach, expect, test, vi } from 'vitest';

import { addCarButton } from '@/actions/car';
import { createTracker } from '@/actions/trackers';

import { FakeClock } from '../../../test/fakes/clock';
import { Disk, FOLDER_BACKENDS } from '../../../test/fakes/folder-backends';
import { memoryMedia } from '../../../test/fakes/media';
import { sqliteDriver } from '../../../test/support/sqlite-driver';
import { act, nodeCrypto } from '../../../test/support/store';
import { cups, setUpSurfaces, WATER } from '../../../test/support/surfaces';

const car = vi.hoisted(() => ({ connect: undefined }));

vi.mock('react-native', () => ({ Platform: { OS: 'ios' }, AppState: { currentState: 'background' } }));
vi.mock('expo-router', () => ({}));
vi.mock('@expo/vector-icons/Ionicons', () => ({ default: { glyphMap: { ellipse: 0x25cf } } }));
vi.mock('@/platform/car/head-unit', () => ({ onCarConnection: (begin) => (car.connect = begin) }));

afterEach(() => void vi.resetModules());

const eventually = (read) => expect.poll(read, { timeout: 60_000 });

/** A phone with one tracker, whose app the system starts with no screen. */
async function closedApp() {
  const { inbox, files, press, widgetLocale } = await setUpSurfaces();
  const [{ openApp }, { useSync }, { registerBackgroundWork }] = await Promise.all([
    import('@/runtime/open-app'),
    import('@/context/sync'),
    import('@/runtime/background'),
  ]);
  const never = () => () => undefined;
  const permission = { status: async () => 'askable' };
  const disk = new Disk();
  const system = {};
  const services = {
    clock: new FakeClock(),
    crypto: nodeCrypto,
    database: { open: async () => sqliteDriver() },
    device: { platform: 'ios', locale: () => widgetLocale.locale },
    preferences: { load: async () => ({}), save: async () => undefined },
    lifecycle: { onResume: never, onReconnect: never },
    media: memoryMedia(),
    location: { permission },
    calendar: { permission },
    weather: { needs: () => 'address' },
    reminders: { permission, onAnswer: (listener) => (system.answer ??= listener) },
    syncFolders: { remembered: async () => FOLDER_BACKENDS.iCloud(disk) },
    surfaces: {
      inbox: { ...inbox, watch: (listener) => (system.tellOfInbox = listener) },
      publish: async (_, framesOf) => (system.widget = (await framesOf('recent', null))[0].medium.light.label),
      stayAwake: (work) => work(),
    },
  };
  const { store } = await openApp(services);
  const water = await act(store, createTracker, WATER);
  return {
    store,
    system,
    files,
    water,
    pressCup: () => press({ trackerId: water.id, ...cups(1) }),
    start: () => registerBackgroundWork(services),
    isSynced: () => disk.files.size > 0 && useSync.getState().waiting === 0,
  };
}

test('presses from before and after the start are logged, shown on the widget and synced', async () => {
  const { system, files, pressCup, start, isSynced } = await closedApp();
  pressCup();
  start();
  await eventually(() => system.widget).toBe('Water, 1 cup');

  pressCup();
  pressCup();
  system.tellOfInbox();
  await eventually(() => system.widget).toBe('Water, 3 cups');
  await eventually(() => files.size).toBe(0);
  await eventually(isSynced).toBe(true);
});

test('a reminder’s button has redrawn the widget by the time its task ends', async () => {
  const { store, system, water, start } = await closedApp();
  const fields = { trigger: 'schedule', cron: '0 9 * * *', action: 'remind', targetTrackerId: water.id };
  const { result: rule } = await store.write((tx) => tx.create('automation', fields));
  start();
  await system.answer({ reminderId: `${rule.id} ${store.clock.now()} -240`, choice: 'log' });
  expect(system.widget).toBe('Water, 1 cup');
});

test('a tap in the car reaches the widget and the sync folder', async () => {
  const { store, system, water, start, isSynced } = await closedApp();
  await act(store, addCarButton, water.id);
  car.connect = undefined;
  start();
  await eventually(() => car.connect).toBeDefined();
  const tap = await new Promise((resolve) => car.connect(async (_, press) => resolve(press)));
  await tap(water.id);
  await eventually(() => system.widget).toBe('Water, 1 cup');
  await eventually(isSynced).toBe(true);
});
