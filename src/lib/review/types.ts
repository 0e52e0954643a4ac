import type { RecordType, Stored } from '@/lib/records';
import type { Conflict } from '@/lib/records/conflicts';
import { MERGE_RULES } from '@/lib/records/merge-rules';

/** A merge or a timer holds nothing that the user would want back. */
const UNREVIEWED = ['merge', 'timer'];

export const REVIEWED_TYPES = Object.keys(MERGE_RULES).filter((type) => !UNREVIEWED.includes(type)) as RecordType[];

/** Something that sync did to the user's work, which this device tells of until it is restored or dismissed. */
export interface SyncAlert {
  /**
   * `edited`: a deletion crossed with an edit. `logged`: another device deleted a tracker that this one had just logged
   * to, and `arrived` is the reverse. `erased`: entries outlived their tracker. `moved`: its kind changed under them.
   */
  reason: 'edited' | 'logged' | 'arrived' | 'erased' | 'moved';
  type: RecordType;
  id: string;
  /** The record's at the time. The alert lapses once that changes. */
  deletedAt: number | null;
}

export interface Alert extends SyncAlert {
  record: Stored<RecordType>;
  /** How many entries a tracker has. */
  entries: number;
}

export interface Review {
  alerts: Alert[];
  /** The latest edit first. */
  conflicts: Conflict[];
}
