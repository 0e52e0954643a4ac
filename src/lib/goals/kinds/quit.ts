import { max, pairs } from 'd3-array';

import { aggregateDays, daysWithin } from '../history';
import type { GoalKind } from './types';

export const quit: GoalKind = {
  fields: ['since'],
  suits: (measure) => measure !== 'average',
  bounds: () => ({ least: -Infinity, most: 0 }),
  isLimit: true,
  countsDaysFree: true,
  lines: () => [],

  // The day of quitting is day zero, and so is the day of a slip.
  progress({ history, goal, day, from }) {
    const slips = daysWithin(history, { from, to: day }).flatMap((one) =>
      (aggregateDays(history, [one]) ?? 0) > 0 ? one.day : [],
    );
    const since = slips.at(-1) ?? from;
    const bestBefore = max(pairs([from, ...slips], (earlier, later) => later - earlier - 1)) ?? 0;
    const over = slips.at(-1) === day;
    const free = { since, afterSlip: slips.length > 0, bestBefore };
    return { goal, value: Math.max(0, day - since), share: 0, met: !over, over, free };
  },

  describe: ({ t, date }, { since }) =>
    since === undefined ? t('goals.quit.phrase') : t('goals.quit.phraseSince', { date: date(since) }),

  standing({ t, date }, { value, over, free }) {
    const { since, afterSlip, bestBefore } = free!;
    const count = value ?? 0;
    return {
      headline: { figure: t('goals.figure', { number: count }), unit: t('goals.quit.unit', { count }) },
      text: over ? t('goals.quit.slipped') : t('goals.quit.free', { count }),
      note:
        bestBefore > 0
          ? t('goals.quit.bestBefore', { count: bestBefore })
          : t(afterSlip ? 'goals.quit.lastSlip' : 'goals.quit.since', { date: date(since) }),
    };
  },
};
