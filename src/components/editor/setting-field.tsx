import type { ReactNode } from 'react';

import { AmountField } from '@/components/units/amount-field';
import { useFormatContext } from '@/hooks';
import type { AmountField as Setting } from '@/lib/records/trackers';
import { fieldContextOf } from '@/lib/trackers/form/draft';
import { unitsFor } from '@/lib/units/change';

import { useFieldRef, type FieldsProps } from './fields';

interface SettingFieldProps extends FieldsProps {
  field: Setting | 'goalUpTo';
  label: string;
  placeholder?: string;
}

/** One of the tracker's amounts, such as its minimum or goal. It shares its row. */
export function SettingField({
  field,
  label,
  placeholder,
  values,
  errors,
  set,
  onSubmit,
}: SettingFieldProps): ReactNode {
  const format = useFormatContext();
  const input = useFieldRef(field);
  const context = fieldContextOf(values, format);
  return (
    <AmountField
      ref={input}
      fill
      label={label}
      placeholder={placeholder ?? format.t('editor.none')}
      value={values[field]}
      context={{ ...context, units: unitsFor(field === 'goalUpTo' ? 'goal' : field, context.units) }}
      error={errors[field]}
      onChangeText={(text) => set({ [field]: text })}
      onSubmitEditing={onSubmit}
    />
  );
}
