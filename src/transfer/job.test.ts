import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { memoryMedia } from '../../test/fakes/media';
import { entryLines, importJob, planFor } from '../../test/support/importing';
import { sqliteDriver } from '../../test/support/sqlite-driver';
import { openStore } from '../../test/support/store';
import { temporaryDatabase } from '../../test/support/temporary-databases';
import { runImport } from './import/run';
import { Job } from './job';

const SHEET = 'date,Water,Knitting (rows),Note\n2025-01-20,2,30,hi';
const LOGGED = 'Water | 2026-10-28 12:00 | 1';
const IMPORTED = ['Water | 2025-01-20 12:00 | 2 | hi', LOGGED, 'Knitting | 2025-01-20 12:00 | 30 rows | hi'];

// These were copied between two commits of version 1.0. The import was of SHEET. The restore added an entry of 3, and
// changed one of 5 back to 1.
function openInterrupted(name, stage) {
  const path = temporaryDatabase();
  copyFileSync(join(__dirname, `../../test/fixtures/v1/interrupted/${name}-${stage}.db`), path);
  return openStore({ driver: sqliteDriver(path) });
}

const rows = (store, query) => store.read(({ sql }) => sql.all(query));

test.each([
  ['import', 'writing', [LOGGED], ['Water']],
  ['import', 'releasing', IMPORTED, ['Water', 'Knitting']],
  ['import', 'undoing', [LOGGED], ['Water']],
  ['restore', 'writing', ['Water | 2026-10-28 12:00 | 5'], ['Water']],
  ['restore', 'releasing', ['Water | 2025-01-20 12:00 | 3', LOGGED], ['Water']],
])('the %s that 1.0 left while %s is settled', async (name, stage, entries, trackers) => {
  const store = await openInterrupted(name, stage);
  expect(await new Job(name, store, memoryMedia()).settle()).toBe(stage === 'writing');
  expect(await entryLines(store)).toEqual(entries);
  expect(store.catalog.trackers.map((tracker) => tracker.name)).toEqual(trackers);
  expect(await rows(store, 'SELECT sum(entries) AS count FROM day_totals')).toEqual([{ count: entries.length }]);
  expect(await rows(store, 'SELECT id FROM outbox WHERE held_by IS NOT NULL')).toEqual([]);
  expect(await rows(store, 'SELECT key FROM local_state')).toEqual([{ key: 'deviceId' }]);
});

test('an import stores its entries as 1.0 did, apart from their keys', async () => {
  const store = await openStore();
  await runImport(importJob(store), await planFor(store, SHEET));
  const bodies =
    "SELECT json_remove(body, '$.trackerId', '$.unitId', '$.importKey') FROM entries WHERE note = 'hi' ORDER BY value";
  expect(await rows(store, bodies)).toEqual(await rows(await openInterrupted('import', 'releasing'), bodies));
});

test('what 1.0 imported is known again', async () => {
  const store = await openInterrupted('import', 'releasing');
  await importJob(store).settle();
  expect(await planFor(store, SHEET)).toMatchObject({ additions: [], corrections: [], questions: [] });
});

test('settling waits for a running job, and does not roll it back', async () => {
  const store = await openStore();
  const job = importJob(store);
  let settling;
  await runImport(job, await planFor(store, SHEET), () => (settling = job.settle()));
  expect([await settling, (await entryLines(store)).length]).toEqual([false, 2]);
});
