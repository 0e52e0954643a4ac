import { randomLcg } from 'd3-random';

import { checkedEntry, type EntryDraft } from '@/actions/entries';
import { createTracker, type TrackerDraft } from '@/actions/trackers';
import { ensureUnit } from '@/actions/units';
import { NAMED_COLORS } from '@/constants/colors';
import type { Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog';
import { DAILY } from '@/lib/goals/schedule';
import { clamp } from '@/lib/numbers/clamp';
import type { Entry, Goal } from '@/lib/records';
import { freeNameAmong } from '@/lib/text/names';
import { DAY, dayOf, HOUR, MINUTE, momentNow, momentOfWallTime, noonOf, weekdayOf } from '@/lib/time/days';

const DAYS = 730;
const RUNNING_DAYS = [0, 2, 4];
const DAYS_SINCE_SLIPS = [47, 41, 32, 20];

type Name = 'water' | 'weight' | 'sleep' | 'running' | 'vitamins' | 'mood' | 'knitting' | 'coffee' | 'smoking';

export interface Sample {
  trackers: Record<Name, Tracker>;
  entries: Entry[];
}

function drafts(rowsId: string): Record<Name, TrackerDraft> {
  const measured = (
    unitId: string,
    step: number,
    usual?: number,
    goal?: Pick<Goal, 'value' | 'per'>,
  ): Omit<TrackerDraft, 'name'> => ({
    kind: 'number',
    unitId,
    step: { value: step, unitId },
    defaultValue: usual === undefined ? null : { value: usual, unitId },
    goal: goal ? { ...goal, unitId, direction: 'atLeast' } : null,
  });
  const { sky, violet, indigo, orange, green, teal, pink, brown } = NAMED_COLORS;
  const [health, everyday] = [{ group: 'Health' }, { group: 'Everyday' }];
  return {
    water: {
      name: 'Water',
      icon: 'water',
      color: sky,
      ...health,
      ...measured('cup_us', 1, 1, { value: 8, per: 'day' }),
      captureStyle: 'tally',
      pinned: true,
    },
    weight: {
      name: 'Weight',
      icon: 'scale',
      color: violet,
      ...health,
      ...measured('kg', 0.1),
      goal: { direction: 'target', value: 70, unitId: 'kg', per: 'day' },
      captureStyle: 'dial',
      aggregation: 'avg',
      pinned: true,
    },
    sleep: { name: 'Sleep', icon: 'moon', color: indigo, ...health, ...measured('h', 0.25), aggregation: 'avg' },
    running: {
      name: 'Running',
      icon: 'walk',
      color: orange,
      ...health,
      ...measured('km', 0.5, undefined, { value: 15, per: 'week' }),
      schedule: { weekdays: RUNNING_DAYS },
      pinned: true,
    },
    vitamins: { name: 'Vitamins', icon: 'medkit', color: green, ...health, kind: 'yesno' },
    mood: { name: 'Mood', icon: 'happy', color: teal, ...health, kind: 'rating', aggregation: 'avg', schedule: DAILY },
    knitting: {
      name: 'Knitting',
      icon: 'color-wand',
      color: pink,
      ...everyday,
      ...measured(rowsId, 1),
      schedule: { every: 3, unit: 'day' },
      captureStyle: 'tally',
      pinned: true,
    },
    coffee: { name: 'Coffee', icon: 'cafe', color: brown, ...everyday, ...measured('USD', 0.25, 4.5) },
    smoking: {
      name: 'No smoking',
      icon: 'ban',
      color: teal,
      ...everyday,
      kind: 'yesno',
      goal: { direction: 'quit', value: 0, unitId: null, per: 'day' },
    },
  };
}

function history(tx: Transaction, trackers: Sample['trackers']): EntryDraft[] {
  const random = randomLcg(0.42);
  const today = dayOf(momentNow(tx.clock), 0);
  const entries: EntryDraft[] = [];
  let drift = 0;

  for (let day = today - DAYS; day <= today; day++) {
    const log = (name: Name, hour: number, value: number, notes: string[] = []): void => {
      const moment = momentOfWallTime(day * DAY + hour * HOUR + Math.floor(random() * 50) * MINUTE, tx.clock);
      const note = random() < 0.12 ? notes[Math.floor(random() * notes.length)] : null;
      if (moment.at <= tx.now) entries.push({ trackerId: trackers[name].id, moment, value, note });
    };
    const age = today - day;
    const awayFromHome = age > 16 && age % 97 >= 17 && age % 97 < 20;
    if (awayFromHome) continue;

    const weekend = weekdayOf(day) % 6 === 0;
    const sleep = Math.round((6 + random() * 2 + (weekend ? 0.75 : 0)) * 4) / 4;
    drift = drift * 0.85 + (random() - 0.5) * 0.5;
    log('sleep', 6, sleep, ['Woke up twice', 'Window open', 'Late film']);
    if (random() < 0.9)
      log('weight', 7, Math.round((72.4 + age / 150 + drift) * 10) / 10, ['After the long run', 'Hotel scale']);
    log('vitamins', 8, age < 12 || random() < 0.88 ? 1 : 0);
    for (const hour of [8, 11, 14, 17, 20]) if (random() < 0.92) log('water', hour, random() < 0.6 ? 2 : 1);
    if (!weekend && random() < 0.7)
      log('coffee', 9, random() < 0.7 ? 4.5 : 7.25, ['With a croissant', 'New place by the station']);
    if (RUNNING_DAYS.includes(weekdayOf(day)) && random() < 0.88) {
      log('running', weekend ? 9 : 18, Math.round((weekend ? 70 : 35) + random() * 30) / 10, [
        'River loop',
        'Windy',
        'Easy pace',
      ]);
    }
    if (random() < 0.55) log('knitting', 20, 8 + Math.floor(random() * 30), ['Second sleeve', 'Scarf, moss stitch']);
    log('mood', 21, clamp(Math.round(sleep * 0.8 - 3.3 + random() * 2.4), 1, 5), ['Long day', 'Dinner with friends']);
  }
  const slips = DAYS_SINCE_SLIPS.map((age) => ({
    trackerId: trackers.smoking.id,
    moment: noonOf(today - age, tx.clock),
    value: 1,
  }));
  return [...slips, ...entries];
}

export async function addSampleTrackers(tx: Transaction): Promise<Sample> {
  const rowsId = await ensureUnit(tx, {
    singular: 'row',
    plural: 'rows',
    symbol: null,
    symbolBefore: false,
    size: null,
  });
  const trackers = {} as Sample['trackers'];
  for (const [key, draft] of Object.entries(drafts(rowsId))) {
    // Made-up entries never go into a tracker of the user's, so a name that is taken gets a number.
    const name = freeNameAmong(draft.name, tx.catalog.trackers);
    trackers[key as Name] = await createTracker(tx, { ...draft, name });
  }
  const entries = await tx.createMany(
    'entry',
    history(tx, trackers).map((draft) => checkedEntry(tx, draft)),
  );
  return { trackers, entries };
}
