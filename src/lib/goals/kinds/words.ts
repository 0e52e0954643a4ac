import { joinParts, type ValueParts } from '@/lib/units/format';

import { compareToGoal } from '../compare';
import type { GoalWriter } from './types';

/** "6" and "of 8 cups". */
export const outOf = (write: GoalWriter, value: number | null, aim: ValueParts): ValueParts => ({
  figure: write.figure(value ?? (write.measure === 'average' ? null : 0)),
  unit: write.t('common.ofMax', { max: joinParts(aim) }),
});

export function describePace({ t, parts }: GoalWriter, lead: number | undefined): string | undefined {
  if (lead === undefined) return undefined;
  return compareToGoal(lead, 0) >= 0 ? t('goals.pace.on') : t('goals.pace.behind', { amount: joinParts(parts(-lead)) });
}
