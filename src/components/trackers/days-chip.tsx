import type { ReactNode } from 'react';

import { Chip, Row } from '@/components/ui';
import { useCalendar, useFormatContext, useTheme } from '@/hooks';
import type { DayRange } from '@/lib/time/days';
import { formatRange } from '@/lib/time/format';

/** Says that a list is narrowed to some days. A press shows the whole period again. */
export function DaysChip({ days, onClear }: { days: DayRange; onClear(): void }): ReactNode {
  const theme = useTheme();
  const { t, locale } = useFormatContext();
  const params = { days: formatRange('day', days, useCalendar().today, locale) };
  return (
    <Row>
      <Chip
        text={t('trackers.detail.only', params)}
        label={t('trackers.detail.showAll', params)}
        icon="calendar"
        trailingIcon="close"
        accent={theme.tint}
        onPress={onClear}
      />
    </Row>
  );
}
