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

/** Tracks a field's cursor. The selection is controlled only for insertions, or phone keyboards would misbehave. */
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
        // The selection event arrives after the text, so infer the cursor from the unchanged text that follows it.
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
