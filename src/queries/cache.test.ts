import { QueryObserver } from '@tanstack/react-query';
import { afterEach, expect, test, vi } from 'vitest';

import { logEntry } from '@/actions/entries';
import { changeSetting } from '@/actions/settings';
import { createTracker, editTracker } from '@/actions/trackers';
import { loadOverviews } from '@/db/repos/overview';
import { DAY_START } from '@/lib/catalog/settings';
import { dayFromDate, HOUR, momentNow } from '@/lib/time/days';

import { sqliteDriver } from '../../test/support/sqlite-driver';
import { act, appWith, openStore } from '../../test/support/store';
import { queryCache } from './cache';
import { summaryQuery } from './charts';
import { defineQuery, once } from './define';
import { everyOverview } from './overview';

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
  const overviews = everyOverview(app).query;
  return { app, driver, store, cache, water, tea, show, cached, overviews };
}

test('a save reads only its own tracker’s overview again', async () => {
  const { driver, store, water, tea, show, overviews } = await running();
  const shown = show(overviews(calendar));
  const before = await shown();
  const queries = vi.spyOn(driver, 'all');
  await act(store, logEntry, { trackerId: water.id, value: 1 });

  const after = await shown();
  expect(after.get(water.id).today.progress.share).toBe(0.5);
  expect(after.get(tea.id)).toBe(before.get(tea.id));
  expect(JSON.stringify(queries.mock.calls)).toContain(water.id);
  expect(JSON.stringify(queries.mock.calls)).not.toContain(tea.id);
});

test('the overviews of a whole list cost no more statements than one', async () => {
  const { driver, store, cache, water, overviews } = await running();
  const queries = vi.spyOn(driver, 'all');
  await store.read((reader) => loadOverviews(reader, [water], calendar));
  const forOne = queries.mock.calls.length;
  await cache.prefetch([overviews(calendar)]);
  expect(queries).toHaveBeenCalledTimes(2 * forOne);
});

test('they follow edits and the turn of the day, even those made while no screen showed them', async () => {
  const { store, cache, water, show, overviews } = await running();
  await cache.prefetch([overviews(calendar)]);
  await act(store, logEntry, { trackerId: water.id, value: 1 });
  await act(store, editTracker, water.id, { unitId: 'ml' }, 'convert');
  const progressOn = async (today) => (await show(overviews({ ...calendar, today }))()).get(water.id).today.progress;
  expect((await progressOn(calendar.today)).value).toBeCloseTo(1000, 9);
  expect((await progressOn(calendar.today + 1)).value).toBe(0);
});

test('a change to how entries are read runs a query again that never named it', async () => {
  const { store, water, show, overviews } = await running();
  const now = momentNow(store.clock);
  const oneAtNight = { ...now, at: (calendar.today * 24 + 1) * HOUR - now.utcOffset * 60_000 };
  await act(store, logEntry, { trackerId: water.id, value: 1, moment: oneAtNight });
  const shown = show(overviews(calendar));
  expect((await shown()).get(water.id).today.progress.value).toBe(1);
  await act(store, changeSetting, DAY_START, 4 * 60);
  expect((await shown()).get(water.id).today.progress.value).toBe(0);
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
  const weekOf = (tracker) => summaryQuery(tracker, 'week', calendar);
  const startOf = (tracker) =>
    new QueryObserver(cache.client, cache.optionsFor(once(weekOf(tracker)))).getCurrentResult().data;
  const logOne = (tracker) => act(store, logEntry, { trackerId: tracker.id, value: 1 });
  const ofWater = show(weekOf(water));
  await show(weekOf(tea), () => false)();

  await Promise.all([logOne(tea), logOne(water)]);
  expect([startOf(water), startOf(tea)]).toEqual([undefined, undefined]);
  await ofWater();
  cache.client.removeQueries({ queryKey: ['once'] });
  expect(startOf(water).data.whole.value).toBe(1);
});

test('every overview arrives together, and the last ones stay while a new tracker’s or a new day’s load', async () => {
  const { app, store, water, tea } = await running();
  const { state, follow } = everyOverview(app);
  const ids = () => [...(state.getState().byId?.keys() ?? [])];
  follow(calendar);
  expect(state.getState().byId).toBeUndefined();
  await vi.waitUntil(() => ids().length > 0, { interval: 1 });

  follow({ ...calendar, today: calendar.today + 1 });
  const milk = await act(store, createTracker, { name: 'Milk', kind: 'number' });
  expect(ids().slice(0, 2)).toEqual([water.id, tea.id]);
  await vi.waitUntil(() => ids().includes(milk.id), { interval: 1 });
  expect(state.getState().byId.get(water.id).today.day).toBe(calendar.today + 1);
});
