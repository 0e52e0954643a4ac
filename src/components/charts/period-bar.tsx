import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCommandTarget } from '@/commands/use-command-target';
import { deferred } from '@/components/startup/deferred';
import { Column, Icon, IconButton, Row, Segmented, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useCalendar, useFormatContext } from '@/hooks';
import { useHasPast } from '@/hooks/use-has-past';
import type { Tracker } from '@/lib/catalog';
import { describePeriod } from '@/lib/charts/period-words';
import {
  datesOf,
  isCalendarPeriod,
  PERIODS,
  rangeOf,
  type CalendarPeriod,
  type Period,
  type ShiftedPeriod,
} from '@/lib/time/periods';
import { withoutShift } from '@/lib/time/shift';

const PeriodSheet = deferred('PeriodSheet');

export interface PeriodBarProps extends ShiftedPeriod {
  onChange(period: Period, shift?: number): void;
}

/** The last 7, 30 and 365 days are a kind of week, month and year. */
const SEGMENTS: Partial<Record<Period, Period>> = { last7: 'week', last30: 'month', last365: 'year' };

const STEPS = {
  previous: { command: 'view.earlier', icon: 'chevron-back', by: -1 },
  next: { command: 'view.later', icon: 'chevron-forward', by: 1 },
} as const;

interface Look {
  /** `inline` is one row without the period's name, `brief` one without the segments, and `button` just opens the sheet. */
  look?: 'inline' | 'brief' | 'button';
  /** Limits the choice to these, with no other dates. */
  only?: readonly CalendarPeriod[];
  /** False leaves a calendar period's name as plain text. */
  anyDates?: boolean;
  /** Fetches a period's numbers while its button is being pressed. */
  prefetch?(period: Period, shift: number): void;
  /** Buttons that follow it in a wide window. */
  children?: ReactNode;
}

export function PeriodBar({
  period,
  shift,
  onChange,
  look,
  only,
  anyDates = true,
  prefetch,
  children,
}: PeriodBarProps & Look): ReactNode {
  const format = useFormatContext();
  const calendar = useCalendar();
  const { wide } = useLayout();
  const [choosing, setChoosing] = useState(false);
  const { t } = format;
  const range = rangeOf(period, calendar.today, calendar.weekStart, shift);
  const name = describePeriod(format, calendar, period, shift);

  const stepped = (by: number): [Period, number] =>
    datesOf(period) ? [withoutShift({ period, shift: shift + by }, calendar), 0] : [period, shift + by];
  const move = (by: number) => (): void => onChange(...stepped(by));
  const handlers = {
    'view.earlier': period === 'all' ? undefined : move(-1),
    'view.later': range.to >= calendar.today ? undefined : move(1),
  };
  // The View menu ticks the one that has no handler.
  const views = PERIODS.map((one) => [`view.${one}`, one === period ? undefined : () => onChange(one, 0)]);
  useCommandTarget({ handlers: { ...handlers, ...Object.fromEntries(views) } });

  const step = (direction: keyof typeof STEPS): ReactNode => {
    const { command, icon, by } = STEPS[direction];
    if (period === 'all' && look !== 'inline') return null;
    const label = t(`charts.${direction}.${isCalendarPeriod(period) && period !== 'all' ? period : 'days'}`);
    return (
      <IconButton
        icon={icon}
        label={label}
        command={command}
        disabled={!handlers[command]}
        onPress={handlers[command]}
        prefetch={prefetch && (() => prefetch(...stepped(by)))}
      />
    );
  };
  const chooser = {
    label: t('charts.dates.open', { period: name }),
    'aria-haspopup': 'dialog',
    onPress: () => setChoosing(true),
  } as const;
  const title = (
    <Text variant="strong" center aria-live="polite" style={styles.shrinks}>
      {name}
    </Text>
  );
  const nameStyle = [styles.name, period !== 'all' && styles.steady, !wide && styles.grows];
  const stepper = (
    <Row style={styles.flush}>
      {step('previous')}
      {only || (!anyDates && isCalendarPeriod(period)) ? (
        <Row style={nameStyle}>{title}</Row>
      ) : (
        <Touchable {...chooser} style={nameStyle}>
          {title}
          <Icon name="chevron-down" size={14} />
        </Touchable>
      )}
      {step('next')}
    </Row>
  );
  const picker = (
    <Segmented<Period>
      label={t('common.period')}
      choices={(only ?? PERIODS).map((value) => ({ value, label: t(`common.periods.${value}`) }))}
      value={SEGMENTS[period] ?? period}
      onChange={(next) => onChange(next, 0)}
      prefetch={prefetch && ((next) => prefetch(next, 0))}
      style={look === 'inline' && !wide && styles.grows}
    />
  );
  const sheet = choosing && (
    <PeriodSheet
      period={shift === 0 ? period : undefined}
      range={range}
      onPick={onChange}
      onClose={() => setChoosing(false)}
    />
  );

  if (look === 'inline' || look === 'button') {
    return (
      <Row style={look === 'inline' && !wide && styles.flush}>
        {look === 'inline' && (
          <>
            {step('previous')}
            {picker}
            {step('next')}
          </>
        )}
        <IconButton icon="calendar-outline" {...chooser} />
        {sheet}
      </Row>
    );
  }
  return wide ? (
    <Row wrap gap="sm" style={styles.spread}>
      {stepper}
      <Row gap="xs">
        {look !== 'brief' && picker}
        {children}
      </Row>
      {sheet}
    </Row>
  ) : (
    <Column gap="xs">
      {look !== 'brief' && picker}
      {stepper}
      {sheet}
    </Column>
  );
}

/** The same for one tracker, which offers other dates once it has a past to choose from. */
export function TrackerPeriodBar({ tracker, ...bar }: PeriodBarProps & Look & { tracker: Tracker }): ReactNode {
  return <PeriodBar {...bar} anyDates={useHasPast([tracker])} />;
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  flush: { marginHorizontal: -SPACE.sm },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: SPACE.xxl,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sm,
  },
  // Keeps the arrows under the pointer while the name changes.
  steady: { minWidth: 156 },
  grows: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET },
  shrinks: { flexShrink: 1 },
});
