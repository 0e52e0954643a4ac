import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useCalendar, useFormatContext } from '@/hooks';
import { inBatches } from '@/lib/collections';
import { clamp } from '@/lib/numbers/clamp';
import { markOn, type Streak } from '@/lib/stats/streaks';
import { isoDate, type Day } from '@/lib/time/days';
import { formatDay } from '@/lib/time/format';
import { rangeOf } from '@/lib/time/periods';

import { PassThrough } from './parts';

const IN_A_ROW = 7;
const MOST_ROWS = 4;
const LARGEST_DOT = 28;
const LABEL_HEIGHT = 16;

interface DayDotsProps {
  streak: Streak;
  width: number;
  height: number;
  colors: { kept: string; tick: string; missed: string; label: string };
}

/** The latest days, weeks or months of a streak, ticked where they were kept. More height shows more of them. */
export function DayDots({ streak, width, height, colors }: DayDotsProps): ReactNode {
  const { t, locale } = useFormatContext();
  const { today, weekStart } = useCalendar();
  const size = Math.min(LARGEST_DOT, Math.floor(width / IN_A_ROW) - 2);
  const rows = clamp(Math.floor((height - LABEL_HEIGHT) / (size + SPACE.xs)), 1, MOST_ROWS);
  const total = rows * IN_A_ROW;
  const starts = Array.from(
    { length: total },
    (_, index) => rangeOf(streak.span, today, weekStart, index + 1 - total).from,
  );
  const kept = starts.filter((day) => markOn(streak, day) === 'kept');

  const labelOf = (day: Day): string => {
    if (streak.span === 'week') return String(Number(isoDate(day).slice(-2)));
    if (streak.span === 'year') return isoDate(day).slice(2, 4);
    return formatDay(day, streak.span === 'day' ? 'weekdayLetter' : 'monthShort', locale)[0].toUpperCase();
  };

  const spoken = t('dashboard.kept', {
    kept: kept.length,
    of: t(`charts.streak.length.${streak.span}`, { count: total }),
  });
  return (
    <PassThrough accessible role="img" aria-label={spoken} style={styles.rows}>
      {[...inBatches(starts, IN_A_ROW)].map((row) => (
        <Row key={row[0]} style={styles.spread}>
          {row.map((day) => (
            <Box
              key={day}
              style={[
                styles.dot,
                { width: size, height: size, backgroundColor: kept.includes(day) ? colors.kept : colors.missed },
                markOn(streak, day) === 'off' && styles.off,
              ]}
            >
              {kept.includes(day) && <Icon name="checkmark" size={Math.round(size * 0.62)} color={colors.tick} />}
            </Box>
          ))}
        </Row>
      ))}
      <Row style={styles.spread}>
        {starts.slice(-IN_A_ROW).map((day) => (
          <Text key={day} variant="fine" center color={colors.label} style={{ minWidth: size }}>
            {labelOf(day)}
          </Text>
        ))}
      </Row>
    </PassThrough>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.xs },
  spread: { justifyContent: 'space-between' },
  off: { transform: [{ scale: 0.4 }] },
  dot: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
