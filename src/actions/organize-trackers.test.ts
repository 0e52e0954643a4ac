import { expect, test } from 'vitest';

import { listSections } from '@/lib/trackers/groups';
import { selectionAfter } from '@/lib/trackers/selection';

import { act, openStore } from '../../test/support/store';
import { mergeTrackers } from './combine-trackers';
import { deleteTracker } from './deleted';
import { arrangeTrackers, flagTracker, moveGroup, moveToGroup, renameGroup } from './organize-trackers';
import { createTracker, editTracker } from './trackers';
import { revert } from './undo';

async function withTrackers() {
  const store = await openStore();
  const groups = { Water: 'Health', Café: 'Money', Sleep: 'Health', Notes: null, Fuel: 'Money', Run: 'Sport' };
  const id: Record<string, string> = {};
  for (const [name, group] of Object.entries(groups))
    id[name] = (await act(store, createTracker, { name, kind: 'number', group })).id;
  const list = (view = {}) =>
    listSections(store.catalog, { showHidden: false, pinsFirst: false, ...view })
      .map(({ kind, name, trackers }) => `${name || kind}: ${trackers.map((tracker) => tracker.name).join(' ')}`)
      .join(' | ');
  return { store, id, list };
}

const AT_FIRST = 'Health: Water Sleep | Money: Café Fuel | Sport: Run | rest: Notes';

test('the list groups, hides, pins and searches', async () => {
  const { store, id, list } = await withTrackers();
  expect(list()).toBe(AT_FIRST);
  expect(list({ search: ' CAFE ' })).toBe('Money: Café');
  expect(list({ search: 'health sl' })).toBe('Health: Sleep');

  await act(store, flagTracker, id.Water, { hidden: true });
  await act(store, flagTracker, id.Run, { pinned: true });
  expect(list({ pinsFirst: true })).toBe('pinned: Run | Health: Sleep | Money: Café Fuel | rest: Notes');
  expect(list({ showHidden: true })).toBe(AT_FIRST);
});

test('reordering within a group leaves the groups in order, and can be undone', async () => {
  const { store, id, list } = await withTrackers();
  const { changes } = await store.write((tx) =>
    arrangeTrackers(tx, { kind: 'group', ids: [id.Sleep, id.Water], movedId: id.Water }),
  );
  expect(list()).toBe('Health: Sleep Water | Money: Café Fuel | Sport: Run | rest: Notes');
  await act(store, revert, changes);
  expect(list()).toBe(AT_FIRST);
});

test('arranging pins leaves the groups as they were', async () => {
  const { store, id, list } = await withTrackers();
  for (const name of ['Water', 'Run']) await act(store, flagTracker, id[name], { pinned: true });
  await act(store, arrangeTrackers, { kind: 'pinned', ids: [id.Run, id.Water], movedId: id.Run });
  expect(list({ pinsFirst: true })).toBe('pinned: Run Water | Health: Sleep | Money: Café Fuel | rest: Notes');
  expect(list()).toBe(AT_FIRST);
});

test('a tracker joins a group at its end, under the spelling that the group has', async () => {
  const { store, id, list } = await withTrackers();
  await act(store, moveToGroup, id.Water, ' sport');
  expect(list()).toBe('Health: Sleep | Money: Café Fuel | Sport: Run Water | rest: Notes');
  await act(store, moveToGroup, id.Café, 'Treats');
  await act(store, moveToGroup, id.Fuel, null);
  expect(list()).toBe('Health: Sleep | Sport: Run Water | Treats: Café | rest: Notes Fuel');
  await expect(act(store, moveToGroup, id.Run, '  ')).rejects.toThrow('common.name.missing');
});

test.each([
  ['is deleted', (tx, id) => deleteTracker(tx, id.Water), 'Run'],
  ['is merged away', (tx, id) => mergeTrackers(tx, id.Run, id.Water), 'Run'],
  ['changes group in the editor', (tx, id) => editTracker(tx, id.Water, { group: 'Sport' }), 'Run Water'],
])('groups keep their order when a first tracker %s', async (_, leave, sport) => {
  const { store, id, list } = await withTrackers();
  const { changes } = await store.write<unknown>((tx) => leave(tx, id));
  expect(list()).toBe(`Health: Sleep | Money: Café Fuel | Sport: ${sport} | rest: Notes`);
  await act(store, revert, changes);
  expect(list()).toBe(AT_FIRST);
});

test('groups are moved, renamed and dissolved', async () => {
  const { store, list } = await withTrackers();
  await act(store, moveGroup, 'Health', 1);
  expect(list()).toBe('Money: Café Fuel | Health: Water Sleep | Sport: Run | rest: Notes');
  await act(store, moveGroup, 'Sport', -1);
  await act(store, moveGroup, 'Money', -1);
  await act(store, renameGroup, 'Money', 'MONEY');
  await expect(act(store, renameGroup, 'Sport', 'health')).rejects.toThrow('common.name.taken');
  await act(store, renameGroup, 'Health', null);
  expect(list()).toBe('MONEY: Café Fuel | Sport: Run | rest: Water Sleep Notes');
});

test('the selection follows what is added or deleted here, and nothing from elsewhere', async () => {
  const { store, id } = await withTrackers();
  const selectionsAfter = async (selectedId, write) => {
    const before = store.catalog;
    await store.write(write);
    return [store.deviceId, 'elsewhere'].map((deviceId) => {
      const next = selectionAfter(selectedId, { before, after: store.catalog, deviceId }, false);
      return store.catalog.trackerById.get(next).name;
    });
  };
  expect(await selectionsAfter(id.Run, (tx) => createTracker(tx, { name: 'Tea', kind: 'number' }))).toEqual([
    'Tea',
    'Run',
  ]);
  expect(await selectionsAfter(id.Sleep, (tx) => deleteTracker(tx, id.Sleep))).toEqual(['Café', 'Sleep']);
  expect(await selectionsAfter(id.Run, (tx) => deleteTracker(tx, id.Fuel))).toEqual(['Run', 'Run']);
});
