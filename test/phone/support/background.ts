// For tests that draw no screen, and so load quickly: one adapter alone, or the app as the system starts it for a task.

import { device, discardDevice, newDevice } from './device';
import { notifications } from './doubles/notifications';
import { connectReactNative } from './doubles/react-native';
import { throwFaults } from './faults';

/** Lets the app finish what it is doing. */
export async function settle(milliseconds = 100) {
  await jest.advanceTimersByTimeAsync(milliseconds);
  throwFaults();
}

/** Awaits work that may itself be waiting on the fake clock. */
export const finished = async (work) => (await Promise.all([work, settle(1000)]))[0];

/** A module of the app's, as the running copy has it. */
export const appModule = (path: string) => jest.requireActual(`@/${path}`);

/** Ends the app. What the system holds stays. */
export async function close() {
  await settle();
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  await device.closeDatabase();
  device.closeDatabase = async () => {};
  notifications.listeners = [];
  jest.resetModules();
}

export async function startInBackground() {
  await close();
  connectReactNative();
  jest.requireActual('react-native').AppState.currentState = 'background';
  const services = { ...appModule('runtime/device-services').deviceServices, surfaces: null };
  appModule('runtime/background').registerBackgroundWork(services);
  const app = await appModule('runtime/open-app').openApp(services);
  await settle();
  return {
    ...app,
    app,
    async write(action) {
      const { result } = await app.store.write(action);
      await settle();
      return result;
    },
    entries: () =>
      app.store.read(async ({ sql }) => {
        const rows = await sql.all('SELECT id FROM entries WHERE deleted_at IS NULL ORDER BY at');
        return appModule('db/repos/versions').readRecords(
          sql,
          'entry',
          rows.map(({ id }) => id),
        );
      }),
  };
}

beforeEach(() => {
  newDevice();
  connectReactNative();
});

afterEach(async () => {
  await close();
  discardDevice();
});
