import { describe, expect, test } from 'vitest';

import { logEntry } from '@/actions/entries';
import { addPause, endPause, skipDays, unskipDay } from '@/actions/pauses';
import { isAlreadyTicked, logOnDays } from '@/actions/ticks';
import { editTracker } from '@/actions/trackers';
import { loadAgendas } from '@/db/repos/agenda';
import { loadJudgements } from '@/db/repos/day-history';
import { loadDayLog } from '@/db/repos/day-log';
import { loadOverviews } from '@/db/repos/overview';
import { loadSeries } from '@/db/repos/series';
import { loadKeptDays, loadStreak } from '@/db/repos/streaks';
import { loadWeek } from '@/db/repos/week';
import { describeAggregate } from '@/lib/entries/describe';
import { readLogDays } from '@/lib/phrases/log-days';
import { loadDateReader } from '@/lib/phrases/log-line';
import { ALL_DAYS, HOUR, MINUTE, momentAt } from '@/lib/time/days';
import { describeOverview } from '@/lib/trackers/overview';
import { periodFigures } from '@/lib/trackers/period-figures';
import { joinParts } from '@/lib/units/format';
import { weekFigure } from '@/lib/week/figures';

import { charting } from '../../../test/support/charts';
import { act } from '../../../test/support/store';
import { formatContextFor } from '../../../test/support/translator';
import { tallyAgenda } from './agenda';
import { statusOf } from './status';
import { describePlan, streakParts } from './words';

const times = (count, value) =>
  Array.from({ length: count }, (_, index) => (typeof value === 'function' ? value(index) : value));
const goal = (direction, value, per = 'day', unitId = null, more = {}) => ({
  unitId,
  goal: { direction, value, per, unitId, ...more },
});
const plain = (text) => text?.replace(/\s/g, ' ');
const YES_NO = { kind: 'yesno' };
const QUIT = { ...YES_NO, ...goal('quit', 0) };

/** Today is Wednesday, 28 October 2026, and weeks start on Monday. */
async function notebook(tag?) {
  const { store, calendar, ...charts } = await charting(tag);
  const format = () => formatContextFor(store, tag);
  const current = (tracker) => tracker && store.catalog.trackerById.get(tracker.id);
  const judge = async (tracker, daysAgo = 0) =>
    (await store.read((reader) => loadJudgements(reader, [current(tracker)], calendar.today - daysAgo, calendar)))[0];
  return {
    ...charts,
    store,
    calendar,
    today: calendar.today,
    format,
    judge,
    plan: (tracker) => plain(describePlan(format(), current(tracker))),
    streak: async (tracker) =>
      plain(
        joinParts(streakParts(format(), await store.read((reader) => loadStreak(reader, current(tracker), calendar)))),
      ),
    async status(tracker, daysAgo = 0) {
      const status = statusOf(format(), current(tracker), await judge(tracker, daysAgo), calendar.today);
      return plain([status?.text, status?.note].filter(Boolean).join(' · '));
    },
    async row(tracker) {
      const [overview] = await store.read((reader) => loadOverviews(reader, [current(tracker)], calendar));
      const { value, when } = describeOverview(format(), current(tracker), overview, calendar, store.clock.now());
      return plain(`${joinParts(value)} | ${when}`);
    },
  };
}

describe('quitting', () => {
  test.each([
    ['en-US', '20 days free'],
    ['es-ES', '20 días sin recaer'],
  ])('40 days of smoking and then 20 clean reads, in %s, “%s”', async (tag, words) => {
    const { track, streak, status, chart } = await notebook(tag);
    const smoking = await track(QUIT, [...times(40, 1), ...times(20, null)]);
    expect([await streak(smoking), (await status(smoking)).split(' · ')[0]]).toEqual([words, words]);
    expect((await chart('streak', [smoking])).gist).toContain(words);
  });

  test('it counts from its start date with nothing logged, through any pause, until a slip', async () => {
    const { store, track, today, row, status, streak } = await notebook();
    const sober = await track({ ...YES_NO, ...goal('quit', 0, 'day', null, { since: today - 12 }) });
    await act(store, addPause, { trackerId: null, from: today - 5, to: null });
    expect([await row(sober), await streak(sober)]).toEqual(['12 days free | From Oct 16', '12 days free']);
    await act(store, logEntry, { trackerId: sober.id, value: 1 });
    expect([await status(sober), await streak(sober)]).toEqual(['Slipped · Previous best: 11 days', '0 days free']);
  });
});

