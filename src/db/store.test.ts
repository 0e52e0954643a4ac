import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { checkedEntry, editEntry, logEntry } from '@/actions/entries';
import { claimFeature, recordOwnership } from '@/actions/purchases';
import { reorder } from '@/actions/reorder';
import { changeSetting } from '@/actions/settings';
import { createTracker } from '@/actions/trackers';
import { revert } from '@/actions/undo';
import { DAY_START } from '@/lib/catalog/settings';
import { accessTo, Locked } from '@/lib/purchases';
import { RECORDS } from '@/lib/records';
import { DAY, HOUR } from '@/lib/time/days';

import { FakeClock } from '../../test/fakes/clock';
import { sqliteDriver } from '../../test/support/sqlite-driver';
import { act, openStore } from '../../test/support/store';
import { migrate, MIGRATIONS } from './migrations';
import { pageVersions, readRecords, readVersions } from './repos/versions';
import { writeVersions } from './repos/write-versions';

const number = (name, more) => ({ name, kind: 'number', ...more });
const rows = (store, sql) => store.read((reader) => reader.sql.all(sql));
const entryOf = async (store, id) => (await store.read(({ sql }) => readRecords(sql, 'entry', [id])))[0];
const names = (store) => store.catalog.trackers.map((tracker) => tracker.name);

test('a write that fails midway leaves no record, no outbox row and no change in memory', async () => {
  const store = await openStore();
  const listener = vi.fn();
  store.subscribe(listener);
  const failing = store.write(async (tx) => {
    const { id } = await createTracker(tx, number('Water'));
    await logEntry(tx, { trackerId: id });
  });
  await expect(failing).rejects.toMatchObject({ fields: { value: { key: 'entries.problem.numberMissing' } } });
  expect(await rows(store, 'SELECT id FROM trackers UNION SELECT id FROM outbox')).toEqual([]);
  expect(names(store)).toEqual([]);
  expect(listener).not.toHaveBeenCalled();
});

test('overlapping writes all commit, each with its place in the outbox', async () => {
  const store = await openStore();
  const { id } = await act(store, createTracker, number('Water'));
  await Promise.all(Array.from({ length: 50 }, (_, value) => act(store, logEntry, { trackerId: id, value })));
  expect(await rows(store, 'SELECT count(*) AS n FROM entries JOIN outbox USING (id)')).toEqual([{ n: 50 }]);
});

test('a full disk is named, and the store works again once there is room', async () => {
  const driver = sqliteDriver();
  const store = await openStore({ driver });
  const { id } = await act(store, createTracker, number('Water'));
  const draft = { trackerId: id, value: 1, note: 'x'.repeat(9000) };
  await driver.exec('PRAGMA max_page_count = 1');
  await expect(act(store, logEntry, draft)).rejects.toMatchObject({ key: 'storage.full' });
  await driver.exec('PRAGMA max_page_count = 100000');
  expect(await act(store, logEntry, draft)).toMatchObject({ value: 1 });
});

test('a database from a newer version is refused and left as it was', async () => {
  const driver = sqliteDriver();
  await act(await openStore({ driver }), createTracker, number('Water'));
  await driver.exec('PRAGMA user_version = 99');
  await expect(openStore({ driver })).rejects.toMatchObject({ key: 'storage.newerVersion' });
  expect(await driver.all('SELECT count(*) AS n FROM trackers')).toEqual([{ n: 1 }]);
});

