import type { ColorName } from '@/constants/colors';
import type { TrackerIcon } from '@/constants/tracker-icons';
import { AS_NEEDED } from '@/lib/goals/schedule';
import type { Fields } from '@/lib/records';

export type Words = readonly [english: string, spanish: string];

interface Settings extends Partial<
  Pick<Fields<'tracker'>, 'aggregation' | 'captureStyle' | 'meter' | 'decimals' | 'goal' | 'schedule'>
> {
  /** Unit names, and measures such as "distance" that the region decides. The first leads. */
  units?: string;
  /** For a preset whose name has a slash, since a slash in `units` separates English from Spanish. */
  unitId?: string;
  /** For a tracker that has one unit or none. */
  range?: [min: number, max: number];
  step?: number;
  /** What one tap logs. */
  usual?: number;
  /** Each list is joined by commas. */
  options?: Words;
  /** Names trackers that come before it, by their keys. */
  formula?: string;
}

export interface TemplateTracker extends Settings, Pick<Fields<'tracker'>, 'kind'> {
  name: Words;
  icon: TrackerIcon;
  color: ColorName;
}

export interface Template {
  /** Check-ins store it, so it never changes. */
  id: string;
  icon: TrackerIcon;
  name: Words;
  about: Words;
  /** Other words that people search for it by. */
  keywords: Words;
  trackers: Record<string, TemplateTracker>;
}

const ofKind =
  (kind: TemplateTracker['kind'], usual?: Settings) =>
  (name: Words, icon: TrackerIcon, color: ColorName, settings?: Settings): TemplateTracker => ({
    kind,
    name,
    icon,
    color,
    ...usual,
    ...settings,
  });

export const total = ofKind('number');
export const tally = ofKind('number', { captureStyle: 'tally' });
export const level = ofKind('number', { aggregation: 'avg', captureStyle: 'dial' });
export const outOfTen = ofKind('number', { aggregation: 'avg', range: [0, 10], step: 1 });
export const meter = ofKind('number', { meter: true, step: 1 });
export const money = ofKind('number', { units: 'money' });
export const minutes = ofKind('number', { units: 'min h' });
export const rating = ofKind('rating', { aggregation: 'avg' });
// It is answered with its check-in, and is no habit that falls due each day.
export const yesNo = ofKind('yesno', { schedule: AS_NEEDED });
export const choice = ofKind('choice');
export const color = ofKind('color');
export const note = ofKind('note');
export const calculated = ofKind('calculated', { aggregation: 'avg' });