test('a week with no takeout keeps its limit, but a week with no reading meets nothing', async () => {
  const { track, judge, status } = await notebook();
  const days = [20, ...times(13, null), 18.5, 12];
  const takeout = await track({ name: 'Takeout', ...goal('atMost', 50, 'week', 'USD') }, days);
  const eaten = await track({ name: 'Eaten', blankDays: 'unknown', ...goal('atMost', 50, 'week') }, days);
  expect([(await judge(takeout, 7)).verdict, (await judge(eaten, 7)).verdict]).toEqual(['met', 'missed']);
  expect([(await judge(takeout)).verdict, await status(takeout)]).toEqual(['holding', '$19.50 left this week']);
});

test.each([[YES_NO], [{ unitId: 'time' }]])('two of three times excuse a week with a day off: %j', async (kind) => {
  const { store, today, track, judge } = await notebook();
  const gym = await track({ ...goal('atLeast', 3, 'week', kind.unitId), ...kind }, [
    1,
    ...times(7, null),
    1,
    1,
    ...times(7, null),
  ]);
  await act(store, addPause, { trackerId: null, from: today - 3, to: today - 3 });
  expect((await judge(gym, 7)).verdict).toBe('paused');
});

test.each([
  [{ aggregation: 'avg', ...goal('atMost', 80, 'day', 'kg') }, 'At most 80 kg'],
  [{ aggregation: 'avg', ...goal('between', 80, 'day', 'mgdl', { upTo: 130 }) }, '80 to 130 mg/dL'],
  [{ aggregation: 'avg', ...goal('between', 7, 'day', 'h', { upTo: 9 }) }, '7 h to 9 h a day'],
  [goal('atMost', 25, 'day', 'g'), 'At most 25 g a day'],
])('only what fills a day is said to be so much a day: %j', async (draft, words) => {
  const { track, plan } = await notebook();
  expect(plan(await track(draft))).toBe(words);
});

test('vitamin D on 8 Sundays out of 8 is 8 in a row', async () => {
  const { track, streak, status, chart } = await notebook();
  const vitamin = await track(
    { ...YES_NO, schedule: { weekdays: [0] } },
    times(53, (index) => (index % 7 ? null : 1)),
  );
  expect([await streak(vitamin), await status(vitamin)]).toEqual(['8 in a row', 'Due Sunday']);
  const { figures } = await chart('streak', [vitamin], { period: 'all' });
  expect(figures.map(({ parts }) => plain(joinParts(parts)))).toEqual(['8 in a row', '8 in a row', '8 of 8 days']);
});

test('an interval is counted from the last time', async () => {
  const { store, track, today, status, streak } = await notebook();
  const plants = await track({ ...YES_NO, schedule: { every: 3, unit: 'day' } }, [
    1,
    null,
    null,
    1,
    null,
    1,
    ...times(5, null),
  ]);
  expect([await status(plants), await streak(plants)]).toEqual(['2 days overdue', '0 in a row']);
  await act(store, skipDays, plants.id, [today - 2, today - 1]);
  expect([await status(plants), await streak(plants)]).toEqual(['Due today', '3 in a row']);
  await act(store, logEntry, { trackerId: plants.id, value: 1 });
  expect([await status(plants), await streak(plants)]).toEqual(['Due Saturday', '4 in a row']);
});

