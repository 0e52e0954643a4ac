import { bytesToHex } from '@noble/hashes/utils.js';
import { Platform } from 'react-native';

import type { App } from '@/context/app';
import { useHistory } from '@/context/history';
import { translate } from '@/context/language';
import { isLocked, LOCK, LOCK_ATTEMPTS, useLock } from '@/context/lock';
import { notify, notifyFailure } from '@/context/notices';
import { readPreference, setPreference, SHOW_HIDDEN } from '@/context/preferences';
import { hashPin, NO_ATTEMPTS, RESET_WAIT, waitLeft, type LockSetting, type OwnerCheck } from '@/lib/lock';
import type { Prompt } from '@/platform/device-lock/types';

const USUAL: Omit<LockSetting, 'check'> = { scope: 'app', afterMinutes: Platform.OS === 'web' ? 5 : 1 };

export function lockNow(): void {
  const setting = readPreference(LOCK);
  if (!setting) return;
  useLock.setState({ unlocked: false });
  useLock.getState().answerPrompt?.(false);
  if (setting.scope !== 'hidden') return;
  setPreference(SHOW_HIDDEN, false);
  // Undo could otherwise unhide one.
  useHistory.setState({ undo: [], redo: [] });
}

function unlock(): void {
  setPreference(LOCK_ATTEMPTS, NO_ATTEMPTS);
  useLock.setState({ unlocked: true, leftAt: null });
  useLock.getState().answerPrompt?.(true);
}

async function askSystem<Result>(check: (prompt: Prompt) => Promise<Result>): Promise<Result | null> {
  if (useLock.getState().checking) return null;
  useLock.setState({ checking: true });
  const prompt = { reason: translate('lock.reason'), cancel: translate('common.cancel') };
  const result = await check(prompt).catch(notifyFailure);
  useLock.setState({ checking: false });
  return result ?? null;
}

export async function unlockWithSystem({ services }: App): Promise<boolean> {
  const check = readPreference(LOCK)?.check;
  if (check?.method !== 'system') return false;
  const passed = await askSystem((prompt) => services.deviceLock.verify(prompt, check.credential));
  if (passed) unlock();
  return passed === true;
}

export function unlockWithPin({ services: { clock } }: App, pin: string): boolean {
  const check = readPreference(LOCK)?.check;
  const attempts = readPreference(LOCK_ATTEMPTS);
  if (check?.method !== 'pin' || waitLeft(attempts, clock.now()) > 0) return false;
  const passed = hashPin(pin, check.salt) === check.hash;
  if (passed) unlock();
  else setPreference(LOCK_ATTEMPTS, { ...attempts, failures: attempts.failures + 1, failedAt: clock.now() });
  return passed;
}

/** Has the user pass the lock's check, even if it is unlocked. */
export function confirmOwner(app: App): Promise<boolean> {
  if (Platform.OS !== 'web') return unlockWithSystem(app);
  return new Promise((resolve) => {
    useLock.getState().answerPrompt?.(false);
    const answerPrompt = (passed: boolean): void => {
      useLock.setState({ answerPrompt: null });
      resolve(passed);
    };
    useLock.setState({ answerPrompt });
  });
}

/** Goes before whatever shows or copies hidden trackers. Resolves to whether that may go ahead. */
export const unlockFirst = async (app: App): Promise<boolean> => !isLocked() || confirmOwner(app);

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

export function lockAndSay(): void {
  lockNow();
  if (readPreference(LOCK)?.scope === 'hidden') notify({ text: translate('lock.hiddenLocked') });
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
