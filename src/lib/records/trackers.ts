import * as v from 'valibot';

import { amount, finite, flag, hexColor, id, instant, maybe, utcOffset } from './fields';
import { goal, pastPlan, schedule } from './goals';

export const KINDS = [
  'number',
  'yesno',
  'rating',
  'choice',
  'time',
  'color',
  'note',
  'calculated',
  'connected',
] as const;
export type TrackerKind = (typeof KINDS)[number];

export const CAPTURE_STYLES = [
  'stepper',
  'tally',
  'dial',
  'timer',
  'clock',
  'toggle',
  'stars',
  'swatch',
  'text',
  'options',
] as const;
export type CaptureStyle = (typeof CAPTURE_STYLES)[number];

export const trackerFields = {
  name: v.string(),
  kind: v.picklist(KINDS),
  /** Every kind that it has had, the first one first. Null while it has had only one. */
  kindHistory: maybe(v.array(v.string())),
  /** The earlier kinds whose entries the user chose to read as this one. */
  alsoReads: maybe(v.array(v.string())),
  captureStyle: v.picklist(CAPTURE_STYLES),
  aggregation: v.picklist(['sum', 'avg']),
  /** An Ionicons name. */
  icon: v.string(),
  color: hexColor,
  createdAt: instant,
  /** Keeps its first day in place after travel. Release 1.0 recorded none. */
  createdOffset: maybe(utcOffset),
  unitId: maybe(id),
  /** The units that it had before, which its entries and settings may still be in. */
  formerUnitIds: maybe(v.array(id)),
  /** The relabels that led to `unitId`. */
  relabelIds: maybe(v.array(id)),
  min: maybe(amount),
  /** For a rating, the number of stars. */
  max: maybe(amount),
  step: maybe(amount),
  defaultValue: maybe(amount),
  decimals: maybe(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(8))),
  goal: maybe(goal),
  /** The days that it is due. Read it with `scheduleOf`. */
  schedule: maybe(schedule),
  /** Oldest first. */
  pastPlans: maybe(v.array(pastPlan)),
  group: maybe(v.string()),
  formula: maybe(v.string()),
  /** What a day with no entry means. Read it with `blankDaysOf`. */
  blankDays: maybe(v.picklist(['unknown', 'none'])),
  /** Whether it follows a night's sleep. Read it with `isOvernight`. */
  overnight: maybe(v.boolean()),
  meter: flag,
  hidden: flag,
  pinned: flag,
  captureLocation: flag,
  captureWeather: flag,
  captureCalendar: flag,
};

/** The settings that carry their own unit. */
export const AMOUNT_FIELDS = ['min', 'max', 'step', 'defaultValue', 'goal'] as const;
export type AmountField = (typeof AMOUNT_FIELDS)[number];

export const optionFields = { trackerId: id, label: v.string() };

export const unitFields = {
  singular: v.string(),
  plural: v.string(),
  symbol: maybe(v.string()),
  symbolBefore: flag,
  /** One of this unit, in another unit. */
  size: maybe(amount),
  /** Set when the unit was resized without changing history: old entries keep this one, pickers offer the other. */
  replacedBy: maybe(id),
};

/**
 * Joins two trackers, pointing from the greater id to the lesser. A `joint` pair is deleted only once both are. Release
 * 1.0 deleted a merged tracker by deleting its survivor.
 */
export const mergeFields = {
  fromId: id,
  intoId: id,
  joint: flag,
  /** The edits of `fromId` that the user has seen set aside. Any other is offered for review. */
  seenEdits: maybe(v.array(v.string())),
};

/** On these trackers, `fromUnitId` written before `before` means `toUnitId`. */
export const relabelFields = {
  trackerIds: v.array(id),
  fromUnitId: maybe(id),
  toUnitId: maybe(id),
  /** A value in one of these units is relabelled too, as the `value * scale + offset` that it read in `fromUnitId`. */
  others: maybe(v.array(v.object({ unitId: id, scale: finite, offset: finite }))),
  before: instant,
};
