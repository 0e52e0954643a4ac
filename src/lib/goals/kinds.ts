import type { Goal } from '@/lib/records';

interface GoalKind {
  /** The aggregates that meet it, both ends included. */
  range(goal: Goal): { least: number; most: number };
  /** Something to stay within, so meeting it before the period ends is no achievement yet. */
  isLimit: boolean;
}

export const GOAL_KINDS: Record<Goal['direction'], GoalKind> = {
  atLeast: { range: ({ value }) => ({ least: value, most: Infinity }), isLimit: false },
  atMost: { range: ({ value }) => ({ least: -Infinity, most: value }), isLimit: true },
};
