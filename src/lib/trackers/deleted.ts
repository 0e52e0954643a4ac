import type { Tracker } from '@/lib/catalog';
import { isUndone } from '@/lib/records/version';

export const deletionTime = (tracker: Tracker): number => (isUndone(tracker) ? tracker.updatedAt : tracker.deletedAt!);

interface DeletedTrackerLists {
  /** Latest first. */
  listed: Tracker[];
  /** Those whose creation was undone before anything was logged to them, which leaves nothing to bring back. */
  undone: Tracker[];
}

/** `counts` has each tracker's entries, once they are known. */
export function sortDeletedTrackers(
  deleted: readonly Tracker[],
  counts: ReadonlyMap<string, number> | undefined,
): DeletedTrackerLists {
  const undone = deleted.filter((tracker) => isUndone(tracker) && !counts?.get(tracker.id));
  const listed = deleted.filter((tracker) => !undone.includes(tracker));
  return { listed: listed.sort((a, b) => deletionTime(b) - deletionTime(a)), undone };
}