describe('a weekly chore is due once a week, however long it is overdue', () => {
  const WEEKLY = { ...YES_NO, schedule: { every: 1, unit: 'week' } };
  const blank = (count) => times(count, null);

  test.each([
    ['missed since Sunday', [1, ...blank(10)], '1 of 2'],
    ['done three days late', [1, ...blank(9), 1, null], '2 of 2'],
    ['left out one week', [1, ...blank(13), 1, null], '2 of 3'],
    ['left for 18 days', [1, ...blank(24)], '1 of 4'],
    ['never done', [0, ...blank(9)], '0 of 2'],
    ['done early', [1, null, 1, null], '2 of 2'],
  ])('%s', async (_, days, figure) => {
    const { store, calendar, track } = await notebook();
    const chore = await track(WEEKLY, days);
    const { kept, of } = await store.read((reader) => loadKeptDays(reader, chore, ALL_DAYS, calendar));
    expect(`${kept} of ${of}`).toBe(figure);
  });

  test.each([
    ['en-US', 'Done 2 of 3 times'],
    ['es-ES', 'Hecho 2 de 3 veces'],
  ])('its page and its streak chart count times, as the review does, in %s', async (tag, words) => {
    const { store, calendar, track, chart, format } = await notebook(tag);
    const chore = await track(WEEKLY, [1, ...blank(13), 1, null]);
    const [[bucket], days] = await store.read((reader) =>
      Promise.all([loadSeries(reader, chore, [ALL_DAYS]), loadKeptDays(reader, chore, ALL_DAYS, calendar)]),
    );
    const shown = [periodFigures(format(), chore, bucket, null, days), (await chart('streak', [chore])).figures];
    expect(shown.map((all) => plain(`${all.at(-1).label} ${joinParts(all.at(-1).parts)}`))).toEqual([words, words]);
  });

  test.each([7, 9, 16])('last done %i days ago, it is due once in the week sheet', async (daysAgo) => {
    const { store, calendar, today, track, format } = await notebook();
    const { id } = await track(WEEKLY, [1, ...blank(daysAgo)]);
    const days = times(7, (index) => today - 2 + index);
    async function figure() {
      const [row] = await store.read((reader) => loadWeek(reader, days, calendar, false));
      return weekFigure(format(), row, today).figure;
    }
    expect(await figure()).toBe('0 of 1');
    await act(store, logEntry, { trackerId: id, value: 1 });
    expect(await figure()).toBe('1 of 1');
  });
});

describe('a changed goal', () => {
  test('leaves past days the goal that they had, unless the user says otherwise', async () => {
    const { store, track, streak, status } = await notebook();
    const water = await track(goal('atLeast', 8, 'day', 'cup_us'), times(6, 8));
    for (const value of [12, 10]) await act(store, editTracker, water.id, goal('atLeast', value, 'day', 'cup_us'));
    expect([await streak(water), await status(water), await status(water, 1)]).toEqual([
      '5 days in a row',
      '8 of 10 cups',
      '8 of 8 cups',
    ]);
    await act(store, editTracker, water.id, { ...goal('atLeast', 9, 'day', 'cup_us'), planApplies: 'always' });
    expect(await streak(water)).toBe('0 days in a row');
  });

  test.each(['convert', 'keep'] as const)('keeps its past through a change of unit by “%s”', async (change) => {
    const { store, track, streak } = await notebook();
    const run = await track(goal('between', 5, 'day', 'km', { upTo: 6 }), times(4, 6));
    await act(store, editTracker, run.id, goal('atLeast', 8, 'day', 'km'));
    await act(store, editTracker, run.id, { unitId: 'mi' }, change);
    expect(await streak(run)).toBe('3 days in a row');
  });

  test('a first schedule also judges the past', async () => {
    const { store, track, streak } = await notebook();
    const vitamin = await track(
      YES_NO,
      times(18, (index) => (index % 7 ? null : 1)),
    );
    await act(store, editTracker, vitamin.id, { schedule: { weekdays: [0] } });
    expect(await streak(vitamin)).toBe('3 in a row');
  });
});

