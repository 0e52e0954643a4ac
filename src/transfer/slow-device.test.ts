import { range } from 'd3-array';
import { expect, test } from 'vitest';

import { logEntry } from '@/actions/entries';
import { HOUR, isoDate } from '@/lib/time/days';
import { newKey } from '@/sync/encryption/keyring';

import { withBackups } from '../../test/support/backups';
import { csvOf, jsonOf } from '../../test/support/exports';
import { entryLines, importInto, importJob, planFor } from '../../test/support/importing';
import { nodeEngine, nodeFolder } from '../../test/support/node-folder';
import { slowStore } from '../../test/support/slow-store';
import { act, nodeCrypto } from '../../test/support/store';
import { temporaryDirectory } from '../../test/support/sync-devices';
import { runImport } from './import/run';
import { redoImport, undoImport } from './import/undo';
import { Cancelled } from './progress';

const COUNT = 750;
const LONGEST_WAIT_MS = 50;

/** Every `edited`th row has another value. */
const sheet = (edited = Infinity) =>
  ['Date,Steps', ...range(COUNT).map((day) => `${isoDate(15_000 + day)},${(day + 1) % edited ? day : 9000}`)].join(
    '\n',
  );

async function slowDevice(folder = temporaryDirectory()) {
  const { store, clock, longestWait } = await slowStore();
  const engine = nodeEngine(store, nodeFolder(folder));
  const rows = (query) => store.read(({ sql }) => sql.all(query));
  return withBackups({
    store,
    clock,
    folder,
    engine,
    rows,
    sync: () => engine.round('full'),
    /** Gives the job's result, and fails unless it was long and no save had to wait for it. */
    async smoothly(job) {
      const { result, waited, taken } = await longestWait(job);
      expect(waited).toBeLessThanOrEqual(LONGEST_WAIT_MS);
      expect(taken).toBeGreaterThan(2 * LONGEST_WAIT_MS);
      return result;
    },
  });
}

async function withHistory() {
  const phone = await slowDevice();
  await importInto(phone.store, sheet());
  phone.clock.advance(HOUR);
  return { phone, store: phone.store, lines: await entryLines(phone.store) };
}

const cancelAtEnd = (share) => {
  if (share === 1) throw new Cancelled();
};

test('an import is written, and known again', async () => {
  const { store, smoothly } = await slowDevice();
  expect((await smoothly(() => importInto(store, sheet()))).added).toBe(COUNT);
  expect((await smoothly(() => planFor(store, sheet()))).additions).toEqual([]);
});

test('an import is rolled back', async () => {
  const { store, smoothly } = await slowDevice();
  const plan = await planFor(store, sheet());
  await smoothly(() => expect(runImport(importJob(store), plan, cancelAtEnd)).rejects.toThrow(Cancelled));
  expect(await entryLines(store)).toEqual([]);
});

test('an export is matched with the entries that it lists', async () => {
  const { phone, store } = await withHistory();
  expect(JSON.parse(await phone.smoothly(() => jsonOf(store))).entries).toHaveLength(COUNT);
  const csv = await phone.smoothly(() => csvOf(store));
  const ids = (await phone.rows('SELECT id FROM entries')).map(({ id }) => id);
  await store.write((tx) => tx.updateMany('entry', ids, () => ({ importKey: null })));
  expect((await phone.smoothly(() => planFor(store, csv))).additions).toEqual([]);
});

test('corrections are made, undone and redone', async () => {
  const { phone, store, lines } = await withHistory();
  const { plan, receipt } = await phone.smoothly(() => importInto(store, sheet(3)));
  const corrected = await entryLines(store);
  expect([plan.corrections.length, corrected.filter((line) => line.includes('| 9000')).length]).toEqual([250, 250]);
  const undone = await phone.smoothly(() => undoImport(store, receipt));
  expect(await entryLines(store)).toEqual(lines);
  await phone.smoothly(() => redoImport(store, receipt, undone));
  expect(await entryLines(store)).toEqual(corrected);
});

test('corrections that are cancelled leave every version as it was, and reach no other device or backup', async () => {
  const { phone, store } = await withHistory();
  await phone.sync();
  const [before, plan] = [await phone.versions(), await planFor(store, sheet(3))];
  let [waiting, backingUp] = [];
  const cancel = (share) => {
    if (share < 0.5) return;
    waiting ??= phone.rows('SELECT id FROM outbox WHERE held_by IS NULL');
    backingUp ??= phone.backUp().catch(({ key }) => key);
    cancelAtEnd(share);
  };
  await phone.smoothly(() => expect(runImport(importJob(store), plan, cancel)).rejects.toThrow(Cancelled));
  expect([await waiting, await backingUp]).toEqual([[], 'backup.problem.restoring']);
  expect(await phone.versions()).toEqual(before);
  expect(await phone.rows("SELECT key FROM local_state WHERE key LIKE 'import%'")).toEqual([]);
});

test('a backup is made, and a restore adds, deletes and is rolled back', async () => {
  const { phone, store } = await withHistory();
  const [laptop, whole] = [await slowDevice(), await phone.smoothly(phone.backUp)];
  await laptop.smoothly(() => laptop.restore(whole));
  expect(await laptop.versions(['entry'])).toEqual(await phone.versions(['entry']));

  const ids = (await phone.rows('SELECT id FROM entries WHERE value > 0')).map(({ id }) => id);
  await store.write((tx) => tx.remove('entry', ids));
  const fewer = await phone.backUp();
  const preview = await laptop.smoothly(() => laptop.preview(fewer));
  await laptop.smoothly(() => expect(laptop.apply(preview, 'replace', cancelAtEnd)).rejects.toThrow(Cancelled));
  expect(await entryLines(laptop.store)).toHaveLength(COUNT);
  await laptop.smoothly(() => laptop.apply(preview, 'replace'));
  expect(await entryLines(laptop.store)).toHaveLength(1);
});

test('a first sync is published and merged, and the folder is then encrypted', async () => {
  const { phone, lines } = await withHistory();
  const laptop = await slowDevice(phone.folder);
  await phone.smoothly(phone.sync);
  await laptop.smoothly(laptop.sync);
  expect(await entryLines(laptop.store)).toEqual(lines);
  expect(await laptop.rows("SELECT name FROM sync_files WHERE facts ->> 'state' IS NOT 'merged'")).toEqual([]);

  await phone.engine.folder.changeKey(newKey(nodeCrypto));
  await phone.smoothly(phone.sync);
  expect(phone.engine.state.oldFiles.plain).toBe(0);
});

test('the notes of entries that were erased elsewhere are stripped, and the folder is compacted', async () => {
  const { phone, store } = await withHistory();
  const laptop = await slowDevice(phone.folder);
  const { id } = await act(store, logEntry, { trackerId: store.catalog.trackers[0].id, value: 1 });
  await phone.sync();
  await laptop.sync();
  await laptop.store.write((tx) =>
    tx.createMany('attachment', Array(COUNT).fill({ ownerId: id, kind: 'text', text: 'A note' })),
  );
  await store.write((tx) => tx.erase('entry', [id]));
  await phone.smoothly(phone.sync);
  await laptop.smoothly(laptop.sync);
  expect(await laptop.rows('SELECT erasure, count(*) AS count FROM attachments GROUP BY 1')).toEqual([
    { erasure: 'parent', count: COUNT },
  ]);
});
