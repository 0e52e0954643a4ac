import { create } from 'zustand';

import { NO_ATTEMPTS, type Attempts, type LockSetting } from '@/lib/lock';

import { readPreference, usePreference, type Preference } from './preferences';

export const LOCK: Preference<LockSetting | null> = { name: 'lock', initial: null };
export const LOCK_ATTEMPTS: Preference<Attempts> = { name: 'lockAttempts', initial: NO_ATTEMPTS };
export const HIDE_VALUES_OUTSIDE: Preference<boolean> = { name: 'hideValuesOutside', initial: false };

interface LockState {
  /** False at the start, so nothing has to run for the app to be locked. */
  unlocked: boolean;
  /** The system's own prompt is up, which takes the app out of the foreground without the user leaving it. */
  checking: boolean;
  leftAt: number | null;
  /** An iPhone is showing the app switcher, or may be about to. */
  covered: boolean;
  /** Set while a dialog asks the user to unlock. */
  answerPrompt: ((passed: boolean) => void) | null;
}

export const useLock = create<LockState>(() => ({
  unlocked: false,
  checking: false,
  leftAt: null,
  covered: false,
  answerPrompt: null,
}));

export const isLocked = (): boolean => readPreference(LOCK) !== null && !useLock.getState().unlocked;

export const isAppLocked = (): boolean => isLocked() && readPreference(LOCK)?.scope === 'app';

export function useLocked(scope: LockSetting['scope']): boolean {
  const applies = usePreference(LOCK)?.scope === scope;
  return useLock(({ unlocked }) => applies && !unlocked);
}

export const useAppLocked = (): boolean => useLocked('app');
