import { openMenu } from '@/commands/run';
import type { CommandTarget, ContextMenuKind } from '@/commands/types';
import { useServices } from '@/context/app';
import { useLayout } from '@/context/layout';

export function useMenuOnHold(kind: ContextMenuKind, target: CommandTarget, wanted: boolean): (() => void) | undefined {
  const { haptics } = useServices();
  const { dense } = useLayout();
  if (dense || !wanted) return undefined;
  return () => {
    haptics('tick');
    openMenu(kind, target);
  };
}
