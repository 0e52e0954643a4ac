import { logEntry } from '@/actions/entries';
import { saveMarker } from '@/actions/markers';
import { addPause, skipDays } from '@/actions/pauses';
import { recordOwnership } from '@/actions/purchases';
import { createTracker, type TrackerDraft } from '@/actions/trackers';
import { NAMED_COLORS } from '@/constants/colors';
import type { Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog';
import { chartCard, HERO_CARD, streakCard, summaryCard, TODAY_CARD } from '@/lib/dashboard/offers';
import { DAY, dayOf, HOUR, MINUTE, momentAt, momentNow, momentOfWallTime } from '@/lib/time/days';

import { idsByName, type Ids } from './notebook';

const DAYS = 40;
const WEEKDAYS = [1, 2, 3, 4, 5];

/** Forty days of habits with every kind of goal, schedule and break, and two timers: one paused, one left running. */
export async function addRoutine(tx: Transaction): Promise<Ids> {
  await recordOwnership(tx, 'test', ['pro']);
  const today = dayOf(momentNow(tx.clock), 0);
  const colors = Object.values(NAMED_COLORS);
  /** `valueAt` gives the morning's entry of so many days ago, or null for none. */
  const add = async (draft: TrackerDraft, valueAt: (age: number) => number | null): Promise<Tracker> => {
    const tracker = await createTracker(tx, { color: colors[tx.catalog.trackers.length % colors.length], ...draft });
    for (let age = DAYS; age >= 0; age--) {
      const [value, moment] = [valueAt(age), momentOfWallTime((today - age) * DAY + 9 * HOUR, tx.clock)];
      if (value !== null) await logEntry(tx, { trackerId: tracker.id, moment, value });
    }
    return tracker;
  };
  const timed = { kind: 'number', unitId: 'min', captureStyle: 'timer', pinned: true } as const;
  const daily = { per: 'day', unitId: null } as const;

  const guitar = await add(
    {
      ...timed,
      name: 'Guitar',
      icon: 'musical-notes',
      goal: { ...daily, direction: 'atLeast', value: 20, unitId: 'min' },
      schedule: { weekdays: WEEKDAYS },
    },
    (age) => (age % 7 === 0 || age === 1 ? null : 15 + (age % 4) * 5),
  );
  const reading = await add({ ...timed, name: 'Reading', icon: 'book' }, (age) => (age % 2 ? 30 : null));
  const bedtime = await add(
    { name: 'Bedtime', kind: 'time', icon: 'moon', aggregation: 'avg', overnight: true },
    (age) => (age === 0 ? null : (22 * 60 + 40 + (age % 5) * 25) % (24 * 60)),
  );
  const gym = await add(
    { name: 'Gym', kind: 'yesno', icon: 'barbell', goal: { ...daily, direction: 'atLeast', value: 3, per: 'week' } },
    (age) => (age % 3 === 1 ? 1 : null),
  );
  const rest = await add(
    {
      name: 'Rest',
      kind: 'number',
      icon: 'bed',
      unitId: 'h',
      goal: { ...daily, direction: 'between', value: 7, upTo: 9, unitId: 'h' },
    },
    (age) => 6.5 + ((age + 1) % 4) * 0.75,
  );
  const takeout = await add(
    {
      name: 'Takeout',
      kind: 'number',
      icon: 'restaurant',
      unitId: 'USD',
      goal: { direction: 'atMost', value: 50, unitId: 'USD', per: 'week' },
    },
    (age) => (age % 4 < 2 ? 28.5 : null),
  );
  const savings = await add(
    {
      name: 'Savings',
      kind: 'number',
      icon: 'wallet',
      unitId: 'USD',
      goal: { ...daily, direction: 'target', value: 5000, unitId: 'USD', since: today - DAYS, by: today + 60 },
    },
    (age) => (age % 10 === 5 ? 300 : null),
  );
  const smoking = await add(
    { name: 'No smoking', kind: 'yesno', icon: 'ban', goal: { ...daily, direction: 'quit', value: 0 } },
    (age) => (age === 32 || age === 20 ? 1 : null),
  );
  const plants = await add(
    { name: 'Water the plants', kind: 'yesno', icon: 'leaf', schedule: { every: 1, unit: 'week' } },
    (age) => (age % 7 === 3 && age > 3 ? 1 : null),
  );
  const stretch = await add({ name: 'Stretch', kind: 'yesno', icon: 'body' }, (age) => (age > 2 ? 1 : null));

  await skipDays(tx, guitar.id, [today - 1]);
  await addPause(tx, { trackerId: stretch.id, from: today - 2, to: today + 4 });
  await addPause(tx, { trackerId: null, from: today - 16, to: today - 13 });
  await saveMarker(tx, { trackerId: bedtime.id, day: today - 12, label: 'No phone in bed' });
  await tx.createMany('card', [
    HERO_CARD,
    TODAY_CARD,
    ...[guitar, bedtime, takeout, savings, smoking, plants].map(summaryCard),
    streakCard(gym),
    chartCard('trend', bedtime),
  ]);
  const since = (tracker: Tracker, ms: number, pausedAt: number | null): Promise<{ id: string }> =>
    tx.create('timer', { trackerId: tracker.id, ...momentAt(tx.now - ms, tx.clock), pausedAt });
  return idsByName({
    ...{ guitar, reading, bedtime, gym, rest, takeout, savings, smoking, plants, stretch },
    pausedTimer: await since(guitar, 13 * MINUTE, tx.now),
    forgottenTimer: await since(reading, 5 * HOUR, null),
  });
}
