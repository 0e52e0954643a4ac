import type { PaletteItem, PaletteProvider } from '@/components/palette/types';
import type { Tracker } from '@/lib/catalog/types';
import { isTimed, runningTimers, timerOf } from '@/lib/timers';
import { perform } from '@/operations/perform';
import { finishTimer, pauseOrResumeOperation, startTimerOperation } from '@/operations/timers';

import { matching } from './matching';

const MOST_FOUND = 6;

/** Running timers are offered before anything is typed, and the others for "start guitar", "timer" or just a name. */
export const offerTimers: PaletteProvider = ({ app, query, trackers, format: { t } }) => {
  const { catalog } = app.store;
  const item = (action: 'start' | 'stop' | 'pause' | 'resume', id: string, { name, color }: Tracker): PaletteItem => ({
    id: `timer-${action}-${id}`,
    icon: action === 'stop' || action === 'pause' ? action : 'play',
    color,
    title: t(`timers.${action}For`, { name }),
  });
  const running = runningTimers(catalog).filter(({ tracker }) => trackers.some(({ id }) => id === tracker.id));
  const controls = running.flatMap(({ timer, tracker }): PaletteItem[] => [
    { ...item('stop', timer.id, tracker), run: () => void finishTimer(app, { timer, tracker }) },
    {
      ...item(timer.pausedAt === null ? 'pause' : 'resume', timer.id, tracker),
      save: () => perform(app, pauseOrResumeOperation(timer)),
    },
  ]);
  const starts = trackers
    .filter((tracker) => isTimed(catalog, tracker) && !timerOf(catalog, tracker.id))
    .map((tracker) => ({
      ...item('start', tracker.id, tracker),
      save: () => perform(app, startTimerOperation(tracker)),
    }));
  return {
    title: t('timers.title'),
    items: query ? matching([...controls, ...starts], query, ({ title }) => title).slice(0, MOST_FOUND) : controls,
  };
};
