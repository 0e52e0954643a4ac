import { readNumberWith, type DecimalMark } from '@/lib/numbers/read';
import type { Region } from '@/lib/text/locale';

import { readDate } from './dates';

interface Cell {
  digits: string;
  date: string;
}

/** Which way a column's numbers go from row to row. */
export interface Trend {
  steps: number;
  ups: number;
  downs: number;
  first?: Cell;
  last?: Cell;
}

const FEWEST_STEPS = 7;
/** Later rows are ignored, because this many show the trend. */
const MOST_STEPS = 300;
/** Not every step has to rise, because a typo or a replaced meter gives a lower reading. */
const STEADY_SHARE = 0.93;
/** A training plan rises steadily too, but it stays below this number. */
const LOWEST_TOP = 1000;

const numberOf = ({ digits }: Cell, mark: DecimalMark): number =>
  readNumberWith(digits, mark) ?? readNumberWith(digits, mark === '.' ? ',' : '.') ?? NaN;

export function addToTrend(trend: Trend, digits: string, date: string): void {
  if (trend.steps >= MOST_STEPS) return;
  const [before, cell] = [trend.last, { digits, date }];
  trend.first ??= cell;
  trend.last = cell;
  if (!before) return;
  const step = numberOf(cell, '.') - numberOf(before, '.');
  trend.steps++;
  if (step > 0) trend.ups++;
  if (step < 0) trend.downs++;
}

/** Whether the numbers rise as time goes on, as an odometer's do. The file may run in either order. */
export function risesLikeMeter({ steps, ups, downs, first, last }: Trend, region: Region): boolean {
  if (!first || !last || steps < FEWEST_STEPS) return false;
  const dayIn = ({ date }: Cell): number => {
    const read = readDate(date);
    return (region.dateOrder === 'mdy' ? read?.mdy : null) ?? read?.dmy ?? read?.mdy ?? NaN;
  };
  const [rises, newest] = dayIn(last) < dayIn(first) ? [downs, first] : [ups, last];
  return rises >= steps * STEADY_SHARE && numberOf(newest, region.decimalMark) >= LOWEST_TOP;
}
