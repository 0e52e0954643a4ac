import { useEffect, useRef } from 'react';

import { goBack } from '@/operations/navigation';

/** Gives what closes the sheet that it is used in, and then runs something on the screen behind. */
export function useCloseThen(): (run?: () => void) => void {
  const afterClosing = useRef<(() => void) | undefined>(undefined);
  // Wait one task, so that the screen behind has regained its focus and its history entry.
  useEffect(() => () => void setTimeout(() => afterClosing.current?.()), []);
  return (run) => {
    afterClosing.current = run;
    goBack();
  };
}