test.each([
  ['4 kg down, 4.9 to go', { aggregation: 'avg', ...goal('target', 75, 'day', 'kg') }, [83.9, 82, null, 79.9]],
  ['4 kg down, 4.9 to go', { aggregation: 'avg', ...goal('target', 75, 'day', 'kg') }, [[83.9, 81, 79.9]]],
  ['3 lb down, 7 to go', { aggregation: 'avg', ...goal('target', -10, 'day', 'lb', { relative: true }) }, [180, 177]],
  ['Target reached', { aggregation: 'avg', ...goal('target', 75, 'day', 'kg') }, [70, 75.2]],
  ['$3,800.00 to go · On pace', goal('target', 5000, 'day', 'USD', { by: 20_818 }), [1000, null, 200]],
  ['2 of 3 this week · On pace', { ...YES_NO, ...goal('atLeast', 3, 'week') }, [1, [1, 1], null]],
  ['2 of 3 this week · On pace', goal('atLeast', 3, 'week', 'time'), [1, 1, null]],
  ['7 of 12 this year · 2 behind pace', goal('atLeast', 12, 'year'), [7, ...times(300, null)]],
  ['10 of 12 this year · On pace', goal('atLeast', 12, 'year'), [10, ...times(300, null)]],
  ['9 of 6–8 cups', goal('between', 6, 'day', 'cup_us', { upTo: 8 }), [9]],
  ['1 cup over', goal('atMost', 2, 'day', 'cup_us'), [3]],
])('a goal stands at “%s”', async (words, draft, days) => {
  const { track, status } = await notebook();
  expect(await status(await track(draft, days))).toBe(words);
});

test('a week’s holiday, paused afterwards, ends no streak and lengthens none', async () => {
  const { store, track, today, streak, status } = await notebook();
  const days = [...times(17, 1), ...times(7, null), ...times(7, 1)];
  const daily = await track({ name: 'Daily', ...YES_NO }, days);
  const weekly = await track({ name: 'Weekly', ...YES_NO, ...goal('atLeast', 6, 'week') }, days);
  const streaks = () => Promise.all([daily, weekly, null].map(streak));
  expect(await streaks()).toEqual(['7 days in a row', '0 weeks in a row', '7 days in a row']);
  await act(store, addPause, { trackerId: null, from: today - 13, to: today - 7 });
  expect(await streaks()).toEqual(['24 days in a row', '2 weeks in a row', '24 days in a row']);
  expect(await status(daily, 8)).toBe('Paused');
});

test('resuming keeps the days that were paused, and one day can be taken out of a run of skips', async () => {
  const { store, track, today, judge } = await notebook();
  const habit = await track(YES_NO, [1, ...times(7, null)]);
  await expect(act(store, addPause, { trackerId: habit.id, from: today, to: today - 1 })).rejects.toThrow();
  await act(store, endPause, await act(store, addPause, { trackerId: habit.id, from: today - 2, to: null }), today);
  await act(store, skipDays, habit.id, [today - 6, today - 5, today - 4]);
  expect(await act(store, skipDays, habit.id, [today - 5])).toEqual([]);
  await act(store, unskipDay, habit.id, today - 5);
  const verdicts = await Promise.all(
    [6, 5, 4, 3, 2, 1, 0].map(async (daysAgo) => (await judge(habit, daysAgo)).verdict),
  );
  expect(verdicts).toEqual(['skipped', 'missed', 'skipped', 'missed', 'paused', 'paused', 'due']);
});

test('meditating on 4 of 8 days is 4 of 8', async () => {
  const { store, track, calendar } = await notebook();
  const meditate = await track(YES_NO, [1, null, [1, 1], null, null, 1, null, 1]);
  expect(await store.read((reader) => loadKeptDays(reader, meditate, ALL_DAYS, calendar))).toEqual({ kept: 4, of: 8 });
});

