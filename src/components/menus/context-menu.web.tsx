import { useRef, type ReactNode } from 'react';

import { describeItem } from '@/commands/page-items';
import { Box } from '@/components/ui/primitives';
import { LongPressContext } from '@/context/long-press';

import { listenForRightClicks } from './item-menus';
import { useMenuOnHold } from './long-press';
import type { ContextMenuProps } from './types';

// From the first screen on. A menu that is asked for before menus have loaded shows once they have.
listenForRightClicks();

/** A row or card with a context menu. Arrow keys can focus it, which makes it the command target. */
export function ContextMenu({ kind, target, longPress = true, onArrive, ...view }: ContextMenuProps): ReactNode {
  const open = useMenuOnHold(kind, target, longPress);
  const wasHeld = useRef(false);
  const hold = (): void => {
    wasHeld.current = true;
    open?.();
  };
  const describe = (element: unknown): void => {
    if (element instanceof HTMLElement) describeItem({ element, kind, target, onArrive });
  };
  return (
    <LongPressContext value={open && hold}>
      <Box
        {...view}
        ref={describe}
        dataSet={{ ...view.dataSet, item: kind }}
        onTouchStart={() => (wasHeld.current = false)}
        // Lifting the finger would otherwise click the menu, or the scrim, that is now under it.
        onTouchEnd={(event) => wasHeld.current && event.cancelable && event.preventDefault()}
      />
    </LongPressContext>
  );
}
