import * as Dialog from '@radix-ui/react-dialog';
import { useState, type CSSProperties, type ReactNode } from 'react';

import { useLayout } from '@/hooks/use-layout';

import type { LayerProps } from './types';

const COVER: CSSProperties = { position: 'fixed', inset: 0, display: 'flex', flexDirection: 'column', outline: 'none' };

/** Covers the window, traps focus, and gives it back on closing. */
export function Layer({ label, onClose, onKey, children }: LayerProps): ReactNode {
  const { dense } = useLayout();
  const [opener] = useState(() => document.activeElement as HTMLElement | null);

  // Where a field would raise a keyboard, only `autoFocus` puts the cursor in it.
  const focusFirst = (event: Event): void => {
    event.preventDefault();
    const dialog = event.target as HTMLElement;
    const marked = dialog.querySelector<HTMLElement>('[data-autofocus]');
    (marked ?? (dense ? dialog.querySelector<HTMLElement>('input, textarea') : null) ?? dialog).focus();
  };

  return (
    <Dialog.Root open onOpenChange={onClose}>
      <Dialog.Portal>
        <Dialog.Content
          aria-modal
          aria-describedby={undefined}
          onOpenAutoFocus={focusFirst}
          onCloseAutoFocus={(event) => {
            event.preventDefault();
            if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
          }}
          onInteractOutside={(event) => event.preventDefault()}
          onKeyDownCapture={(event) => event.currentTarget.contains(event.target as Node) && onKey?.(event)}
          style={COVER}
        >
          <Dialog.Title hidden>{label}</Dialog.Title>
          {children}
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
