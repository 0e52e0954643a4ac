import type { MetricType } from '@/lib/topics/types';

import type { Step } from '../types';
import { press } from './input';
import { aboveTabs } from './looking';

export const trackAs = (type: MetricType): Step[] => [
  press('editor.readings.other'),
  press(`editor.readings.types.${type}`),
];

/** On a phone, the Unit field is behind a chip. */
export const showUnitField = aboveTabs(press('editor.readings.otherUnitLabel'));
