import { useEffect, useRef } from 'react';

import { useServices } from '@/context/app';
import { reportUnchanged } from '@/context/dialogs';
import { goBack } from '@/operations/navigation';

import type { PaletteItem } from './types';

/** Gives what chooses an item: it saves, closes the palette, and runs. */
export function useChoosing(): (item: PaletteItem) => Promise<void> {
  const { haptics } = useServices();
  const busy = useRef(false);
  const afterClosing = useRef<(() => void) | undefined>(undefined);

  // Wait one task, so that the screen behind has regained its focus and its history entry.
  useEffect(() => () => void setTimeout(() => afterClosing.current?.()), []);

  return async (item) => {
    if (item.problem !== undefined) return haptics('warning');
    if (busy.current) return;
    busy.current = true;
    if (item.save && !(await item.save())) {
      busy.current = false;
      return reportUnchanged();
    }
    afterClosing.current = item.run;
    goBack();
  };
}
