import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';

export function PinField(props: TextFieldProps): ReactNode {
  // A browser that remembered it as a password would fill it in for anyone.
  return <TextField secureTextEntry inputMode="numeric" autoComplete="one-time-code" {...props} />;
}
