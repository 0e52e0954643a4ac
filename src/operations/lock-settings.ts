// What the lock screen and the lock's settings do. It is apart from `lock.ts`, which every start loads.

import { bytesToHex } from '@noble/hashes/utils.js';
import { Platform } from 'react-native';

import type { App } from '@/context/app';
import { LOCK, LOCK_ATTEMPTS } from '@/context/lock';
import { readPreference, setPreference } from '@/context/preferences';
import { RESET_WAIT, type LockSetting, type OwnerCheck } from '@/lib/lock';
import { hashPin, waitLeft } from '@/lib/lock/pin';

import { askSystem, confirmOwner, unlock, unlockFirst } from './lock';

const USUAL: Omit<LockSetting, 'check'> = { scope: 'app', afterMinutes: Platform.OS === 'web' ? 5 : 1 };

export function unlockWithPin({ services: { clock } }: App, pin: string): boolean {
  const check = readPreference(LOCK)?.check;
  const attempts = readPreference(LOCK_ATTEMPTS);
  if (check?.method !== 'pin' || waitLeft(attempts, clock.now()) > 0) return false;
  const passed = hashPin(pin, check.salt) === check.hash;
  if (passed) unlock();
  else setPreference(LOCK_ATTEMPTS, { ...attempts, failures: attempts.failures + 1, failedAt: clock.now() });
  return passed;
}

function setCheck(check: OwnerCheck): void {
  unlock();
  setPreference(LOCK, { ...USUAL, ...readPreference(LOCK), check });
}

export async function lockWithSystem({ services }: App): Promise<void> {
  const credential = await askSystem(services.deviceLock.enroll);
  if (credential !== null) setCheck({ method: 'system', credential });
}

export function lockWithPin({ services }: App, pin: string): void {
  const salt = bytesToHex(services.crypto.randomBytes(16));
  setCheck({ method: 'pin', salt, hash: hashPin(pin, salt) });
}

export async function changeLock(app: App, change: Partial<typeof USUAL>): Promise<void> {
  const setting = (await unlockFirst(app)) && readPreference(LOCK);
  if (setting) setPreference(LOCK, { ...setting, ...change });
}

export async function turnOffLock(app: App): Promise<void> {
  if (await confirmOwner(app)) setPreference(LOCK, null);
}

export function askForReset({ services }: App): void {
  setPreference(LOCK_ATTEMPTS, { ...readPreference(LOCK_ATTEMPTS), resetAskedAt: services.clock.now() });
}

export function finishReset({ services }: App): void {
  const { resetAskedAt } = readPreference(LOCK_ATTEMPTS);
  if (resetAskedAt === null || services.clock.now() < resetAskedAt + RESET_WAIT) return;
  setPreference(LOCK, null);
  unlock();
}
