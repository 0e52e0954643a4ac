import { expect, test } from 'vitest';

import { headedRows } from './rows';

test('rows lie under the heading of their day, and any height finds its row', () => {
  const { height, topOf, indexAt } = headedRows(
    [
      { start: 0, end: 2 },
      { start: 2, end: 3 },
      { start: 3, end: 5 },
    ],
    10,
    4,
  );
  expect(height).toBe(62);
  expect([0, 1, 2, 3, 4].map(topOf)).toEqual([4, 14, 28, 42, 52]);
  expect([-50, 13, 14, 27, 28, 999].map(indexAt)).toEqual([0, 0, 1, 1, 2, 4]);
});
