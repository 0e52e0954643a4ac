import { expect, test } from 'vitest';

import { localeFor } from '@/lib/locale';

import { amount } from './amount';
import { tracker } from './tracker';

test('tracker gives the fields that a line would save', () => {
  expect(tracker.run('Fruta en raciones', { locale: localeFor('es-ES') })).toEqual({
    name: 'Fruta',
    kind: 'number',
    unit: { singular: 'ración', plural: 'raciones', symbol: null, custom: true },
    aggregation: 'sum',
    min: null,
    max: null,
    options: [],
  });
});

test.each([
  ['98.6 F', '°C', { value: 37 }],
  ['0.1+0.2', '', { value: 0.3 }],
  ['12 rows', 'rows', { value: 12 }],
  ['5 miles', 'kg', { error: 'Can’t convert miles to kilograms.' }],
  ['', 'kg', { error: 'Enter a value.' }],
])('amount reads "%s" into "%s" as %j', (text, unit, expected) => {
  expect(amount.run(text, { unit, locale: localeFor('en-US') })).toEqual(expected);
});
