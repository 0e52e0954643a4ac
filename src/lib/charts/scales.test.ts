import { expect, test } from 'vitest';

import { linearScale, quantileScale } from './scales';
import { brokenLine } from './shapes';

test('a linear scale runs either way, and puts equal values in the middle', () => {
  expect([-10, 0, 30].map(linearScale([-10, 30], [100, 20]))).toEqual([100, 80, 20]);
  expect(linearScale([5, 5], [0, 40])(5)).toBe(20);
});

test('an outlier takes no more than its share of a quantile scale', () => {
  const values = [1, 2, 3, 4, 5, 6, 7, 1e9];
  expect(values.map(quantileScale(values, 4))).toEqual([0, 0, 1, 1, 2, 2, 3, 3]);
});

test('a line never crosses a gap', () => {
  const [a, b, c, d] = [0, 1, 3, 4].map((x) => ({ x, y: 9 }));
  expect(brokenLine([null, a, b, null, c, d])).toBe('M0,9L1,9M3,9L4,9');
});
