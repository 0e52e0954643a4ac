import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { FieldMessages } from '@/lib/text/problem';
import { HOUR, MINUTE } from '@/lib/time/days';

import type { Attempts } from './index';

export const LEAST_PIN_DIGITS = 4;

/** The wait after each wrong PIN in a row. */
const DELAYS = [0, 0, 0, 5000, 30_000, MINUTE, 5 * MINUTE, 15 * MINUTE, HOUR];

export const hashPin = (pin: string, salt: string): string => bytesToHex(sha256(utf8ToBytes(`${salt} ${pin}`)));

/** How long until the next try. A clock that was set back makes it no longer than the delay itself. */
export function waitLeft({ failures, failedAt }: Attempts, now: number): number {
  return Math.max(0, DELAYS[Math.min(failures, DELAYS.length - 1)] - Math.abs(now - failedAt));
}

export function checkNewPin(pin: string, again: string): FieldMessages<'pin' | 'again'> {
  if (pin.length < LEAST_PIN_DIGITS || /\D/.test(pin))
    return { pin: { key: 'lock.pin.invalid', params: { least: LEAST_PIN_DIGITS } } };
  return pin === again ? {} : { again: { key: 'lock.pin.differs' } };
}
