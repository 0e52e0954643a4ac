import { range } from 'd3-array';
import { expect, test } from 'vitest';

import { HOUR, isoDate } from '@/lib/time/days';

import { withBackups } from '../../test/support/backups';
import { importJob, planFor } from '../../test/support/importing';
import { twoDevices } from '../../test/support/sync-devices';
import { runImport } from './import/run';

const COUNT = 2500;
const SHEET = ['Date,Steps', ...range(COUNT).map((day) => `${isoDate(15_000 + day)},${1 + (day % 7)}`)].join('\n');

const countOn = async ({ rows }) => (await rows('SELECT count(*) AS n FROM entries WHERE deleted_at IS NULL'))[0].n;

/** The numbers of entries that reads get in between a job's batches. */
async function seenDuring(device, job) {
  const reads = [];
  await job(() => reads.push(countOn(device)));
  return [...new Set(await Promise.all(reads))];
}

/** Two devices on which everything takes a second, and one of them has imported the sheet. */
async function slowDevices() {
  const world = await twoDevices();
  const { clock, phone } = world;
  clock.now = () => (clock.time += 1000);
  const plan = await planFor(phone.store, SHEET);
  return { ...world, seen: await seenDuring(phone, (progress) => runImport(importJob(phone.store), plan, progress)) };
}

test('an import goes on in small batches once one was slow, and is known again', async () => {
  const { phone, seen } = await slowDevices();
  expect(seen).toEqual([2000, 2200, 2400, 2500]);
  expect((await planFor(phone.store, SHEET)).additions).toEqual([]);
});

test('a backup is whole, and a restore adds and deletes in small batches', async () => {
  const world = await slowDevices();
  const [phone, laptop] = [world.phone, world.laptop].map(withBackups);
  const preview = await laptop.preview(await phone.backUp());
  expect(preview.backup.manifest.parts.filter(({ type }) => type === 'entry')).toHaveLength(2);
  const seen = await seenDuring(laptop, (progress) => laptop.apply(preview, 'keep', progress));
  expect(seen).toEqual([...range(200, COUNT, 200), COUNT]);
  expect(await laptop.versions(['entry'])).toEqual(await phone.versions(['entry']));

  world.clock.advance(HOUR);
  const ids = (await phone.rows('SELECT id FROM entries WHERE value > 1')).map(({ id }) => id);
  await phone.store.write((tx) => tx.remove('entry', ids));
  // A quick comparison leaves large ranges, which the writing then has to cut.
  const slow = world.clock.now;
  world.clock.now = () => world.clock.time;
  const fewer = await laptop.preview(await phone.backUp());
  world.clock.now = slow;
  const left = await seenDuring(laptop, (progress) => laptop.apply(fewer, 'replace', progress));
  expect([left.length, left.at(-1)]).toEqual([4, COUNT - ids.length]);
});

test('a first sync is published whole and merged in small batches', async () => {
  const { phone, laptop } = await slowDevices();
  await phone.sync();
  const { store } = laptop;
  const write = store.write.bind(store);
  const seen = await seenDuring(laptop, (read) => {
    // Some other work is always waiting.
    store.write = (work, options) => write((tx) => (read(), work(tx)), options);
    return laptop.sync();
  });
  expect([seen.filter(Boolean).length, seen.at(-1)]).toEqual([4, COUNT]);
  expect(await laptop.rows("SELECT name FROM sync_files WHERE facts ->> 'state' IS NOT 'merged'")).toEqual([]);
});
