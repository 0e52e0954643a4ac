import { useEffect, useState, type ReactNode } from 'react';

import { useNoticeReach } from '@/context/notices';

import { Box } from './primitives';

export const CLEAR_OF_FLOATING_BUTTON = 96;

/**
 * Ends a scrolling page with enough room for its last row to rise above a notice. The room stays when the notice goes,
 * so that no row drops from under a finger.
 */
export function FootRoom({ least }: { least: number }): ReactNode {
  const [reached, setReached] = useState(0);
  useEffect(() => {
    const grow = (reach: number): void => setReached((most) => Math.max(most, reach));
    // A notice from the previous page may still be showing, and needs its room too.
    grow(useNoticeReach.getState());
    return useNoticeReach.subscribe(grow);
  }, []);
  return <Box style={{ height: Math.max(least, reached) }} />;
}
