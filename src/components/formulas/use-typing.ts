import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import type { Typing } from '@/lib/formulas/editing';
import type { Stretch } from '@/lib/formulas/scan';

interface TypingControl {
  typing: Typing;
  /** Changes the text and moves the cursor, as a key or a chip does. */
  apply(next: Typing): void;
  inputProps: TextInputProps;
}

/** Follows a field's cursor. It is set only for an insertion, since a phone's keyboard fights one that is always set. */
export function useTyping(text: string, onChange: (text: string) => void): TypingControl {
  const [reported, setReported] = useState<Stretch>({ start: text.length, end: text.length });
  const [placed, setPlaced] = useState<Stretch>();
  const selection = placed ?? reported;
  return {
    typing: { text, selection },
    apply(next) {
      setPlaced(next.selection);
      onChange(next.text);
    },
    inputProps: {
      selection: placed,
      onChangeText(typed) {
        // The cursor is reported a moment after the text. Typing leaves what follows it alone.
        const cursor = Math.max(0, typed.length - text.slice(selection.end).length);
        setReported({ start: cursor, end: cursor });
        setPlaced(undefined);
        onChange(typed);
      },
      onSelectionChange({ nativeEvent }) {
        setReported(nativeEvent.selection);
        setPlaced(undefined);
      },
    },
  };
}
