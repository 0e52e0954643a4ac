import type { ViewProps } from 'react-native';

import type { CommandTarget, ContextMenuKind } from '@/commands/types';

export interface ContextMenuProps extends ViewProps {
  kind: ContextMenuKind;
  target: CommandTarget;
  /** False where holding starts a drag. */
  longPress?: boolean;
  /** The arrows, J or K moved focus here. */
  onArrive?(): void;
}
