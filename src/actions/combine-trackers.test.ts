import { expect, test } from 'vitest';

import { loadSeries } from '@/db/repos/series';
import { readVersions } from '@/db/repos/versions';
import { Locked } from '@/lib/purchases';
import { ALL_DAYS } from '@/lib/time/days';
import { mergeCaution, twinOf } from '@/lib/trackers/merging';

import { FakeClock } from '../../test/fakes/clock';
import { act, openStore } from '../../test/support/store';
import { duplicateTracker, mergeTrackers } from './combine-trackers';
import { logEntry } from './entries';
import { createTracker } from './trackers';
import { revert } from './undo';

const names = (store) => store.catalog.trackers.map(({ name }) => name);
const totalsOf = async (store, id) =>
  (await store.read((reader) => loadSeries(reader, store.catalog.trackerById.get(id), [ALL_DAYS])))[0].totals;

async function logged(store, draft, value) {
  const tracker = await act(store, createTracker, { kind: 'number', ...draft });
  await act(store, logEntry, { trackerId: tracker.id, value });
  return tracker;
}

test('a duplicate has the settings and options but no entries, and stands next to its source', async () => {
  const store = await openStore();
  const options = [{ label: 'Wine' }, { label: 'Stress' }];
  const source = await act(store, createTracker, { name: 'Trigger', kind: 'choice', group: 'Head', options });
  await act(store, logEntry, { trackerId: source.id, optionId: source.options[0].id });
  const bus = await act(store, createTracker, { name: 'Bus (42)', kind: 'number' });

  const copy = await act(store, duplicateTracker, source.id);
  await act(store, duplicateTracker, copy.id);
  await act(store, duplicateTracker, bus.id);

  expect(names(store)).toEqual(['Trigger', 'Trigger (2)', 'Trigger (3)', 'Bus (42)', 'Bus (42) (2)']);
  expect(copy).toMatchObject({ kind: 'choice', group: 'Head', options });
  expect((await totalsOf(store, copy.id)).entries).toBe(0);
});

test('a duplicate counts toward the free limit', async () => {
  const store = await openStore();
  const { id } = await act(store, createTracker, { name: 'Water', kind: 'number' });
  for (let copy = 2; copy <= 10; copy++) await act(store, duplicateTracker, id);
  await expect(act(store, duplicateTracker, id)).rejects.toBeInstanceOf(Locked);
  expect(store.catalog.trackers).toHaveLength(10);
});

test.each([
  ['Run', 5.5, ['Run', 'Water']],
  ['Jog', 5500, ['Water', 'Jog']],
])(
  'merging under %s keeps its name, unit and place, rewrites no entry, and can be undone',
  async (name, sum, order) => {
    const store = await openStore();
    const run = await logged(store, { name: 'Run', unitId: 'km' }, 5);
    await logged(store, { name: 'Water' }, 1);
    const jog = await logged(store, { name: 'Jog', unitId: 'm' }, 500);
    const [kept, other] = name === 'Run' ? [run, jog] : [jog, run];

    const { result, changes } = await store.write((tx) => mergeTrackers(tx, kept.id, other.id));
    expect(result).toMatchObject({ id: run.id, name, unitId: kept.unitId });
    expect(names(store)).toEqual(order);
    expect((await totalsOf(store, jog.id)).sum).toBeCloseTo(sum, 9);
    expect(changes.filter(({ type }) => type === 'entry')).toEqual([]);

    await act(store, revert, changes);
    expect(names(store)).toEqual(['Run', 'Water', 'Jog']);
    expect([(await totalsOf(store, run.id)).sum, (await totalsOf(store, jog.id)).sum]).toEqual([5, 500]);
  },
);

test('only trackers of one kind merge, and units that don’t convert are warned of', async () => {
  const store = await openStore();
  const run = await logged(store, { name: 'Run', unitId: 'km' }, 5);
  const meds = await logged(store, { name: 'Meds', kind: 'yesno' }, 1);
  const odometer = await logged(store, { name: 'Odometer', unitId: 'km', meter: true }, 1000);
  const weight = await logged(store, { name: 'Weight', unitId: 'kg' }, 70);

  await expect(act(store, mergeTrackers, run.id, meds.id)).rejects.toThrow('trackers.merge.problem.kinds');
  await expect(act(store, mergeTrackers, run.id, odometer.id)).rejects.toThrow('trackers.merge.problem.meter');
  await expect(act(store, mergeTrackers, run.id, run.id)).rejects.toThrow('trackers.merge.problem.same');
  expect(mergeCaution(store.catalog, run, weight).key).toBe('trackers.merge.caution.units');
  await act(store, mergeTrackers, run.id, weight.id);
  expect(await totalsOf(store, run.id)).toMatchObject({ sum: 5, entries: 2, unconverted: 1 });
});

test('twins merged opposite ways on two devices end as one tracker with every entry', async () => {
  const clock = new FakeClock();
  const [phone, laptop] = [await openStore({ clock }), await openStore({ clock })];
  const exchange = async () => {
    for (const [from, to] of [
      [phone, laptop],
      [laptop, phone],
    ]) {
      const waiting = await from.read(({ sql }) => sql.all<{ type; id }>('SELECT type, id FROM outbox'));
      for (const { type, id } of waiting) {
        const versions = await from.read(({ sql }) => readVersions(sql, type, [id]));
        await to.write((tx) => tx.merge(type, versions));
      }
    }
  };
  const first = await logged(phone, { name: 'Water', icon: 'water' }, 1);
  clock.advance(1000);
  const later = await logged(laptop, { name: 'water', icon: 'cafe' }, 2);
  await exchange();
  expect(names(phone)).toEqual(['Water', 'water (2)']);
  expect(phone.catalog.trackers.map((tracker) => twinOf(phone.catalog, tracker).id)).toEqual([later.id, first.id]);

  await act(phone, mergeTrackers, first.id, later.id);
  await act(laptop, logEntry, { trackerId: later.id, value: 4 });
  await act(laptop, mergeTrackers, later.id, first.id);
  await exchange();

  for (const store of [phone, laptop]) {
    expect(store.catalog.trackers).toMatchObject([{ id: first.id, name: 'water', icon: 'cafe' }]);
    expect((await totalsOf(store, first.id)).sum).toBe(7);
  }
});
