import { expect, test } from 'vitest';

import { restoreCheckin } from '@/actions/checkins';
import { deleteTracker, restoreTracker } from '@/actions/deleted';
import { editEntry, logEntry } from '@/actions/entries';
import { createTracker, editTracker } from '@/actions/trackers';
import { loadEntryCounts } from '@/db/repos/entry-counts';
import { countOutbox } from '@/db/repos/outbox';
import { Cancelled } from '@/transfer/progress';

import { FakeClock } from '../../../test/fakes/clock';
import { entryLines, importInto, importJob, planFor, pastCheckinLines } from '../../../test/support/importing';
import { sqliteDriver } from '../../../test/support/sqlite-driver';
import { act, openStore } from '../../../test/support/store';
import { runImport } from './run';
import { redoImport, undoImport } from './undo';

const SMALL = 'tracker,timestamp,value\nWater,2025-01-20 08:00,2\nWater,2025-01-20 08:00,2\nWater,2025-01-21 08:00,3';
const LARGE = [
  'date,Knitting (rows),Yarn',
  ...Array.from(
    { length: 2500 },
    (_, hour) => `${new Date(hour * 3_600_000).toISOString()},${hour},${hour % 2 ? 'wool' : 'silk'}`,
  ),
].join('\n');

const rowsIn = (store, ...tables) =>
  store.read(({ sql }) => Promise.all(tables.map(async (table) => (await sql.all(`SELECT * FROM ${table}`)).length)));
const everyRow = (store) =>
  rowsIn(store, 'entries', 'trackers', 'options', 'units', 'day_totals', 'outbox', 'sessions', 'checkins');
const localKeys = (store) => store.read(({ sql }) => sql.all('SELECT key FROM local_state'));
const waitingToSync = (store) => store.read(({ sql }) => countOutbox(sql));

test('importing again adds nothing, after corrections, a rename and a journey', async () => {
  const clock = new FakeClock();
  const store = await openStore({ clock });
  expect((await importInto(store, SMALL, { targets: new Map([['water', { unit: { unitId: null } }]]) })).added).toBe(3);
  const [first, second] = await store.read(({ sql }) => sql.all('SELECT id FROM entries ORDER BY id'));
  await act(store, editEntry, first.id, { value: 9 });
  await store.write((tx) => tx.remove('entry', [second.id]));
  await act(store, editTracker, store.catalog.trackers[0].id, { name: 'Agua' });
  clock.zone = 'Asia/Tokyo';
  expect((await importInto(store, SMALL.replaceAll(',', ';').replace('Water', 'WATER'))).added).toBe(0);

  await importInto(store, `${SMALL}\nWater,2025-01-22 08:00,4`);
  expect(await entryLines(store)).toEqual([
    'Agua | 2025-01-20 08:00 | 9',
    'Agua | 2025-01-21 08:00 | 3',
    'Agua | 2025-01-22 08:00 | 4',
  ]);
});

test('a file whose tracker was deleted imports again', async () => {
  const store = await openStore();
  await importInto(store, SMALL);
  await act(store, deleteTracker, store.catalog.trackers[0].id);
  expect((await importInto(store, SMALL)).added).toBe(3);
});

test('an entry logged by hand answers for one identical row', async () => {
  const store = await openStore();
  const { id } = await act(store, createTracker, { name: 'Water', kind: 'number' });
  const moment = { at: Date.parse('2025-01-20T08:00:00.640-05:00'), utcOffset: -300 };
  await act(store, logEntry, { trackerId: id, value: 2, moment });
  expect((await importInto(store, SMALL)).added).toBe(2);
});

test('rows join the tracker of their name in their own unit, within its range, and trigger nothing', async () => {
  const store = await openStore();
  await act(store, createTracker, { name: 'Weight', kind: 'number', unitId: 'kg', max: { value: 150, unitId: 'kg' } });
  await act(store, createTracker, { name: 'Water', kind: 'number', unitId: 'cup' });
  const logged = [];
  store.subscribe((commit) => logged.push(...commit.logged));
  const { plan } = await importInto(
    store,
    'date,weight (lb),Water (cups)\n2025-01-20,160,2\n2025-01-21,400,3 km\n2025-01-22,72 kg,',
  );
  expect(await entryLines(store)).toEqual([
    'Weight | 2025-01-20 12:00 | 160 lb',
    'Weight | 2025-01-22 12:00 | 72 kg',
    'Water | 2025-01-20 12:00 | 2 cup',
  ]);
  expect(plan.badRows.listed.map(({ reason }) => reason.key)).toEqual([
    'amounts.wontConvert',
    'entries.problem.atMost',
  ]);
  expect(logged).toEqual([]);
});

