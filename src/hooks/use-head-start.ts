import { startTransition, useEffect, useState } from 'react';

/** Long enough for what is in view to get its numbers and be painted. */
const HEAD_START_MS = 200;

/** True for a moment after a list is first drawn, in which it leaves out whatever lies beyond the window's edge. */
export function useHeadStart(isDrawn = true): boolean {
  const [lasts, setLasts] = useState(true);
  useEffect(() => {
    if (!isDrawn) return;
    const timer = setTimeout(() => startTransition(() => setLasts(false)), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [isDrawn]);
  return lasts;
}
