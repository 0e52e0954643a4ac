import type { ReactNode } from 'react';

import { Field, type FieldProps } from './field';
import type { ChoiceProps } from './radio-group';
import { Segmented } from './segmented';

export function SegmentedField<Value>({
  choices,
  value,
  onChange,
  ...field
}: ChoiceProps<Value> & FieldProps): ReactNode {
  return (
    <Field {...field}>
      <Segmented label={field.label} choices={choices} value={value} onChange={onChange} />
    </Field>
  );
}
