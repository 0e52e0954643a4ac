import { dateAt, HOUR, MINUTE, startOfDay, type Day, type DayRange } from '@/lib/time/days';
import type { Clock } from '@/platform/clock/types';

/** A number for each day that has one. */
export type DailyValues = Map<Day, number>;

/** From one instant up to another. */
export interface Stretch {
  start: number;
  end: number;
}

export const stretchBetween = (start: string | Date, end: string | Date): Stretch => ({
  start: new Date(start).getTime(),
  end: new Date(end).getTime(),
});

const midnightOf = (day: Day, clock: Clock): number => startOfDay(day, 0, clock);

export const stretchOfDays = ({ from, to }: DayRange, clock: Clock): Stretch => ({
  start: midnightOf(from, clock),
  end: midnightOf(to + 1, clock),
});

function addUp(amounts: [Day, number][]): DailyValues {
  const totals: DailyValues = new Map();
  for (const [day, amount] of amounts) totals.set(day, (totals.get(day) ?? 0) + amount);
  return totals;
}

/** Milliseconds by day as hours, to the minute. */
const inHours = (lengths: [Day, number][]): DailyValues =>
  new Map([...addUp(lengths)].map(([day, length]) => [day, Math.round(length / MINUTE) / 60]));

export const countByDay = (instants: readonly number[], clock: Clock): DailyValues =>
  addUp(instants.map((at) => [dateAt(at, clock), 1]));

/** In order, with those that overlap or lie within `gap` of each other made one. */
function joined(stretches: readonly Stretch[], gap = 0): Stretch[] {
  const whole: Stretch[] = [];
  for (const { start, end } of stretches.filter((one) => one.end > one.start).sort((a, b) => a.start - b.start)) {
    const last = whole.at(-1);
    if (last && start <= last.end + gap) last.end = Math.max(last.end, end);
    else whole.push({ start, end });
  }
  return whole;
}

/** The hours of each day that any of the stretches covers. */
export function busyHoursByDay(stretches: readonly Stretch[], days: DayRange, clock: Clock): DailyValues {
  const lengths: [Day, number][] = [];
  for (const { start, end } of joined(stretches)) {
    const last = Math.min(dateAt(end - 1, clock), days.to);
    for (let day = Math.max(dateAt(start, clock), days.from); day <= last; day++) {
      lengths.push([day, Math.min(end, midnightOf(day + 1, clock)) - Math.max(start, midnightOf(day, clock))]);
    }
  }
  return inHours(lengths);
}

const LONGEST_WAKING_IN_A_NIGHT = 2 * HOUR;

/** Extends `days` by a day on each side, so that the first and last nights are read in full. */
export const stretchOfNights = ({ from, to }: DayRange, clock: Clock): Stretch =>
  stretchOfDays({ from: from - 1, to: to + 1 }, clock);

/** Hours asleep, each night on the day it ends. Time that both a phone and a watch recorded counts once. */
export function sleepHoursByDay(asleep: readonly Stretch[], clock: Clock): DailyValues {
  const nights = joined(asleep, LONGEST_WAKING_IN_A_NIGHT);
  let night = 0;
  return inHours(
    joined(asleep).map(({ start, end }) => {
      while (nights[night].end < end) night++;
      return [dateAt(nights[night].end, clock), end - start];
    }),
  );
}
