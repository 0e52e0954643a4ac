import { sum } from 'd3-array';

import type { Day, DayRange } from '@/lib/time/days';
import type { UnitChoice } from '@/lib/units/custom';

import type { FileEntry } from './cells/entries';
import { MAX_LISTED_ROWS } from './limits';
import type { Correction } from './matching/corrections';
import type { Match } from './matching/differences';
import type { Agreement } from './matching/earlier';
import type { Answers, Question } from './questions';
import { IS_TOTAL } from './readers/table';
import type { CheckinTarget } from './trackers/checkins';
import type { Target } from './trackers/targets';
import type { BadRow, Contents } from './types';

/** What becomes of the rows of one of the file's trackers. */
export class Outcome {
  added = 0;
  known = 0;
  corrected = 0;
  /** Rows of a new tracker that the free version has no room for. */
  refused = 0;
  days: DayRange | null = null;
  /** The days that the file skips and that aren't skipped here yet. */
  skippedDays: Day[] = [];
  /** Its first few different values, for the preview. */
  readonly samples: FileEntry[] = [];
  /** The oldest row that names no unit and is already here, with its entry. */
  firstBare?: [FileEntry, Match];
  agreements: readonly Agreement[] = [];
  /** How many of the rows to be written name each option. */
  readonly labels = new Map<string, number>();
  /** The units of those rows that are yet to be made. */
  readonly newUnits = new Set<UnitChoice>();
}

export class BadRows {
  count = 0;
  /** Only the first are listed. */
  readonly listed: BadRow[] = [];
  /** The lines of the rows of totals, which are passed over with no fault in them. */
  readonly totals: number[] = [];

  add(row: BadRow): void {
    if (row.reason === IS_TOTAL) this.totals.push(row.line);
    else if (this.count++ < MAX_LISTED_ROWS) this.listed.push(row);
  }
}

/** All that an import would do. Making one changes nothing of the user's. */
export interface Plan {
  contents: Contents;
  questions: Question[];
  outcomes: Map<Target, Outcome>;
  checkins: CheckinTarget[];
  /** The entries to add, oldest first. */
  additions: FileEntry[];
  corrections: Correction[];
  badRows: BadRows;
  /** The answers to keep for the next file of this shape. */
  remembered: { shape: string; answers: Answers };
}

export const countSkippedDays = ({ outcomes }: Plan): number =>
  sum(outcomes.values(), ({ skippedDays }) => skippedDays.length);

/** How many entries a plan adds or corrects. One that only skips days counts those, so that it can be confirmed. */
export const countWritten = (plan: Plan): number =>
  plan.additions.length + plan.corrections.length || countSkippedDays(plan);