test('a day takes one yes, unless its goal asks for more', async () => {
  const { store, track } = await notebook();
  const gym = await track({ name: 'Gym', ...YES_NO, ...goal('atLeast', 2, 'week') }, [1]);
  const teeth = await track({ name: 'Teeth', ...YES_NO, ...goal('atLeast', 2) }, [1]);
  const ticked = [gym, teeth].map(({ id }) => act(store, isAlreadyTicked, { trackerId: id, value: 1 }));
  expect(await Promise.all(ticked)).toEqual([true, false]);
});

test.each([
  ['en-US', 'meditate last 3 days'],
  ['en-US', 'meditate for the past three days'],
  ['es-ES', 'meditate los últimos 3 días'],
])('in %s, “%s” logs three days', async (tag, line) => {
  const { store, track, today, format, streak } = await notebook(tag);
  const meditate = await track({ name: 'Meditate', ...YES_NO }, [1, null]);
  const { readings, count } = readLogDays(line, { ...format(), clock: store.clock, dates: await loadDateReader() });
  expect(await act(store, logOnDays, readings[0].entry, { from: today - count + 1, to: today })).toHaveLength(2);
  expect(await streak(meditate)).toMatch(/^3 /);
});

test('a row tells where things stand now', async () => {
  const { store, clock, track, row } = await notebook();
  expect(await row(await track({ name: 'Floss', ...YES_NO }, [1, null, null]))).toBe('Not yet | Last: Monday');
  expect(await row(await track({ name: 'Water', ...goal('atLeast', 8, 'day', 'cup_us') }, [8, null, null]))).toBe(
    'Not yet | Last: Monday',
  );
  const dose = await track({ name: 'Dose', unitId: 'ml' });
  clock.set('2026-10-28T07:30:00-04:00');
  await act(store, logEntry, {
    trackerId: dose.id,
    value: 5,
    moment: momentAt(clock.now() - 9 * HOUR - 50 * MINUTE, clock),
  });
  expect(await row(dose)).toMatch(/^5 ml \| 9 h 50 min ago$/i);
});

test.each([
  ['en-US', ['20 min a day · Mon to Fri', 'Mon, Wed, Fri', 'Every 3 months']],
  ['es-ES', ['20 min al día · de lun a vie', 'Lun, mié, vie', 'Cada 3 meses']],
])('plans are put into words in %s', async (tag, words) => {
  const { track, plan } = await notebook(tag);
  const trackers = [
    await track({ name: 'A', ...goal('atLeast', 20, 'day', 'min'), schedule: { weekdays: [1, 2, 3, 4, 5] } }),
    await track({ name: 'B', schedule: { weekdays: [1, 3, 5] } }),
    await track({ name: 'C', schedule: { every: 3, unit: 'month' } }),
  ];
  expect(trackers.map(plan)).toEqual(words);
});

