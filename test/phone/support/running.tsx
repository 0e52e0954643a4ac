import { screen } from '@testing-library/react-native/pure';

import type { startApp } from './app';
import { device, discardDevice, newDevice, SIZES, withStorageFrozen, type DeviceFile } from './device';
import { connectReactNative, emit } from './doubles/react-native';
import { received } from './doubles/storage';
import { renderStrictly, throwFaults } from './faults';

// React schedules its own work as it does on a phone, on the fake clock, so nothing needs `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

/** Longer than any animation, and shorter than a notice stays. */
const MOMENT = 500;

let app: ReturnType<typeof startApp> | undefined;

const linkTo = (path: string) => (path.startsWith('/') ? `notchbook:/${path}` : path);

/** Lets time pass. Everything that falls due is done and drawn by the end, so a test never polls. */
export async function wait(milliseconds = MOMENT) {
  await jest.advanceTimersByTimeAsync(milliseconds);
  throwFaults();
}

/** Starts the app with every module fresh, from its icon or from a link. `services` replace its own. */
export async function launch(path?: string, services = {}) {
  device.launchUrl = path ? linkTo(path) : null;
  jest.resetModules();
  connectReactNative();
  app = jest.requireActual('./app').startApp(services);
  renderStrictly(app.root);
  await wait();
}

/** Ends the app as the system does, with no warning to it. */
async function quit() {
  if (!app) return;
  app = undefined;
  await withStorageFrozen(async () => {
    screen.unmount();
    await jest.advanceTimersByTimeAsync(0);
    // Clearing the timers also turns the clock back.
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
  });
}

export async function restart(path?: string, services = {}) {
  await quit();
  await launch(path, services);
}

/** Follows a link while the app runs: a path such as `/library`, or a whole address. */
export async function open(path: string) {
  emit('url', { url: linkTo(path) });
  await wait();
}

/** Opens a file with the running app, as from a message. */
export const openFile = (file: DeviceFile) => open(received(file));

export async function setOnline(online: boolean) {
  device.online = online;
  emit('connection');
  await wait();
}

/** Closes every screen above the tabs. */
export async function backToTabs() {
  const { router } = jest.requireActual('expo-router');
  if (router.canDismiss()) router.dismissAll();
  await wait();
}

/** Awaits work of the app's, which may itself be waiting on the fake clock. */
async function finish<Result>(work: Promise<Result>) {
  let isDone = false;
  work.catch(() => {}).then(() => (isDone = true));
  do await wait();
  while (!isDone);
  return work;
}

export const loadSampleData = () => finish(app.loadSampleData());

/** Stores records of one type to set a test's scene, and gives them back with their ids. */
export const add = (type: string, ...drafts) => finish(Promise.all(drafts.map((draft) => app.add(type, draft))));

/** The stored records of a type that are not deleted, oldest first. */
export const stored = (type: string) => app.stored(type);

/** Declares tests twice: for a phone, and for a tablet with its sidebar and dialogs. */
export function atEachSize(declare: (layout: { wide: boolean }) => void) {
  describe.each(Object.keys(SIZES))('on a %s', (size) => {
    beforeEach(() => void (device.window = SIZES[size]));
    declare({ wide: size === 'tablet' });
  });
}

beforeEach(newDevice);

afterEach(async () => {
  await quit();
  discardDevice();
  throwFaults();
});
