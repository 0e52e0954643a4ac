import type { Tracker } from '@/lib/catalog';
import {
  addStrays,
  readTogether,
  totalsOfOccasions,
  type LoggedAmount,
  type Occasion,
  type Occasions,
} from '@/lib/checkins/occasions';
import type { Totals } from '@/lib/stats/totals';
import { ALL_DAYS, dayOf, spanning, type DayRange, type Moment } from '@/lib/time/days';
import { endOfPresent } from '@/lib/time/future';

import type { Reader } from '../reader';
import { amountsIn } from './distributions';

const RECENT_DAYS = 31;

/** The occasions on which these trackers were logged. `keeps` leaves entries out. */
export async function loadOccasions(
  reader: Reader,
  trackers: readonly Tracker[],
  range: DayRange,
  keeps: (amount: LoggedAmount) => boolean = () => true,
): Promise<Occasions> {
  // The readings on either side of a range can lie any distance from it.
  const days = trackers.some(({ meter }) => meter) ? ALL_DAYS : range;
  const loading = trackers.map(async (tracker, place) => {
    const { sql, params } = await amountsIn(reader, tracker, days);
    return reader.sql.all<LoggedAmount>(
      `SELECT ${place} AS place, session_id AS sessionId, at, utc_offset AS utcOffset, amount FROM (${sql})`,
      params,
    );
  });
  return readTogether(trackers, (await Promise.all(loading)).flat().filter(keeps));
}

/** For each range, each tracker's totals over the occasions that have all of them. */
export async function loadJointTotals(
  reader: Reader,
  trackers: readonly Tracker[],
  ranges: readonly DayRange[],
  isSum: boolean,
): Promise<Totals[][]> {
  const { complete, strays } = await loadOccasions(reader, trackers, spanning(ranges));
  const [joint, stray] = [complete, strays].map((occasions) =>
    totalsOfOccasions(occasions, trackers.length, ranges, reader.catalog.dayStart),
  );
  joint.forEach((totals, index) => addStrays(totals, stray[index], isSum));
  return joint;
}

/**
 * The occasion that a formula's latest result comes from: the last complete one or, failing that, the last check-in.
 * Undefined where the trackers are being logged one by one, so that each gives its own latest value.
 */
export async function loadLastOccasion(
  reader: Reader,
  trackers: readonly Tracker[],
  newest: Moment,
): Promise<Occasion | undefined> {
  const now = endOfPresent(reader.clock);
  let last: Occasion | undefined;
  for (const from of [dayOf(newest, reader.catalog.dayStart) - RECENT_DAYS, ALL_DAYS.from]) {
    const occasions = await loadOccasions(reader, trackers, { ...ALL_DAYS, from }, ({ at }) => at <= now);
    const complete = occasions.complete.at(-1);
    const later = occasions.strays.filter(({ at }) => at > (complete?.at ?? -Infinity));
    if (trackers.every((_, place) => later.some(({ totals }) => totals[place].count > 0))) return undefined;
    if (complete) return complete;
    last = occasions.last;
  }
  return last?.sessionId ? last : undefined;
}
