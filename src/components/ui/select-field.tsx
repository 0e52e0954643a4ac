import { useState, type ReactNode } from 'react';

import type { FieldProps } from './field';
import { FieldButton } from './field-button';
import { Picker, type PickerChoice } from './picker';

interface SelectFieldProps<Value> extends FieldProps {
  choices: readonly PickerChoice<Value>[];
  value: Value | undefined;
  placeholder?: string;
  focusFirst?: boolean;
  onChange(value: Value): void;
}

export function SelectField<Value>({ choices, value, onChange, ...field }: SelectFieldProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <FieldButton
        {...field}
        value={choices.find((choice) => choice.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Picker title={field.label} choices={choices} value={value} onPick={onChange} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
