import type { Catalog, Tracker } from '@/lib/catalog/types';
import { starsOf } from '@/lib/catalog/values';
import { isAnswer } from '@/lib/entries/logged-kind';
import { hasSetting, takesAmounts } from '@/lib/kinds';
import type { TrackerKind } from '@/lib/records/trackers';
import type { Message } from '@/lib/text/problem';

/** A number that a tracker's entries hold, and how many of them do. */
export interface LoggedValue {
  value: number;
  entries: number;
}

/** What a tracker's entries hold, those in Recently Deleted included. */
export interface LoggedValues {
  /** The commonest few, with any that would stand in the way of a change. */
  values: LoggedValue[];
  inOtherUnits: boolean;
}

/** Whether entries could be read as another kind at all: a count as yes or no, a scale as stars, and back. */
export function mayBecome(tracker: Tracker, kind: TrackerKind, { units }: Pick<Catalog, 'units'>): boolean {
  if (kind === tracker.kind) return true;
  if (takesAmounts({ kind })) return isAnswer(tracker.kind) || hasSetting(tracker, 'stars');
  if (!takesAmounts(tracker) || tracker.meter) return false;
  return isAnswer(kind) ? !units.get(tracker.unitId)?.symbol : hasSetting({ kind }, 'stars') && tracker.unitId === null;
}

function canRead(changed: Pick<Tracker, 'kind' | 'max'>, value: number): boolean {
  if (hasSetting(changed, 'stars')) return Number.isInteger(value) && value >= 1 && value <= starsOf(changed);
  return !isAnswer(changed.kind) || (Number.isInteger(value) && value >= 0);
}

/** Why a tracker with these entries can't be changed so, if it can't. */
export function kindChangeProblem(
  tracker: Tracker,
  changed: Pick<Tracker, 'kind' | 'max' | 'meter'>,
  { values, inOtherUnits }: LoggedValues,
  catalog: Catalog,
): Message | undefined {
  if (changed.kind === tracker.kind) return undefined;
  if (changed.meter || !mayBecome(tracker, changed.kind, catalog)) return { key: 'editor.kindFixed' };
  if (inOtherUnits) return { key: 'editor.readings.change.otherUnits' };
  const stray = values.find(({ value }) => !canRead(changed, value));
  return stray && { key: 'editor.readings.change.unreadable', params: { value: stray.value } };
}
