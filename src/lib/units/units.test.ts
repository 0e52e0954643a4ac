import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { converted } from '@/lib/catalog/values';
import { withoutNoise } from '@/lib/numbers/precision';
import { localeFor } from '@/lib/text/locale';

import { formatAmount, shortDuration } from './format';
import { PRESET_UNITS } from './presets';
import { readAmount } from './read-amount';
import { findUnit } from './spellings';
import { createUnitTable } from './table';

const custom = (id, more) => ({
  id,
  singular: id,
  plural: `${id}s`,
  symbol: null,
  symbolBefore: false,
  size: null,
  replacedBy: null,
  deletedAt: null,
  ...more,
});
const units = createUnitTable([
  custom('row'),
  custom('scoop', { size: { value: 30, unitId: 'g' } }),
  custom('tub', { size: { value: 20, unitId: 'scoop' } }),
  custom('gem', { symbol: '◆', symbolBefore: true }),
]);
const read = (text, unitId, tag = 'en-US') =>
  readAmount(text, { units, unit: units.get(unitId), locale: localeFor(tag) });
const SEEDED = { seed: 7, numRuns: 2000 };
const LOCALES = ['en-US', 'en-GB', 'es-ES', 'es-MX', 'es-AR', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'].map(localeFor);

test('there are over 100 presets, each with an id of its own', () => {
  expect(PRESET_UNITS.length).toBeGreaterThan(100);
  expect(new Set(PRESET_UNITS.map((unit) => unit.id)).size).toBe(PRESET_UNITS.length);
});

test.each([
  [1, 'cup_us', 'en-US', '1 cup'],
  [2, 'cup_us', 'es-MX', '2 tazas'],
  [4.5, 'USD', 'en-US', '$4.50'],
  [-4.5, 'USD', 'en-US', '−$4.50'],
  [4.5, 'EUR', 'es-ES', '4,50 €'],
  [1.459, 'EUR', 'es-ES', '1,459 €'],
  [1.5, 'l', 'es-MX', '1.5 L'],
  [7.25, 'h', 'en-US', '7 h 15 min'],
  [1606, 'min', 'en-US', '26 h 46 min'],
  [20.5, 'min', 'en-US', '20 min 30 s'],
  [7.99999, 'h', 'en-US', '8 h'],
  [0.1 + 0.2, null, 'en-US', '0.3'],
  [72 / 0.45359237, 'lb', 'en-US', '158.7 lb'],
  [10432, 'step', 'en-US', '10,432 steps'],
  [0.00004217, 'g', 'en-US', '0.000042 g'],
  [45, 'percent', 'en-US', '45%'],
  [42, 'row', 'en-US', '42 rows'],
  [3, 'gem', 'en-US', '◆3'],
])('%d %s in %s reads "%s"', (value, unitId, tag, text) => {
  expect(formatAmount(value, units.get(unitId), localeFor(tag))).toBe(text);
});

test.each([
  ['4.50*2', 'USD', 9],
  ['$4.50 + $1', 'USD', 5.5],
  ['-$3', 'USD', -3],
  ['4,50 €', 'EUR', 4.5],
  ['1 1/2', 'cup_us', 1.5],
  ['1½ cups', 'cup_us', 1.5],
  ['1-1/2', 'cup_us', 1.5],
  ['10-2', null, 8],
  ['7 - 8', null, -1],
  ['2 and a half', 'cup_us', 2.5],
  ['half a gallon', 'cup_us', 8],
  ['an hour and a half', 'min', 90],
  ['4’30”', 'min', 4.5],
  ['8/4/2', null, 1],
  ['(2+3) x 4', null, 20],
  ['2x250ml', 'l', 0.5],
  ['500 ml', 'cup_us', 2.11337641887],
  ['8 oz', 'cup_us', 1],
  ['1 l + 250 ml', 'ml', 1250],
  ['5 ft 11 in', 'cm', 180.34],
  ['5’11”', 'in', 71],
  ['11 st 4', 'lb', 158],
  ['7:15', 'h', 7.25],
  ['7h15', 'h', 7.25],
  ['1h 30m', 'min', 90],
  ['20:30', 'min', 20.5],
  ['1:30:00', 'min', 90],
  ['98.6 F', 'celsius', 37],
  ['32°F', 'celsius', 0],
  ['-40 ºC', 'fahrenheit', -40],
  ['72,5', 'kg', 72.5],
  ['1.234,5', null, 1234.5],
  ['1 234', null, 1234],
  ['0,125', null, 0.125],
  ['.5', null, 0.5],
  ['5k', 'km', 5],
  ['10k', 'step', 10_000],
  ['1.2k steps', 'step', 1200],
  ['1m80', 'cm', 180],
  ['1 hour and 30 minutes', 'min', 90],
  ['2 horas y 15', 'h', 2.25],
  ['1 tub', 'kg', 0.6],
  ['12 rows', 'row', 12],
])('"%s" into %s is %d', (text, unitId, value) => {
  expect(withoutNoise(read(text, unitId).value)).toBe(value);
});

test.each([
  ["72'5", 'kg', 72.5],
  ["1'75", 'm', 1.75],
  ["5'11", 'cm', 180.34],
  ["45'", 'h', 0.75],
  ['12€50', 'EUR', 12.5],
  ['dos', null, 2],
  ['10 mil', 'step', 10_000],
  ['cuarto de kilo', 'g', 250],
  ['litro y medio', 'ml', 1500],
  ['hora y cuarto', 'min', 75],
])('in Spain "%s" into %s is %d', (text, unitId, value) => {
  expect(withoutNoise(read(text, unitId, 'es-ES').value)).toBe(value);
});

test('an amount keeps the unit it was typed in', () => {
  expect(read('500 ml', 'cup_us').amount).toEqual({ value: 500, unitId: 'ml' });
});

test.each([
  ['en-US', 1.459],
  ['es-MX', 1.459],
  ['es-ES', 1459],
  ['fr-FR', 1.459],
])('in %s "1.459" is %d, and the field says so', (tag, value) => {
  expect(read('1.459', null, tag)).toMatchObject({ value, interpreted: true });
});

test.each([
  ['en-US', true],
  ['fr-FR', false],
])('in %s "5 400" is 5400, and the field says so: %s', (tag, interpreted) => {
  expect(read('5 400', null, tag)).toMatchObject({ value: 5400, interpreted });
});

test.each([
  ['5 miles', 'kg', 'amounts.wontConvert'],
  ['5 €', 'USD', 'amounts.wontConvert'],
  ['5 kg', null, 'amounts.takesNoUnit'],
  ['5 blorps', 'kg', 'amounts.unknownUnit'],
  ['abc', 'kg', 'amounts.notANumber'],
  ['1.2.3', null, 'amounts.notANumber'],
  ['1e999', 'kg', 'entries.problem.tooLarge'],
  ['120/80', 'mmhg', 'amounts.twoReadings'],
  ['7-8', 'h', 'amounts.range'],
  ['2-3 cups', 'cup_us', 'amounts.range'],
  ['250 mil', 'ml', 'amounts.unknownUnit'],
  ['3/0', null, 'amounts.dividedByZero'],
  ['2 +', null, 'amounts.unfinished'],
  ['2 3', null, 'amounts.unfinished'],
  ['2 kg * 3 kg', 'kg', 'amounts.unitsMultiplied'],
])('"%s" into %s is refused as %s', (text, unitId, key) => {
  expect(read(text, unitId)).toMatchObject({ status: 'refused', problem: { key } });
});

test.each([
  ['gallons', 'US', 'gal_us'],
  ['gallons', 'GB', 'gal_uk'],
  ['cups', 'US', 'cup_us'],
  ['tazas', 'ES', 'cup'],
  ['$', 'MX', 'MXN'],
  ['$', 'ES', 'USD'],
  ['dollars', 'CA', 'CAD'],
  ['pounds', 'GB', 'lb'],
  ['oz', 'US', 'oz'],
  ['m', 'US', 'm'],
  ['ºC', 'ES', 'celsius'],
  ['KILÓMETROS', 'ES', 'km'],
])('"%s" in %s means %s', (text, region, id) => {
  expect(findUnit(text, { units, region })?.id).toBe(id);
});

test('custom units sized in each other by sync still resolve', () => {
  const looped = createUnitTable([
    custom('a', { size: { value: 2, unitId: 'b' } }),
    custom('b', { size: { value: 3, unitId: 'a' } }),
  ]);
  expect(looped.conversion('a', 'b')).toEqual({ scale: 2, offset: 0 });
});

describe('for any input', () => {
  const anyUnit = fc.constantFrom(...units.offered);
  const anyValue = fc.integer({ min: -99_999_999, max: 99_999_999 }).map((thousandths) => thousandths / 1000);

  test('a conversion there and back gives the same value', () => {
    const pairs = anyUnit.chain((from) =>
      fc.tuple(fc.constant(from), fc.constantFrom(...units.offered.filter((to) => to.dimension === from.dimension))),
    );
    fc.assert(
      fc.property(pairs, anyValue, ([from, to], value) => {
        const there = converted(value, units.conversion(from.id, to.id));
        expect(converted(there, units.conversion(to.id, from.id))).toBeCloseTo(value, 5);
      }),
      SEEDED,
    );
  });

  test('what is written in a region reads back the same there', () => {
    fc.assert(
      fc.property(anyUnit, anyValue, fc.constantFrom(...LOCALES), (unit, value, locale) => {
        const reading = readAmount(formatAmount(value, unit, locale), { units, unit, locale });
        const halfAMinute = unit.dimension === 'time' ? 30.001 / unit.scale : 1e-9;
        expect(Math.abs(reading.value - value)).toBeLessThanOrEqual(halfAMinute);
      }),
      SEEDED,
    );
  });

  test('reading gives a finite number or a reason', () => {
    const nearlyAmounts = fc
      .array(fc.constantFrom(...'0123456789.,:/*+-() $\'"½e', 'kg', 'h', 'min', 'ft'), { maxLength: 12 })
      .map((parts) => parts.join(''));
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), nearlyAmounts), anyUnit, (text, unit) => {
        const reading = readAmount(text, { units, unit, locale: LOCALES[0] });
        expect(reading.status !== 'read' || Number.isFinite(reading.value)).toBe(true);
      }),
      SEEDED,
    );
  });
});

test.each([
  [45, '45 s'],
  [90, '1:30'],
  [1500, '25 min'],
  [3340, '56 min'],
  [3590, '1 h'],
  [25500, '7 h 05'],
  [45900, '12h45'],
])('%d seconds are "%s" in a narrow cell', (seconds, text) => {
  expect(shortDuration(seconds, createUnitTable([]).get('s')!, localeFor('en-US'))).toBe(text);
});
