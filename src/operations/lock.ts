import { Platform } from 'react-native';

import type { App } from '@/context/app';
import { useHistory } from '@/context/history';
import { translate } from '@/context/language';
import { isLocked, LOCK, LOCK_ATTEMPTS, useLock } from '@/context/lock';
import { notify, notifyFailure } from '@/context/notices';
import { readPreference, setPreference, SHOW_HIDDEN } from '@/context/preferences';
import { NO_ATTEMPTS } from '@/lib/lock';
import type { Prompt } from '@/platform/device-lock/types';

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

export function unlock(): void {
  setPreference(LOCK_ATTEMPTS, NO_ATTEMPTS);
  useLock.setState({ unlocked: true, leftAt: null });
  useLock.getState().answerPrompt?.(true);
}

export async function askSystem<Result>(check: (prompt: Prompt) => Promise<Result>): Promise<Result | null> {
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

export function lockAndSay(): void {
  lockNow();
  if (readPreference(LOCK)?.scope === 'hidden') notify({ text: translate('lock.hiddenLocked') });
}
