import { expect, test } from 'vitest';

import { duplicateTracker } from '@/actions/combine-trackers';
import { deleteTracker } from '@/actions/deleted';
import { logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';
import { revert } from '@/actions/undo';
import { loadEntryCounts } from '@/db/repos/entry-counts';

import { act, openStore } from '../../../test/support/store';
import { sortDeletedTrackers } from './deleted';

test('an undone copy is in Recently Deleted only if something was logged to it', async () => {
  const store = await openStore();
  const { id } = await act(store, createTracker, { name: 'Tea', kind: 'number' });
  const duplicate = () => store.write((tx) => duplicateTracker(tx, id));
  const [empty, used] = [await duplicate(), await duplicate()];
  await act(store, logEntry, { trackerId: used.result.id, value: 1 });
  store.clock.advance(1000);
  for (const { changes } of [used, empty]) await act(store, revert, changes);
  await act(store, deleteTracker, id);

  const { deletedTrackers } = store.catalog;
  const counts = await store.read((reader) => loadEntryCounts(reader, deletedTrackers));
  expect(sortDeletedTrackers(deletedTrackers, counts)).toMatchObject({
    listed: [{ name: 'Tea' }, { name: 'Tea (3)' }],
    undone: [{ name: 'Tea (2)' }],
  });
});
