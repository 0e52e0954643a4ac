import assert from 'node:assert/strict';
import { sum } from 'd3-array';
import fc from 'fast-check';
import { test } from 'vitest';

import { fire } from '@/actions/automations/fire';
import { mergeTrackers } from '@/actions/combine-trackers';
import { editEntry, logEntry } from '@/actions/entries';
import { editTracker } from '@/actions/trackers';
import { revert } from '@/actions/undo';
import { createUnit, editUnit } from '@/actions/units';
import { loadSeries } from '@/db/repos/series';
import { readRecords } from '@/db/repos/versions';
import { amountContextOf, readInput, startingDraft } from '@/lib/capture/draft';
import { entryFieldsOf } from '@/lib/capture/entry-fields';
import { stepped, stepSize, tallyKeys } from '@/lib/capture/steps';
import { amountIn, entryValue } from '@/lib/catalog/values';
import { oneTapValue, valueForKind, valueProblem } from '@/lib/entries/rules';
import { calculationOf } from '@/lib/formulas/calculation';
import { goalOf, meetsGoal } from '@/lib/goals';
import { plainNumber } from '@/lib/numbers/format';
import { ALL_DAYS } from '@/lib/time/days';
import { describeGoal } from '@/lib/trackers/describe';
import { inventedUnit } from '@/lib/units/custom';

import { withBackups } from '../support/backups';
import { openNotebook } from '../support/formulas';
import { act } from '../support/store';
import { Model } from './model';

// For a longer search: UNIT_RUNS=2000 UNIT_SEED=7 npx vitest run test/units
const [numRuns, seed] = [Number(process.env.UNIT_RUNS ?? 40), Number(process.env.UNIT_SEED ?? 1)];

/** Ounces are left out, so that they are only ever typed with an entry. */
const LABELS = ['kg', 'lb', 'g', 'km', 'mi', 'celsius', 'fahrenheit', null];

const pick = (items, roll) => items[roll % items.length];
const figureOf = (words) => Number(/−?[\d,.]*\d/.exec(words)[0].replaceAll(',', '').replace('−', '-'));

function assertClose(actual, expected, what) {
  const isClose =
    expected === null ? actual === null : Math.abs((actual ?? NaN) - expected) <= 1e-6 * Math.abs(expected) + 1e-9;
  assert.ok(isClose, `${what} is ${actual}, and should be ${expected}`);
}

/** Two trackers with every setting and an automation each, a formula over the first, and tubs of scoops of grams. */
async function openWorld(startRoll) {
  const book = await openNotebook();
  const { store } = book;
  const model = new Model();
  const addUnit = async (name, size) => {
    const id = await act(store, createUnit, inventedUnit(name, 'en', size).newUnit);
    model.units[id] = { name, size };
    return id;
  };
  const scoops = await addUnit('scoops', { value: 30, unitId: 'g' });
  const tubs = await addUnit('tubs', { value: 10, unitId: scoops });
  const starts = pick(
    [
      [scoops, tubs],
      [scoops, 'g'],
      ['kg', scoops],
      ['mi', 'km'],
      ['celsius', 'lb'],
    ],
    startRoll,
  );
  for (const [index, unitId] of starts.entries()) {
    const of = (value) => ({ value, unitId });
    const settings = { unitId, min: of(1), max: of(150), step: of(0.5), defaultValue: of(3), goal: of(20) };
    const goal = { ...settings.goal, direction: index ? 'atMost' : 'atLeast', per: 'week' };
    const { id } = await book.add(index ? 'Second' : 'First', { ...settings, goal });
    model.trackers[id] = { id, ...settings };
    const rule = await act(store, (tx) =>
      tx.create('automation', { trigger: 'schedule', action: 'log', targetTrackerId: id, amount: of(7) }),
    );
    model.rules[rule.id] = { id: rule.id, trackerId: id, amount: of(7) };
  }
  await book.calculate('Formula', '[First] + latest([First])');
  model.formula = { trackerId: book.named('First').id, unitId: starts[0], scale: 2, offset: 0 };

  const { t, locale } = book.format();
  const undoable = [];
  return {
    ...book,
    model,
    undoable,
    device: withBackups({ store }),
    context: () => ({ t, locale, catalog: store.catalog, units: store.catalog.units }),
    customUnits: () => Object.keys(model.units).filter((id) => !model.units[id].next),
    async write(action, ...args) {
      const { result, changes } = await store.write((tx) => action(tx, ...args));
      undoable.push({ changes, before: structuredClone(model) });
      return result;
    },
    noteEntry({ id, trackerId }, amount, typed = false) {
      model.entries[id] = { id, trackerId, amount, typed, logged: { amount, typed } };
    },
  };
}

function changeUnit(change) {
  return async ({ model, write, context, customUnits }, tracker, roll) => {
    const fits = (id) => change === 'keep' || model.numberIn(id, { value: 1, unitId: tracker.unitId }) !== null;
    const unitId = pick(
      [...LABELS, ...customUnits()].filter((id) => id !== tracker.unitId && fits(id)),
      roll,
    );
    if (unitId === undefined) return;
    const step = stepSize(tracker, amountContextOf(tracker, context()));
    await write(editTracker, tracker.id, { unitId }, change);
    model[change](model.trackers[tracker.id], unitId, step);
  };
}

