import { expect, test, vi } from 'vitest';

import { logEntry } from '@/actions/entries';
import { createTracker, editTracker } from '@/actions/trackers';
import { dayFromDate } from '@/lib/time/days';

import { sqliteDriver } from '../../test/support/sqlite-driver';
import { act, openStore } from '../../test/support/store';
import { OverviewFeed } from './overview-feed';

const calendar = { today: dayFromDate(2026, 10, 28), dayStart: 0, weekStart: 0 };

async function running() {
  const driver = sqliteDriver();
  const store = await openStore({ driver });
  const goal = { value: 2, unitId: 'l', direction: 'atLeast', per: 'day' } as const;
  const water = await act(store, createTracker, { name: 'Water', kind: 'number', unitId: 'l', goal });
  const tea = await act(store, createTracker, { name: 'Tea', kind: 'number' });
  const feed = new OverviewFeed(store);
  feed.setCalendar(calendar);
  const settled = () => store.read(async () => feed.state.getState().data);
  return { driver, store, feed, water, tea, settled };
}

test('a save reads only its own tracker again', async () => {
  const { driver, store, water, tea, settled } = await running();
  const before = await settled();
  const queries = vi.spyOn(driver, 'all');
  await act(store, logEntry, { trackerId: water.id, value: 1 });
  const after = await settled();

  expect(after.get(water.id).progress.share).toBe(0.5);
  expect(after.get(tea.id)).toBe(before.get(tea.id));
  expect(JSON.stringify(queries.mock.calls)).toContain(water.id);
  expect(JSON.stringify(queries.mock.calls)).not.toContain(tea.id);
});

test('it follows edits, deletions and the turn of the day', async () => {
  const { store, feed, water, tea, settled } = await running();
  await act(store, logEntry, { trackerId: water.id, value: 1 });
  await act(store, editTracker, water.id, { unitId: 'ml' }, 'convert');
  expect((await settled()).get(water.id).progress.value).toBeCloseTo(1000, 9);

  await store.write((tx) => tx.remove('tracker', [tea.id]));
  expect([...(await settled()).keys()]).toEqual([water.id]);

  feed.setCalendar({ ...calendar, today: calendar.today + 1 });
  expect((await settled()).get(water.id).progress.value).toBeNull();
});
