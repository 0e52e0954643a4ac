import type { Catalog, Tracker } from '@/lib/catalog';
import { compareText } from '@/lib/catalog/order';
import { livingTrackers } from '@/lib/catalog/values';
import { isRunningTotal } from '@/lib/kinds';
import { daysBetween, overlapsOf } from '@/lib/stats/spread';
import { addTotals, noTotals, type Totals } from '@/lib/stats/totals';
import { dayOf, MINUTE, type DayRange, type Moment } from '@/lib/time/days';

/** An entry's amount in its tracker's unit. A meter's is its rise. */
export interface LoggedAmount extends Moment {
  /** Its tracker's place among those that are read together. */
  place: number;
  sessionId: string | null;
  amount: number | null;
}

/** One run of a check-in, or entries that were logged one by one within a few minutes. */
export interface Occasion extends Moment {
  sessionId: string | null;
  /** One for each tracker. */
  totals: Totals[];
  /** With a meter, the reading before. The totals are then of everything since. */
  since?: Moment;
}

export interface Occasions {
  /** Those that have an amount for every tracker. */
  complete: Occasion[];
  /** Entries that were logged outside a check-in, with nothing to go with them. */
  strays: Occasion[];
  /** What has been logged since a meter's last reading. */
  pending: Totals[];
  last: Occasion | undefined;
}

export const SAME_OCCASION = 10 * MINUTE;

/** With or without a check-in, what is spent between two readings of a meter belongs to that rise. */
function aroundMeter(trackers: readonly Tracker[]): Tracker[][] {
  const [meters, totals] = [trackers.filter(({ meter }) => meter), trackers.filter(isRunningTotal)];
  return meters.length === 1 && totals.length > 0 ? [[...meters, ...totals]] : [];
}

/** The groups of trackers that are read together: those that share a check-in, largest first. */
export function loggedTogether(catalog: Catalog, trackers: readonly Tracker[]): Tracker[][] {
  if (trackers.length < 2) return [];
  const shared = catalog.checkins.map(({ trackerIds }) =>
    livingTrackers(catalog, trackerIds).filter((tracker) => trackers.includes(tracker)),
  );
  const [group = []] = shared.sort((a, b) => b.length - a.length);
  if (group.length < 2) return aroundMeter(trackers);
  return [
    group,
    ...loggedTogether(
      catalog,
      trackers.filter((tracker) => !group.includes(tracker)),
    ),
  ];
}

const isFilled = (totals: readonly Totals[]): boolean => totals.every(({ count }) => count > 0);

function addEach(into: readonly Totals[], more: readonly Totals[], share = 1): void {
  more.forEach(({ entries, count, sum, ...rest }, place) =>
    addTotals(into[place], {
      ...rest,
      entries: entries * share,
      count: count * share,
      sum: sum * share,
      estimated: share < 1,
    }),
  );
}

function gather(trackers: readonly Tracker[], amounts: readonly LoggedAmount[]): Occasion[] {
  const occasions: Occasion[] = [];
  const open = new Map<string | null, Occasion>();
  for (const { place, sessionId, amount, at, utcOffset } of [...amounts].sort((a, b) => a.at - b.at)) {
    let occasion = open.get(sessionId);
    const gap = at - (occasion?.at ?? at);
    const isApart = sessionId === null && (gap > SAME_OCCASION || (gap > 0 && occasion!.totals[place].entries > 0));
    if (!occasion || isApart) {
      occasion = { sessionId, at, utcOffset, totals: trackers.map(noTotals) };
      occasions.push(occasion);
      open.set(sessionId, occasion);
    }
    const counted = amount !== null && { count: 1, sum: amount, min: amount, max: amount };
    addTotals(occasion.totals[place], { ...noTotals(), entries: 1, ...counted });
  }
  // Ids grow with time, which orders the check-ins of one instant.
  return occasions.sort((a, b) => a.at - b.at || compareText(a.sessionId ?? '', b.sessionId ?? ''));
}

/** Amounts between two readings belong to that rise. A reading that is logged by itself divides nothing. */
function betweenReadings(
  trackers: readonly Tracker[],
  occasions: readonly Occasion[],
): Pick<Occasions, 'complete' | 'pending'> {
  const metersIn = (totals: readonly Totals[]): Totals[] => totals.filter((_, place) => trackers[place].meter);
  const complete: Occasion[] = [];
  let pending = trackers.map(noTotals);
  let since: Moment | undefined;
  for (const occasion of occasions) {
    addEach(pending, occasion.totals);
    if (metersIn(occasion.totals).some(({ entries }) => entries === 0)) continue;
    if (since && metersIn(pending).every(({ entries, count }) => count === entries)) {
      if (isFilled(occasion.sessionId === null ? pending : occasion.totals))
        complete.push({ ...occasion, since, totals: pending });
      else if (occasion.sessionId === null) continue;
    }
    [pending, since] = [trackers.map(noTotals), { at: occasion.at, utcOffset: occasion.utcOffset }];
  }
  return { complete, pending };
}

/** Sorts the entries of trackers that are logged together into occasions. */
export function readTogether(trackers: readonly Tracker[], amounts: readonly LoggedAmount[]): Occasions {
  const occasions = gather(trackers, amounts);
  const last = occasions.at(-1);
  if (trackers.some(({ meter }) => meter)) return { ...betweenReadings(trackers, occasions), strays: [], last };
  return {
    complete: occasions.filter(({ totals }) => isFilled(totals)),
    strays: occasions.filter(({ sessionId, totals }) => sessionId === null && !isFilled(totals)),
    pending: trackers.map(noTotals),
    last,
  };
}

/** For each range, each of `size` trackers' totals over the occasions in it. */
export function totalsOfOccasions(
  occasions: readonly Occasion[],
  size: number,
  ranges: readonly DayRange[],
  dayStart: number,
): Totals[][] {
  const byRange = ranges.map(() => Array.from({ length: size }, noTotals));
  for (const occasion of occasions) {
    const day = dayOf(occasion, dayStart);
    const span = occasion.since ? daysBetween(occasion.since, occasion, dayStart) : { from: day, to: day };
    for (const { index, share } of overlapsOf(span, ranges)) addEach(byRange[index], occasion.totals, share);
  }
  return byRange;
}

/** Strays always count in a sum. In a ratio they count only where every tracker has some, or one side would be inflated. */
export function addStrays(totals: readonly Totals[], strays: readonly Totals[], isSum: boolean): void {
  if (isSum || isFilled(strays)) addEach(totals, strays);
}
