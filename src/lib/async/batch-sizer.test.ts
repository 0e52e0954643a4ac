import { expect, test } from 'vitest';

import { FakeClock } from '../../../test/fakes/clock';
import { batchSizer } from './batch-sizer';

/** The sizes that are asked for, where a record costs these many milliseconds in each batch and `found` are there. */
async function sizesFor(costs: number[], found = Infinity) {
  const clock = new FakeClock();
  const sized = batchSizer(clock);
  const sizes = [];
  for (const cost of costs) {
    const work = async (size) => {
      sizes.push(size);
      clock.advance(Math.min(size, found) * cost);
    };
    await sized(work, (_, size) => size <= found);
  }
  return sizes;
}

test.each([
  ['a fast device', [0.01, 0.01, 0.01, 0.01, 0.01, 0.01], [25, 100, 400, 1600, 2000, 2000]],
  ['a slow one', [0.25, 0.25, 0.25, 0.25], [25, 100, 140, 140]],
  ['one that stalls once', [0, 0, 10, 0, 0], [25, 100, 400, 25, 100]],
  ['one whose clock is set back', [0, -1000, 0], [25, 100, 400]],
])('batches are sized for %s', async (_, costs, expected) => {
  expect(await sizesFor(costs)).toEqual(expected);
});

test('a batch that found few records does not make the next one larger', async () => {
  expect(await sizesFor([0.25, 0.25, 0.25], 3)).toEqual([25, 25, 25]);
});
