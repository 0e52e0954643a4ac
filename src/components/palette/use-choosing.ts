import { useRef } from 'react';

import { useServices } from '@/context/app';
import { useCloseThen } from '@/components/nav/use-close-then';
import { reportUnchanged } from '@/context/dialogs';

import type { PaletteItem } from './types';

/** Returns the function that chooses an item. It calls the item's `save`, closes the palette and then calls its `run`. */
export function useChoosing(): (item: PaletteItem) => Promise<void> {
  const { haptics } = useServices();
  const busy = useRef(false);
  const closeThen = useCloseThen();

  return async (item) => {
    if (item.problem !== undefined) return haptics('warning');
    if (busy.current) return;
    busy.current = true;
    if (item.save && !(await item.save())) {
      busy.current = false;
      return reportUnchanged();
    }
    closeThen(item.run);
  };
}
