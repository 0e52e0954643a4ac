import type { Wording } from '@/lib/describe';
import type { Theme } from '@/lib/theme/palette';
import type { DayRange } from '@/lib/time/days';
import type { Calendar, Period } from '@/lib/time/periods';
import type { ValueParts } from '@/lib/units/format';

/** A calendar period, counted from the present one. */
export interface Timeframe {
  calendar: Calendar;
  period: Period;
  shift: number;
}

/** What a chart needs besides its data. */
export interface ChartContext extends Wording, Timeframe {
  theme: Theme;
}

export interface Size {
  width: number;
  height: number;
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

/** Where a reading is drawn. */
export interface Spot extends Position {
  /** Outlined under the cursor. */
  box?: Box;
  /** Enlarged under the cursor. */
  dots?: (Position & { color: string })[];
}

export interface Drawing {
  height: number;
  marks: Mark[];
  labels: Label[];
  /** One for each reading, or null where it is not drawn. */
  spots: (Spot | null)[];
  /** The direction in which a pointer looks for the nearest spot. */
  seek: 'x' | 'y' | 'both';
  /** The ends of the upright line that follows the cursor. */
  rule?: { top: number; bottom: number };
  /** How many readings an arrow key moves. Up and down scroll the page unless they have a step. */
  keySteps?: { across: number; down: number };
}

/** One stop of the cursor, and one row of the table. */
export interface Reading {
  label: string;
  values: string[];
  /** The days whose entries it opens. */
  range?: DayRange;
  /** Whose entries, where that is not the chart's first tracker. */
  trackerId?: string;
}

export interface LegendItem {
  label: string;
  paint: Paint;
}

/** All that a chart shows and says. One renderer draws, scrubs, speaks and tabulates any of them. */
export interface ChartModel {
  /** What a screen reader says. */
  summary: string;
  /** What the marks measure, and anything that could mislead. */
  notes: string[];
  figures?: { label: string; parts: ValueParts }[];
  /** What the chart shows, in a sentence. */
  finding?: string;
  legend: LegendItem[];
  columns: string[];
  readingCount: number;
  /** Worded on demand, since a calendar can hold thousands. */
  reading(index: number): Reading;
  /** Charts made of rows or cells may take another height. */
  draw(size: Size): Drawing;
}
