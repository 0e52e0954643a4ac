import type { ReactNode } from 'react';

import { SegmentedField } from '@/components/ui/segmented-field';
import { useT } from '@/hooks';

import type { FieldsProps } from './fields';

/** Without a `usual` number of decimals, it offers "Auto". */
export function DecimalsField({ values, set, usual = null }: FieldsProps & { usual?: number | null }): ReactNode {
  const t = useT();
  const choices = usual === null ? [null, 0, 1, 2, 3, 4] : [0, 1, 2, 3, 4];
  return (
    <SegmentedField
      label={t('editor.decimals')}
      choices={choices.map((value) => ({ value, label: String(value ?? t('editor.automatic')) }))}
      value={values.decimals ?? usual}
      onChange={(decimals) => set({ decimals })}
    />
  );
}