test('a day sorts its trackers into sections, and shows nothing of a hidden one', async () => {
  const { store, track, today, calendar } = await notebook();
  await track({ name: 'Plants', ...YES_NO, schedule: { every: 1, unit: 'day' } }, [1, null, null]);
  await track({ name: 'Water', ...goal('atLeast', 8) }, [6]);
  await track({ name: 'Gym', ...YES_NO, ...goal('atLeast', 3, 'week') }, [1, null]);
  await track({ name: 'Smoking', ...QUIT });
  await track({ name: 'Books', ...goal('atLeast', 12, 'year') });
  await track({ name: 'Coffee', ...goal('atMost', 2) }, [3]);
  await track({ name: 'Weight', aggregation: 'avg', ...goal('target', 75) }, [80]);
  await act(store, skipDays, (await track({ name: 'Piano', ...YES_NO })).id, [today]);
  await track({ name: 'Vitamin', ...YES_NO, schedule: { weekdays: [0] } });
  const secret = await track({ name: 'Secret', ...YES_NO, hidden: true }, [{ value: 0, note: 'Private' }]);
  await store.write(async (tx) => {
    const checkin = await tx.create('checkin', { name: 'Evening', icon: 'moon', trackerIds: [secret.id] });
    const session = await tx.create('session', { checkinId: checkin.id, at: tx.now, utcOffset: -240, note: 'Private' });
    await logEntry(tx, { trackerId: secret.id, value: 1, sessionId: session.id });
  });

  const [items] = await store.read((reader) => loadAgendas(reader, { from: today, to: today }, calendar, false));
  expect(items.map(({ tracker, section }) => `${tracker.name} ${section}`).join(', ')).toBe(
    'Plants overdue, Water todo, Gym todo, Smoking holding, Books holding, Coffee missed, Weight done, Piano off, Vitamin rest',
  );
  expect(tallyAgenda(items)).toEqual({ done: 1, left: 3, total: 4 });
  const logOf = async (showHidden) =>
    JSON.stringify(await store.read((reader) => loadDayLog(reader, today, showHidden)));
  expect(await logOf(false)).not.toMatch(new RegExp(`Private|${secret.id}`));
  expect((await logOf(true)).match(/"note":"Private"/g).length).toBeGreaterThan(1);
});

test('a meter is done only on the days that it was read', async () => {
  const { track, judge } = await notebook();
  const meter = await track({ meter: true }, [100, null, null, null, 140]);
  expect([(await judge(meter, 2)).isDone, (await judge(meter)).isDone]).toEqual([false, true]);
});

test('a medicine’s page leads with the doses that were taken of those due', async () => {
  const { store, calendar, track, format } = await notebook();
  const pills = await track({ icon: 'medkit', ...goal('atLeast', 50, 'day', 'mg') }, [
    [25, 25],
    null,
    25,
    [25, 25],
    25,
  ]);
  const range = { from: calendar.today - 30, to: calendar.today + 3 };
  const [[bucket], days] = await store.read((reader) =>
    Promise.all([loadSeries(reader, pills, [range]), loadKeptDays(reader, pills, range, calendar)]),
  );
  const figures = periodFigures(format(), pills, bucket, null, days);
  expect(figures.map(({ label, parts }) => plain(`${label} ${joinParts(parts)}`))).toEqual([
    'Taken 6 of 9 doses',
    'Total 150 mg',
  ]);
});

test.each([
  [{ unitId: 'bpm', aggregation: 'avg' }, 66.666, '67 bpm'],
  [{ unitId: 'kg', aggregation: 'avg' }, 66.666, '66.67 kg'],
  [{ unitId: 'min' }, 335.5, '5 h 36 min'],
  [{ unitId: 'min' }, 25.5, '25 min 30 s'],
  [YES_NO, 22, '22 times'],
])('a period’s figure is as exact as anyone reads it: %o', async (draft, value, words) => {
  const { track, format } = await notebook();
  expect(plain(describeAggregate(format(), await track(draft), value))).toBe(words);
});

test('a bedtime keeps to its hour on either side of midnight', async () => {
  const { track, status, judge, plan } = await notebook();
  const bedtime = await track({ name: 'Bedtime', kind: 'time', ...goal('byTime', 23 * 60) }, [
    23 * 60,
    [23 * 60 + 50, 30],
    22 * 60,
    null,
  ]);
  const verdicts = await Promise.all([3, 2, 1, 0].map(async (daysAgo) => (await judge(bedtime, daysAgo)).verdict));
  expect(verdicts).toEqual(['met', 'missed', 'met', 'due']);
  expect([plan(bedtime), await status(bedtime, 2), await status(bedtime, 1)]).toEqual([
    'By 11:00 PM',
    'Later than 11:00 PM',
    'In time',
  ]);
});
