import type { ReactNode } from 'react';

import { Column } from '@/components/ui';
import { FieldError } from '@/components/ui/field';
import { FieldPair } from '@/components/ui/field-pair';
import { SegmentedField } from '@/components/ui/segmented-field';
import { WallTimeField } from '@/components/ui/wall-time-field';
import { useT } from '@/hooks';
import { ALL_DAYS, DAY, HOUR, type Day, type DayRange } from '@/lib/time/days';

const SPANS = ['all', 30, 90, 'custom'] as const;

export interface Dates {
  /** A number is that many days, up to today. */
  span: (typeof SPANS)[number];
  custom: DayRange;
}

export function rangeOfDates({ span, custom }: Dates, today: Day): DayRange {
  if (span === 'all') return ALL_DAYS;
  return span === 'custom' ? custom : { from: today - span + 1, to: today };
}

export function DateChoice({ value, onChange }: { value: Dates; onChange(dates: Dates): void }): ReactNode {
  const t = useT();
  const { span, custom } = value;
  const choices = SPANS.map((choice) => ({
    value: choice,
    label: typeof choice === 'number' ? t('exporting.dates.last', { days: choice }) : t(`exporting.dates.${choice}`),
  }));
  return (
    <Column gap="md">
      <SegmentedField
        label={t('exporting.dates.label')}
        choices={choices}
        value={span}
        onChange={(chosen) => onChange({ span: chosen, custom })}
      />
      {span === 'custom' && (
        <Column gap="xs">
          <FieldPair>
            {(['from', 'to'] as const).map((end) => (
              <WallTimeField
                key={end}
                fill
                part="date"
                label={t(`exporting.dates.${end}`)}
                value={custom[end] * DAY + 12 * HOUR}
                onChange={(wall) => onChange({ span, custom: { ...custom, [end]: Math.floor(wall / DAY) } })}
              />
            ))}
          </FieldPair>
          {custom.from > custom.to && <FieldError error={{ key: 'exporting.dates.backwards' }} />}
        </Column>
      )}
    </Column>
  );
}
