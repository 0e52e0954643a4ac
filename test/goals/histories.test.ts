import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { expect, test } from 'vitest';

import { logEntry } from '@/actions/entries';
import { addPause, skipDays } from '@/actions/pauses';
import { createTracker, editTracker } from '@/actions/trackers';
import { loadHistories, loadJudgements } from '@/db/repos/day-history';
import { loadStreak } from '@/db/repos/streaks';
import { isNeutral, judgeDay } from '@/lib/goals/judge';
import { dayFromIso, HOUR, momentAt } from '@/lib/time/days';

import { FakeClock } from '../fakes/clock';
import { act, openStore } from '../support/store';
import { dateAt, datesFrom, modelOf, plusDays } from './model';

// Each history passes a clock change in most of these.
const ZONES = ['America/New_York', 'Europe/Madrid', 'Australia/Lord_Howe', 'Pacific/Kiritimati', 'Pacific/Honolulu'];
const BEGINNINGS = ['2026-02-24T15:00:00Z', '2026-09-28T03:00:00Z'];
const KINDS = { yes: { kind: 'yesno' }, sum: { kind: 'number' }, average: { kind: 'number', aggregation: 'avg' } };

async function liveThrough(seed: number) {
  const random = randomLcg((seed * 0.6180339887) % 1);
  const below = (limit) => Math.floor(random() * limit);
  const pick = (choices) => choices[below(choices.length)];
  const clock = new FakeClock(pick(BEGINNINGS), pick(ZONES));
  const store = await openStore({ clock });
  const [dayStart, weekStart, measure, blank] = [
    pick([0, 90, 240, 360]),
    below(7),
    pick(Object.keys(KINDS)),
    pick(['none', 'unknown']),
  ];
  const today = () => dateAt(clock.now(), clock.zone, dayStart);

  function randomPlan() {
    const direction = pick(['atLeast', 'atLeast', 'atMost', 'between', null, measure === 'average' ? null : 'quit']);
    const per = direction === 'quit' ? 'day' : pick(['day', 'day', 'week', 'month']);
    const value = direction === 'quit' ? 0 : 1 + below(per === 'day' || measure === 'average' ? 2 : 6);
    const schedules = [
      null,
      null,
      { weekdays: range(7).filter(() => random() < 0.4) },
      { every: 1 + below(3), unit: pick(['day', 'day', 'week', 'month']) },
    ];
    return {
      goal: direction && { direction, per, value, unitId: null, ...(direction === 'between' && { upTo: value + 2 }) },
      schedule: direction === 'quit' ? null : pick(schedules),
    };
  }

  await store.write((tx) => tx.put('setting', 'dayStart', { value: dayStart }));
  const [first, created] = [randomPlan(), today()];
  const [plans, entries, daysOff] = [[{ ...first, from: '' }], [], []];
  const { id } = await act(store, createTracker, { name: 'It', ...KINDS[measure], blankDays: blank, ...first });

  for (let step = 0; step < 70; step++) {
    clock.advance(below(40 * HOUR));
    const luck = random();
    if (luck < 0.06) clock.zone = pick(ZONES);
    else if (luck < 0.08 && today() > created && today() > plans.at(-1).from) {
      const plan = randomPlan();
      await act(store, editTracker, id, { ...plan, planApplies: 'fromToday' });
      if (JSON.stringify({ ...plans.at(-1), from: undefined }) !== JSON.stringify(plan))
        plans.push({ ...plan, from: today() });
    } else if (luck < 0.11) {
      const from = plusDays(today(), below(12) - 8);
      const to = plusDays(from, below(9));
      await act(store, addPause, { trackerId: pick([id, null]), from: dayFromIso(from), to: dayFromIso(to) });
      daysOff.push(...datesFrom(from, to));
    } else if (luck < 0.15) {
      await act(store, skipDays, id, [dayFromIso(today())]);
      daysOff.push(today());
    } else if (luck < 0.8) {
      const [at, value] = [
        clock.now() - pick([0, 0, below(72 * HOUR)]),
        measure === 'yes' ? pick([1, 1, 1, 0]) : below(4),
      ];
      await act(store, logEntry, { trackerId: id, value, moment: momentAt(at, clock) });
      entries.push({ date: dateAt(at, clock.zone, dayStart), value });
    }
  }
  const model = modelOf({ measure, blank, created, today: today(), weekStart, entries, plans, daysOff });
  const calendar = { today: dayFromIso(today()), dayStart, weekStart };
  return { store, model, calendar, measure, plans, dates: datesFrom(plusDays(created, -10), today()) };
}

test.each(range(1, Number(process.env.HISTORIES ?? 40) + 1))(
  'history %i is judged as the plain model judges it',
  async (seed) => {
    const { store, model, calendar, measure, plans, dates } = await liveThrough(seed);
    const { trackers } = store.catalog;
    const days = { from: dayFromIso(dates[0]), to: calendar.today };
    const [history] = await store.read((reader) => loadHistories(reader, trackers, days, calendar.weekStart));
    const judgements = dates.map((date) => judgeDay(history, dayFromIso(date), calendar));
    expect(judgements.map(({ verdict }, index) => `${dates[index]} ${isNeutral(verdict) ? 'off' : verdict}`)).toEqual(
      dates.map((date) => `${date} ${model.verdictOn(date)}`),
    );

    // A day that is loaded by itself is judged the same.
    for (const judgement of judgements.filter((_, index) => index % 9 === 0))
      expect(await store.read((reader) => loadJudgements(reader, trackers, judgement.day, calendar))).toEqual([
        judgement,
      ]);

    const periods = new Set(plans.map(({ goal }) => (goal?.direction === 'quit' ? 'quit' : goal?.per)));
    const isJudged = plans.every(
      ({ goal, schedule }) => goal || schedule?.every || schedule?.weekdays.length || (measure === 'yes' && !schedule),
    );
    if (periods.size === 1 && isJudged)
      expect(await store.read((reader) => loadStreak(reader, trackers[0], calendar))).toMatchObject(model.streak());
  },
);
