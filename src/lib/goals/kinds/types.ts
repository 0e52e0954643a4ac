import type { Goal } from '@/lib/records';
import type { Measure } from '@/lib/stats/totals';
import type { FieldMessages, Translate } from '@/lib/text/problem';
import type { Day, DayRange } from '@/lib/time/days';
import type { ValueParts } from '@/lib/units/format';

import type { Bounds } from '../compare';
import type { DayHistory } from '../history';

/** How a goal stands on some day. */
export interface Progress {
  goal: Goal;
  /** The period's aggregate. For a target it is the latest reading or the total so far, and for quitting the days free. */
  value: number | null;
  /** From 0 to 1. */
  share: number;
  met: boolean;
  /** Past a limit. */
  over: boolean;
  /** How far it is ahead of an even pace, or behind it if negative. Absent where there is no pace to keep. */
  lead?: number;
  /** Where a target began, and the value that reaches it. */
  course?: { start: number; aim: number };
  /** When the days free began, whether with a slip, and the longest run before that. */
  free?: { since: Day; afterSlip: boolean; bestBefore: number };
}

export interface GoalQuery {
  history: DayHistory;
  goal: Goal;
  day: Day;
  /** The day, week, month or year that holds `day`. */
  period: DayRange;
  /** The first day that the goal counts. */
  from: Day;
  today: Day;
}

/** Writes a tracker's numbers for a kind of goal. */
export interface GoalWriter {
  t: Translate;
  measure: Measure;
  /** "8" and "cups". Times have no unit here, so that a goal reads "2 of 3". */
  parts(value: number | null): ValueParts;
  /** "8 cups" or "3 times". */
  amount(value: number): string;
  /** "8", for a number that stands near another with the unit. A duration keeps its own. */
  figure(value: number | null): string;
  /** "a week". It is empty for a reading's daily bound, since no pressure is "130 mmHg a day". */
  per(period: Goal['per']): string;
  date(day: Day): string;
}

interface StandingWriter extends GoalWriter {
  /** Adds "this week" to a text, unless the goal is a daily one. */
  inPeriod(text: string): string;
}

export interface Standing {
  /** The main number with what follows it: "6" and "of 8 cups". */
  headline: ValueParts;
  /** "2 of 3 this week". Absent where there is nothing to say yet. */
  text?: string;
  /** "On pace", "Previous best: 11 days". */
  note?: string;
}

export type GoalField = 'value' | 'upTo' | 'per' | 'relative' | 'since' | 'by';

/** Everything in which one kind of goal differs from another. */
export interface GoalKind {
  /** What the user sets. */
  fields: readonly GoalField[];
  suits(measure: Measure): boolean;
  /** It is for a time of day, which takes no other kind. */
  isForTimes?: true;
  problems?(goal: Goal): FieldMessages;
  /** What each period must keep to. A goal without bounds is reached once, and has no streak. */
  bounds?(goal: Goal): Bounds;
  /** Something to stay within, so meeting it before the period ends is no achievement yet. */
  isLimit?: true;
  /** It counts the days since the last entry, which is a slip. Today counts at once, and no pause stops the count. */
  countsDaysFree?: true;
  /** The values at which a chart draws a line. */
  lines(goal: Goal, measure: Measure): number[];
  progress(query: GoalQuery): Progress;
  /** "8 cups a day", to stand inside a line. */
  describe(write: GoalWriter, goal: Goal): string;
  standing(write: StandingWriter, progress: Progress): Standing;
}
