import type { ViewProps } from 'react-native';

import type { ContextMenuKind, Subject } from '@/commands/types';

export interface ContextMenuProps extends ViewProps {
  kind: ContextMenuKind;
  subject: Subject;
  /** False where holding starts a drag. */
  longPress?: boolean;
  /** The arrows, J or K moved focus here. */
  onArrive?(): void;
}
