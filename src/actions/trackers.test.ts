import { describe, expect, test } from 'vitest';

import { loadSeries } from '@/db/repos/series';
import { readRecords } from '@/db/repos/versions';
import { entryValue, optionOf } from '@/lib/catalog/values';
import { ALL_DAYS } from '@/lib/time/days';
import { inventedUnit, NEW_UNIT_ID } from '@/lib/units/custom';

import { act, openStore } from '../../test/support/store';
import { logEntry } from './entries';
import { createTracker, editTracker } from './trackers';
import { revert } from './undo';

const kg = (value) => ({ value, unitId: 'kg' });
const labelled = (...labels) => labels.map((label) => ({ label }));

test.each([
  [{ name: '  ' }, 'name', 'common.name.missing'],
  [{ name: 'x'.repeat(61) }, 'name', 'common.name.tooLong'],
  [{ name: ' CAFE\u0301 ' }, 'name', 'common.name.taken'],
  [{ min: kg(5), max: kg(5) }, 'max', 'editor.problem.maxNotAbove'],
  [{ min: kg(1), max: { value: 900, unitId: 'g' } }, 'max', 'editor.problem.maxNotAbove'],
  [{ min: { value: 1, unitId: 'km' } }, 'min', 'editor.problem.wrongUnit'],
  [{ step: kg(0) }, 'step', 'editor.problem.stepNotPositive'],
  [{ min: kg(2), defaultValue: kg(1) }, 'defaultValue', 'editor.problem.belowMin'],
  [{ max: kg(2), defaultValue: kg(3) }, 'defaultValue', 'editor.problem.aboveMax'],
  [inventedUnit('6 packs', 'en'), 'unit', 'units.problem.startsLikeNumber'],
  [{ kind: 'rating', max: { value: 11, unitId: null } }, 'max', 'editor.problem.stars'],
  [{ kind: 'choice', options: labelled('tea', ' ') }, 'options', 'editor.problem.optionCount'],
  [{ kind: 'choice', options: labelled('tea', 'Tea') }, 'option1', 'common.name.taken'],
])('%j is refused at its %s field', async (draft: object, field, key) => {
  const store = await openStore();
  await act(store, createTracker, { name: 'Café', kind: 'number' });
  const creating = act(store, createTracker, { name: 'Cafe', kind: 'number', unitId: 'kg', ...draft });
  await expect(creating).rejects.toMatchObject({ fields: { [field]: { key } } });
  expect([store.catalog.trackers.length, store.catalog.records.unit.size]).toEqual([1, 0]);
});

test('an invented unit is made once, and a group keeps its first spelling', async () => {
  const store = await openStore();
  const draft = { kind: 'number', ...inventedUnit('rows', 'en'), step: { value: 2, unitId: NEW_UNIT_ID } } as const;
  const first = await act(store, createTracker, { ...draft, name: 'Scarf', group: 'Crafts' });
  const second = await act(store, createTracker, { ...draft, name: 'Hat', group: ' crafts' });
  expect([...store.catalog.records.unit.keys()]).toEqual([first.unitId]);
  expect(second).toMatchObject({ unitId: first.unitId, step: { unitId: first.unitId }, group: 'Crafts' });
});

test('the kind can change until there is an entry, even a deleted one', async () => {
  const store = await openStore();
  const { id } = await act(store, createTracker, { name: 'Gym', kind: 'number' });
  expect(await act(store, editTracker, id, { kind: 'yesno' })).toMatchObject({ captureStyle: 'toggle' });
  const entry = await act(store, logEntry, { trackerId: id, value: 1 });
  await store.write((tx) => tx.remove('entry', [entry.id]));
  await expect(act(store, editTracker, id, { kind: 'note' })).rejects.toMatchObject({ key: 'editor.kindFixed' });
});

