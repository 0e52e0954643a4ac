import { colord } from 'colord';
import { bisectRight, quantile, range } from 'd3-array';

import { NAMED_COLORS } from '@/constants/colors';
import { ON_FILL } from '@/constants/tokens';
import { groupBy } from '@/lib/collections';
import { withoutNoise } from '@/lib/numbers/precision';
import { BLACK, mix } from '@/lib/theme/contrast';
import type { Theme } from '@/lib/theme/palette';

import type { Paint } from './model';

/** The values from `low` to `high` share one colour. */
interface Shade {
  low: number;
  high: number;
  fill: string;
}

const LEAST_HUE_GAP = 45;
const LEAST_CONTRAST = 1.3;
const PALEST = 0.28;

/** `wanted`, unless its hue is too near that of `color` to tell them apart. */
export function colorApartFrom(color: string, wanted = color): string {
  const gapTo = (other: string): number => 180 - Math.abs(Math.abs(colord(color).hue() - colord(other).hue()) - 180);
  if (gapTo(wanted) >= LEAST_HUE_GAP) return wanted;
  return gapTo(NAMED_COLORS.orange) > gapTo(NAMED_COLORS.blue) ? NAMED_COLORS.orange : NAMED_COLORS.blue;
}

/** Adds an outline if the colour is too close to the card's background to be seen. */
export const solidPaint = (theme: Theme, fill: string): Paint =>
  colord(fill).contrast(theme.card) < LEAST_CONTRAST ? { fill, stroke: theme.fieldLine, strokeWidth: 1 } : { fill };

export const fadedPaint = (theme: Theme, color: string): Paint => ({ fill: mix(theme.card, color, 0.5) });

export const partialPaint = (theme: Theme, color: string): Paint => ({
  fill: mix(theme.card, color, 0.16),
  stroke: color,
  strokeWidth: 1.25,
});

export const inkOn = (fill: string): string => (colord(fill).contrast(ON_FILL) >= 4.5 ? ON_FILL : BLACK);

/** Shades by quantile, palest first, so that one outlier doesn't wash out the rest. */
function ramp(theme: Theme, color: string, values: readonly number[], steps: number): Shade[] {
  const bounds = range(1, steps).map((step) => quantile(values, step / steps)!);
  const isFew = new Set(values).size <= steps;
  const groups = [...groupBy(values, (value) => (isFew ? value : bisectRight(bounds, value))).values()];
  return groups.map((group, index) => ({
    low: Math.min(group[0], group[group.length - 1]),
    high: Math.max(group[0], group[group.length - 1]),
    fill: mix(
      theme.card,
      theme.accent(color)[theme.dark ? 'graphic' : 'fill'],
      groups.length > 1 ? PALEST + ((1 - PALEST) * index) / (groups.length - 1) : 1,
    ),
  }));
}

/** Shades in ascending order, deeper away from zero. Zero has no shade, and negative values use another hue. */
export function shadesOf(theme: Theme, color: string, values: readonly number[]): Shade[] {
  const sorted = values.map(withoutNoise).sort((a, b) => a - b);
  const [below, above] = [sorted.filter((value) => value < 0).reverse(), sorted.filter((value) => value > 0)];
  const steps = below.length > 0 && above.length > 0 ? 2 : 4;
  return [...ramp(theme, colorApartFrom(color), below, steps).reverse(), ...ramp(theme, color, above, steps)];
}