function resize(when) {
  return async ({ model, write, store, customUnits, turn }, _, roll) => {
    const unitId = pick(customUnits(), roll);
    // No size comes twice, since two units of one name and size are one unit.
    const size = { ...model.units[unitId].size, value: 11 + turn * 0.7 };
    await write(editUnit, unitId, { size }, when);
    if (when === 'always') model.correct(unitId, { size });
    else model.resizeFromNow(unitId, size, (id) => store.catalog.records.unit.get(id).replacedBy);
  };
}

function restore(mode) {
  return async ({ model, device, backup, undoable }) => {
    if (!backup) return;
    await device.restore(backup.bytes, mode);
    model.goBack(backup.model, { keepsNewer: mode === 'keep' });
    undoable.length = 0;
  };
}

const ACTIONS = {
  convert: changeUnit('convert'),
  keep: changeUnit('keep'),
  resizeFromNow: resize('fromNow'),
  resizeWithHistory: resize('always'),
  restoreKeepingNewer: restore('keep'),
  restoreReplacing: restore('replace'),
  async log({ write, context, noteEntry }, tracker, roll) {
    const { input } = startingDraft(tracker, context());
    const typed =
      stepped(tracker, input, pick([1, -1, 3, 1e6, -1e6], roll), amountContextOf(tracker, context())) ?? input;
    const entry = await write(logEntry, { trackerId: tracker.id, ...readInput(tracker, typed, context()).value });
    noteEntry(entry, { value: Number(typed), unitId: tracker.unitId });
  },
  async tap({ model, write, noteEntry }, tracker) {
    noteEntry(
      await write(logEntry, { trackerId: tracker.id, ...oneTapValue(tracker) }),
      model.trackers[tracker.id].defaultValue,
    );
  },
  async typeOunces({ model, write, noteEntry }, tracker) {
    const amount = { value: model.numberIn('oz', model.trackers[tracker.id].goal), unitId: 'oz' };
    if (amount.value !== null) noteEntry(await write(logEntry, { trackerId: tracker.id, ...amount }), amount, true);
  },
  async automate({ model, write, store, noteEntry, turn }, target, roll) {
    const { id, amount } = pick(model.within(model.trackers[target.id], model.rules), roll);
    const cause = { key: String(turn), moment: { at: store.clock.now(), utcOffset: 0 } };
    const [entry] = await write(fire, { rule: store.catalog.records.automation.get(id), target }, [cause]);
    // A merge can leave an automation's value outside the survivor's range or measure.
    if (entry || target.memberIds.length === 1) noteEntry(entry, amount);
  },
  async correctEntry({ model, write, store, context, noteEntry }, tracker, roll) {
    const chosen = pick(model.within(model.trackers[tracker.id], model.entries), roll);
    if (!chosen || model.numberIn(tracker.unitId, chosen.amount) === null) return;
    const [entry] = await store.read(({ sql }) => readRecords(sql, 'entry', [chosen.id]));
    const { unitId } = entryFieldsOf(store.catalog, tracker, entry, context().locale).typed;
    const value = figureOf(describeGoal(context(), tracker));
    if (value === chosen.amount.value) return;
    await write(editEntry, entry.id, readInput({ ...tracker, unitId }, value.toFixed(20), context()).value);
    noteEntry(entry, { value, unitId: tracker.unitId });
  },
  async rename({ model, write, customUnits, turn }, _, roll) {
    const [unitId, name] = [pick(customUnits(), roll), `measures ${turn}`];
    await write(editUnit, unitId, { singular: name, plural: name });
    model.correct(unitId, { name });
  },
  async merge({ model, write }, tracker) {
    const other = Object.values<any>(model.trackers).find(({ id }) => id && id !== tracker.id);
    if (!other) return;
    await write(mergeTrackers, tracker.id, other.id);
    model.merge(model.trackers[tracker.id], other);
  },
  async undo({ model, store, undoable }) {
    const last = undoable.pop();
    if (!last) return;
    await act(store, revert, last.changes);
    model.goBack(last.before);
  },
  async backUp(world) {
    world.backup = { bytes: await world.device.backUp(), model: structuredClone(world.model) };
  },
};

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
  assert.ok(meetsGoal(goalOf(format.catalog, tracker), figureOf(describeGoal(format, tracker))));
  assert.ok(meetsGoal(goalOf(format.catalog, tracker), amountIn(format.catalog, tracker.goal, tracker.unitId)));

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

test('every number is what the user means, after any sequence of unit changes', { timeout: 0 }, () =>
  fc.assert(
    fc.asyncProperty(fc.nat(4), fc.array(step, { maxLength: 24, size: 'max' }), async (start, steps) => {
      const world = Object.assign(await openWorld(start), { turn: 0 });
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
    }),
    { numRuns, seed },
  ),
);
