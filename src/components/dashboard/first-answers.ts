import { useEffect, useEffectEvent, useState } from 'react';
import { Dimensions } from 'react-native';

import { useApp } from '@/context/app';
import { PERIOD, readPreference, SHOW_HIDDEN } from '@/context/preferences';
import { useCalendar, useCatalog } from '@/hooks';
import { atMost } from '@/lib/async/waiting';
import type { Catalog } from '@/lib/catalog';
import { shownCards, type ShownCard } from '@/lib/dashboard/cards';
import type { Calendar, Period } from '@/lib/time/periods';
import { queryCache } from '@/queries/cache';
import type { Query } from '@/queries/define';

import { CARD_BODIES } from './bodies';
import type { CardPage } from './bodies/types';
import { cardsInView } from './use-grid';

const LONGEST_WAIT_MS = 400;

const queriesOf = (cards: readonly ShownCard[], page: CardPage): Query[] =>
  cards.flatMap((card) => CARD_BODIES[card.variant].queries(card, page));

/** What the cards that the window has room for will read. */
export function firstQueries(catalog: Catalog, calendar: Calendar): Query[] {
  const cards = cardsInView(shownCards(catalog, readPreference(SHOW_HIDDEN)), Dimensions.get('window'));
  return queriesOf(cards, { catalog, calendar, period: readPreference(PERIOD) });
}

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
