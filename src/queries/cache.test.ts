import { QueryObserver } from '@tanstack/react-query';
import { afterEach, expect, test, vi } from 'vitest';

import { logEntry } from '@/actions/entries';
import { changeSetting } from '@/actions/settings';
import { createTracker, editTracker } from '@/actions/trackers';
import { DAY_START } from '@/lib/catalog/settings';
import { dayFromDate, HOUR, momentNow } from '@/lib/time/days';

import { sqliteDriver } from '../../test/support/sqlite-driver';
import { act, appWith, openStore } from '../../test/support/store';
import { queryCache } from './cache';
import { summaryQuery } from './charts';
import { defineQuery, once } from './define';
import { everyOverview, overviewQuery } from './overview';

const calendar = { today: dayFromDate(2026, 10, 28), dayStart: 0, weekStart: 0 };

afterEach(() => vi.restoreAllMocks());

async function running() {
  const driver = sqliteDriver();
  const store = await openStore({ driver });
  const goal = { value: 2, unitId: 'l', direction: 'atLeast', per: 'day' } as const;
  const water = await act(store, createTracker, { name: 'Water', kind: 'number', unitId: 'l', goal });
  const tea = await act(store, createTracker, { name: 'Tea', kind: 'number' });
  const app = appWith(store);
  const cache = queryCache(app);
  const cached = ({ key }) => cache.client.getQueryData<any>(key)?.data;
  /** Shows a query as a screen does, and gives a way to read its settled answer. */
  const show = (query, isShown = () => true) => {
    new QueryObserver(cache.client, cache.optionsFor(query, isShown)).subscribe(() => undefined);
    return async () => {
      await vi.waitUntil(() => cache.client.isFetching() === 0, { interval: 1, timeout: 30_000 });
      return cached(query);
    };
  };
  return { app, driver, store, cache, water, tea, show, cached };
}

test('a save reads only its own tracker again', async () => {
  const { driver, store, water, tea, show } = await running();
  const [ofWater, ofTea] = [water, tea].map((tracker) => show(overviewQuery(tracker, calendar)));
  const before = await ofTea();
  const queries = vi.spyOn(driver, 'all');
  await act(store, logEntry, { trackerId: water.id, value: 1 });

  expect((await ofWater()).today.progress.share).toBe(0.5);
  expect(await ofTea()).toBe(before);
  expect(JSON.stringify(queries.mock.calls)).toContain(water.id);
  expect(JSON.stringify(queries.mock.calls)).not.toContain(tea.id);
});

test('the overviews of a whole list cost no more statements than one', async () => {
  const { driver, cache, water, tea } = await running();
  const queries = vi.spyOn(driver, 'all');
  await cache.prefetch([overviewQuery(water, { ...calendar, weekStart: 1 })]);
  const forOne = queries.mock.calls.length;
  await cache.prefetch([water, tea].map((tracker) => overviewQuery(tracker, calendar)));
  expect(queries).toHaveBeenCalledTimes(2 * forOne);
});

test('it follows edits and the turn of the day', async () => {
  const { store, water, show } = await running();
  await act(store, logEntry, { trackerId: water.id, value: 1 });
  await act(store, editTracker, water.id, { unitId: 'ml' }, 'convert');
  const edited = store.catalog.trackerById.get(water.id)!;
  expect((await show(overviewQuery(edited, calendar))()).today.progress.value).toBeCloseTo(1000, 9);
  expect((await show(overviewQuery(edited, { ...calendar, today: calendar.today + 1 }))()).today.progress.value).toBe(
    0,
  );
});

test('a change to how entries are read runs a query again that never named it', async () => {
  const { store, water, show } = await running();
  const now = momentNow(store.clock);
  const oneAtNight = { ...now, at: (calendar.today * 24 + 1) * HOUR - now.utcOffset * 60_000 };
  await act(store, logEntry, { trackerId: water.id, value: 1, moment: oneAtNight });
  const overview = show(overviewQuery(water, calendar));
  expect((await overview()).today.progress.value).toBe(1);
  await act(store, changeSetting, DAY_START, 4 * 60);
  expect((await overview()).today.progress.value).toBe(0);
});

test('a hidden tab catches up later, and what was read once stays as it was', async () => {
  const { store, water, show, cached } = await running();
  const query = summaryQuery(water, 'week', calendar);
  const [hidden, readOnce] = [show(query, () => false), show(once(query))];
  await hidden();
  await act(store, logEntry, { trackerId: water.id, value: 1 });
  expect(cached(query).whole.value).toBeNull();
  await expect.poll(() => cached(query).whole.value, { timeout: 30_000 }).toBe(1);
  expect((await readOnce()).whole.value).toBeNull();
});

async function afterPrefetching(...others) {
  const { store, cache, water, cached } = await running();
  await act(store, logEntry, { trackerId: water.id, value: 2 });
  await cache.prefetch([...others, summaryQuery(water, 'week', calendar)]);
  return { store, water, cached };
}

test('a prefetched answer serves the same query and no other', async () => {
  const { water, cached } = await afterPrefetching();
  expect(cached(summaryQuery(water, 'week', { ...calendar })).whole.value).toBe(2);
  expect(cached(summaryQuery(water, 'month', calendar))).toBeUndefined();
});

test('a commit discards it', async () => {
  const { store, water, cached } = await afterPrefetching();
  await act(store, logEntry, { trackerId: water.id, value: 1 });
  expect(cached(summaryQuery(water, 'week', calendar))).toBeUndefined();
});

test('a query that fails is left to its screen, and spoils no other', async () => {
  vi.spyOn(console, 'error').mockReturnValue();
  const failing = defineQuery('failing', () => Promise.reject(new Error('Unreadable')), {})();
  const { water, cached } = await afterPrefetching(failing);
  expect(cached(failing)).toBeUndefined();
  expect(cached(summaryQuery(water, 'week', calendar)).whole.value).toBe(2);
});

test('a form starts from the answer on show, but never from one that a commit has outdated', async () => {
  const { store, cache, water, tea, show } = await running();
  const startOf = (tracker) =>
    new QueryObserver(cache.client, cache.optionsFor(once(overviewQuery(tracker, calendar)))).getCurrentResult().data;
  const logOne = (tracker) => act(store, logEntry, { trackerId: tracker.id, value: 1 });
  const ofWater = show(overviewQuery(water, calendar));
  await show(overviewQuery(tea, calendar), () => false)();

  await Promise.all([logOne(tea), logOne(water)]);
  expect([startOf(water), startOf(tea)]).toEqual([undefined, undefined]);
  await ofWater();
  cache.client.removeQueries({ queryKey: ['once'] });
  expect(startOf(water).data.latest.value).toBe(1);
});

test('every overview arrives together, and the last ones stay while a new tracker’s loads', async () => {
  const { app, store, water, tea } = await running();
  const { state, follow } = everyOverview(app);
  const ids = () => [...(state.getState().byId?.keys() ?? [])];
  follow([water], calendar);
  expect(state.getState().byId).toBeUndefined();
  await vi.waitUntil(() => ids().length > 0, { interval: 1 });

  follow([water, tea], calendar);
  expect(ids()).toEqual([water.id]);
  await act(store, logEntry, { trackerId: tea.id, value: 3 });
  await vi.waitUntil(() => state.getState().byId.get(tea.id)?.latest, { interval: 1 });
  expect(ids()).toEqual([water.id, tea.id]);
});
