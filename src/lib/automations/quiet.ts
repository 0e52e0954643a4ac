import { isLimit, periodOf } from '@/lib/goals';
import type { Judgement } from '@/lib/goals/judge';
import { isAsNeeded } from '@/lib/goals/schedule';

import type { Rule } from './rules';

/** Whether a reminder should keep quiet on a day. One that is set to wait for the goal rings until that is met. */
export function keepsQuiet({ onlyIfUnlogged }: Rule, judgement: Judgement): boolean {
  const { dayOff, schedule, isScheduled, entries, isLeft, progress } = judgement;
  if (dayOff || !(isScheduled || isAsNeeded(schedule))) return true;
  if (!onlyIfUnlogged) return false;
  if (entries > 0) return !isLeft;
  return progress !== null && progress.met && periodOf(progress.goal) !== undefined && !isLimit(progress.goal);
}
