import { expect, test } from 'vitest';

import { isWorthBackingUp, mayOfferBackup } from './offer';

test('a backup is offered once entries span a week', () => {
  expect([null, { from: 1, to: 6 }, { from: 1, to: 7 }].map(isWorthBackingUp)).toEqual([false, false, true]);
});

test('it is offered again two weeks after an answer, also one that a wrong clock dated ahead', () => {
  expect([null, 100, 87, 86, 500].map((answeredOn) => mayOfferBackup(answeredOn, 100))).toEqual([
    true,
    false,
    false,
    true,
    true,
  ]);
});
