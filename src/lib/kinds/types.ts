import type { TrackerIcon } from '@/constants/tracker-icons';
import type { Tracker } from '@/lib/catalog';
import type { ChartType } from '@/lib/charts/types';
import type { EntryValue } from '@/lib/entries/rules';
import type { Precision } from '@/lib/numbers/format';
import type { Amount } from '@/lib/records/fields';
import type { Feature } from '@/lib/records/purchases';
import type { CaptureStyle } from '@/lib/records/trackers';
import type { Measure } from '@/lib/stats/totals';
import type { FormatContext } from '@/lib/text/format-context';
import type { Locale } from '@/lib/text/locale';
import type { Message, MessageKey, Translate } from '@/lib/text/problem';
import type { Theme } from '@/lib/theme/palette';
import type { Moment } from '@/lib/time/days';
import type { FigureName } from '@/lib/trackers/period-figures';
import type { ValueParts } from '@/lib/units/format';
import type { AmountContext } from '@/lib/units/read-amount';

import type * as Parsers from './parsers';

/** What only some kinds let the user set. `amounts` are the min, max, step and default. */
export type KindSetting = 'unit' | 'amounts' | 'aggregation' | 'meter' | 'stars' | 'options';

/** A value, or why the text is none. */
export type Parsed = Partial<EntryValue> | Message;

/** The large parsers are handed in, because importing them would load them at start-up. */
export interface ParseContext extends AmountContext {
  parsers: typeof Parsers;
  t: Translate;
  /** The tracker's latest number, where it is known. */
  last?: number | null;
}

interface Placing {
  tracker: Tracker;
  /** The user picked the day, so it isn't for the value to decide. */
  isDayChosen: boolean;
  dayStart: number;
}

type NumberWriter = (format: FormatContext, tracker: Tracker, value: number, precision?: Precision) => ValueParts;

/** Everything in which one kind of tracker differs from another, apart from its components. */
export interface Kind {
  /** Where its values come from. A formula's are worked out on reading, so it has no entries. */
  filledBy: 'user' | 'formula' | 'source';
  /** Never synced, backed up or shared. */
  localOnly?: true;
  /** The purchase that it takes to make one. */
  feature?: Feature;
  settings: readonly KindSetting[];
  /** The usual one first. */
  styles: readonly CaptureStyle[];
  /** For a tracker whose name suggests none. */
  icon: TrackerIcon;
  /** The line under a tracker's name, given the names of its kind and unit. */
  facts(t: Translate, tracker: Tracker, names: { kind: string; unit: string | null }): (string | null)[];

  // Checking

  /** The field of an entry that holds its value. The others stay null. */
  field: 'value' | 'optionId' | 'color' | 'text';
  /** Why a new value is refused, if it is. */
  check(value: EntryValue, tracker: Tracker, context: Omit<FormatContext, 't'>): Message | undefined;
  /** Every value, where they are few enough to pick from. */
  choices?(tracker: Tracker): Partial<EntryValue>[];
  /** What can be logged without asking. */
  oneTap?(tracker: Tracker): Partial<EntryValue> | null;
  /** For a value that says when its entry happened: gives the value and the entry's wall time. */
  place?(given: number | null, logged: Moment, placing: Placing): { value: number; wall: number };

  // Reading

  /** Reads its control's input, or a cell of an imported file. */
  read(text: string, context: ParseContext, tracker: Tracker): Parsed;
  /** All that some words of a palette line or a link may mean. Without it, they go to `read`. */
  readWords?(words: string, context: ParseContext, tracker: Tracker): Parsed[];
  /** What an import says of a cell that it can't read, in place of the field's message. */
  badCell?: MessageKey;

  // Writing

  /** A number on its scale, such as an end of a range. */
  numberParts: NumberWriter;
  /** One entry's number and a period's, where they say more than `numberParts`. */
  entryParts?: NumberWriter;
  aggregateParts?: NumberWriter;
  /** The input that `read` turns back into this amount. */
  input(amount: Amount, context: Omit<ParseContext, 't'>): string;
  /** A stored number as JSON holds it, and as a CSV cell spells it. */
  exported(value: number): number | boolean | string;

  // Adding up and charting

  /** How entries become one number. Without it, the tracker's aggregation decides. */
  measure?: Measure;
  /** Its numbers are minutes that start again after 24 hours, so they average and subtract round the clock. */
  circular?: true;
  /** What sums up a period, the leading figure first. */
  figures(tracker: Tracker): FigureName[];
  bestChart: ChartType;
  /** The end of its scale, where that runs in whole steps from 1. */
  scaleTop?(tracker: Tracker): number;
  /** For a scale that has no zero and isn't decimal: the gaps that its ticks may have, smallest first, and their labels. */
  axis?: { steps: readonly number[]; label(value: number, locale: Locale): string };
  /** The i18next context of sentences that are worded differently for it, such as "later" for "higher". */
  wording: string;
  /** For a kind whose entries are counted by what was picked. A pick is what `field` holds. */
  picks?: {
    name(t: Translate, pick: string, tracker: Tracker): string | undefined;
    color(theme: Theme, pick: string, tracker: Tracker): string;
  };
}