test('rows past the tracker limit are listed, and leaving a column out or remapping it makes room', async () => {
  const store = await openStore();
  for (let place = 0; place < 9; place++)
    await act(store, createTracker, { name: `OldEntry ${place}`, kind: 'number' });
  const sheet = 'date,Tea,Milk,Soda\n2025-01-20,1,2,3';
  const { badRows } = await planFor(store, sheet);
  expect(badRows.listed).toMatchObject(
    ['Milk', 'Soda'].map((tracker) => ({ line: 2, tracker, reason: { key: 'importing.row.pastLimit' } })),
  );

  const targets = new Map([
    ['tea', { included: false }],
    ['milk', { trackerId: store.catalog.trackers[0].id }],
    ['soda', { name: 'Cola', unit: { unitId: 'glass' } }],
  ]);
  await importInto(store, sheet, { targets });
  expect(await entryLines(store)).toEqual(['OldEntry 0 | 2025-01-20 12:00 | 2', 'Cola | 2025-01-20 12:00 | 3 glass']);
});

test('sync sees nothing of an import until it is complete', async () => {
  const store = await openStore();
  const seen = [];
  await runImport(importJob(store), await planFor(store, LARGE), () => seen.push(waitingToSync(store)));
  expect(await Promise.all(seen)).toEqual(Array(11).fill(0));
  expect([await waitingToSync(store), await localKeys(store)]).toEqual([7506, [{ key: 'deviceId' }]]);
});

test('a cancel leaves no trace', async () => {
  const store = await openStore();
  const running = runImport(importJob(store), await planFor(store, LARGE), () => {
    throw new Cancelled();
  });
  await expect(running).rejects.toThrow(Cancelled);
  expect(await everyRow(store)).toEqual([0, 0, 0, 0, 0, 0, 0, 0]);
  expect(await localKeys(store)).toEqual([{ key: 'deviceId' }]);
});

test('the start after a crash takes the import back, but keeps what was logged meanwhile', async () => {
  const driver = { ...sqliteDriver(), close: async () => undefined };
  const crashing = await openStore({ driver });
  const plan = await planFor(crashing, LARGE);
  await new Promise((crashed) => {
    const logAndCrash = (share) => {
      // The first third of the work is the check-in's runs.
      if (share < 0.5) return;
      void act(crashing, logEntry, { trackerId: crashing.catalog.trackers[0].id, value: 7 });
      crashed(crashing.close());
    };
    void runImport(importJob(crashing), plan, logAndCrash);
  });

  const store = await openStore({ driver });
  expect(await rowsIn(store, 'entries')).toEqual([2126]);
  expect(await importJob(store).settle()).toBe(true);
  expect(await entryLines(store)).toEqual(['Knitting | 2026-10-28 12:00 | 7 rows']);
  expect(await everyRow(store)).toEqual([1, 1, 0, 1, 1, 3, 0, 0]);
  expect(await waitingToSync(store)).toBe(3);
  expect(await importJob(store).settle()).toBe(false);
});

test('undo spares what was logged since, redo brings the rest back, and an undone file imports again', async () => {
  const store = await openStore();
  const { receipt } = await importInto(store, LARGE);
  const [, yarn] = store.catalog.trackers;
  await act(store, logEntry, { trackerId: yarn.id, optionId: yarn.options[0].id });
  const before = await entryLines(store);

  const undone = await undoImport(store, receipt);
  expect(await entryLines(store)).toEqual(['Yarn | 2026-10-28 12:00 | silk']);
  expect(store.catalog.trackers).toEqual([yarn]);
  await redoImport(store, receipt, undone);
  expect(await entryLines(store)).toEqual(before);
  expect((await importInto(store, LARGE)).added).toBe(0);

  await undoImport(store, receipt);
  expect((await importInto(store, LARGE)).added).toBe(5000);
});

test('after an undo, its trackers and check-in wait in Recently Deleted with all that they held', async () => {
  const store = await openStore();
  const { receipt } = await importInto(store, 'date,Knitting (rows),Yarn\n2025-01-20,12,wool\n2025-01-21,30,silk');
  const before = [await entryLines(store), await pastCheckinLines(store)];
  await undoImport(store, receipt);
  const { trackers, deletedTrackers, records } = store.catalog;
  const counts = await store.read((reader) => loadEntryCounts(reader, deletedTrackers));
  expect([trackers, [...counts.values()], await pastCheckinLines(store)]).toEqual([[], [2, 2], []]);

  for (const { id } of deletedTrackers) await act(store, restoreTracker, id);
  await act(store, restoreCheckin, [...records.checkin.keys()][0]);
  expect([await entryLines(store), await pastCheckinLines(store)]).toEqual(before);
  expect(store.catalog.trackers[1].options).toMatchObject([{ removed: false }, { removed: false }]);
});

test('a preview makes no check-in', async () => {
  const store = await openStore();
  const { checkins } = await planFor(store, 'Date,SYS,DIA\n2025-01-20,120,80');
  expect([checkins.length, store.catalog.checkins]).toEqual([1, []]);
});
