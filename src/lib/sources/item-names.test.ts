import { expect, test } from 'vitest';

import { valueAt } from './fields';
import { followNames, namesAlong } from './item-names';

function readLater(first, path, later) {
  const followed = followNames(later, path, namesAlong(first, path));
  return followed ? valueAt(later, followed) : 'gone';
}

const [dollar, yen] = [
  { currency: 'USD', date: '2026-10-28', rate: 1.0875 },
  { currency: 'JPY', date: '2026-10-28', rate: 163.2 },
];

test('a named item is followed through a reordered list, and is missed once it has gone', () => {
  const path = ['rates', 0, 'rate'];
  expect(readLater({ rates: [dollar, yen] }, path, { rates: [yen, dollar] })).toBe(1.0875);
  expect(readLater({ rates: [dollar, yen] }, path, { rates: [yen] })).toBe('gone');
});

test('the end of a timeline, and an item with no name, go by position', () => {
  const feed = (...ids) => ids.map((id) => ({ id, created_at: `2026-10-0${id}`, value: id * 10 }));
  expect(readLater(feed(1, 2, 3), [-1, 'value'], feed(2, 3, 4))).toBe(40);
  expect(readLater(feed(1), [0, 'value'], feed(2))).toBe(20);
  expect(readLater([5, 6], [0], [7, 8])).toBe(7);
});
