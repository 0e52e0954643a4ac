import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import type { Tracker } from '@/lib/catalog';
import { NO_VALUE, oneTapValue } from '@/lib/entries/rules';
import { compareValues } from '@/lib/numbers/precision';
import { localeFor } from '@/lib/text/locale';
import { createUnitTable } from '@/lib/units/table';

import { FakeClock } from '../../../test/fakes/clock';
import { translatorFor } from '../../../test/support/translator';
import { readColor } from './colors';
import { amountContextOf, inputFor, isFilled, readInput, startingDraft, touchedDraft } from './draft';
import { describeZone, withWallTime } from './moments';
import { stepped, tallied, tallyKeys } from './steps';
import { typeAhead } from './type-ahead';

const units = createUnitTable([]);
const contextFor = (tag) => ({ units, locale: localeFor(tag), t: translatorFor(localeFor(tag)) });
const context = contextFor('en-US');
const amount = (value, unitId = null) => ({ value, unitId });
const UNSET = { min: null, max: null, step: null, defaultValue: null, options: [] };
const tracker = (unitId, more = {}) =>
  ({ kind: 'number', aggregation: 'sum', unitId, ...UNSET, ...more }) as unknown as Tracker;

const weight = tracker('kg', { step: amount(0.1, 'kg'), aggregation: 'avg' });
const pain = tracker(null, { min: amount(0), max: amount(10) });
const water = tracker('ml', { step: amount(250, 'ml'), max: amount(1, 'l') });

describe('a draft', () => {
  test('starts at the default, which does not count as filled until it is touched', () => {
    const draft = startingDraft(tracker('USD', { defaultValue: amount(4.5, 'USD') }), context);
    expect(draft.input).toBe('4.50');
    expect([draft, undefined, touchedDraft(' '), touchedDraft('4.50')].map(isFilled)).toEqual([
      false,
      false,
      false,
      true,
    ]);
  });

  test('starts at the latest value for a measurement, and blank for a total or a meter', () => {
    expect(startingDraft(weight, context, 72.574779).input).toBe('72.57');
    expect(startingDraft(water, context, 500).input).toBe('');
    expect(startingDraft({ ...weight, meter: true }, context, 500).input).toBe('');
  });

  test('reads back whatever amount it is given, in each region', () => {
    const pairs = [
      [null, null],
      ['kg', 'kg'],
      ['kg', 'lb'],
      ['h', 'h'],
      ['min', 'h'],
      ['EUR', 'EUR'],
      ['cup_us', 'ml'],
    ];
    const regions = ['en-US', 'es-ES', 'es-MX', 'fr-FR'].map(contextFor);
    const values = fc.integer({ min: -5_000_000, max: 5_000_000 }).map((thousandths) => thousandths / 1000);
    fc.assert(
      fc.property(fc.constantFrom(...pairs), fc.constantFrom(...regions), values, ([own, unitId], region, value) => {
        const input = inputFor(tracker(own), { ...NO_VALUE, value, unitId }, region);
        const read = readInput(tracker(own), input, region).value;
        expect([compareValues(read.value, value), read.unitId]).toEqual([0, unitId]);
      }),
      { seed: 2, numRuns: 300 },
    );
  });
});

describe('stepping', () => {
  test.each([
    ['adds without float noise', weight, '0.2', 1, '0.3'],
    ['never rounds what was typed', weight, '72.43', 1, '72.53'],
    ['goes on from arithmetic', weight, '70+2', -3, '71.7'],
    ['starts a blank at zero', weight, '', 1, '0.1'],
    ['stops at zero without a minimum', weight, '0', -1, null],
    ['lets a temperature fall below zero', tracker('celsius'), '0', -1, '-1'],
    ['stops at the maximum', pain, '9.5', 1, '10'],
    ['leaves a typed value above the maximum alone', pain, '12', 1, null],
    ['takes a round step after a change of unit', { ...weight, unitId: 'lb' }, '160', 1, '160.2'],
    [
      'scales a temperature step without its offset',
      tracker('fahrenheit', { step: amount(1, 'celsius') }),
      '98',
      1,
      '100',
    ],
    ['writes hours as a clock does', tracker('h', { step: amount(5, 'min') }), '7:50', 1, '7:55'],
    ['reaches the whole hour', tracker('h', { step: amount(5, 'min') }), '7:55', 1, '8'],
  ])('%s', (_, stepping, input, steps, expected) => {
    expect(stepped(stepping, input, steps, amountContextOf(stepping, context))).toBe(expected);
  });
});

describe('a tally pad', () => {
  const keysOf = (tallying) => tallyKeys(tallying, amountContextOf(tallying, context)).map(({ value }) => value);
  const tap = (tallying, input) => tallied(tallying, input, amount(250, 'ml'), amountContextOf(tallying, context));

  test('has keys that suit its step', () => {
    expect(keysOf(pain)).toEqual([1, 2, 5, 10]);
    expect(keysOf(water)).toEqual([250, 500, 750, 1000]);
  });

  test('adds a measured amount up to the maximum', () => {
    expect(['', '330', '0.75 l', '800'].map((input) => tap(water, input))).toEqual(['250', '580', '1000', null]);
  });

  test('counts in the unit of its step', () => {
    const cups = tracker('cup_us');
    expect(['250 ml', '1'].map((input) => tap(cups, input))).toEqual(['500 ml', '1 + 250 ml']);
  });
});

test('one tap logs the default or Yes, and never a meter reading', () => {
  const usual = { defaultValue: amount(250, 'ml') };
  expect(oneTapValue(tracker('l', usual))).toMatchObject({ value: 250, unitId: 'ml' });
  expect(oneTapValue(tracker(null, { kind: 'yesno' }))).toMatchObject({ value: 1 });
  expect([water, tracker('l', { ...usual, meter: true })].map(oneTapValue)).toEqual([null, null]);
});

test.each([
  ['Green', '#16a34a'],
  ['light coral', '#f08080'],
  ['FF7F50', '#ff7f50'],
  ['rgb(1, 2, 3)', '#010203'],
  ['#ff7f5080', null],
  ['constructor', null],
])('the colour “%s” reads as %s', (typed, color) => expect(readColor(typed, context.t)).toBe(color));

test.each([
  ['10', '10 stars'],
  ['wine', 'Wine'],
  ['ss', 'Sueño'],
  ['no', 'Noise'],
  ['wn', 'Noise'],
])('typing “%s” among choices picks %s', (keys, label) => {
  const labels = ['1 star', '10 stars', 'Stress', 'Sueño', 'Wine', 'Noise'];
  const picked = [...keys].reduce((sofar, key) => typeAhead(labels, sofar, key) ?? sofar, { typed: '', index: -1 });
  expect(labels[picked.index]).toBe(label);
});

describe('an edited time', () => {
  const newYork = new FakeClock();
  const wall = Date.parse('2026-01-10T21:15Z');

  test('takes the offset in force on its new date', () => {
    const summer = { at: Date.parse('2026-07-01T09:00-04:00'), utcOffset: -240 };
    expect(withWallTime(summer, wall, newYork)).toEqual({ at: Date.parse('2026-01-10T21:15-05:00'), utcOffset: -300 });
  });

  test('stays in the zone where the entry was logged', () => {
    const delhi = { at: Date.parse('2026-07-01T09:00+05:30'), utcOffset: 330 };
    expect(withWallTime(delhi, wall, newYork)).toEqual({ at: Date.parse('2026-01-10T21:15+05:30'), utcOffset: 330 });
    expect(describeZone(delhi)).toBe('UTC+5:30');
  });
});
