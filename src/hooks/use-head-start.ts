import { useFocusEffect } from 'expo-router';
import { useCallback, useDeferredValue, useState } from 'react';

/** Long enough for what is in view to get its numbers and be painted. */
const HEAD_START_MS = 200;

/**
 * True for a moment after a list is first drawn, in which it leaves out whatever lies beyond the window's edge. It lasts
 * while the screen is covered, since drawing the rest would then only slow the screen on top.
 */
export function useHeadStart(isDrawn = true): boolean {
  const [isDue, setDue] = useState(false);
  const [isOver, setOver] = useState(false);
  if (useDeferredValue(isDue) && !isOver) setOver(true);
  useFocusEffect(
    useCallback(() => {
      if (!isDrawn || isOver) return;
      const timer = setTimeout(() => setDue(true), HEAD_START_MS);
      return () => {
        clearTimeout(timer);
        setDue(false);
      };
    }, [isDrawn, isOver]),
  );
  return !isOver;
}
