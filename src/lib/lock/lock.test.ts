import { expect, test } from 'vitest';

import { DAY } from '@/lib/time/days';

import { NO_ATTEMPTS } from '.';
import { checkNewPin, waitLeft } from './pin';

test('the wait grows with each wrong PIN, up to an hour, and a clock set back never adds to it', () => {
  const after = (failures, now = DAY) => waitLeft({ ...NO_ATTEMPTS, failures, failedAt: DAY }, now) / 1000;
  expect([0, 2, 3, 4, 5, 6, 7, 8, 50].map((failures) => after(failures))).toEqual([
    0, 0, 5, 30, 60, 300, 900, 3600, 3600,
  ]);
  expect([after(5, DAY + 45_000), after(5, DAY - 1000), after(5, 0)]).toEqual([15, 59, 0]);
});

test('a new PIN is four or more digits, typed the same twice', () => {
  const faults = (pin, again = pin) => Object.keys(checkNewPin(pin, again));
  expect([faults('123'), faults('12a4'), faults('1234', '1235'), faults('0012345')]).toEqual([
    ['pin'],
    ['pin'],
    ['again'],
    [],
  ]);
});
