import type { Tracker } from '@/lib/catalog';
import type { Split } from '@/lib/checkins/splits';
import type { DayMarker } from '@/lib/markers';
import type { FormatContext } from '@/lib/text/format-context';
import type { Theme } from '@/lib/theme/palette';
import type { DayRange } from '@/lib/time/days';
import type { Calendar, ShiftedPeriod } from '@/lib/time/periods';
import type { ValueParts } from '@/lib/units/format';

import type { ChartType, ChartView } from './types';

export interface Timeframe extends ShiftedPeriod {
  calendar: Calendar;
}

export interface ChartRequest extends Timeframe {
  type: Exclude<ChartType, 'map'>;
  view: ChartView | undefined;
  trackers: readonly Tracker[];
  /** Divides a trend or a distribution by a choice. */
  split?: Split;
  /** For a card, whose chart must keep to the height that it is given. */
  compact: boolean;
  /** Adds a moving average to a measurement's trend. */
  smoothed?: boolean;
}

export interface ChartContext extends ChartRequest, FormatContext {
  theme: Theme;
  /** In place of the trackers' own. */
  markers?: readonly DayMarker[];
}

export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Size {
  /** Room to leave above columns. */
  headroom?: number;
}

export interface Position {
  x: number;
  y: number;
}

export type Box = Position & Size;

export interface Paint {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
}

/** Any number of shapes that share one paint, as SVG path data. */
export interface Mark extends Paint {
  d: string;
}

/** `y` is the middle of the text. */
export interface Label extends Position {
  text: string;
  anchor: 'start' | 'middle' | 'end';
  color?: string;
  /** Larger and heavier than an axis label. */
  strong?: boolean;
}

/** Where a reading is drawn. Its position is the top of its marks. */
export interface Spot extends Position {
  /** Outlined under the cursor. */
  boxes?: Box[];
  /** Enlarged under the cursor. */
  dots?: (Position & { color: string })[];
}

export interface Drawing {
  height: number;
  marks: Mark[];
  labels: Label[];
  /** One for each reading, as far as they are drawn. */
  spots: Spot[];
  /** The extent of a vertical line that follows the cursor. If set, only the pointer's x position matters. */
  rule?: { top: number; bottom: number };
  /** The area across which time runs evenly from the first slot to the last. */
  timeAxis?: Box;
  /** How many readings an arrow key moves. Up and down scroll the page unless they have a step. */
  keySteps?: { across: number; down: number };
}

/** One stop of the cursor, and one row of the table. */
export interface Reading {
  label: string;
  values: string[];
  /** Such as "so far" or "goal met". */
  remark?: string;
  /** The days whose entries it opens. */
  range?: DayRange;
  /** It opens that day's page instead, with or without entries. */
  opensDay?: boolean;
  /** Whose entries, where they are not those of the chart's first tracker. */
  trackerId?: string;
}

export interface LegendItem {
  label: string;
  paint: Paint;
  /** Draws the swatch as a dot. */
  round?: boolean;
  line?: boolean;
}

/** All that a chart shows and says. One renderer draws, scrubs, speaks and tabulates any of them. */
export interface ChartModel {
  /** What a screen reader says in place of the picture. */
  gist: string;
  /** What the marks measure, and anything that could mislead. */
  notes: string[];
  figures?: { label: string; parts: ValueParts }[];
  /** What the chart shows, in a sentence. */
  finding?: string;
  legend: LegendItem[];
  columns: string[];
  readingCount: number;
  /** The days of each equal part of the time axis, if it has one. */
  slots?: readonly DayRange[];
  /** Formatted on demand, since a calendar can have thousands of readings. */
  reading(index: number): Reading;
  /** Charts made of rows or cells may take another height. */
  draw(frame: Frame): Drawing;
}
