import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog/types';
import { calculationOf, operandKey, type Operand } from '@/lib/formulas/calculation';
import { headlineOf, termsOf, valueAt, type Headline, type LastEntry } from '@/lib/formulas/headline';
import type { Calculated } from '@/lib/formulas/references';
import { countsDays } from '@/lib/formulas/tree';
import { aggregateOf } from '@/lib/stats/totals';
import { todayOf } from '@/lib/time/calendar';
import { ALL_DAYS, DAY, dayOf, MINUTE, type DayRange, type Moment } from '@/lib/time/days';

import { loadLastSeen } from './last-seen';
import { loadLastOccasion } from './occasions';
import { loadTimePairs } from './times';

/** The time that led up to the latest one of `before`, so that tonight's bedtime doesn't change last night's sleep. */
async function loadLastStart(reader: Reader, { tracker, use, before }: Operand): Promise<LastEntry | undefined> {
  if (!before) return undefined;
  const [last] = await loadLastSeen(reader, { tracker: before, use }, [ALL_DAYS.to]);
  if (!last) return undefined;
  const day = dayOf(last, reader.catalog.dayStart);
  const start = (await loadTimePairs(reader, tracker, before, { from: day, to: day })).find(
    ({ end }) => end.at === last.at,
  )?.start;
  return start && { at: start.at, utcOffset: start.utcOffset, amount: start.value };
}

/** The amounts of trackers that are read together, all from one occasion. */
async function loadLastTogether(reader: Reader, together: Tracker[], newest: Moment): Promise<[string, LastEntry][]> {
  const occasion = await loadLastOccasion(reader, together, newest);
  if (!occasion) return [];
  const { at, utcOffset, totals } = occasion;
  return together.map((tracker, place) => [
    operandKey({ tracker, use: 'value', together }),
    { at, utcOffset, amount: aggregateOf(tracker, totals[place]) },
  ]);
}

/** The latest entry of each operand, by `operandKey`. */
export async function loadLastEntries(
  reader: Reader,
  operands: readonly Operand[],
): Promise<Map<string, LastEntry | null>> {
  const today = todayOf(reader);
  const sightings = new Map<string, LastEntry | null>();
  for (const operand of operands) {
    if (sightings.has(operandKey(operand))) continue;
    // Counts of days since an entry ignore entries dated after today.
    const [last] = await loadLastSeen(reader, operand, [countsDays(operand.use) ? today : ALL_DAYS.to]);
    sightings.set(operandKey(operand), (await loadLastStart(reader, operand)) ?? last);
    const joint = last && operand.together ? await loadLastTogether(reader, operand.together, last) : [];
    for (const [key, entry] of joint) sightings.set(key, entry);
  }
  return sightings;
}

/** A headline for each formula, in the same order. */
export async function loadHeadlines(reader: Reader, trackers: readonly Calculated[]): Promise<Headline[]> {
  const { catalog, clock } = reader;
  const terms = trackers.flatMap((tracker) => termsOf(catalog, tracker));
  const calculations = [...terms.map(({ own }) => own), ...trackers.map((tracker) => calculationOf(catalog, tracker))];
  const sightings = await loadLastEntries(
    reader,
    calculations.flatMap(({ operands }) => operands),
  );
  const lastOf = (operand: Operand): LastEntry | null => sightings.get(operandKey(operand)) ?? null;
  return trackers.map((tracker) => headlineOf(catalog, tracker, lastOf, clock.now()));
}

/** A `latest` or days-since value at each range's end. The current range ends now, and future ones are null. */
export async function loadCarried(
  reader: Reader,
  operand: Operand,
  ranges: readonly DayRange[],
): Promise<(number | null)[]> {
  const { catalog, clock } = reader;
  const today = todayOf(reader);
  const lastDays = ranges.filter(({ from }) => from <= today).map(({ to }) => Math.min(to, today));
  const sightings = await loadLastSeen(reader, operand, lastDays);
  return ranges.map(({ to }, index) => {
    const last = sightings[index] ?? null;
    const hasEnded = last !== null && countsDays(operand.use) && to < today;
    // A past day ends by the clock that the entry was logged under, so that travel changes no history.
    const end = hasEnded ? (to + 1) * DAY + (catalog.dayStart - last.utcOffset) * MINUTE - 1 : clock.now();
    return valueAt(end, operand.use, last);
  });
}
