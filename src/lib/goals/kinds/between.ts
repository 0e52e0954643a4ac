import { joinParts } from '@/lib/units/format';

import { recurring } from './recurring';
import type { GoalKind } from './types';
import { describePace, outOf } from './words';

export const between: GoalKind = {
  ...recurring(({ value, upTo = value }) => ({ least: value, most: upTo })),
  fields: ['value', 'upTo', 'per'],
  problems: ({ value, upTo = value }) => (upTo > value ? {} : { goalUpTo: { key: 'goals.between.notAbove' } }),

  describe: ({ t, figure, amount, per }, { value, upTo = value, per: period }) =>
    t('goals.between.phrase', { least: figure(value), most: amount(upTo), per: per(period) }),

  standing(write, { goal, value, lead }) {
    const top = write.parts(goal.upTo ?? goal.value);
    const headline = outOf(write, value, { ...top, figure: `${write.figure(goal.value)}–${top.figure}` });
    return {
      headline,
      text: value === null ? undefined : write.inPeriod(joinParts(headline)),
      note: describePace(write, lead),
    };
  },
};
