import type { PaletteProvider } from '@/components/palette/types';
import { describeLogReading } from '@/lib/phrases/log-line';
import { isFuture } from '@/lib/time/future';
import { logNow } from '@/operations/logging';

export const offerLogs: PaletteProvider = ({ app, readings, format, calendar }) => {
  const { t } = format;
  const asks = readings.length > 1;
  return {
    title: t(asks ? 'palette.groups.whichTracker' : 'common.log'),
    asks,
    items: readings.map((reading, index) => {
      const { tracker, entry, problem } = reading;
      const look = { id: `log-${index}`, icon: tracker.icon, color: tracker.color };
      if (problem) return { ...look, title: tracker.name, problem: t(problem.key, problem.params) };
      const { value, when } = describeLogReading(format, reading, calendar);
      return {
        ...look,
        title: t('palette.log', { value, tracker: tracker.name }),
        detail: entry.note ? `${when} · ${t('palette.withNote', { note: entry.note })}` : when,
        warning: entry.moment && isFuture(entry.moment.at, app.store.clock) ? t('common.future.warning') : undefined,
        save: () => logNow(app, entry),
      };
    }),
  };
};
