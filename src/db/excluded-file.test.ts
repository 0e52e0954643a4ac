import { copyFileSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { logEntry } from '@/actions/entries';
import { mirrorDays } from '@/actions/source-entries';
import { connectSource } from '@/actions/sources';
import { createTracker } from '@/actions/trackers';
import { ALL_DAYS } from '@/lib/time/days';

import { sqliteDriver } from '../../test/support/sqlite-driver';
import { act, openStore } from '../../test/support/store';
import { temporaryDatabase } from '../../test/support/temporary-databases';
import { listedIds, openListing } from './repos/entries';
import { NEWEST_FIRST } from './repos/entries-order';
import { loadSourceStates } from './repos/sources';

const rows = (store, query) => store.read(({ sql }) => sql.all(query));
const contentOf = (store) =>
  Promise.all([
    rows(store, 'SELECT * FROM entries ORDER BY id'),
    rows(store, 'SELECT * FROM connected_entries ORDER BY id'),
    rows(store, 'SELECT tracker_id, day, unit_id, pick, entries, sum FROM day_totals ORDER BY 1, 2, 3, 4, 5, 6'),
  ]);

/** An iPhone with the database of release 1.0, to which a reading from Health is added as that release stored it. */
async function iPhone() {
  const [path, excludedFile] = [temporaryDatabase(), temporaryDatabase()];
  copyFileSync(join(__dirname, '../../test/fixtures/v1/notchbook.db'), path);
  const old = sqliteDriver(path);
  await old.exec(`
    INSERT INTO connected_entries (id, updated_at, device_id, tracker_id, at, utc_offset, value, written_at, body)
      VALUES ('beat', 1, 'phone', 'heart-rate', 0, 0, 187, 1, '{"trackerId":"heart-rate","value":187}');
    INSERT INTO day_totals VALUES ('heart-rate', 0, '', '', ${Number.MIN_SAFE_INTEGER}, 1, 1, 187, 187, 187);
    REPLACE INTO local_state VALUES ('sourceStates', '{"source":{"triedAt":1}}')`);
  await old.close();
  const backedUp = () => Buffer.concat([path, `${path}-wal`].filter(existsSync).map((file) => readFileSync(file)));
  return { path, excludedFile, backedUp, open: () => openStore({ driver: { ...sqliteDriver(path), excludedFile } }) };
}

async function contentInOneFile() {
  const store = await openStore({ driver: sqliteDriver((await iPhone()).path) });
  return contentOf(store);
}

test('the data of release 1.0 moves whole after a crash at any step, and the backup keeps none of Health’s', async () => {
  const expected = await contentInOneFile();
  for (let steps = 0, crashed = true; crashed; steps++) {
    const { path, excludedFile, backedUp, open } = await iPhone();
    expect(backedUp().includes('heart-rate')).toBe(true);
    const driver = sqliteDriver(path);
    let left = steps;
    const mortal =
      (call) =>
      async (...query) => {
        if (left-- <= 0) throw new Error('The power is off');
        return driver[call](...query);
      };
    const opening = openStore({ driver: { ...driver, excludedFile, run: mortal('run'), exec: mortal('exec') } });
    crashed = await opening.then(
      () => false,
      () => true,
    );
    if (!crashed) expect(backedUp().includes('heart-rate')).toBe(false);
    await driver.close();

    const store = await open();
    expect(await contentOf(store)).toEqual(expected);
    expect(backedUp().includes('heart-rate')).toBe(false);
    await store.close();
  }
});

test('a phone restored without the second file has every other total, and reads its sources again', async () => {
  const { excludedFile, open } = await iPhone();
  await (await open()).close();
  rmSync(excludedFile);
  const restored = await open();
  const [entries, connected, totals] = await contentInOneFile();
  const isOwn = ({ tracker_id }) => !connected.some((entry) => entry.tracker_id === tracker_id);
  expect(await contentOf(restored)).toEqual([entries, [], totals.filter(isOwn)]);
  expect(await restored.read(loadSourceStates)).toEqual({});
});

test('a commit that reached only the main file is counted at the next start, and no other start recounts', async () => {
  const { excludedFile, open } = await iPhone();
  let store = await open();
  const { id } = await store
    .write((tx) => createTracker(tx, { name: 'Figs', kind: 'number' }), { beyondLimit: true })
    .then(({ result }) => result);
  await store.close();
  copyFileSync(excludedFile, `${excludedFile}.before`);
  store = await open();
  expect(await store.read(loadSourceStates)).toHaveProperty('source');
  await act(store, logEntry, { trackerId: id, value: 3 });
  await store.close();
  copyFileSync(`${excludedFile}.before`, excludedFile);
  expect(await rows(await open(), `SELECT sum FROM day_totals WHERE tracker_id = '${id}'`)).toEqual([{ sum: 3 }]);
});

test('a connected tracker’s entries can be selected, although they are in the second file', async () => {
  const store = await openStore({
    driver: { ...sqliteDriver(temporaryDatabase()), excludedFile: temporaryDatabase() },
  });
  const config = { measure: 'steps', skippedListIds: [] };
  const tracker = await act(store, connectSource, { name: 'Paces', aggregation: 'sum', unitId: 'step', config });
  await act(store, mirrorDays, tracker.id, config, { from: 1, to: 3 }, new Map([1, 2, 3].map((day) => [day, 500])));
  const [first, last] = [1, 3].map((day) => `${tracker.id}:${day}`);
  const selected = await store.read(async (reader) =>
    listedIds(reader, await openListing(reader, { tracker, range: ALL_DAYS, sort: NEWEST_FIRST }), [first, last]),
  );
  expect(selected).toEqual([last, first]);
});
