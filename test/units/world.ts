import { fire } from '@/actions/automations/fire';
import { mergeTrackers } from '@/actions/combine-trackers';
import { editEntry, logEntry } from '@/actions/entries';
import { editTracker } from '@/actions/trackers';
import { revert } from '@/actions/undo';
import { createUnit, editUnit } from '@/actions/units';
import { readRecords } from '@/db/repos/versions';
import { amountContextOf, readInput, startingDraft } from '@/lib/capture/draft';
import { entryFieldsOf } from '@/lib/capture/entry-fields';
import { stepped, stepSize } from '@/lib/capture/steps';
import { oneTapValue } from '@/lib/entries/rules';
import { describeGoal } from '@/lib/goals/words';
import { inventedUnit } from '@/lib/units/custom';

import { withBackups } from '../support/backups';
import { openNotebook } from '../support/formulas';
import { act } from '../support/store';
import { Model } from './model';

/** Ounces are left out, so that they are only ever typed with an entry. */
const LABELS = ['kg', 'lb', 'g', 'km', 'mi', 'celsius', 'fahrenheit', null];

export const pick = (items, roll) => items[roll % items.length];
export const figureOf = (words) => Number(/−?[\d,.]*\d/.exec(words)[0].replaceAll(',', '').replace('−', '-'));

/** Two trackers with every setting and an automation each, a formula over the first, and tubs of scoops of grams. */
export async function openWorld(driver, startRoll) {
  const book = await openNotebook({ driver });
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
    model.trackers[id] = { id, ...settings, hadUnits: [] };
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
    noteEntry({ id, trackerId }, amount) {
      model.entries[id] = { id, trackerId, amount, logged: amount };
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

export const ACTIONS = {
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
    if (amount.value !== null) noteEntry(await write(logEntry, { trackerId: tracker.id, ...amount }), amount);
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
