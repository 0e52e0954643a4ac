import type { Catalog, Tracker } from '@/lib/catalog';
import { entryValue } from '@/lib/catalog/values';
import { kindOf, scaleTopOf } from '@/lib/kinds';
import type { Entry } from '@/lib/records';
import type { TrackerKind } from '@/lib/records/trackers';

/**
 * What a new entry's `kind` holds. It is left out until the tracker has had more than one, which keeps entries small.
 * The members of a merged or recovered tracker may each have begun as another kind.
 */
export const kindToLog = ({ kind, kindHistory, memberIds }: Tracker): string | null =>
  kindHistory || memberIds.length > 1 ? kind : null;

export type LoggedAs = Pick<Entry, 'trackerId' | 'value' | 'unitId' | 'writtenAt'> & { kind: string };

/** Whether the user chose to have the tracker read this other kind's entries, and it can read this one. */
export function readsOtherKind(catalog: Catalog, tracker: Tracker, logged: LoggedAs): boolean {
  const own = catalog.records.tracker.get(logged.trackerId);
  if (![tracker, own].some((one) => one?.alsoReads?.includes(logged.kind))) return false;
  const [value, top] = [entryValue(catalog, tracker, logged), scaleTopOf(tracker)];
  return value !== null && (top === undefined || (Number.isInteger(value) && value >= 1 && value <= top));
}

export const isAnswer = (kind: TrackerKind): boolean => kindOf({ kind }).measure === 'yes';

/** The number that a kind reads in a stored one. A count of 2 that became a yes/no is one yes. */
export const readAs = ({ kind }: Pick<Tracker, 'kind'>, value: number): number =>
  isAnswer(kind) ? Number(value > 0) : value;
