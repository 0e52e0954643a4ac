import { useEffect } from 'react';

import { KEEP_FIELD_FOCUS } from '@/components/capture/assist';

export const LISTBOX = { role: 'listbox', ...KEEP_FIELD_FOCUS };

/** While there is something to close, Escape closes that and not the dialog around it. */
export function useEscape(close: (() => void) | null): void {
  useEffect(() => {
    if (!close) return;
    const onKey = (event: KeyboardEvent): void => {
      if (event.key !== 'Escape') return;
      event.stopPropagation();
      close();
    };
    // Capture on the window, so that this runs before the dialog's listener on the document.
    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  }, [close]);
}
