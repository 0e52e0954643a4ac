import { useEffect } from 'react';

import { LEAVE_FOCUS } from '@/components/capture/assist';

export const LISTBOX = { role: 'listbox', ...LEAVE_FOCUS };

/** While there is something to close, Escape closes that and not the dialog around it. */
export function useEscape(close: (() => void) | null): void {
  useEffect(() => {
    if (!close) return;
    const onKey = (event: KeyboardEvent): void => {
      if (event.key !== 'Escape') return;
      event.stopPropagation();
      close();
    };
    // The dialog listens on the document, and the window hears a key before that.
    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  }, [close]);
}
