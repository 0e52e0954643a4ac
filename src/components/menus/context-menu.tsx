import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { LongPressContext } from '@/context/long-press';

import { useMenuOnHold } from './long-press';
import type { ContextMenuProps } from './types';

/** A row or card that commands can act on. Holding it opens its menu. */
export function ContextMenu({ kind, target, longPress = true, onArrive, ...view }: ContextMenuProps): ReactNode {
  const open = useMenuOnHold(kind, target, longPress);
  return (
    <LongPressContext value={open}>
      <Pressable accessible={false} focusable={false} {...view} onLongPress={open} />
    </LongPressContext>
  );
}
