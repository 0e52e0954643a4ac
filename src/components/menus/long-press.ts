import { createContext } from 'react';

import { openMenu } from '@/commands/run';
import type { CommandTarget, ContextMenuKind } from '@/commands/types';
import { useServices } from '@/context/app';
import { useLayout } from '@/hooks/use-layout';

/** A press goes to the innermost pressable view, so each one inside an item passes a long press on to this. */
export const LongPressContext = createContext<(() => void) | undefined>(undefined);

export function useMenuOnHold(kind: ContextMenuKind, target: CommandTarget, wanted: boolean): (() => void) | undefined {
  const { haptics } = useServices();
  const { dense } = useLayout();
  if (dense || !wanted) return undefined;
  return () => {
    haptics('tick');
    openMenu(kind, target);
  };
}
