import { expect, test } from 'vitest';

import { flagTracker } from '@/actions/organize-trackers';
import { createTracker } from '@/actions/trackers';
import { idsOf } from '@/lib/collections';
import { MINUTE } from '@/lib/time/days';

import { FakeClock } from '../../../test/fakes/clock';
import { act, openStore } from '../../../test/support/store';
import { recentUnits } from './search';

test('the recent units are those of the newest trackers, whatever was edited since', async () => {
  const clock = new FakeClock();
  const store = await openStore({ clock });
  const weight = await act(store, createTracker, { name: 'Weight', kind: 'number', unitId: 'kg' });
  clock.advance(MINUTE);
  await act(store, createTracker, { name: 'Run', kind: 'number', unitId: 'km' });
  clock.advance(MINUTE);
  await act(store, flagTracker, weight.id, { pinned: true });
  expect(idsOf(recentUnits(store.catalog))).toEqual(['km', 'kg']);
});
