import { DAY } from '@/lib/time/days';

export type OwnerCheck = { method: 'system'; credential: string } | { method: 'pin'; salt: string; hash: string };

export interface LockSetting {
  scope: 'app' | 'hidden';
  afterMinutes: number;
  check: OwnerCheck;
}

/** What has happened since the last unlock. */
export interface Attempts {
  failures: number;
  failedAt: number;
  resetAskedAt: number | null;
}

export const NO_ATTEMPTS: Attempts = { failures: 0, failedAt: 0, resetAskedAt: null };
export const LOCK_MINUTES = [0, 1, 5, 15, 60];

/** Long enough for the owner to see that somebody else asked. */
export const RESET_WAIT = DAY;
