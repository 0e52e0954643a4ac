import { DismissableLayer } from '@radix-ui/react-dismissable-layer';
import { FocusScope } from '@radix-ui/react-focus-scope';
import { hideOthers } from 'aria-hidden';
import { use, useEffect, useLayoutEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { returnFocus } from '@/commands/page-items';
import { PreloadedContext } from '@/context/current-page';
import { reportOpen } from '@/context/dialogs';
import { useLayout } from '@/context/layout';
import { useAtOpening } from '@/hooks/use-at-opening';

import type { WindowLayerProps } from './types';

const COVER: CSSProperties = { position: 'fixed', inset: 0, display: 'flex', flexDirection: 'column', outline: 'none' };

/** A preloaded dialog stays outside the page until its effects run, so that nothing can find it or give it focus. */
function InPage({ element }: { element: HTMLElement }): null {
  useLayoutEffect(() => {
    document.body.append(element);
    return () => element.remove();
  }, [element]);
  return null;
}

/**
 * Covers the window, traps focus, and gives it back on closing. Radix's whole Dialog would also turn off the page's
 * pointer events, which restyles every element on it at each opening and closing.
 */
export function WindowLayer({ label, onClose, onKey, overLock, children }: WindowLayerProps): ReactNode {
  const { dense } = useLayout();
  const opener = useAtOpening(() => document.activeElement as HTMLElement | null);
  const isPreloaded = use(PreloadedContext);
  const [home] = useState(() => (isPreloaded ? document.createElement('div') : document.body));
  const cover = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => reportOpen(), []);
  useEffect(() => hideOthers(cover.current!), []);

  // On a touch screen a focused field raises the keyboard, so there a field gets focus only through `autoFocus`.
  const focusFirst = (event: Event): void => {
    event.preventDefault();
    const dialog = event.target as HTMLElement;
    const marked = dialog.querySelector<HTMLElement>('[data-autofocus]');
    (marked ?? (dense ? dialog.querySelector<HTMLElement>('input, textarea') : null) ?? dialog).focus();
  };

  const focusOpener = (event: Event): void => {
    event.preventDefault();
    if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    // The opener can't take focus if it was in a dialog that has closed since, so the page gets it.
    if (document.activeElement === document.body) returnFocus();
  };

  return createPortal(
    <FocusScope asChild trapped loop onMountAutoFocus={focusFirst} onUnmountAutoFocus={focusOpener}>
      <DismissableLayer
        ref={cover}
        role="dialog"
        aria-modal
        aria-label={label}
        data-over-lock={overLock}
        onDismiss={onClose}
        onInteractOutside={(event) => event.preventDefault()}
        onKeyDownCapture={(event) => event.currentTarget.contains(event.target as Node) && onKey?.(event)}
        style={COVER}
      >
        {home !== document.body && <InPage element={home} />}
        {children}
      </DismissableLayer>
    </FocusScope>,
    home,
  );
}
