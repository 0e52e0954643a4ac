import { useEffect, useEffectEvent, useState } from 'react';

import { useApp } from '@/context/app';
import { useCalendar, useCatalog } from '@/hooks';
import { atMost } from '@/lib/async/waiting';
import type { ShownCard } from '@/lib/dashboard/cards';
import type { Period } from '@/lib/time/periods';
import { queryCache } from '@/queries/cache';
import type { Query } from '@/queries/define';

import { CARD_BODIES } from './bodies';
import type { CardPage } from './bodies/types';

const LONGEST_WAIT_MS = 400;

export const queriesOf = (cards: readonly ShownCard[], page: CardPage): Query[] =>
  cards.flatMap((card) => CARD_BODIES[card.variant].queries(card, page));

/** False for the moment that these cards take to get their first numbers, which spares drawing them empty as well. */
export function useFirstAnswers(cards: readonly ShownCard[], period: Period): boolean {
  const cache = queryCache(useApp());
  const page = { catalog: useCatalog(), calendar: useCalendar(), period };
  const [answered, setAnswered] = useState(() =>
    queriesOf(cards, page).every((query) => cache.peek(query) !== undefined),
  );
  const ask = useEffectEvent(() => atMost(LONGEST_WAIT_MS, cache.prefetch(queriesOf(cards, page))));
  useEffect(() => void ask().then(() => setAnswered(true)), []);
  return answered;
}
