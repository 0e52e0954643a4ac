import { rank, sum } from 'd3-array';

import { withoutNoise } from '@/lib/numbers/precision';

export const FEWEST_PAIRS = 10;

export type Correlation =
  | { strength: 'tooFew' }
  | { strength: 'unvaried' }
  | { strength: 'none' | 'weak' | 'moderate' | 'strong'; correlation: number };

/** Ranks centred on zero. Ranking from both ends gives tied values their average rank. */
function centredRanks(values: readonly number[]): number[] {
  const clean = values.map(withoutNoise);
  const fromTop = rank(clean.map((value) => -value));
  return Array.from(rank(clean), (fromBottom, index) => fromBottom - fromTop[index]);
}

/** Spearman's rank correlation, which is robust to outliers, and a rating of its strength. */
export function correlationOf(xs: readonly number[], ys: readonly number[]): Correlation {
  if (xs.length < FEWEST_PAIRS) return { strength: 'tooFew' };
  const [a, b] = [centredRanks(xs), centredRanks(ys)];
  const spread = Math.sqrt(sum(a, (x) => x * x) * sum(b, (y) => y * y));
  if (spread === 0) return { strength: 'unvaried' };
  const correlation = sum(a, (x, index) => x * b[index]) / spread;
  const size = Math.abs(correlation);
  // This is the approximate threshold for significance at the 5% level.
  const chance = 1.96 / Math.sqrt(xs.length - 1);
  if (size < Math.max(chance, 0.1)) return { strength: 'none', correlation };
  return { strength: size < 0.4 ? 'weak' : size < 0.7 ? 'moderate' : 'strong', correlation };
}
