import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FiguresAbove } from '@/components/charts/figures-above';
import { Divider, FailureBanner, Figure, Row, Text } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useInPicture } from '@/context/pictures';
import { useCalendar, useFormatContext, useLiveQuery, useOverview } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { isQuitting } from '@/lib/goals';
import { hasFormula, hasPicks } from '@/lib/kinds';
import type { DayRange } from '@/lib/time/days';
import { periodFigures, withoutRepeats } from '@/lib/trackers/period-figures';
import { keptDaysQuery, seriesQuery } from '@/queries/charts';

const MOST_ON_A_PHONE_LINE = 3;

interface PeriodFiguresProps {
  tracker: Tracker;
  range: DayRange;
  /** Follows the figures, and is left out with them where the period is empty. */
  children?: ReactNode;
  /** Puts a line above them. */
  divided?: boolean;
}

export function PeriodFigures({ tracker, range, children, divided }: PeriodFiguresProps): ReactNode {
  const format = useFormatContext();
  const { wide, short } = useLayout();
  const inPicture = useInPicture();
  const calendar = useCalendar();
  // Keep the previous figures while the next ones load, so that the content below doesn't jump.
  const { last, error, retry } = useLiveQuery(seriesQuery(tracker, [range]));
  const shown = last?.args[0] ?? tracker;
  const latest = useOverview(shown)?.latest ?? null;
  const days = useLiveQuery(keptDaysQuery(tracker, range, calendar)).last?.data;
  if (error) return <FailureBanner failure={{ key: 'common.loadFailed' }} onRetry={retry} />;
  const period = last?.data[0];
  // The entry list normally shows the empty state. Images and formulas have no list, so keep the chart for them.
  const isEmpty = period?.totals.entries === 0 && period.value === null && !isQuitting(shown);
  if (isEmpty) return (inPicture || hasFormula(shown)) && children;

  const figures = period ? withoutRepeats(periodFigures(format, shown, period, latest, days), period) : [];
  const leadsAlone = !wide && (hasPicks(shown) || figures.length > MOST_ON_A_PHONE_LINE);
  return (
    <>
      {divided && (
        <Box style={styles.divider}>
          <Divider />
        </Box>
      )}
      <Row wrap style={[styles.figures, wide && styles.spread, short && styles.low]}>
        {figures.map(({ label, parts }, index) => (
          <Box
            key={label}
            role="group"
            aria-label={label}
            style={[styles.figure, index === 0 && leadsAlone && styles.ownLine]}
          >
            <Text variant="fine">{label}</Text>
            <Figure
              parts={parts}
              variant={index === 0 ? (short ? 'heading' : 'figure') : leadsAlone || short ? 'subheading' : 'title'}
              style={index > 0 && !leadsAlone && (short ? styles.lowLevel : styles.level)}
            />
          </Box>
        ))}
      </Row>
      <FiguresAbove value={figures.map(({ label }) => label)}>{children}</FiguresAbove>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start', minHeight: 56, columnGap: SPACE.xl, rowGap: SPACE.sm },
  spread: { columnGap: SPACE.xxl + SPACE.sm, rowGap: SPACE.lg },
  divider: { paddingVertical: SPACE.xs },
  figure: { maxWidth: '100%' },
  ownLine: { width: '100%' },
  // Puts the smaller figures on the leading one's baseline.
  level: { marginTop: 10 },
  lowLevel: { marginTop: 7 },
  low: { minHeight: 48 },
});
