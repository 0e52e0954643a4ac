import type { DecimalMark } from '@/lib/numbers/read';
import type { DayRange } from '@/lib/time/days';
import type { UnitChoice } from '@/lib/units/custom';

import type { Convention } from './conventions';
import type { Correction } from './corrections';
import type { DayOrder } from './dates';
import type { FileEntry } from './entries';
import { MAX_LISTED_ROWS } from './limits';
import type { Target } from './targets';
import type { BadRow } from './types';

/** What becomes of the rows of one of the file's trackers. */
export class Outcome {
  added = 0;
  known = 0;
  /** Rows of a new tracker that the free version has no room for. */
  refused = 0;
  days: DayRange | null = null;
  oldestRow?: FileEntry;
  /** The tracker that holds the latest of the known rows. */
  knownOn?: string;
  /** The key of the oldest known row whose number names no unit. */
  knownBare?: string;
  /** How many of the new rows name each option. */
  readonly labels = new Map<string, number>();
  /** The units of the new rows that are yet to be made. */
  readonly newUnits = new Set<UnitChoice>();
}

export class BadRows {
  count = 0;
  /** Only the first are listed. */
  readonly listed: BadRow[] = [];

  add(row: BadRow): void {
    if (this.count++ < MAX_LISTED_ROWS) this.listed.push(row);
  }
}

/** All that an import would do. Making one changes nothing of the user's. */
export interface Plan {
  outcomes: Map<Target, Outcome>;
  /** The entries to add, oldest first. */
  additions: FileEntry[];
  corrections: Correction[];
  badRows: BadRows;
  dayOrder: Convention<DayOrder>;
  decimalMark: Convention<DecimalMark>;
}

/** How many entries a plan adds or corrects. */
export const countWritten = (plan: Plan): number => plan.additions.length + plan.corrections.length;
