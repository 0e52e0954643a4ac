import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { OVERLAY } from '@/commands/page-items';
import { isTextField } from '@/components/desktop/keys/early-keys';
import { useLatest } from '@/hooks/use-latest';

/** Takes text that is pasted on this screen outside a field, which would otherwise start an import. */
export function usePaste(onPaste: (text: string) => void): void {
  const paste = useLatest(onPaste);
  useFocusEffect(
    useCallback(() => {
      const hear = (event: ClipboardEvent): void => {
        const text = event.clipboardData?.getData('text/plain');
        if (!text || isTextField(event.target) || document.querySelector(OVERLAY)) return;
        event.preventDefault();
        event.stopPropagation();
        paste(text);
      };
      document.addEventListener('paste', hear);
      return () => document.removeEventListener('paste', hear);
    }, [paste]),
  );
}
