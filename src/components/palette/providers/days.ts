import { logOnDays } from '@/actions/ticks';
import { notify } from '@/context/notices';
import { MOST_DAYS_AT_ONCE, readLogDays } from '@/lib/phrases/log-days';
import { describeLogReading } from '@/lib/phrases/log-line';
import { readWhen } from '@/lib/phrases/log-when';
import { fold } from '@/lib/text/names';
import type { Message } from '@/lib/text/problem';
import { dayOf } from '@/lib/time/days';
import { formatDayNear, formatRange } from '@/lib/time/format';
import { openDay } from '@/operations/open-day';
import { perform } from '@/operations/perform';

import type { PaletteItem, PaletteProvider } from '../types';

/** "yesterday" or a date opens that day. */
export const offerDay: PaletteProvider = ({ query, logContext, format, calendar }) => {
  const { t, locale } = format;
  const moment = logContext && query !== '' && readWhen(fold(query), logContext);
  const day = moment ? dayOf(moment, calendar.dayStart) : calendar.today;
  const title = t('today.palette.goTo', { day: formatDayNear(day, calendar.today, 'medium', locale) });
  // Today itself is among the commands.
  return {
    title: t('today.days'),
    items: day < calendar.today ? [{ id: 'day', icon: 'today', title, run: () => openDay(day) }] : [],
  };
};

/** "meditate last 3 days" logs the days that end with today, or as a second choice those before it. */
export const offerLogDays: PaletteProvider = ({ app, query, logContext, format, calendar }) => {
  const { t, locale } = format;
  const { readings = [], count = 0 } = (logContext && readLogDays(query, logContext)) ?? {};
  const tooMany: Message | undefined =
    count > MOST_DAYS_AT_ONCE ? { key: 'today.palette.tooMany', params: { max: MOST_DAYS_AT_ONCE } } : undefined;
  const items = readings.flatMap((reading, index): PaletteItem[] => {
    const { tracker, entry, problem = tooMany } = reading;
    const look = { icon: tracker.icon, color: tracker.color };
    if (problem)
      return [{ ...look, id: `days-${index}`, title: tracker.name, problem: t(problem.key, problem.params) }];
    const { value } = describeLogReading(format, reading, calendar);
    return [calendar.today, calendar.today - 1].map((to) => {
      const days = { from: to - count + 1, to };
      return {
        ...look,
        id: `days-${index}-${to}`,
        title: t('today.palette.logDays', { value, tracker: tracker.name, count }),
        detail: formatRange('day', days, calendar.today, locale),
        async save() {
          const logged = await perform(app, {
            name: { key: 'entries.operation.log' },
            write: (tx) => logOnDays(tx, entry, days),
            notice: ({ length }) => t('today.palette.logged', { tracker: tracker.name, count: length }),
          });
          if (logged?.length === 0) notify({ text: t('today.ticked', { name: tracker.name }) });
          return logged;
        },
      };
    });
  });
  return {
    title: t(readings.length > 1 ? 'palette.groups.whichTracker' : 'today.days'),
    asks: readings.length > 1,
    items,
  };
};
