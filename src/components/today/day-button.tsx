import type { ReactNode } from 'react';

import { Text, Touchable } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { ProgressRing } from '@/components/ui/progress-ring';
import { textSize } from '@/constants/text-size';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useCalendar, useFormatContext, useTheme } from '@/hooks';
import { describeDayTally, tallyAgenda, type AgendaItem } from '@/lib/goals/agenda';
import { capitalised } from '@/lib/text/letters';
import { dateOfMonth, type Day } from '@/lib/time/days';
import { formatDay } from '@/lib/time/format';

const SIZES = { usual: 40, narrow: 34 };
/** Seven of them share a line at any text size. */
const FITS = { maxFontSizeMultiplier: 1.1, numberOfLines: 1 };

interface DayButtonProps {
  day: Day;
  /** Undefined while they load. */
  items: readonly AgendaItem[] | undefined;
  chosen: boolean;
  /** Puts its weekday above it. */
  named?: boolean;
  onPress(day: Day): void;
}

export function WeekdayName({ day, chosen }: { day: Day; chosen?: boolean }): ReactNode {
  const { locale } = useFormatContext();
  return (
    <Text {...FITS} variant="fine" tone={chosen ? 'tint' : 'supporting'} center style={textSize(12, 16, 1.1)}>
      {capitalised(formatDay(day, 'weekdayShort', locale))}
    </Text>
  );
}

/** A date inside a ring that closes as the day's things get done. */
export function DayButton({ day, items = [], chosen, named, onPress }: DayButtonProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { t, locale } = useFormatContext();
  const { today } = useCalendar();
  const size = SIZES[useLayout().narrow ? 'narrow' : 'usual'];
  const tally = tallyAgenda(day > today ? [] : items);
  const date = capitalised(formatDay(day, 'long', locale));
  const isPaused = tally.total === 0 && items.some(({ judgement }) => judgement.dayOff === 'paused');
  const state = isPaused ? t('goals.status.paused') : tally.total > 0 && describeDayTally(t, tally);
  return (
    <Touchable
      label={state ? `${date}, ${state}` : date}
      aria-current={chosen}
      disabled={day > today}
      haptic="tick"
      pressedScale={0.92}
      onPress={() => onPress(day)}
      style={styles.day}
    >
      {named && <WeekdayName day={day} chosen={chosen} />}
      <Box style={[styles.disc, { width: size, height: size }, chosen && styles.chosen, isPaused && styles.paused]}>
        <Text {...FITS} variant="strong" tone={chosen || day === today ? 'tint' : 'text'} style={textSize(15, 20, 1.1)}>
          {dateOfMonth(day)}
        </Text>
        <ProgressRing size={size} share={tally.done / (tally.total || 1)} color={theme.tint.graphic} />
      </Box>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: TOUCH_TARGET,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
  },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round, backgroundColor: theme.card },
  paused: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: theme.fieldLine },
  chosen: { backgroundColor: theme.tint.wash },
}));
