import { expect, test } from 'vitest';

import { saveMarker } from '@/actions/markers';
import { addPause } from '@/actions/pauses';
import { createTracker } from '@/actions/trackers';

import { jsonOf } from '../../../test/support/exports';
import { act, openStore } from '../../../test/support/store';

test('an export of some trackers and days has their pauses and markers, and no others', async () => {
  const store = await openStore();
  for (const name of ['Gym', 'Secret']) {
    const { id: trackerId } = await act(store, createTracker, { name, kind: 'yesno' });
    for (const day of [100, 200]) {
      await act(store, saveMarker, { trackerId, day, label: name });
      await act(store, addPause, { trackerId, from: day, to: day + 5 });
    }
  }
  const [gym] = store.catalog.trackers;
  expect(JSON.parse(await jsonOf(store, { trackers: [gym], range: { from: 150, to: 202 } }))).toMatchObject({
    pauses: [{ trackerId: gym.id, from: 200 }],
    markers: [{ label: 'Gym', day: 200 }],
  });
});
