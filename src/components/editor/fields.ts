import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import type { FieldMessages } from '@/lib/text/problem';
import type { ByHand, FormValues } from '@/lib/tracker-form/values';

/** What each group of the editor's fields is given. */
export interface FieldsProps {
  values: FormValues;
  errors: FieldMessages;
  set(values: ByHand): void;
  onSubmit(): void;
}

/** The field that should take the cursor, and what it calls once it has. It may not be on screen yet. */
export const WantedField = createContext<{ field: string; done(): void } | null>(null);

export function useFieldRef(field: string): RefObject<TextInput | null> {
  const wanted = use(WantedField);
  const ref = useRef<TextInput>(null);
  useEffect(() => {
    if (wanted?.field !== field) return;
    ref.current?.focus();
    wanted.done();
  }, [wanted, field]);
  return ref;
}
