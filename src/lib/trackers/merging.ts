import type { Catalog, Tracker } from '@/lib/catalog';
import { isConcealed } from '@/lib/catalog/concealment';
import { isLocalOnly, scaleTopOf } from '@/lib/kinds';
import type { Message } from '@/lib/text/problem';

export function mergeProblem(a: Tracker, b: Tracker): Message | undefined {
  if (a.id === b.id) return { key: 'trackers.merge.problem.same' };
  if (a.kind !== b.kind || isLocalOnly(a)) return { key: 'trackers.merge.problem.kinds' };
  return a.meter === b.meter ? undefined : { key: 'trackers.merge.problem.meter' };
}

const canMerge = (tracker: Tracker, other: Tracker): boolean => !isConcealed(other) && !mergeProblem(tracker, other);

export const mergeCandidates = (catalog: Catalog, tracker: Tracker): Tracker[] =>
  catalog.trackers.filter((other) => canMerge(tracker, other));

/** The other tracker of the same name, from either side, where the two can be merged. */
export const twinOf = (catalog: Catalog, tracker: Tracker): Tracker | undefined =>
  catalog.trackers.find(
    (other) => (other.id === tracker.twinOfId || other.twinOfId === tracker.id) && canMerge(tracker, other),
  );

/** What the user should know before `other`'s entries are read with `kept`'s settings. */
export function mergeCaution(catalog: Catalog, kept: Tracker, other: Tracker): Message | undefined {
  const params = { kept: kept.name, other: other.name };
  if (!catalog.units.conversion(other.unitId, kept.unitId)) return { key: 'trackers.merge.caution.units', params };
  if (scaleTopOf(kept) !== scaleTopOf(other)) return { key: 'trackers.merge.caution.stars', params };
  return undefined;
}
