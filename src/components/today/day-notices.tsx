import type { ReactNode } from 'react';

import { TimerCard } from '@/components/timers/timer-card';
import { Banner } from '@/components/ui';
import { useApp } from '@/context/app';
import { useCalendar, useFormatContext } from '@/hooks';
import { useShownTimers } from '@/hooks/use-timers';
import { daysOfPause, pausesOf } from '@/lib/goals/plans';
import { describePause } from '@/lib/goals/words';
import { inRange, type Day } from '@/lib/time/days';
import { resumeOperation } from '@/operations/pauses';
import { perform } from '@/operations/perform';

/** What heads a day's list: a pause of all trackers, and today's running timers. */
export function DayNotices({ day }: { day: Day }): ReactNode {
  const app = useApp();
  const format = useFormatContext();
  const { t, catalog } = format;
  const { today } = useCalendar();
  const timers = useShownTimers();
  const pause = pausesOf(catalog, null).find((one) => inRange(day, daysOfPause(one)));
  return (
    <>
      {pause && (
        <Banner
          icon="pause-circle"
          title={t('goals.pause.allPaused')}
          text={describePause(format, pause, today)}
          action={
            day === today
              ? { label: t('goals.pause.resume'), onPress: () => void perform(app, resumeOperation(pause, today)) }
              : undefined
          }
        />
      )}
      {day === today && timers.map((running) => <TimerCard key={running.timer.id} {...running} />)}
    </>
  );
}
