import { categoryOf } from '@/lib/topics/metrics';
import type { UnitChoice } from '@/lib/units/custom';

import type { Line } from './line';

/** "Limit coffee to 2 cups". */
const LIMITING = /^\s*limit/;
/** More "Alcohol-free days" are better, though less alcohol is. */
const GOING_WITHOUT = /\b(?:free|no|without|sin)\b/;

/** Whether an amount with no "at least" or "at most" is a limit: of what people cut down on, or of money spent. */
export function impliesLimit(line: Line, unit?: UnitChoice): boolean {
  const { catalog } = line.context;
  const { traits, metrics } = line.guess();
  if (LIMITING.test(line.rest)) return true;
  if (traits.has('wanted') || traits.has('dose') || GOING_WITHOUT.test(line.rest)) return false;
  const isMoney = (choice: UnitChoice): boolean => categoryOf(choice, catalog) === 'money';
  return traits.has('curbed') || (!!unit && isMoney(unit) && metrics.some((metric) => isMoney(metric.unit)));
}
