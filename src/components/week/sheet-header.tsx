import type { MouseEvent, ReactNode } from 'react';

import { Text } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { SPACE } from '@/constants/tokens';
import { themedStyles, useCalendar, useFormatContext } from '@/hooks';
import { capitalised } from '@/lib/text/letters';
import { dateOfMonth, type Day } from '@/lib/time/days';
import { formatDay } from '@/lib/time/format';
import { spanning } from '@/lib/week/selection';

import type { SheetMetrics } from './metrics';
import type { SheetControl } from './sheet-control';

interface SheetHeaderProps {
  control: SheetControl;
  metrics: SheetMetrics;
  days: readonly Day[];
}

export function SheetHeader({ control, metrics, days }: SheetHeaderProps): ReactNode {
  const styles = useStyles();
  const { t, locale } = useFormatContext();
  const { today } = useCalendar();
  const { widths, roomy } = metrics;

  const selectDay = (event: MouseEvent, column: number): void => {
    event.preventDefault();
    if (!control.finishDraft()) return;
    control.select(spanning(control.sheet, { row: 0, column }, { row: Infinity, column }));
    control.focus();
  };

  return (
    <Box role="row" aria-rowindex={1} style={[styles.header, { height: metrics.header }]}>
      <Box style={styles.titles}>
        <Box role="columnheader" style={[styles.end, widths.name]}>
          <Text
            variant="fine"
            tone="supporting"
            numberOfLines={1}
            style={[styles.title, { paddingLeft: roomy ? SPACE.lg : SPACE.sm + 2 }]}
          >
            {t('week.tracker')}
          </Text>
        </Box>
        {days.map((day, column) => (
          <Box
            key={column}
            role="columnheader"
            aria-label={capitalised(formatDay(day, 'long', locale))}
            aria-current={day === today || undefined}
            onMouseDown={metrics.touch ? undefined : (event) => selectDay(event, column)}
            style={[styles.day, widths.day, day === today && styles.today]}
          >
            <Text variant="fine" tone={day === today ? 'tint' : 'supporting'} center style={styles.title}>
              {[capitalised(formatDay(day, 'weekdayShort', locale)), dateOfMonth(day)].join(roomy ? ' ' : '\n')}
            </Text>
          </Box>
        ))}
        {!metrics.compact && (
          <Box role="columnheader" style={[styles.end, widths.figure]}>
            <Text variant="fine" tone="supporting" numberOfLines={1} style={[styles.title, styles.last]}>
              {t(days.includes(today) ? 'week.thisWeek' : 'week.thatWeek')}
            </Text>
          </Box>
        )}
      </Box>
    </Box>
  );
}

const useStyles = themedStyles((theme) => ({
  header: { borderBottomWidth: 1, borderColor: theme.line, backgroundColor: theme.card },
  titles: { flex: 1, flexDirection: 'row' },
  end: { justifyContent: 'center' },
  day: { alignItems: 'center', justifyContent: 'center' },
  today: { backgroundColor: `${theme.tint.graphic}12` },
  title: { fontWeight: '600' },
  last: { textAlign: 'right', paddingRight: SPACE.lg },
}));
