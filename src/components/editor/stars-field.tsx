import type { ReactNode } from 'react';

import { SegmentedField } from '@/components/ui/segmented-field';
import { useT } from '@/hooks/use-t';

import type { FieldsProps } from './fields';

const USUAL_SCALES = [3, 4, 5, 7, 10];

export function StarsField({ values, errors, set }: FieldsProps): ReactNode {
  const t = useT();
  const scales = [...new Set([...USUAL_SCALES, values.stars])].sort((a, b) => a - b);
  return (
    <SegmentedField
      label={t('editor.stars')}
      error={errors.max}
      choices={scales.map((value) => ({ value, label: String(value) }))}
      value={values.stars}
      onChange={(stars) => set({ stars })}
    />
  );
}
