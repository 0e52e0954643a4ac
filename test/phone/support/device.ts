import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

export interface DeviceFile {
  name: string;
  content: string | Uint8Array;
}

const factoryState = () => ({
  platform: process.env.EXPO_OS as 'ios' | 'android',
  window: SIZES.phone,
  /** Where any view is found to be, when the app measures one. */
  measuredFrame: { x: 0, y: 0, width: 44, height: 44 },
  /** How the user answers every request for a permission. */
  grantsPermissions: true,
  position: { latitude: 40.7812, longitude: -73.9665 },
  online: true,
  /** Gives the text at an address. Nothing reaches a real network. */
  serve: null as ((address: string) => string) | null,
  /** What the user picks when the file or photo picker opens. With null, they cancel. */
  fileToPick: null as DeviceFile | null,
  /** What another app has shared, as expo-sharing gives it. */
  sharedIn: [] as { shareType: string; mimeType: string; value: string }[],

  /** What the app has handed to the share sheet. */
  shared: [] as { name: string; content: Buffer }[],
  /** Android's date or time dialog, while one is open. */
  picker: null as { options: { value: number; timeZoneName: string }; choose(timestamp: number): void } | null,

  /** The link that started the app. */
  launchUrl: null as string | null,
  asyncStorage: {},
  fileSystem: null,
  databaseFolder: '',
  closeDatabase: async () => {},
});

/** What lies outside the app, and so outlasts a restart. Tests set and read it, and each test gets a new one. */
export const device = factoryState();

/** The state of one of the system's services. Like `device`, it outlasts a restart and each test gets a new one. */
export function systemState<State extends object>(factory: () => State): State {
  const state = factory();
  beforeEach(() => void Object.assign(state, factory()));
  return state;
}

const newFolder = () => mkdtempSync(join(tmpdir(), 'notchbook-phone-'));

export function newDevice() {
  Object.assign(device, factoryState(), { databaseFolder: newFolder() });
  jest.setSystemTime(Date.parse('2026-10-28T12:00:00-04:00'));
}

export const discardDevice = () => rmSync(device.databaseFolder, { recursive: true });

/** Keeps what is stored as it is now, since an app that the system ends can't save anything on its way out. */
export async function withStorageFrozen(end: () => Promise<void>) {
  const frozen = { asyncStorage: { ...device.asyncStorage }, databaseFolder: newFolder() };
  cpSync(device.databaseFolder, frozen.databaseFolder, { recursive: true, filter: (path) => !path.endsWith('.lock') });
  await end();
  await device.closeDatabase();
  discardDevice();
  Object.assign(device, frozen);
}
