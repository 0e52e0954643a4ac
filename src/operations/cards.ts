import { addCards, changeCard, moveCard, removeCard } from '@/actions/cards';
import { translate } from '@/context/language';
import type { Patch } from '@/db/transaction';
import type { CardDraft } from '@/lib/dashboard/cards';

import type { Operation } from './perform';

export const addCardsOperation = (drafts: readonly CardDraft[]): Operation<unknown> => ({
  name: { key: 'dashboard.steps.add', params: { count: drafts.length } },
  write: (tx) => addCards(tx, drafts),
  notice: () => translate('dashboard.added', { count: drafts.length }),
});

export const changeCardOperation = (id: string, patch: Patch<'card'>): Operation<unknown> => ({
  name: { key: 'dashboard.steps.change' },
  write: (tx) => changeCard(tx, id, patch),
});

export const moveCardOperation = (shownIds: readonly string[], movedId: string): Operation<void> => ({
  name: { key: 'dashboard.steps.move' },
  write: (tx) => moveCard(tx, shownIds, movedId),
  notice: () => translate('dashboard.moved', { place: shownIds.indexOf(movedId) + 1, total: shownIds.length }),
});

export const removeCardOperation = (id: string): Operation<void> => ({
  name: { key: 'dashboard.steps.remove' },
  write: (tx) => removeCard(tx, id),
  notice: () => translate('dashboard.removed'),
});
