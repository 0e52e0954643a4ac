import type { ReactNode } from 'react';

import type { FieldsProps } from '@/components/editor/fields';
import { PickedCell } from '@/components/kinds/cells';
import type { KindView } from '@/components/kinds/types';
import { SegmentedField } from '@/components/ui/segmented-field';
import { useT } from '@/hooks';

const USUAL_SCALES = [3, 4, 5, 7, 10];

function StarsField({ values, errors, set }: FieldsProps): ReactNode {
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

export const rating: KindView = {
  tile: { icon: 'star-outline', example: 'editor.nameExamples.rating' },
  Fields: StarsField,
  Cell: PickedCell,
};
