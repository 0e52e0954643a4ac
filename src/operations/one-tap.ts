import type { EntryDraft } from '@/actions/entries';
import { isRepeatedYes, untick } from '@/actions/ticks';
import type { App } from '@/context/app';
import { translate } from '@/context/language';
import { notify } from '@/context/notices';
import type { Tracker } from '@/lib/catalog';
import { oneTapValueOn } from '@/lib/entries/rules';
import type { Entry } from '@/lib/records';
import { dayOf, momentNow, noonOf, type Day } from '@/lib/time/days';

import { logOperation } from './logging';
import { openPrefilledLog, openQuickLog } from './open-log';
import { perform } from './perform';

/** Opens Quick Log for an earlier day, or without one for the present. */
export function openLogOn({ store }: App, { id }: Tracker, day?: Day): void {
  if (day === undefined) openQuickLog(id);
  else openPrefilledLog({ trackerId: id, moment: noonOf(day, store.clock) });
}

function offerToUntick(app: App, { id, name }: Tracker, day: Day): void {
  const run = (): void =>
    void perform(app, {
      name: { key: 'entries.operation.delete', params: { count: 1 } },
      write: (tx) => untick(tx, id, day),
      notice: () => translate('entries.deleted', { count: 1 }),
    });
  notify({ text: translate('today.ticked', { name }), action: { label: translate('today.untick'), run } });
}

/** Logs a draft, or says that its day has its yes already. Gives false if it was refused. */
export async function logUnlessTicked(app: App, draft: EntryDraft): Promise<boolean> {
  const { clock, catalog } = app.store;
  const logging = logOperation(app, draft);
  const outcome = await perform<Entry | 'ticked'>(app, {
    name: logging.name,
    write: async (tx) => ((await isRepeatedYes(tx, draft)) ? 'ticked' : logging.write(tx)),
    notice: (entry) => (entry === 'ticked' ? '' : logging.notice!(entry)),
  });
  const day = dayOf(draft.moment ?? momentNow(clock), catalog.dayStart);
  if (outcome === 'ticked') offerToUntick(app, catalog.trackerById.get(draft.trackerId)!, day);
  return outcome !== undefined;
}

/** Logs the tracker's default value, now or to an earlier day, or opens Quick Log where it has none. */
export async function logInOneTap(app: App, tracker: Tracker, day?: Day): Promise<void> {
  const value = oneTapValueOn(tracker, day);
  if (!value) return openLogOn(app, tracker, day);
  const moment = day === undefined ? undefined : noonOf(day, app.store.clock);
  await logUnlessTicked(app, { trackerId: tracker.id, ...value, moment });
}
