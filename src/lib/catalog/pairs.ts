import type { Stored } from '@/lib/records';
import { fold, shownName } from '@/lib/text/names';

import type { Catalog, Pair, Tracker } from './types';
import { livingTrackers } from './values';

const [SYSTOLIC, DIASTOLIC] = [/\b(?:s[iy]stol|sys\b|sbp\b)/, /\b(?:diastol|dia\b|dbp\b)/];

/** A check-in that says nothing of a pair, as none did in release 1.0, has one if it holds a blood pressure. */
function bloodPressureIn({ fromTemplate }: Stored<'checkin'>, trackers: readonly Tracker[]): Tracker[] {
  const pressures = trackers.filter(({ unitId, formula }) => !formula && [null, 'mmhg', 'kpa'].includes(unitId));
  const named = [SYSTOLIC, DIASTOLIC].flatMap((word) => pressures.find(({ name }) => word.test(fold(name))) ?? []);
  if (named.length === 2 || fromTemplate !== 'blood-pressure') return named;
  return pressures.filter(({ unitId }) => unitId !== null).sort((a, b) => (b.max?.value ?? 0) - (a.max?.value ?? 0));
}

/** The pair of each check-in that has one, as long as both of its trackers are there. */
export function resolvePairs(catalog: Catalog): Pair[] {
  return catalog.checkins.flatMap((checkin) => {
    const { id: checkinId, pair } = checkin;
    const trackers = livingTrackers(catalog, checkin.trackerIds);
    const [first, second] = pair ? livingTrackers(catalog, pair.trackerIds) : bloodPressureIn(checkin, trackers);
    if (first === second || !trackers.includes(first) || !trackers.includes(second)) return [];
    const notation = pair?.notation ?? 'over';
    // A pair in the middle of an evening review can't go by that review's name.
    const name =
      notation === 'times' || trackers.indexOf(first) + trackers.indexOf(second) === 1
        ? checkin.name
        : `${first.name}/${second.name}`;
    return { checkinId, name: shownName(name), notation, first, second };
  });
}
