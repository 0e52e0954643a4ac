import { describe, expect, test } from 'vitest';

import { createTracker } from '@/actions/trackers';
import { NAMED_COLORS } from '@/constants/colors';
import { EMPTY_CATALOG } from '@/lib/catalog';
import { readTrackerLine } from '@/lib/phrases/tracker-line';
import { readingsOf } from '@/lib/phrases/tracker-readings';
import { sizedUnitNamed } from '@/lib/phrases/tracker/unit-words';
import { localeFor } from '@/lib/text/locale';
import { guessFrom } from '@/lib/topics/guess';
import { searchUnits } from '@/lib/units/search';

import { act, openStore } from '../../../../test/support/store';
import { translatorFor } from '../../../../test/support/translator';
import { describePart } from './describe';
import { checkForm, editOf } from './draft';
import { metricsOfType } from './metric-types';
import { describeOffer } from './offers';
import { newTrackerState } from './state';
import { suggestUnits } from './suggest';
import { activeParts, newValues, savedValues } from './values';

const contextFor = (tag = 'en-US', catalog = EMPTY_CATALOG) => ({ catalog, locale: localeFor(tag) });
const valuesFor = (text, byHand = {}, context = contextFor()) =>
  newValues(readingsOf(text, context)[0], byHand, context);

async function savedFrom(text) {
  const store = await openStore();
  const tracker = await act(store, createTracker, checkForm(valuesFor(text), contextFor()).draft);
  return { tracker, context: contextFor('en-US', store.catalog) };
}

test.each([
  ['Water cups', 'sum tally 1 water'],
  ['Water ml', 'sum tally 250 water'],
  ['Weight in kg', 'avg dial 0.1 scale'],
  ['Weight (lb)', 'avg dial 0.1 scale'],
  ['Dog weight kg', 'avg dial 0.1 paw'],
  ['Compost kg', 'sum stepper 0.1 leaf'],
  ['Coffee $', 'sum stepper 1 cafe'],
  ['Fuel price $', 'avg stepper 1 car'],
  ['Pain 0-10', 'avg dial 1 bandage'],
  ['Pain pills', 'sum tally 1 bandage'],
  ['Confidence 0-1', 'avg dial 0.1 flash'],
  ['Fiebre ºC', 'avg dial 0.1 thermometer'],
  ['Sleep hours', 'avg stepper 0.25 moon'],
  ['Reading minutes', 'sum timer 5 book'],
  ['Blood sugar mg/dL', 'avg dial 1 flask'],
  ['VO2 max', 'avg dial 1 analytics'],
  ['Odometer km', 'sum stepper 1 speedometer'],
  ['Flexiones', 'sum tally 1 barbell'],
])('"%s" suggests %s', (text, expected) => {
  const { aggregation, captureStyle, step, icon } = valuesFor(text);
  expect([aggregation, captureStyle, step, icon].join(' ')).toBe(expected);
});

test.each([
  ['Water', 'en-US', ['cup_us', 'floz_us', 'glass', 'ml']],
  ['Agua', 'es-ES', ['glass', 'ml', 'cup', 'l']],
  ['Weight', 'en-GB', ['kg', 'st', 'lb']],
  ['Gasolina', 'es-MX', ['MXN', 'l', 'time']],
  ['Fruta', 'es-ES', ['raciones', 'g']],
  ['Zorbing', 'de-DE', ['time', 'min', 'EUR', 'km', 'mi']],
])('a plain "%s" in %s offers %j', (name, tag, expected) => {
  expect(suggestUnits(name, contextFor(tag)).map(({ unitId, newUnit }) => newUnit?.plural ?? unitId)).toEqual(expected);
});

test('a choice made by hand beats the line and the suggestions, and loses its chip', () => {
  const byHand = { unit: { unitId: 'ml' }, captureStyle: 'dial', color: NAMED_COLORS.red } as const;
  expect(valuesFor('Water 8 cups a day', byHand)).toMatchObject({ ...byHand, name: 'Water', step: '250' });
  expect(activeParts(readTrackerLine('Water 8 cups a day', contextFor()), byHand)).toEqual(['goal']);
});

test.each([
  ['Water 2 L a day', 'ml', { goal: '2000' }],
  ['Fever 35-40 °C', 'fahrenheit', { min: '95', max: '104' }],
  ['Aspirin 100 mg', 'g', { defaultValue: '0.1' }],
  ['Protein 2 scoops of 30 g a day', 'g', { goal: '60' }],
  ['Protein 2 scoops of 30 g a day', 'time', { goal: '2' }],
  ['Read 20 pages a day', 'min', { goal: '20' }],
])('"%s" with %s chosen by hand holds %j', (text, unitId, amounts) => {
  expect(valuesFor(text, { unit: { unitId } })).toMatchObject(amounts);
});

