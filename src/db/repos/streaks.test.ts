import { expect, test } from 'vitest';

import { logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';
import { DAY, dayOf, momentAt, momentNow } from '@/lib/time/days';

import { act, openStore } from '../../../test/support/store';
import { loadStreak } from './streaks';

test.each([
  ['today is not logged yet', [[1], [1], []], { current: 2, best: 2 }],
  ['today is a no', [[1], [1], [0]], { current: 0, best: 2 }],
  ['a day has both answers', [[1], [0, 1], [1, 0]], { current: 3, best: 3 }],
  ['a no comes between', [[1], [1], [0], [1]], { current: 1, best: 2 }],
  ['yesterday is blank', [[1], [], []], { current: 0, best: 1 }],
])('a streak of yeses where %s', async (_, days, expected) => {
  const store = await openStore();
  const { clock } = store;
  const { id } = await act(store, createTracker, { name: 'Vitamins', kind: 'yesno' });
  for (const [index, answers] of days.entries()) {
    const moment = momentAt(clock.now() - (days.length - 1 - index) * DAY, clock);
    for (const value of answers) await act(store, logEntry, { trackerId: id, value, moment });
  }
  const calendar = { today: dayOf(momentNow(clock), 0), dayStart: 0, weekStart: 0 };
  expect(await store.read((reader) => loadStreak(reader, reader.catalog.trackers[0], calendar))).toMatchObject(
    expected,
  );
});
