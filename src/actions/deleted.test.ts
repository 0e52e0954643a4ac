import { expect, test } from 'vitest';

import { countDeletedEntries, loadDeletedPage } from '@/db/repos/deleted';
import { loadEntryCounts } from '@/db/repos/entry-counts';
import { Locked } from '@/lib/purchases';

import { FakeClock } from '../../test/fakes/clock';
import { act, openStore } from '../../test/support/store';
import { mergeTrackers } from './combine-trackers';
import { deleteTracker, eraseAllDeleted, eraseEntry, eraseTrackers, restoreTracker } from './deleted';
import { checkedEntry } from './entries';
import { createTracker } from './trackers';

async function withEntries(store, name, count) {
  const { id } = await act(store, createTracker, { name, kind: 'number' });
  const drafts = Array.from({ length: count }, (_, value) => ({ trackerId: id, value, note: `${name} ${value}` }));
  const entries = await act(store, (tx) =>
    tx.createMany(
      'entry',
      drafts.map((draft) => checkedEntry(tx, draft)),
    ),
  );
  return { id, entryIds: entries.map((entry) => entry.id) };
}

const notesLeft = async (store) =>
  (await store.read(({ sql }) => sql.all('SELECT note FROM entries WHERE note IS NOT NULL ORDER BY note'))).map(
    ({ note }) => note,
  );

test('a deleted tracker waits with its entries, and comes back numbered if its name was taken', async () => {
  const store = await openStore();
  const { id } = await withEntries(store, 'Water', 3);
  const { changes } = await store.write((tx) => deleteTracker(tx, id));
  expect(changes).toMatchObject([{ type: 'tracker', id }]);
  expect(await store.read((reader) => loadEntryCounts(reader, store.catalog.deletedTrackers))).toEqual(
    new Map([[id, 3]]),
  );

  await withEntries(store, 'water', 0);
  expect(await act(store, restoreTracker, id)).toMatchObject({ name: 'Water (2)', twinOfId: null });
});

test('restoring a tracker is held to the free limit', async () => {
  const store = await openStore();
  const { id } = await withEntries(store, 'Water', 0);
  await act(store, deleteTracker, id);
  for (let number = 0; number < 10; number++) await withEntries(store, `Tracker ${number}`, 0);
  await expect(act(store, restoreTracker, id)).rejects.toBeInstanceOf(Locked);
});

test('deleted entries page latest first, with none repeated or missed where times tie', async () => {
  const clock = new FakeClock();
  const store = await openStore({ clock });
  const { id, entryIds } = await withEntries(store, 'Water', 8);
  await store.write((tx) => tx.remove('entry', entryIds.slice(2, 7)));
  clock.advance(1000);
  await store.write((tx) => tx.remove('entry', [entryIds[0]]));

  const first = await store.read((reader) => loadDeletedPage(reader, 3));
  const second = await store.read((reader) => loadDeletedPage(reader, 3, first.next));
  expect([first, second].map(({ entries }) => entries.map(({ value }) => value))).toEqual([
    [0, 6, 5],
    [4, 3, 2],
  ]);
  expect(second.next).toBeNull();
  expect(await store.read(countDeletedEntries)).toBe(6);

  await act(store, deleteTracker, id);
  expect(await store.read(countDeletedEntries)).toBe(0);
});

test('erasing a merged tracker erases every tracker that went into it', async () => {
  const store = await openStore();
  const [water, agua] = [await withEntries(store, 'Water', 1), await withEntries(store, 'Agua', 1)];
  await act(store, mergeTrackers, water.id, agua.id);
  await act(store, deleteTracker, water.id);
  await act(store, eraseTrackers, [water.id]);
  expect(store.catalog.trackerById.size).toBe(0);
  expect(await notesLeft(store)).toEqual([]);
});

test('erasing never touches what is not deleted', async () => {
  const store = await openStore();
  const [water, tea] = [await withEntries(store, 'Water', 5003), await withEntries(store, 'Tea', 2)];
  await store.write((tx) => tx.remove('entry', water.entryIds.slice(2)));
  await act(store, deleteTracker, tea.id);

  await act(store, eraseTrackers, [water.id]);
  await act(store, eraseEntry, water.entryIds[0]);
  await act(store, eraseAllDeleted);

  expect(await notesLeft(store)).toEqual(['Water 0', 'Water 1']);
  expect(store.catalog.deletedTrackers).toEqual([]);
  expect(await store.read(countDeletedEntries)).toBe(0);
});
