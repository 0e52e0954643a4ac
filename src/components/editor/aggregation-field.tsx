import type { ReactNode } from 'react';

import { SegmentedField } from '@/components/ui/segmented-field';
import { useT } from '@/hooks';
import type { Tracker } from '@/lib/catalog';

interface AggregationFieldProps {
  value: Tracker['aggregation'];
  onChange(aggregation: Tracker['aggregation']): void;
}

export function AggregationField(props: AggregationFieldProps): ReactNode {
  const t = useT();
  const choices = (['sum', 'avg'] as const).map((value) => ({ value, label: t(`editor.aggregations.${value}`) }));
  return <SegmentedField {...props} label={t('editor.aggregation')} choices={choices} />;
}
