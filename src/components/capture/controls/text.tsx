import type { ReactNode } from 'react';

import { TextField } from '@/components/ui/text-field';

import type { ControlProps } from './types';

export function TextControl({ input, onInput, context, label, error, focusFirst }: ControlProps): ReactNode {
  return (
    <TextField
      hideLabel
      multiline
      label={label}
      value={input}
      error={error}
      placeholder={context.t('capture.textExample')}
      dataSet={{ autofocus: focusFirst || undefined }}
      onChangeText={onInput}
    />
  );
}
