import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

import { useReducedMotion } from '@/components/ui/motion';
import { DURATION } from '@/constants/tokens';
import { createEmitter } from '@/lib/async/emitter';

/** Emits when a card is added on this device. A card that arrives by sync must not scroll the page. */
export const addedCards = createEmitter<void>();

/** For the dashboard's scroll view, which then brings each new card into sight. */
export function useScrollToAdded(): RefObject<ScrollView | null> {
  const scroll = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  useEffect(
    // The grid takes a few frames to measure the card and make room.
    () => addedCards.subscribe(() => setTimeout(() => scroll.current?.scrollToEnd({ animated }), DURATION.arrive)),
    [animated],
  );
  return scroll;
}
