import { expect, test } from 'vitest';

import { logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';
import { loadOverviews } from '@/db/repos/overview';
import { loadSeries } from '@/db/repos/series';
import { loadKeptDays } from '@/db/repos/streaks';
import { progressParts } from '@/lib/goals/words';
import { localeFor } from '@/lib/text/locale';
import { dayFromDate, noonOf } from '@/lib/time/days';
import { PERIODS, rangeOf } from '@/lib/time/periods';
import { shiftTo } from '@/lib/time/shift';
import { joinParts } from '@/lib/units/format';

import { act, openStore } from '../../../test/support/store';
import { translatorFor } from '../../../test/support/translator';
import { describeOverview } from './overview';
import { periodFigures } from './period-figures';

const locale = localeFor('en-US');
const t = translatorFor(locale);
// A Wednesday.
const calendar = { today: dayFromDate(2026, 10, 28), dayStart: 0, weekStart: 0 };
const goal = (value, per, direction = 'atLeast', unitId = 'km') => ({
  unitId,
  goal: { value, per, direction, unitId },
});

/** `entries` holds values by how many days ago they were logged. A choice's value is its option's place. */
async function tracked(draft, entries: Record<number, number[]>) {
  const store = await openStore();
  const tracker = await act(store, createTracker, { name: 'It', kind: 'number', ...draft });
  for (const [daysAgo, values] of Object.entries(entries)) {
    const moment = noonOf(calendar.today - Number(daysAgo), store.clock);
    for (const value of values)
      await act(store, logEntry, { trackerId: tracker.id, moment, value, optionId: tracker.options[value]?.id });
  }
  const [overview] = await store.read((reader) => loadOverviews(reader, [tracker], calendar));
  return { store, tracker, overview, format: { t, locale, catalog: store.catalog } };
}

test.each([
  ['— · No entries yet', {}, {}],
  ['7 km · Today', { unitId: 'km' }, { 0: [3, 4], 1: [9] }],
  ['3 km · 12:00 PM', { unitId: 'km' }, { 0: [3], 1: [9] }],
  ['7 km · Sep 28', { unitId: 'km' }, { 30: [3, 4] }],
  ['71 kg · Monday', { unitId: 'kg', aggregation: 'avg' }, { 2: [73, 71] }],
  ['1,250 km · Yesterday', { unitId: 'km', meter: true }, { 1: [1200, 1250], 5: [1000] }],
  ['Not yet · No · Yesterday', { kind: 'yesno' }, { 1: [1, 0] }],
])('the current value reads “%s”', async (words, draft, entries) => {
  const { format, tracker, overview } = await tracked(draft, entries);
  const { value, when } = describeOverview(format, tracker, overview, calendar);
  expect(`${joinParts(value)} · ${when}`.replace(/\s/g, ' ')).toBe(words);
});

test.each([
  ['6 of 8 km', 0.75, false, goal(8, 'day'), { 0: [6], 1: [9] }],
  ['15 of 10 km', 1, true, goal(10, 'week'), { 0: [6], 3: [9], 4: [50] }],
  ['65 of 60 km', 1, false, goal(60, 'month', 'atMost'), { 0: [15], 27: [50], 28: [1] }],
  ['0 of 8 km', 0, true, goal(8, 'day', 'atMost'), { 1: [2] }],
  ['30 min of 2 h', 0.25, false, goal(2, 'day', 'atLeast', 'h'), { 0: [0.5] }],
])('goal progress reads “%s”', async (words, share, met, draft, entries) => {
  const { format, tracker, overview } = await tracked(draft, entries);
  expect(joinParts(progressParts(format, tracker, overview.today.progress))).toBe(words);
  expect(overview.today.progress).toMatchObject({ share, met });
});

const choice = { kind: 'choice', options: [{ label: 'Wine' }, { label: 'Stress' }] };

test.each([
  ['Total 42 km · Average entry 21 km · Latest 30 km · Entries 2', { unitId: 'km' }, { 0: [12, 30], 9: [5] }],
  ['Total — · Average entry — · Entries 0', { unitId: 'km' }, { 9: [5] }],
  ['Average 72 kg · Latest 71 kg · Range 71–73 kg · Entries 2', { unitId: 'kg', aggregation: 'avg' }, { 2: [73, 71] }],
  [
    'Total about 100 km · A day 33.33 km · Latest reading 1,250 km · Entries 2',
    { unitId: 'km', meter: true },
    { 1: [1200, 1250], 9: [1000] },
  ],
  ['Yes 2 · No 1 · Yes on 2 of 3 days', { kind: 'yesno' }, { 0: [1], 1: [0], 2: [1] }],
  ['Yes 3 · No 0 · Yes on 2 of 2 due days', { kind: 'yesno' }, { 0: [1], 1: [1, 1] }],
  ['Ratings 2 · Average 4.5 of 5 · Latest 4 of 5', { kind: 'rating' }, { 0: [4], 1: [5] }],
  ['Entries 3 · Most often Stress · Latest Wine', choice, { 0: [0], 1: [1, 1] }],
])('a week sums up as “%s”', async (words, draft, entries) => {
  const { store, format, tracker, overview } = await tracked(draft, entries);
  const [week] = await store.read((reader) => loadSeries(reader, tracker, [rangeOf('week', calendar.today, 0)]));
  const days = await store.read((reader) => loadKeptDays(reader, tracker, week, calendar));
  const figures = periodFigures(format, tracker, week, overview.latest, days);
  expect(figures.map(({ label, parts }) => `${label} ${joinParts(parts)}`).join(' · ')).toBe(words);
});

test.each(PERIODS)('any day leads to the %s that holds it', (period) => {
  for (let day = calendar.today - 4000; day < calendar.today + 400; day += 13) {
    expect(rangeOf(period, calendar.today, 0, shiftTo(period, day, calendar))).toEqual(rangeOf(period, day, 0));
  }
});
