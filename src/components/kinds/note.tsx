import type { ReactNode } from 'react';

import { TextField } from '@/components/ui/text-field';

import { WordsCell } from './cells';
import type { ControlProps, KindView } from './types';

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

export const note: KindView = {
  tile: { icon: 'document-text-outline', example: 'editor.nameExamples.note' },
  Cell: (cell) => <WordsCell {...cell} field="text" />,
};
