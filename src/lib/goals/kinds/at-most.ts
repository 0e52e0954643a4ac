import { joinParts } from '@/lib/units/format';

import { compareToGoal } from '../compare';
import { recurring } from './recurring';
import type { GoalKind } from './types';
import { outOf } from './words';

export const atMost: GoalKind = {
  ...recurring(({ value }) => ({ least: -Infinity, most: value })),
  fields: ['value', 'per'],
  isLimit: true,

  describe: ({ t, amount, per }, { value, per: period }) =>
    t('goals.atMost.phrase', { amount: amount(value), per: per(period) }),

  standing(write, { goal, value, over }) {
    const headline = outOf(write, value, write.parts(goal.value));
    if (value === null) return { headline };
    const room = write.measure === 'average' ? 'within' : compareToGoal(value, goal.value) < 0 ? 'left' : 'reached';
    const amount = joinParts(write.parts(Math.abs(goal.value - value)));
    return { headline, text: write.inPeriod(write.t(`goals.atMost.${over ? 'over' : room}`, { amount })) };
  },
};
