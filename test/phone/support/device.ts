import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

const factoryState = () => ({
  window: SIZES.phone,
  /** Where the database is. */
  folder: '',
  closeDatabase: async () => {},
  /** What AsyncStorage holds. */
  storage: {},
  /** Those that are scheduled, by identifier. */
  notifications: new Map(),
  /** The link that started the app. */
  launchUrl: null as string | null,
});

/** What lies outside the app, and so outlasts a restart. Each test gets a new device. */
export const device = factoryState();

export function newDevice() {
  Object.assign(device, factoryState(), { folder: mkdtempSync(join(tmpdir(), 'notchbook-phone-')) });
  jest.setSystemTime(Date.parse('2026-10-28T12:00:00-04:00'));
}

export const discardDevice = () => rmSync(device.folder, { recursive: true });
