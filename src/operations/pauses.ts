import { router } from 'expo-router';

import { addPause, endPause, removePause, skipDays, unskipDay, type PauseDraft } from '@/actions/pauses';
import { translate } from '@/context/language';
import type { Tracker } from '@/lib/catalog';
import type { Pause } from '@/lib/goals/plans';
import { isoDate, type Day } from '@/lib/time/days';

import type { Operation } from './perform';

/** Without a tracker, the sheet starts on all of them. */
export const openPauses = (trackerId?: string, from?: Day): void =>
  router.push({
    pathname: '/pause',
    params: { ...(trackerId && { tracker: trackerId }), ...(from !== undefined && { from: isoDate(from) }) },
  });

export const skipOperation = ({ id, name }: Tracker, day: Day, skips: boolean): Operation<unknown> => ({
  name: { key: skips ? 'goals.skip.step' : 'goals.skip.undoStep', params: { name } },
  write: (tx) => (skips ? skipDays(tx, id, [day]) : unskipDay(tx, id, day)),
  notice: () => translate(skips ? 'goals.skip.done' : 'goals.skip.undone', { name }),
});

export const pauseOperation = (draft: PauseDraft, days: string): Operation<Pause> => ({
  name: { key: 'goals.pause.steps.add' },
  write: (tx) => addPause(tx, draft),
  notice: () => translate('goals.pause.added', { days }),
});

export const resumeOperation = (pause: Pause, today: Day): Operation<void> => ({
  name: { key: 'goals.pause.steps.end' },
  write: (tx) => endPause(tx, pause, today),
  notice: () => translate('goals.pause.ended'),
});

export const removePauseOperation = ({ id }: Pause): Operation<void> => ({
  name: { key: 'goals.pause.steps.remove' },
  write: (tx) => removePause(tx, id),
  notice: () => translate('goals.pause.removed'),
});
