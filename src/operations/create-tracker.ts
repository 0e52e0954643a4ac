import { addCards, addFirstCard } from '@/actions/cards';
import { createTracker } from '@/actions/trackers';
import type { App } from '@/context/app';
import { addedCards, useCurrentPage } from '@/context/current-page';
import { translate } from '@/context/language';
import type { Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog/types';
import type { CardDraft } from '@/lib/dashboard/cards';
import { summaryCard } from '@/lib/dashboard/offers';
import type { TrackerDraft } from '@/lib/trackers/rules';

import type { Operation } from './perform';

/** What is made from the Dashboard gets its card there, so that there is something to log to. */
export function withCard(
  app: App,
  make: (tx: Transaction) => Promise<{ tracker: Tracker; card: CardDraft }>,
): Operation<Tracker>['write'] {
  const isOnDashboard = useCurrentPage.getState().path === '/';
  return async (tx) => {
    await addFirstCard(tx);
    const { tracker, card } = await make(tx);
    if (isOnDashboard) {
      await addCards(tx, [card]);
      tx.afterCommit.push(addedCards(app).emit);
    }
    return tracker;
  };
}

export const createTrackerOperation = (app: App, draft: TrackerDraft): Operation<Tracker> => ({
  name: { key: 'editor.operations.create' },
  write: withCard(app, async (tx) => {
    const tracker = await createTracker(tx, draft);
    return { tracker, card: summaryCard(tracker) };
  }),
  notice: ({ name }) => translate('editor.created', { name }),
});
