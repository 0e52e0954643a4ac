import { isAsNeeded, isChore } from '@/lib/goals/schedule';
import { describeAsked } from '@/lib/goals/words';
import type { Locale } from '@/lib/text/locale';
import type { Translate } from '@/lib/text/problem';
import { namesSomethingUnwanted } from '@/lib/topics/unwanted';

import type { Habit } from '.';

/** What there was to keep. A yes/no with no goal or schedule is a daily habit, unless it is a symptom or a vice. */
export const goalsAmong = (habits: readonly Habit[], { language }: Locale): Habit[] =>
  habits.filter(
    ({ tracker: { name, schedule }, basis }) =>
      basis === 'goal' || (schedule ? !isAsNeeded(schedule) : !namesSomethingUnwanted(name, language)),
  );

/** "19 of 24 days", or "4 of 4 times" for a chore that is due every so often. */
export function describeKept(t: Translate, { tracker, basis, span, kept, of: count }: Habit): string {
  const of = describeAsked(t, tracker, span, count);
  // Without a goal, "29 of 30 days" beside a blood pressure would read as days on target.
  return t(basis === 'logged' && !isChore(tracker.schedule) ? 'recap.loggedOn' : 'recap.kept', { kept, of });
}
