import type { Tracker } from '@/lib/catalog';
import type { CaptureStyle, TrackerKind } from '@/lib/records/trackers';
import type { Measure } from '@/lib/stats/totals';

import { calculated } from './calculated';
import { choice } from './choice';
import { color } from './color';
import { connected } from './connected';
import { note } from './note';
import { number } from './number';
import { rating } from './rating';
import { STYLES } from './styles';
import type { Kind, KindSetting } from './types';
import { yesno } from './yesno';

const BY_NAME: Record<TrackerKind, Kind> = { number, yesno, rating, choice, color, note, calculated, connected };

type OfKind = Pick<Tracker, 'kind'>;

export const kindOf = ({ kind }: OfKind): Kind => BY_NAME[kind];

export const isLoggable = (tracker: OfKind): boolean => kindOf(tracker).filledBy === 'user';
export const hasFormula = (tracker: OfKind): boolean => kindOf(tracker).filledBy === 'formula';
export const hasSource = (tracker: OfKind): boolean => kindOf(tracker).filledBy === 'source';
export const isLocalOnly = (tracker: OfKind): boolean => kindOf(tracker).localOnly === true;
export const holdsText = (tracker: OfKind): boolean => kindOf(tracker).field === 'text';
export const hasPicks = (tracker: OfKind): boolean => kindOf(tracker).picks !== undefined;
export const hasSetting = (tracker: OfKind, setting: KindSetting): boolean =>
  kindOf(tracker).settings.includes(setting);

/** The user logs a quantity, which can be stepped, limited and given in any unit that converts. */
export const takesAmounts = (tracker: OfKind): boolean => hasSetting(tracker, 'amounts');

/** Its amounts add up as they are logged, which a meter's readings don't. */
export const isRunningTotal = (tracker: Tracker): boolean =>
  takesAmounts(tracker) && tracker.aggregation === 'sum' && !tracker.meter;

export const measureOf = (tracker: Pick<Tracker, 'kind' | 'aggregation'>): Measure =>
  kindOf(tracker).measure ?? (tracker.aggregation === 'avg' ? 'average' : 'sum');

export const scaleTopOf = (tracker: Tracker): number | undefined => kindOf(tracker).scaleTop?.(tracker);

type Styled = OfKind & Partial<Pick<Tracker, 'meter' | 'captureStyle'>>;

/** The capture styles that suit a tracker, the usual one first. */
export const stylesFor = (tracker: Styled): CaptureStyle[] =>
  kindOf(tracker).styles.filter((style) => !(tracker.meter && STYLES[style].countsUp));

/** The style that it asks for, if that suits it. */
export function styleFor(tracker: Styled): CaptureStyle {
  const styles = stylesFor(tracker);
  return styles.find((style) => style === tracker.captureStyle) ?? styles[0];
}