test('a migration that fails leaves neither its tables nor its version', async () => {
  const driver = sqliteDriver();
  await expect(migrate(driver, [...MIGRATIONS, 'CREATE TABLE half (a); NONSENSE'])).rejects.toThrow();
  expect(await driver.all('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
  expect(await driver.all("SELECT name FROM sqlite_schema WHERE name = 'half'")).toEqual([]);
});

test('an edit made after the clock went back is still the later version', async () => {
  const clock = new FakeClock();
  const store = await openStore({ clock });
  const entry = await act(store, logEntry, {
    trackerId: (await act(store, createTracker, number('Water'))).id,
    value: 1,
  });
  clock.advance(-3 * DAY);
  expect((await act(store, editEntry, entry.id, { value: 2 })).updatedAt).toBe(entry.updatedAt + 1);
});

test('undo resets only the fields that still hold its values, and undoing that redoes', async () => {
  const store = await openStore();
  const { id } = await act(store, logEntry, {
    trackerId: (await act(store, createTracker, number('Water'))).id,
    value: 1,
  });
  const edit = await store.write((tx) => editEntry(tx, id, { value: 2, note: 'mine' }));
  await act(store, editEntry, id, { note: 'from elsewhere' });
  const undo = await store.write((tx) => revert(tx, edit.changes));
  expect(await entryOf(store, id)).toMatchObject({ value: 1, note: 'from elsewhere' });
  await act(store, revert, undo.changes);
  expect(await entryOf(store, id)).toMatchObject({ value: 2, note: 'from elsewhere' });
});

test('an edit keeps fields that a later release added', async () => {
  const store = await openStore();
  const { id } = await act(store, createTracker, number('Water'));
  await store.write(async (tx) => {
    const [ours] = await readVersions(tx.sql, 'tracker', [id]);
    const body = JSON.stringify({ ...JSON.parse(ours.body), future: { a: null } });
    await tx.merge('tracker', [{ ...ours, updatedAt: ours.updatedAt + 1, body }]);
    await tx.update('tracker', id, { name: 'Tea' });
  });
  expect(store.catalog.trackers[0]).toMatchObject({ name: 'Tea', future: { a: null } });
});

test('the limit of 10 guards creating and undeleting, but not sync, and a purchase lifts it', async () => {
  const store = await openStore();
  const first = await act(store, createTracker, number('First'));
  await store.write((tx) => tx.remove('tracker', [first.id]));
  for (let index = 0; index < 10; index++) await act(store, createTracker, number(`T${index}`, { hidden: index < 3 }));

  await expect(act(store, createTracker, number('Eleventh'))).rejects.toBeInstanceOf(Locked);
  await expect(store.write((tx) => tx.restore('tracker', [first.id]))).rejects.toBeInstanceOf(Locked);
  await store.write((tx) => createTracker(tx, number('Synced')), { beyondLimit: true });
  await act(store, recordOwnership, 'apple', ['pro']);
  await act(store, createTracker, number('Twelfth'));
  expect(names(store)).toHaveLength(12);
});

test('a free try is spent by a successful save only, and undo does not refund it', async () => {
  const store = await openStore();
  await store
    .write((tx) => claimFeature(tx, 'calculated').then(() => createTracker(tx, number(''))))
    .catch(() => undefined);
  expect(accessTo(store.catalog, 'calculated')).toBe('freeTry');
  const { changes } = await store.write((tx) => claimFeature(tx, 'calculated'));
  await act(store, revert, changes);
  await expect(act(store, claimFeature, 'calculated')).rejects.toBeInstanceOf(Locked);
});

test('once a list has been placed, a move writes one position', async () => {
  const store = await openStore();
  const ids = [];
  for (const name of 'ABC') ids.push((await act(store, createTracker, number(name))).id);
  const [a, b, c] = ids;
  await act(store, reorder, [c, a, b], c);
  const { changes } = await store.write((tx) => reorder(tx, [c, b, a], b));
  expect(names(store)).toEqual(['C', 'B', 'A']);
  expect(changes).toHaveLength(1);
});

test('the batches of a long job share commits, and a save waits for one batch only', async () => {
  const store = await openStore();
  const { id } = await act(store, createTracker, number('Water'));
  const counts = [];
  store.subscribe(({ count }) => counts.push(count));
  const batches = Array.from({ length: 15 }, (_, index) => async (tx) => {
    await tx.createMany('entry', Array(100).fill(checkedEntry(tx, { trackerId: id, value: 1 })));
    store.clock.advance(100);
    if (index === 2) void act(store, logEntry, { trackerId: id, value: 1 });
  });
  await store.writeBatches(batches);
  expect(counts).toEqual([300, 1, 1000, 200]);
  expect(await rows(store, 'SELECT sum FROM day_totals')).toEqual([{ sum: 1501 }]);
});

test('a version comes back from the database exactly as it went in', async () => {
  const driver = sqliteDriver();
  await migrate(driver);
  const text = fc.string({ unit: 'binary', minLength: 1 }).filter((made) => !made.includes('\0'));
  const fields = fc.dictionary(text, fc.oneof(fc.jsonValue({ stringUnit: 'binary' }), fc.constant('\ud800')));
  const versions = fc.record({
    id: text,
    updatedAt: fc.maxSafeInteger(),
    deviceId: text,
    deletedAt: fc.option(fc.maxSafeInteger()),
    erasure: fc.constant(null),
    body: fields.map((made) => JSON.stringify(made)),
  });
  const comesBack = async (version) => {
    await driver.exec('DELETE FROM foreign_records');
    await writeVersions(driver, 'foreign', [version]);
    expect(await pageVersions(driver, 'foreign', '', 1)).toEqual([version]);
  };
  await fc.assert(fc.asyncProperty(versions, comesBack), { seed: 1, numRuns: 500 });
});

test('each table has a column for exactly the fields that its type copies', async () => {
  const store = await openStore();
  for (const { table, columns = [] } of Object.values(RECORDS)) {
    const names = (await rows(store, `SELECT name FROM pragma_table_info('${table}')`)).map(({ name }) => name);
    const copies = names.slice(names.indexOf('erasure') + 1, -1).map((name) => name.replaceAll('_', ''));
    expect(copies.sort()).toEqual(columns.map((field) => field.toLowerCase()).sort());
  }
});

test('day totals stay right when the start of the day is changed and changed back in one write', async () => {
  const store = await openStore();
  const { id } = await act(store, createTracker, number('Water'));
  const night = { trackerId: id, value: 1, moment: { at: DAY + HOUR, utcOffset: 0 } };
  const earlier = await act(store, logEntry, night);
  await store.write(async (tx) => {
    await changeSetting(tx, DAY_START, 240);
    await logEntry(tx, night);
    await editEntry(tx, earlier.id, { value: 5 });
    await changeSetting(tx, DAY_START, 0);
  });
  expect(await rows(store, 'SELECT day, sum FROM day_totals')).toEqual([{ day: 1, sum: 6 }]);
});
