import { expect, test } from 'vitest';

import { FakeClock } from '../../../test/fakes/clock';
import { batchSizer } from './batch-sizer';

test.each([
  ['a fast device', [0.02, 0.02, 0.02], [2000, 2000, 2000]],
  ['a slow one', [0.1, 0.1, 0.1], [2000, 500, 500]],
  ['one that stalls once', [10, 0, 0], [2000, 200, 250]],
  ['one whose clock is set back', [-1000, 0, 0], [2000, 2000, 2000]],
])('batches are sized for %s', async (_, costs, expected) => {
  const clock = new FakeClock();
  const sized = batchSizer(clock);
  const sizes = [];
  for (const cost of costs) {
    await sized(async (size) => {
      sizes.push(size);
      clock.advance(size * cost);
    });
  }
  expect(sizes).toEqual(expected);
});
