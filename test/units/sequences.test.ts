import assert from 'node:assert/strict';
import { sum } from 'd3-array';
import fc from 'fast-check';
import { test } from 'vitest';

import { loadSeries } from '@/db/repos/series';
import { readRecords } from '@/db/repos/versions';
import { amountContextOf, startingDraft } from '@/lib/capture/draft';
import { stepSize, tallyKeys } from '@/lib/capture/steps';
import { amountIn, entryValue } from '@/lib/catalog/values';
import { valueForKind, valueProblem } from '@/lib/entries/rules';
import { calculationOf } from '@/lib/formulas/calculation';
import { goalOf, progressToward } from '@/lib/goals';
import { describeGoal } from '@/lib/goals/words';
import { plainNumber } from '@/lib/numbers/format';
import { ALL_DAYS } from '@/lib/time/days';

import { sqliteDriver } from '../support/sqlite-driver';
import { ACTIONS, figureOf, openWorld, pick } from './world';

// For a longer search: UNIT_RUNS=2000 UNIT_SEED=7 npx vitest run test/units
const [numRuns, seed] = [Number(process.env.UNIT_RUNS ?? 40), Number(process.env.UNIT_SEED ?? 1)];

function assertClose(actual, expected, what) {
  const isClose =
    expected === null ? actual === null : Math.abs((actual ?? NaN) - expected) <= 1e-6 * Math.abs(expected) + 1e-9;
  assert.ok(isClose, `${what} is ${actual}, and should be ${expected}`);
}

async function checkNumbers({ model, store }, tracker) {
  const { catalog } = store;
  const expected = model.trackers[tracker.id];
  const shown = (amount) => model.numberIn(expected.unitId, amount);
  assert.equal(tracker.unitId, expected.unitId);
  for (const field of ['min', 'max', 'defaultValue', 'goal'])
    assertClose(amountIn(catalog, tracker[field], tracker.unitId), shown(expected[field]), field);
  for (const { id, amount } of model.within(expected, model.rules))
    assertClose(
      amountIn(catalog, catalog.records.automation.get(id).amount, tracker.unitId),
      shown(amount),
      'An automation',
    );

  const entries = model.within(expected, model.entries);
  const [stored, [{ totals }]] = await store.read(async (reader) => [
    await readRecords(
      reader.sql,
      'entry',
      entries.map(({ id }) => id),
    ),
    await loadSeries(reader, tracker, [ALL_DAYS]),
  ]);
  for (const entry of stored)
    assertClose(entryValue(catalog, tracker, entry), shown(model.entries[entry.id].amount), 'An entry');
  const counted = entries.map(({ amount }) => shown(amount)).filter((value) => value !== null);
  assert.deepEqual([totals.entries, totals.count], [entries.length, counted.length]);
  assertClose(totals.sum, sum(counted), 'The total');
}

function checkControls({ model, context }, tracker) {
  const format = context();
  const amounts = amountContextOf(tracker, format);
  const problemWith = (value) => valueProblem(format.catalog, tracker, valueForKind(tracker, { value }), format.locale);
  const { min, max } = problemWith(-1e12).params;
  assert.deepEqual([min, max].map(figureOf).map(problemWith), [undefined, undefined]);
  assert.ok(progressToward(goalOf(format.catalog, tracker), figureOf(describeGoal(format, tracker))).met);
  assert.ok(
    progressToward(goalOf(format.catalog, tracker), amountIn(format.catalog, tracker.goal, tracker.unitId)).met,
  );

  const shortNumber = /^-?\d+(\.0*\d{1,4})?$/;
  assert.match(startingDraft(tracker, format).input, shortNumber);
  assert.deepEqual([...new Set(tallyKeys(tracker, amounts).map(({ unitId }) => unitId))], [tracker.unitId]);
  const { step } = model.trackers[tracker.id];
  const exact = model.numberIn(tracker.unitId, step) - model.numberIn(tracker.unitId, { ...step, value: 0 });
  assert.match(plainNumber(stepSize(tracker, amounts)), shortNumber);
  assert.ok(Math.abs(Math.log2(stepSize(tracker, amounts) / exact)) <= 0.51, 'The step is far from what it was');
}

function checkFormulaAndUnits({ model, store, named }) {
  const { catalog } = store;
  assertClose(
    calculationOf(catalog, named('Formula')).run(() => 12),
    model.formulaResult(12),
    'The formula',
  );
  for (const [id, { name }] of Object.entries<any>(model.units)) {
    assert.equal(catalog.units.get(id).names.en.plural, name);
    assertClose(amountIn(catalog, { value: 1, unitId: id }, 'g'), model.measure(id)[1], `One of ${name}`);
  }
}

const COMMONEST = ['convert', 'convert', 'keep', 'keep', 'log', 'resizeFromNow'];
const step = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS), ...COMMONEST), fc.nat(2), fc.nat(359), fc.boolean());

async function play(driver, start, steps) {
  const world = Object.assign(await openWorld(driver, start), { turn: 0 });
  const measured = () => world.store.catalog.trackers.filter(({ formula }) => formula === null);
  for (const tracker of measured()) await ACTIONS.log(world, tracker, 0);
  for (const [name, which, roll, timePasses] of steps) {
    // A backup tells versions apart by their times. Anything else may happen within one millisecond.
    if (timePasses || /^(backUp|restore|undo)/.test(name)) world.clock.advance(1000);
    world.turn++;
    await ACTIONS[name](world, pick(measured(), which), roll);
    for (const tracker of measured()) {
      await checkNumbers(world, tracker);
      checkControls(world, tracker);
    }
    checkFormulaAndUnits(world);
  }
}

test('every number is what the user means, after any sequence of unit changes', { timeout: 0 }, () =>
  fc.assert(
    fc.asyncProperty(fc.nat(4), fc.array(step, { maxLength: 24, size: 'max' }), (start, steps) => {
      const driver = sqliteDriver(':memory:');
      return play(driver, start, steps).finally(() => driver.close());
    }),
    { numRuns, seed },
  ),
);
