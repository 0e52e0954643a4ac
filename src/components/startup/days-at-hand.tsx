import type { ReactNode } from 'react';

import { stripAround } from '@/components/today/today-screen';
import { daysOf } from '@/components/week/week-screen';
import { TabShownContext } from '@/context/current-page';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useCalendar, useLiveQuery } from '@/hooks';
import { rangeOf } from '@/lib/time/periods';
import { agendasQuery, dayLogQuery } from '@/queries/days';
import { weekQuery } from '@/queries/week';

const isShown = (): boolean => false;

function Answers(): null {
  const calendar = useCalendar();
  const showHidden = usePreference(SHOW_HIDDEN);
  const { today, weekStart } = calendar;
  useLiveQuery(agendasQuery(stripAround(today, calendar), calendar, showHidden));
  useLiveQuery(dayLogQuery(today, showHidden));
  useLiveQuery(weekQuery(daysOf(rangeOf('week', today, weekStart)), calendar, showHidden));
  return null;
}

/** Keeps the answers for Today and this week as a hidden tab keeps its own, so that a key opens either one whole. */
export function DaysAtHand(): ReactNode {
  return (
    <TabShownContext value={isShown}>
      <Answers />
    </TabShownContext>
  );
}
