import { addCards, addFirstCard } from '@/actions/cards';
import { createTracker } from '@/actions/trackers';
import type { App } from '@/context/app';
import { addedCards, useCurrentPage } from '@/context/current-page';
import { translate } from '@/context/language';
import type { Tracker } from '@/lib/catalog/types';
import { summaryCard } from '@/lib/dashboard/offers';
import type { TrackerDraft } from '@/lib/trackers/rules';

import type { Operation } from './perform';

/** A tracker that is made from the Dashboard gets its card there, so that there is something to log to. */
export function createTrackerOperation(app: App, draft: TrackerDraft): Operation<Tracker> {
  const isOnDashboard = useCurrentPage.getState().path === '/';
  return {
    name: { key: 'editor.operations.create' },
    async write(tx) {
      await addFirstCard(tx);
      const tracker = await createTracker(tx, draft);
      if (isOnDashboard) {
        await addCards(tx, [summaryCard(tracker)]);
        tx.afterCommit.push(addedCards(app).emit);
      }
      return tracker;
    },
    notice: ({ name }) => translate('editor.created', { name }),
  };
}
