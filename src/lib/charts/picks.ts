import { greatest } from 'd3-array';

import { NAMED_COLORS } from '@/constants/colors';
import type { Tracker } from '@/lib/catalog';
import { optionOf } from '@/lib/catalog/values';
import { colorName, NO_NUMBER } from '@/lib/entries/describe';
import type { Totals } from '@/lib/stats/totals';
import type { Translate } from '@/lib/text/problem';
import type { Theme } from '@/lib/theme/palette';

// A pick is what an entry of a choice or colour tracker holds: an option's id or a colour.

const { blue, orange, teal, pink, yellow, violet, green, red, sky, brown, indigo, gray } = NAMED_COLORS;
const OPTION_COLORS = [blue, orange, teal, pink, yellow, violet, green, red, sky, brown, indigo, gray];

export const hasPicks = ({ kind }: Tracker): boolean => kind === 'choice' || kind === 'color';

/** A logged colour is drawn as it is. An option's colour goes by its place, so that every chart agrees. */
export function pickColor(theme: Theme, tracker: Tracker, pick: string): string {
  if (tracker.kind === 'color') return pick;
  const place = tracker.options.findIndex(({ id }) => id === pick);
  return theme.accent(OPTION_COLORS.at(place % OPTION_COLORS.length)!).graphic;
}

export function pickName(t: Translate, tracker: Tracker, pick: string): string {
  return tracker.kind === 'color' ? colorName(t, pick) : (optionOf(tracker, pick)?.label ?? NO_NUMBER.figure);
}

/** Each pick with its count, the most frequent first. */
export const rankedPicks = ({ picks }: Totals): [string, number][] => Object.entries(picks).sort((a, b) => b[1] - a[1]);

export const topPick = ({ picks }: Totals): string | undefined => greatest(Object.keys(picks), (pick) => picks[pick]);
