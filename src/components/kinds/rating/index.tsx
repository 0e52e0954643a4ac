import type { ReactNode } from 'react';

import type { FieldsProps } from '@/components/editor/fields';
import type { EntryProps } from '@/components/entries/entry-value';
import { PickedCell } from '@/components/kinds/cells';
import type { KindView } from '@/components/kinds/types';
import { Icon } from '@/components/ui';
import { SegmentedField } from '@/components/ui/segmented-field';
import { useT, useTheme } from '@/hooks';

import { RatingCounts } from './counts';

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

function StarMark({ tracker }: EntryProps): ReactNode {
  return <Icon name="star" size={15} color={useTheme().accent(tracker.color).graphic} />;
}

export const rating: KindView = {
  tile: { icon: 'star-outline', example: 'editor.nameExamples.rating' },
  Fields: StarsField,
  Cell: PickedCell,
  Mark: StarMark,
  Breakdown: RatingCounts,
};
