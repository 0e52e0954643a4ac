import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CARD_SIZES } from '@/lib/records/cards';

import { columnsFor, intoRows, widthOfSpan } from './grid';

const spans = (letters, columns) => {
  const cards = [...letters].map((letter) => ({ size: CARD_SIZES.find((size) => size[0] === letter) }));
  return intoRows(cards, columns)
    .map((row) => row.map(({ span }) => span).join(''))
    .join(' ');
};

test.each([
  ['mssmm', 4, '211 22'],
  ['mssmm', 2, '2 11 2 2'],
  ['smm', 2, '2 2 2'],
  ['msmss', 4, '31 211'],
  ['ssl', 4, '22 4'],
  ['ls', 1, '1 1'],
  ['s', 8, '1'],
  ['', 4, ''],
])('cards sized %j in %i columns span %j', (letters, columns, expected) => {
  expect(spans(letters, columns)).toBe(expected);
});

test('at any width, cards keep their order and every row but the last is full without overflowing', () => {
  const anyCards = fc.array(fc.record({ size: fc.constantFrom(...CARD_SIZES), id: fc.uuid() }), { maxLength: 30 });
  fc.assert(
    fc.property(anyCards, fc.integer({ min: 200, max: 2560 }), (cards, width) => {
      const columns = columnsFor(width);
      const rows = intoRows(cards, columns);
      expect(rows.flat().map(({ card }) => card)).toEqual(cards);
      for (const row of rows) {
        const spare = row.reduce((left, { span }) => left - widthOfSpan(span, columns, width, 16) - 16, width + 16);
        expect(spare).toBeGreaterThan(0);
        if (row !== rows.at(-1)) expect(spare).toBeLessThanOrEqual(row.length + 1);
      }
    }),
    { seed: 3 },
  );
});
