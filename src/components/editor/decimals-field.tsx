import type { ReactNode } from 'react';

import { SegmentedField } from '@/components/ui/segmented-field';
import { useT } from '@/hooks/use-t';
import { FORMULA_DECIMALS } from '@/lib/entries/describe';

import type { FieldsProps } from './fields';

export function DecimalsField({ values, set }: FieldsProps): ReactNode {
  const t = useT();
  const isFormula = values.kind === 'calculated';
  const choices = isFormula ? [0, 1, 2, 3, 4] : [null, 0, 1, 2, 3];
  return (
    <SegmentedField
      label={t('editor.decimals')}
      choices={choices.map((value) => ({ value, label: String(value ?? t('editor.automatic')) }))}
      value={values.decimals ?? (isFormula ? FORMULA_DECIMALS : null)}
      onChange={(decimals) => set({ decimals })}
    />
  );
}