describe('a way of tracking picked by hand', () => {
  const stateOf = (text, type, byHand = {}) => {
    const [picked] = type ? metricsOfType(type, guessFrom(text, contextFor()), contextFor()) : [];
    return newTrackerState({ text, picked, byHand, dismissed: [] }, contextFor());
  };
  const titlesOf = ({ offers, chosen }) =>
    offers.map(({ checked }, place) => {
      const { title } = describeOffer({ ...contextFor(), t: translatorFor(localeFor('en-US')) }, checked);
      return place === chosen ? `[${title}]` : title;
    });

  test.each([
    ['Ran 5 km', 'yesno', 'Ran 5 km'],
    ['Took meds?', 'count', 'Took meds?'],
    ['Took meds?', 'yesno', 'Took meds'],
    ['Boiler kWh', 'meter', 'Boiler'],
    ['Price per kg', 'calculated', 'Price per kg'],
  ])('names "%s", as a %s, "%s"', (text, type, name) => {
    expect(stateOf(text, type).values.name).toBe(name);
  });

  test('takes the last place where the name doesn’t suggest it', () => {
    expect(titlesOf(stateOf('Guitar', 'yesno'))).toEqual(['Time spent', '[Done or not]', 'A count']);
    expect(titlesOf(stateOf('Guitar', 'money'))).toEqual(['Time spent', 'Done or not', '[Money]']);
  });

  test('follows the unit, unless it is a level', () => {
    const counted = stateOf('Guitar', undefined, { unit: { unitId: 'session' } });
    expect(titlesOf(counted)).toEqual(['Time spent', 'Done or not', '[A count]']);
    expect(counted.values).toMatchObject({ captureStyle: 'tally', defaultValue: '1' });
    expect(stateOf('Cistern', 'level', { unit: { unitId: 'l' } }).values.aggregation).toBe('avg');
  });

  test('gets no one-tap value that its limits would refuse', () => {
    expect(stateOf('Beers', 'count', { min: '2' }).checked).toMatchObject({
      problems: {},
      draft: { defaultValue: null },
    });
  });
});

test.each([
  ['Knitting 20 rows a day', 'en-US', ['New unit: rows', 'Goal: 20 a day']],
  ['Protein in scoops of 30 g', 'en-US', ['New unit: scoops of 30 g']],
  ['Gym? twice a week', 'en-US', ['Yes/no', 'Goal: 2 times a week']],
  ['Odometer km', 'en-US', ['Unit: km', 'Meter reading']],
  ['Fiebre 35,5-42 ºC', 'es-ES', ['Unidad: °C', 'De 35,5 a 42']],
  ['Ánimo 7 estrellas', 'es-ES', ['Valoración · 7 estrellas']],
])('"%s" in %s shows the chips %j', (text, tag, chips) => {
  const format = { ...contextFor(tag), t: translatorFor(localeFor(tag)) };
  const checked = checkForm(valuesFor(text, {}, format), format);
  expect(activeParts(readTrackerLine(text, format), {}).map((part) => describePart(format, checked, part))).toEqual(
    chips,
  );
});

test('fields that the kind lacks are neither checked nor saved', () => {
  const { draft, problems } = checkForm(valuesFor('Gym', { kind: 'yesno', min: 'abc', meter: true }), contextFor());
  expect(problems).toEqual({});
  expect(draft).toMatchObject({ min: null, step: null, meter: false, captureStyle: 'toggle' });
});

describe('an edit', () => {
  test('holds only the fields that were changed', async () => {
    const { tracker, context } = await savedFrom('Water 8 cups a day');
    const values = savedValues(tracker, { unitId: tracker.unitId }, context);
    expect(editOf(tracker, values, context)).toEqual({});
    expect(editOf(tracker, { ...values, name: 'Tea', max: '1 L' }, context)).toEqual({
      name: 'Tea',
      max: { value: 1, unitId: 'l' },
    });
  });

  test('shows amounts converted to a new unit, and saves none of them rounded', async () => {
    const { tracker, context } = await savedFrom('Weight under 70 kg');
    const values = savedValues(tracker, { unitId: 'lb' }, context);
    expect(values.goal).toBe('154.3');
    expect(editOf(tracker, { ...values, goalPer: 'month' }, context)).toEqual({
      unitId: 'lb',
      goal: { value: 70, unitId: 'kg', direction: 'atMost', per: 'month' },
    });
  });

  test('shows a temperature step as a difference', async () => {
    const { tracker, context } = await savedFrom('Fever 35-40 °C');
    expect(savedValues(tracker, { unitId: 'fahrenheit' }, context)).toMatchObject({
      min: '95',
      max: '104',
      step: '0.2',
    });
  });
});

test('a saved custom unit is read in later lines', async () => {
  const { tracker, context } = await savedFrom('Protein in scoops of 30 g');
  for (const text of ['Oats scoops', 'Oats in scoops of 30 g', 'Oats 2 scoops a day'])
    expect(valuesFor(text, {}, context)).toMatchObject({ name: 'Oats', unit: { unitId: tracker.unitId } });
});

test.each([
  ['libras', 'en-US', 'lb'],
  ['kilometre', 'en-US', 'km'],
  ['pint', 'en-GB', 'pint_uk'],
  ['gall', 'en-GB', 'gal_uk'],
  ['gall', 'en-US', 'gal_us'],
  ['ºf', 'es-ES', 'fahrenheit'],
  ['mercur', 'es-ES', 'mmhg'],
])('searching "%s" in %s finds %s first', (text, tag, id) => {
  expect(searchUnits(text, EMPTY_CATALOG, localeFor(tag))[0].id).toBe(id);
});

test.each([
  ['cubes of 4 g', 'en-US', 'cubes', { value: 4, unitId: 'g' }],
  ['bottle (750 ml) ', 'en-US', 'bottles', { value: 750, unitId: 'ml' }],
  ['garrafa de 2,5 l', 'es-ES', 'garrafas', { value: 2.5, unitId: 'l' }],
])('"%s" in the Unit field in %s is a unit that converts', (text, tag, plural, size) => {
  expect(sizedUnitNamed(text, contextFor(tag)).newUnit).toMatchObject({ plural, size });
});

test('a recent unit comes first in a search', async () => {
  const { context } = await savedFrom('Solar kWh');
  expect(searchUnits('kil', context.catalog, context.locale)[0].id).toBe('kwh');
});
