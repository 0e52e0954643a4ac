import { expect, test } from 'vitest';

import { usualUnitId } from '@/lib/sources/measures';
import { regionalSpellings } from '@/lib/units/regional';

import { regionFor } from './locale';

test.each([
  ['en', 'US', 'lb °f USD'],
  ['en-CA', 'CA', 'lb °c CAD'],
  ['es', 'ES', 'kg °c EUR'],
  ['es-419', '419', 'kg °c USD'],
  ['de', 'DE', 'kg °c EUR'],
  ['ja', 'JP', 'kg °c JPY'],
  ['zh-Hant-HK', 'HK', 'kg °c HKD'],
])('a device set to %s is in %s and uses %s', (tag, code, units) => {
  const { region } = regionFor(tag);
  expect(region).toBe(code);
  expect(['weight', 'temperature', 'money'].map((measure) => regionalSpellings(measure, region)[0]).join(' ')).toBe(
    units,
  );
  expect(usualUnitId('weight', region)).toBe(units.split(' ')[0]);
});

test('the week starts on the day that the region starts it', () => {
  const tags = ['en-US', 'en-PK', 'en-KE', 'es-419', 'en-GB', 'es-ES', 'ar-EG'];
  expect(tags.map((tag) => regionFor(tag).firstWeekday)).toEqual([0, 0, 0, 0, 1, 1, 6]);
});
