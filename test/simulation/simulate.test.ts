import { expect, test } from 'vitest';

import { simulate } from './simulate';

test('devices agree with the model after 25 seeded schedules of edits, crashes and a faulty cloud', async () => {
  for (let seed = 1; seed <= 25; seed++) await expect(simulate(seed)).resolves.toBeUndefined();
});

test('they also end with one key and no file in the clear, when encryption is turned on, off and rekeyed', async () => {
  for (let seed = 1; seed <= 12; seed++) await expect(simulate(seed, { encrypted: true })).resolves.toBeUndefined();
});
