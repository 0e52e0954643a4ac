import { joinParts } from '@/lib/units/format';

import { recurring } from './recurring';
import type { GoalKind } from './types';
import { describePace, outOf } from './words';

export const atLeast: GoalKind = {
  ...recurring(({ value }) => ({ least: value, most: Infinity })),
  fields: ['value', 'per'],

  describe: ({ t, amount }, { value, per }) =>
    t('goals.atLeast.phrase', { amount: amount(value), per: t(`goals.per.${per}`) }),

  standing(write, { goal, value, lead }) {
    const headline = outOf(write, value, write.parts(goal.value));
    const isBlank = value === null && write.measure === 'average';
    return {
      headline,
      text: isBlank ? undefined : write.inPeriod(joinParts(headline)),
      note: describePace(write, lead),
    };
  },
};
