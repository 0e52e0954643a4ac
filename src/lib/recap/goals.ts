import { isAsNeeded } from '@/lib/goals/schedule';
import type { Locale } from '@/lib/text/locale';
import { namesSomethingUnwanted } from '@/lib/topics/unwanted';

import type { Habit } from '.';

/** What there was to keep. A yes/no with no goal or schedule is a daily habit, unless it is a symptom or a vice. */
export const goalsAmong = (habits: readonly Habit[], { language }: Locale): Habit[] =>
  habits.filter(
    ({ tracker: { name, schedule }, basis }) =>
      basis === 'goal' || (schedule ? !isAsNeeded(schedule) : !namesSomethingUnwanted(name, language)),
  );
