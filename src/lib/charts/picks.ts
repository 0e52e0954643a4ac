import { greatest } from 'd3-array';

import type { Tracker } from '@/lib/catalog';
import { NO_NUMBER } from '@/lib/entries/describe';
import { kindOf } from '@/lib/kinds';
import type { Totals } from '@/lib/stats/totals';
import type { Translate } from '@/lib/text/problem';
import type { Theme } from '@/lib/theme/palette';

// A pick is what an entry of a choice or colour tracker holds: an option's id or a colour.

export const pickColor = (theme: Theme, tracker: Tracker, pick: string | undefined): string =>
  (pick && kindOf(tracker).picks?.color(theme, pick, tracker)) || theme.accent(tracker.color).graphic;

export const pickName = (t: Translate, tracker: Tracker, pick: string): string =>
  kindOf(tracker).picks?.name(t, pick, tracker) ?? NO_NUMBER.figure;

/** Each pick with its count, the most frequent first. */
export const rankedPicks = ({ picks }: Totals): [string, number][] => Object.entries(picks).sort((a, b) => b[1] - a[1]);

export const topPick = ({ picks }: Totals): string | undefined => greatest(Object.keys(picks), (pick) => picks[pick]);
