import type { ResidentType, Stored } from '@/lib/records';
import type { UnitTable } from '@/lib/units/types';

/** Every resident record by id, deleted ones included and erased ones left out. */
export type ResidentRecords = { readonly [T in ResidentType]: ReadonlyMap<string, Stored<T>> };

export interface Option {
  id: string;
  label: string;
  /** Merged trackers can bring the same label twice: all its ids read as this option. */
  memberIds: string[];
  /** The option can no longer be chosen, but old entries may still use it. */
  removed: boolean;
}

/** A tracker as every read sees it: merges followed, a twin's name suffixed, options in order. */
export interface Tracker extends Stored<'tracker'> {
  /** Its own id and those of the trackers merged into it. */
  memberIds: string[];
  /** The earlier tracker of the same name, where sync has brought two. */
  twinOfId: string | null;
  options: Option[];
}

/** Two trackers of a check-in that read as one: "128/82" is `over`, and "60 kg × 8" is `times`. */
export interface Pair {
  checkinId: string;
  name: string;
  notation: NonNullable<Stored<'checkin'>['pair']>['notation'];
  first: Tracker;
  second: Tracker;
}

/** All that defines the user's data, without the entries. It is immutable: each commit makes the next one. */
export interface Catalog {
  records: ResidentRecords;
  units: UnitTable;
  /** In the user's order, hidden and connected ones included. */
  trackers: Tracker[];
  deletedTrackers: Tracker[];
  /** By its own id or that of a tracker merged into it. Deleted ones are here too. */
  trackerById: ReadonlyMap<string, Tracker>;
  /** In the user's order, without the deleted ones. */
  checkins: Stored<'checkin'>[];
  pairs: Pair[];
  /** Oldest first. */
  relabels: Stored<'relabel'>[];
  dayStart: number;
}
