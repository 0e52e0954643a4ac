import { expect, test } from 'vitest';

import { countDeletedEntries, loadDeletedPage } from '@/db/repos/deleted';
import { loadEntryCounts } from '@/db/repos/entry-counts';
import { loadExtras } from '@/db/repos/extras';
import { Locked } from '@/lib/purchases';
import { NEW_UNIT_ID } from '@/lib/units/custom';

import { FakeClock } from '../../test/fakes/clock';
import { act, openStore } from '../../test/support/store';
import { createCheckin } from './checkins';
import { mergeTrackers } from './combine-trackers';
import { deleteTracker, eraseAllDeleted, eraseEntry, eraseTrackers, restoreEntry, restoreTracker } from './deleted';
import { checkedEntry, logEntry } from './entries';
import { deleteSession, logSession, restoreSession } from './sessions';
import { createTracker } from './trackers';
import { revert } from './undo';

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

async function withCheckin() {
  const clock = new FakeClock();
  const store = await openStore({ clock });
  const items = [(await withEntries(store, 'Water', 0)).id, (await withEntries(store, 'Tea', 0)).id];
  const { id } = await act(store, createCheckin, { name: 'Evening', icon: 'moon', items });
  const values = Object.fromEntries(items.map((step, value) => [step, { value }]));
  const log = {
    entry: (tx) => logEntry(tx, { trackerId: items[0], value: 1 }),
    'check-in': async (tx) => (await logSession(tx, id, { values })).session,
  };
  return { clock, store, log };
}

test.each([
  ['entry', restoreEntry],
  ['check-in', restoreSession],
])('an undone %s is restored with its attachments, but not one that was removed before', async (what, restore) => {
  const { clock, store, log } = await withCheckin();
  const { result, changes } = await store.write(async (tx) => {
    const ownerId = (await log[what](tx)).id;
    await tx.put('weather', ownerId, { ownerId, tempC: 21, fetchedAt: tx.now });
    await tx.create('attachment', { ownerId, kind: 'text', text: 'kept' });
    return tx.create('attachment', { ownerId, kind: 'text', text: 'removed' });
  });
  clock.advance(1000);
  await store.write((tx) => tx.remove('attachment', [result.id]));
  await act(store, revert, changes);
  await act(store, restore, result.ownerId);
  expect(await store.read((reader) => loadExtras(reader, result.ownerId))).toMatchObject({
    attachment: [{ text: 'kept' }],
    weather: [{ tempC: 21 }],
  });
});

test('an undone tracker is restored with the options and the unit that were made with it', async () => {
  const store = await openStore();
  const undoneAndRestored = async (draft) => {
    const { result, changes } = await store.write((tx) => createTracker(tx, draft));
    await act(store, revert, changes);
    return act(store, restoreTracker, result.id);
  };
  const mood = await undoneAndRestored({ name: 'Mood', kind: 'choice', options: [{ label: 'Up' }, { label: 'Down' }] });
  expect(mood.options).toMatchObject([
    { label: 'Up', removed: false },
    { label: 'Down', removed: false },
  ]);
  const newUnit = { singular: 'skein', plural: 'skeins', symbol: null, symbolBefore: false, size: null };
  const yarn = await undoneAndRestored({ name: 'Yarn', kind: 'number', unitId: NEW_UNIT_ID, newUnit });
  expect(store.catalog.units.offered[0].id).toBe(yarn.unitId);
});

test('entries deleted with a past check-in are not listed by themselves', async () => {
  const { clock, store, log } = await withCheckin();
  const { result, changes } = await store.write(log['check-in']);
  await store.write((tx) => tx.remove('entry', [changes.at(-1).id]));
  clock.advance(1000);
  await act(store, deleteSession, result.id);
  expect((await store.read((reader) => loadDeletedPage(reader, 10))).entries).toMatchObject([{ value: 1 }]);
  expect(await store.read(countDeletedEntries)).toBe(1);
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
