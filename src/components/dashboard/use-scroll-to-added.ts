import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

import { useReducedMotion } from '@/components/ui/motion';
import { DURATION } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { addedCards } from '@/context/current-page';

/** For the dashboard's scroll view, which then brings each new card into sight. */
export function useScrollToAdded(): RefObject<ScrollView | null> {
  const app = useApp();
  const scroll = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  useEffect(
    // The grid takes a few frames to measure the card and make room.
    () => addedCards(app).subscribe(() => setTimeout(() => scroll.current?.scrollToEnd({ animated }), DURATION.arrive)),
    [app, animated],
  );
  return scroll;
}
