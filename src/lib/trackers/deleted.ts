import type { Tracker } from '@/lib/catalog';

export interface DeletedTrackerLists {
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
  // Undo dates the deletion back to the moment of creation.
  const undone = deleted.filter(({ id, createdAt, deletedAt }) => deletedAt === createdAt && !counts?.get(id));
  const listed = deleted.filter((tracker) => !undone.includes(tracker));
  return { listed: listed.sort((a, b) => b.deletedAt! - a.deletedAt!), undone };
}
