import { expect, test } from 'vitest';

import { logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';
import { HOUR, momentAt } from '@/lib/time/days';

import { act, openStore } from '../../../test/support/store';
import { loadAnswered } from './reminders';

test('a reminder is answered by an entry since it, and not by an older one', async () => {
  const store = await openStore();
  const target = await act(store, createTracker, { name: 'Water', kind: 'number' });
  const hoursAgo = (hours) => momentAt(store.clock.now() - hours * HOUR, store.clock);
  const reminder = { rule: { id: 'rule' }, target, moment: hoursAgo(2) };
  const answeredAfter = async (moment) => {
    await act(store, logEntry, { trackerId: target.id, value: 1, moment });
    return store.read((reader) => loadAnswered(reader, [reminder]));
  };

  expect(await answeredAfter(hoursAgo(3))).toEqual([]);
  expect(await answeredAfter(hoursAgo(1))).toEqual([reminder]);
});
