import type { Tracker } from '@/lib/catalog';
import type { CaptureStyle, TrackerKind } from '@/lib/records/trackers';
import type { Measure } from '@/lib/stats/totals';
import type { Unit } from '@/lib/units/types';

import { calculated } from './calculated';
import { choice } from './choice';
import { color } from './color';
import { connected } from './connected';
import { note } from './note';
import { number } from './number';
import { rating } from './rating';
import { STYLES } from './styles';
import { time } from './time';
import type { Kind, KindSetting } from './types';
import { yesno } from './yesno';

const BY_NAME: Record<TrackerKind, Kind> = {
  number,
  yesno,
  rating,
  choice,
  time,
  color,
  note,
  calculated,
  connected,
};

type OfKind = Pick<Tracker, 'kind'>;
type Totalled = Pick<Tracker, 'kind' | 'aggregation' | 'meter'>;

export const kindOf = ({ kind }: OfKind): Kind => BY_NAME[kind];

export const isLoggable = (tracker: OfKind): boolean => kindOf(tracker).filledBy === 'user';
export const hasFormula = (tracker: OfKind): boolean => kindOf(tracker).filledBy === 'formula';
export const hasSource = (tracker: OfKind): boolean => kindOf(tracker).filledBy === 'source';
export const isLocalOnly = (tracker: OfKind): boolean => kindOf(tracker).localOnly === true;
export const holdsText = (tracker: OfKind): boolean => kindOf(tracker).field === 'text';
export const hasPicks = (tracker: OfKind): boolean => kindOf(tracker).picks !== undefined;
/** Its value is the time of its entry, so beside that only the date is worth showing. */
export const setsOwnTime = (tracker: OfKind): boolean => kindOf(tracker).place !== undefined;
export const hasSetting = (tracker: OfKind, setting: KindSetting): boolean =>
  kindOf(tracker).settings.includes(setting);

/** The user logs a quantity, which can be stepped, limited and given in any unit that converts. */
export const takesAmounts = (tracker: OfKind): boolean => hasSetting(tracker, 'amounts');

/** Its amounts add up as they are logged, which a meter's readings don't. */
export const isRunningTotal = (tracker: Totalled): boolean =>
  takesAmounts(tracker) && tracker.aggregation === 'sum' && !tracker.meter;

export const measureOf = (tracker: Pick<Tracker, 'kind' | 'aggregation'>): Measure =>
  kindOf(tracker).measure ?? (tracker.aggregation === 'avg' ? 'average' : 'sum');

export const scaleTopOf = (tracker: Tracker): number | undefined => kindOf(tracker).scaleTop?.(tracker);

/** What a day with no entry means. Unless the user has said, what is done or spent is "none", and the rest "unknown". */
export const blankDaysOf = (tracker: Totalled & Pick<Tracker, 'blankDays'>): NonNullable<Tracker['blankDays']> =>
  tracker.blankDays ?? (isRunningTotal(tracker) || measureOf(tracker) === 'yes' ? 'none' : 'unknown');

type Styled = OfKind & Partial<Pick<Tracker, 'meter' | 'captureStyle'>>;

/** The capture styles that suit a tracker, the usual one first. Without `unit`, they are those for any unit. */
export function stylesFor(tracker: Styled, unit?: Unit | null): CaptureStyle[] {
  const mayBeTimed = unit === undefined || unit?.dimension === 'time';
  return kindOf(tracker).styles.filter(
    (style) => !(tracker.meter && STYLES[style].countsUp) && (mayBeTimed || !STYLES[style].timed),
  );
}

/** The style that it asks for, if that suits it. */
export function styleFor(tracker: Styled, unit?: Unit | null): CaptureStyle {
  const styles = stylesFor(tracker, unit);
  return styles.find((style) => style === tracker.captureStyle) ?? styles[0];
}
