import { moveCard } from '@/actions/cards';
import type { Patch } from '@/db/transaction';
import type { CardDraft } from '@/lib/dashboard/cards';

import { translate } from './language';
import type { Operation } from './perform';

export const addCardsOperation = (drafts: readonly CardDraft[]): Operation<unknown> => ({
  name: { key: 'dashboard.steps.add', params: { count: drafts.length } },
  write: (tx) => tx.createMany('card', drafts),
  notice: () => translate('dashboard.added', { count: drafts.length }),
});

export const changeCardOperation = (id: string, patch: Patch<'card'>): Operation<unknown> => ({
  name: { key: 'dashboard.steps.change' },
  write: (tx) => tx.update('card', id, patch),
});

export const moveCardOperation = (shownIds: readonly string[], movedId: string): Operation<void> => ({
  name: { key: 'dashboard.steps.move' },
  write: (tx) => moveCard(tx, shownIds, movedId),
  notice: () => translate('dashboard.moved', { place: shownIds.indexOf(movedId) + 1, total: shownIds.length }),
});

export const removeCardOperation = (id: string): Operation<void> => ({
  name: { key: 'dashboard.steps.remove' },
  write: (tx) => tx.remove('card', [id]),
  notice: () => translate('dashboard.removed'),
});
