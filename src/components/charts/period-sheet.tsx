import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Chip, Row } from '@/components/ui';
import { DayField } from '@/components/ui/day-field';
import { FieldPair } from '@/components/ui/field-pair';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useCalendar, useT, useTheme } from '@/hooks';
import type { Message } from '@/lib/text/problem';
import { ALL_DAYS, type DayRange } from '@/lib/time/days';
import {
  isPeriod,
  MOST_YEARS_BETWEEN,
  periodBetween,
  PERIODS,
  rangeOf,
  RECENT_PERIODS,
  type Period,
} from '@/lib/time/periods';
import { asShifted } from '@/lib/time/shift';

interface PeriodSheetProps {
  /** The one to tick, if any. */
  period: Period | undefined;
  /** What the two dates start as. */
  range: DayRange;
  isRoute?: boolean;
  onPick(period: Period, shift: number): void;
  onClose(): void;
}

function problemWith(dates: DayRange): Message | undefined {
  if (dates.from > dates.to) return { key: 'exporting.dates.backwards' };
  return isPeriod(periodBetween(dates))
    ? undefined
    : { key: 'charts.dates.tooLong', params: { years: MOST_YEARS_BETWEEN } };
}

export function PeriodSheet({ period, range, isRoute, onPick, onClose }: PeriodSheetProps): ReactNode {
  const t = useT();
  const theme = useTheme();
  const { cramped } = useLayout();
  const calendar = useCalendar();
  const { today } = calendar;
  const [dates, setDates] = useState(
    range.from === ALL_DAYS.from
      ? rangeOf('last365', today, 0)
      : { ...range, to: Math.max(range.from, Math.min(range.to, today)) },
  );
  const problem = problemWith(dates);

  const pick = (next: Period): void => {
    const chosen = asShifted(next, calendar);
    onClose();
    onPick(chosen.period, chosen.shift);
  };
  const submit = (): void => void (problem ?? pick(periodBetween(dates)));

  return (
    <Sheet
      isRoute={isRoute}
      title={t('charts.dates.title')}
      width={440}
      onClose={onClose}
      onSubmit={submit}
      footer={
        <Button
          kind="main"
          size="large"
          label={t('charts.dates.show')}
          disabled={problem !== undefined}
          onPress={submit}
        />
      }
    >
      <Row wrap gap="sm">
        {RECENT_PERIODS.flatMap((recent, row) => [recent, PERIODS[row]]).map((one) => (
          <Chip
            key={one}
            text={t(`charts.dates.named.${one}`)}
            aria-current={one === period}
            accent={one === period ? theme.tint : undefined}
            icon={one === period ? 'checkmark' : undefined}
            onPress={() => pick(one)}
            style={[styles.preset, cramped && styles.alone]}
          />
        ))}
      </Row>
      <Section title={t('charts.dates.any')}>
        <FieldPair>
          <DayField
            fill
            label={t('exporting.dates.from')}
            value={dates.from}
            onChange={(from) => setDates({ ...dates, from })}
          />
          <DayField
            fill
            label={t('exporting.dates.to')}
            value={dates.to}
            error={problem}
            onChange={(to) => setDates({ ...dates, to })}
          />
        </FieldPair>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  alone: { minWidth: '100%', paddingVertical: SPACE.xs },
  preset: { flexGrow: 1, flexBasis: '45%', paddingVertical: (TOUCH_TARGET - 18) / 2, borderRadius: RADIUS.control },
});
