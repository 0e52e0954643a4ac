import type { PaletteProvider } from '@/components/palette/types';
import { placeEntry } from '@/lib/entries/place';
import { setsOwnTime } from '@/lib/kinds';
import { describeLogReading } from '@/lib/phrases/log-line';
import { dayOf, momentNow } from '@/lib/time/days';
import { describeDay } from '@/lib/time/describe';
import { isFuture } from '@/lib/time/future';
import { logNow } from '@/operations/logging';

import { growIntoSet, setLogs, setsIn } from './sets';

export const offerLogs: PaletteProvider = (search) => {
  const { app, readings, format, calendar } = search;
  const sets = setsIn(search);
  const { t } = format;
  const asks = (sets.length || readings.length) > 1;
  return {
    title: t(asks ? 'palette.groups.whichTracker' : 'common.log'),
    asks,
    items:
      sets.length > 0
        ? setLogs(search, sets)
        : readings.map((reading, index) => {
            const { tracker, entry, problem } = reading;
            const look = { id: `log-${index}`, icon: tracker.icon, color: tracker.color };
            if (problem)
              return (
                growIntoSet(search, reading) ?? {
                  ...look,
                  title: tracker.name,
                  problem: t(problem.key, problem.params),
                }
              );
            const { value, when: moment } = describeLogReading(format, reading, calendar);
            const placed = placeEntry(
              app.store,
              tracker,
              entry.value,
              entry.moment ?? momentNow(app.store.clock),
              !!entry.moment,
            );
            const when = setsOwnTime(tracker)
              ? describeDay(format, dayOf(placed.moment, calendar.dayStart), calendar.today)
              : moment;
            return {
              ...look,
              title: t('palette.log', { value, tracker: tracker.name }),
              detail: entry.note ? `${when} · ${t('palette.withNote', { note: entry.note })}` : when,
              warning:
                entry.moment && isFuture(entry.moment.at, app.store.clock) ? t('common.future.warning') : undefined,
              save: () => logNow(app, entry),
            };
          }),
  };
};