test('options are renamed, moved and removed with their history, and one added elsewhere stays', async () => {
  const store = await openStore();
  const { id, options } = await act(store, createTracker, {
    name: 'Trigger',
    kind: 'choice',
    options: labelled('stress', 'wine', 'light'),
  });
  const [stress, wine, light] = options.map((saved) => ({ saved, label: saved.label }));
  await store.write((tx) => tx.create('option', { trackerId: id, label: 'noise' }));
  await store.write((tx) => tx.update('option', stress.saved.id, { label: 'worry' }));

  const edited = await act(store, editTracker, id, {
    options: [{ label: 'heat' }, { ...wine, label: 'red wine' }, stress, { ...light, removed: true }],
  });
  expect(edited.options.filter(({ removed }) => !removed).map(({ label }) => label)).toEqual([
    'heat',
    'red wine',
    'worry',
    'noise',
  ]);
  expect([wine, light].map(({ saved }) => optionOf(edited, saved.id).label)).toEqual(['red wine', 'light']);
});

describe('changing the unit of a tracker that has 72 kg', () => {
  async function weight() {
    const store = await openStore();
    const goal = { ...kg(70), direction: 'atMost', per: 'week' } as const;
    const { id } = await act(store, createTracker, {
      name: 'Weight',
      kind: 'number',
      unitId: 'kg',
      min: kg(40),
      max: kg(150),
      step: kg(0.1),
      defaultValue: kg(72),
      goal,
    });
    const entry = await act(store, logEntry, { trackerId: id, value: 72 });
    const reads = (logged = entry) => entryValue(store.catalog, store.catalog.trackerById.get(id), logged);
    return { store, id, entry, reads };
  }

  test('needs an answer, and cannot convert to another measure', async () => {
    const { store, id } = await weight();
    const unanswered = { key: 'editor.problem.unitChangeUnanswered' };
    await expect(act(store, editTracker, id, { unitId: 'lb' })).rejects.toMatchObject(unanswered);
    await expect(act(store, editTracker, id, { unitId: 'km' }, 'convert')).rejects.toMatchObject(unanswered);
  });

  test('Convert reads it as 158.7 lb, within the same limits', async () => {
    const { store, id, reads } = await weight();
    expect(await act(store, editTracker, id, { unitId: 'lb' }, 'convert')).toMatchObject({
      max: kg(150),
      goal: kg(70),
    });
    expect(reads()).toBeCloseTo(158.73);
    await expect(act(store, logEntry, { trackerId: id, value: 80 })).rejects.toMatchObject({
      params: { min: '88.18 lb', max: '330.7 lb' },
    });
  });

  test('Keep the numbers relabels it with its settings and automations, rewrites no entry and can be undone', async () => {
    const { store, id, entry, reads } = await weight();
    const rule = await act(store, (tx) =>
      tx.create('automation', { trigger: 'schedule', action: 'log', targetTrackerId: id, amount: kg(72) }),
    );
    const { result, changes } = await store.write((tx) => editTracker(tx, id, { unitId: 'lb' }, 'keep'));
    const lb = (value) => ({ value, unitId: 'lb' });
    expect(result).toMatchObject({ min: lb(40), max: lb(150), step: lb(0.1), defaultValue: lb(72), goal: lb(70) });
    expect(store.catalog.records.automation.get(rule.id).amount).toEqual(lb(72));
    expect([reads(), store.catalog.relabels.length]).toEqual([72, 1]);
    expect(await store.read(({ sql }) => readRecords(sql, 'entry', [entry.id]))).toEqual([entry]);

    await act(store, revert, changes);
    expect([store.catalog.trackerById.get(id).unitId, reads()]).toEqual(['kg', 72]);
  });

  test('relabels in the same millisecond follow each other, and spare what is logged after them', async () => {
    const { store, id, reads } = await weight();
    await act(store, editTracker, id, { unitId: 'lb' }, 'keep');
    const reallyKilos = await act(store, logEntry, { trackerId: id, ...kg(50) });
    expect(reads(reallyKilos)).toBeCloseTo(110.23);
    await act(store, logEntry, { trackerId: id, value: 100 });
    const tracker = await act(store, editTracker, id, inventedUnit('bricks', 'en'), 'keep');
    const series = await store.read((reader) => loadSeries(reader, tracker, [ALL_DAYS]));
    expect(series).toMatchObject([{ totals: { sum: expect.closeTo(72 + 110.23 + 100), unconverted: 0 } }]);
  });
});
