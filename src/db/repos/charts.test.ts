import fc from 'fast-check';
import { expect, test } from 'vitest';

import { logEntry } from '@/actions/entries';
import { changeSetting } from '@/actions/settings';
import { DAY_START } from '@/lib/catalog/settings';
import { isoDate, momentAt } from '@/lib/time/days';
import { PERIODS } from '@/lib/time/periods';

import { charting } from '../../../test/support/charts';
import { act } from '../../../test/support/store';
import { loadChart } from './charts';

// What these tests expect is worked out from the entries with Intl and plain arithmetic, and none of the app's code.

const UNITS = {
  km: [
    ['km', (value) => value],
    ['mi', (value) => value * 1.609344],
    ['m', (value) => value / 1000],
  ],
  celsius: [
    ['celsius', (value) => value],
    ['fahrenheit', (value) => ((value - 32) * 5) / 9],
  ],
};

const CLOCK_CHANGES = [
  ['America/New_York', '2026-03-08T07:00Z'],
  ['America/New_York', '2025-11-02T06:00Z'],
  ['Europe/Madrid', '2026-10-25T01:00Z'],
  ['America/Santiago', '2026-09-06T04:00Z'],
  ['Australia/Lord_Howe', '2026-10-03T15:30Z'],
];

const stories = fc.record({
  unitId: fc.constantFrom('km', 'celsius'),
  aggregation: fc.constantFrom('sum', 'avg'),
  period: fc.constantFrom(...PERIODS),
  dayStart: fc.constantFrom(0, 120, 240),
  weekStart: fc.constantFrom(0, 1, 6),
  entries: fc.array(
    fc.record({
      change: fc.constantFrom(...CLOCK_CHANGES),
      quarterHours: fc.integer({ min: -200, max: 200 }),
      tenths: fc.integer({ min: -500, max: 2000 }),
      unit: fc.nat(5),
    }),
    { minLength: 1, maxLength: 40, size: 'max' },
  ),
});

async function live({ unitId, aggregation, period, dayStart, weekStart, entries }) {
  const { store, clock, calendar, track } = await charting();
  await act(store, changeSetting, DAY_START, dayStart);
  const tracker = await track({ unitId, aggregation });
  const logged = [];
  for (const {
    change: [zone, instant],
    quarterHours,
    tenths,
    unit,
  } of entries) {
    const at = Date.parse(instant) + quarterHours * 900_000;
    const [loggedIn, convert] = UNITS[unitId][unit % UNITS[unitId].length];
    clock.zone = zone;
    await act(store, logEntry, {
      trackerId: tracker.id,
      value: tenths / 10,
      unitId: loggedIn,
      moment: momentAt(at, clock),
    });
    const wall = new Date(`${new Date(at).toLocaleString('sv-SE', { timeZone: zone })}Z`);
    const date = new Date(wall.getTime() - dayStart * 60_000).toISOString().slice(0, 10);
    logged.push({ date, hour: wall.getUTCHours(), value: convert(tenths / 10) });
  }
  const request = { trackers: [tracker], period, shift: 0, calendar: { ...calendar, dayStart, weekStart } };
  return { logged, load: (options) => store.read((reader) => loadChart(reader, { ...request, ...options })) };
}

const total = (entries) => entries.reduce((sum, { value }) => sum + value, 0);
const holds = (check, numRuns) => fc.assert(fc.asyncProperty(stories, check), { seed: 6, numRuns });

test('each bucket equals the total or average of its entries, across clock changes and mixed units', () =>
  holds(async (story) => {
    const { logged, load } = await live(story);
    const { buckets, compared } = await load({ type: 'trend' });
    const { days } = await load({ type: 'heatmap', period: 'month' });
    for (const { from, to, value } of [...buckets, ...compared, ...days]) {
      const inside = logged.filter(({ date }) => date >= isoDate(from) && date <= isoDate(to));
      const expected = total(inside) / (story.aggregation === 'avg' ? inside.length : 1);
      expect(value).toEqual(inside.length === 0 ? null : expect.closeTo(expected, 8));
    }
    expect(buckets.slice(1).map(({ from }) => from - 1)).toEqual(buckets.slice(0, -1).map(({ to }) => to));
    if (story.period === 'all')
      expect(buckets.reduce((sum, { totals }) => sum + totals.entries, 0)).toBe(logged.length);
  }, 40));

test('each hour and each bin of a histogram holds exactly its entries', () =>
  holds(async (story) => {
    const { logged, load } = await live({ ...story, period: 'all' });
    const { hours } = await load({ type: 'distribution', view: 'hour' });
    hours.forEach(({ count, sum }, hour) => {
      const inside = logged.filter((entry) => entry.hour === hour);
      expect([count, sum]).toEqual([inside.length, expect.closeTo(total(inside), 8)]);
    });

    const { binning, bins } = (await load({ type: 'distribution', view: 'values' })).histogram;
    const edge = (index) =>
      index < 0 ? -Infinity : index > binning.count ? Infinity : binning.start + (index - 1e-7) * binning.step;
    for (const { index, count } of bins) {
      expect(count).toBe(logged.filter(({ value }) => value >= edge(index) && value < edge(index + 1)).length);
    }
    expect(bins.reduce((sum, { count }) => sum + count, 0)).toBe(logged.length);
  }, 20));
