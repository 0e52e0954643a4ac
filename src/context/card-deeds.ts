import { moveCard } from '@/actions/cards';
import type { Patch } from '@/db/transaction';
import type { CardDraft } from '@/lib/dashboard/cards';

import { translate } from './language';
import type { Deed } from './perform';

export const addCardsDeed = (drafts: readonly CardDraft[]): Deed<unknown> => ({
  name: { key: 'dashboard.steps.add', params: { count: drafts.length } },
  write: (tx) => tx.createMany('card', drafts),
  notice: () => translate('dashboard.added', { count: drafts.length }),
});

export const changeCardDeed = (id: string, patch: Patch<'card'>): Deed<unknown> => ({
  name: { key: 'dashboard.steps.change' },
  write: (tx) => tx.update('card', id, patch),
});

export const moveCardDeed = (shownIds: readonly string[], movedId: string): Deed<void> => ({
  name: { key: 'dashboard.steps.move' },
  write: (tx) => moveCard(tx, shownIds, movedId),
  notice: () => translate('dashboard.moved', { place: shownIds.indexOf(movedId) + 1, total: shownIds.length }),
});

export const removeCardDeed = (id: string): Deed<void> => ({
  name: { key: 'dashboard.steps.remove' },
  write: (tx) => tx.remove('card', [id]),
  notice: () => translate('dashboard.removed'),
});
