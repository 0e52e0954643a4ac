import { expect, onTestFinished, test, vi } from 'vitest';

import { pacer } from './pacer';

test.each([
  [1, 8],
  [5, 2],
])('with steps of %i ms, a press gets through in step %i', async (cost, expected) => {
  let steps = 0;
  const now = vi.spyOn(performance, 'now').mockImplementation(() => steps * cost);
  onTestFinished(() => now.mockRestore());
  const pace = pacer();
  const pressed = new Promise((resolve) => setTimeout(() => resolve(steps)));
  for (steps = 1; steps < 40; steps++) await pace();
  expect(await pressed).toBe(expected);
});
