import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import type { FieldMessages } from '@/lib/text/problem';
import type { ByHand, FormValues } from '@/lib/trackers/form/values';

export interface FieldsProps {
  values: FormValues;
  errors: FieldMessages;
  set(values: ByHand): void;
  onSubmit(): void;
}

/** The field that should get focus once it is mounted, and a callback for when it has. */
export const FocusRequestContext = createContext<{ field: string; done(): void } | null>(null);

export function useFieldRef(field: string): RefObject<TextInput | null> {
  const wanted = use(FocusRequestContext);
  const ref = useRef<TextInput>(null);
  useEffect(() => {
    if (wanted?.field !== field) return;
    ref.current?.focus();
    wanted.done();
  }, [wanted, field]);
  return ref;
}
