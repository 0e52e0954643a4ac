import { adopt } from '@/actions/adopt';
import { logSet } from '@/actions/sessions';
import type { App } from '@/context/app';
import { formatContextOf, translate } from '@/context/language';
import type { Tracker } from '@/lib/catalog';
import type { Catalog } from '@/lib/catalog/types';
import { trackersOf } from '@/lib/checkins/checkins';
import { describeSet } from '@/lib/checkins/logged';
import { pairIn } from '@/lib/checkins/pairs';
import { checkinCard, summaryCard } from '@/lib/dashboard/offers';
import type { SetOffer } from '@/lib/library/set-offers';
import type { SetReading } from '@/lib/phrases/set-values';
import type { Origin } from '@/lib/records/entries';
import { Problem, refuseInvalid } from '@/lib/text/problem';

import { confirmMeterReading, confirmTime } from './confirm-entry';
import { withCard } from './create-tracker';
import { perform, type Operation } from './perform';

/** Gives the set's first tracker. */
export const createSetOperation = (app: App, { adoption, plan }: SetOffer): Operation<Tracker> => ({
  name: { key: 'checkins.operations.add' },
  write: withCard(app, async (tx) => {
    const checkin = await adopt(tx, adoption);
    const pair = pairIn(tx.catalog, checkin.id);
    return {
      tracker: pair?.first ?? trackersOf(tx.catalog, checkin)[0],
      card: pair?.notation === 'over' ? summaryCard(pair.first) : checkinCard(checkin),
    };
  }),
  notice: () => translate('editor.created', { name: plan.name }),
});

const noticeOf = ({ store }: App, set: SetReading): string =>
  translate('entries.logged', { tracker: set.checkin.name, value: describeSet(formatContextOf(store.catalog), set) });

/** Logs a line's values to its check-in, after asking about whatever is doubtful. */
export async function logSetNow(app: App, set: SetReading, origin?: Origin): Promise<unknown> {
  if (!(await confirmTime(app, set.moment))) return undefined;
  for (const [trackerId, value] of Object.entries(set.values))
    if (!(await confirmMeterReading(app, { trackerId, ...value, moment: set.moment }))) return undefined;
  return perform(app, {
    name: { key: 'checkins.operations.log' },
    write: (tx) => logSet(tx, set, origin),
    notice: () => noticeOf(app, set),
  });
}

/** Makes a set and logs to it, as one step. `read` reads the line once the set is there. */
export const createAndLogOperation = (
  app: App,
  { adoption }: SetOffer,
  read: (catalog: Catalog) => SetReading | undefined,
): Operation<SetReading> => ({
  name: { key: 'checkins.operations.log' },
  async write(tx) {
    await adopt(tx, adoption);
    const set = read(tx.catalog);
    if (!set) throw new Problem('checkins.problem.nothingFilled');
    refuseInvalid({ value: set.problem });
    await logSet(tx, set);
    return set;
  },
  notice: (set) => noticeOf(app, set),
});
