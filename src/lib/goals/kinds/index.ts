import type { Goal } from '@/lib/records';

import { atLeast } from './at-least';
import { atMost } from './at-most';
import { between } from './between';
import { byTime } from './by-time';
import { quit } from './quit';
import { target } from './target';
import type { GoalField, GoalKind } from './types';

const GOAL_KINDS: Record<Goal['direction'], GoalKind> = { atLeast, atMost, between, target, quit, byTime };

type OfKind = Pick<Goal, 'direction'>;

export const goalKindOf = ({ direction }: OfKind): GoalKind => GOAL_KINDS[direction];

export const hasGoalField = (goal: OfKind, field: GoalField): boolean => goalKindOf(goal).fields.includes(field);

export const isLimit = (goal: OfKind): boolean => goalKindOf(goal).isLimit === true;

/** The day, week, month or year that a goal is set for, if it is set for one. */
export const periodOf = (goal: Pick<Goal, 'direction' | 'per'> | null | undefined): Goal['per'] | undefined =>
  goal && hasGoalField(goal, 'per') ? goal.per : undefined;

/** Its entries are slips, which no single tap may log. */
export const isQuitting = ({ goal }: { goal?: OfKind | null }): boolean =>
  Boolean(goal && goalKindOf(goal).countsDaysFree);
