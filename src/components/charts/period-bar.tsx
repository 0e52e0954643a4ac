import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useCommandTarget } from '@/commands/use-command-target';
import { Column, IconButton, Row, Segmented, Text } from '@/components/ui';
import { SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useCalendar, useFormatContext, useT } from '@/hooks';
import { describePeriod } from '@/lib/charts/period-words';
import { PERIODS, type Period } from '@/lib/time/periods';

export interface PeriodBarProps {
  period: Period;
  /** How many periods from the present one: −1 is the one before. */
  shift: number;
  onChange(period: Period, shift?: number): void;
}

interface PeriodPickerProps {
  period: Period;
  onChange(period: Period): void;
  style?: StyleProp<ViewStyle>;
}

export function PeriodPicker({ period, onChange, style }: PeriodPickerProps): ReactNode {
  const t = useT();
  const choices = PERIODS.map((value) => ({ value, label: t(`common.periods.${value}`) }));
  return <Segmented label={t('common.period')} choices={choices} value={period} onChange={onChange} style={style} />;
}

const STEPS = {
  previous: { command: 'view.earlier', icon: 'chevron-back' },
  next: { command: 'view.later', icon: 'chevron-forward' },
} as const;

export function PeriodBar({ period, shift, onChange }: PeriodBarProps): ReactNode {
  const format = useFormatContext();
  const calendar = useCalendar();
  const { wide } = useLayout();

  const handlers = {
    'view.earlier': period === 'all' ? undefined : () => onChange(period, shift - 1),
    'view.later': period === 'all' || shift >= 0 ? undefined : () => onChange(period, shift + 1),
  };
  useCommandTarget({ handlers });

  const step = (direction: keyof typeof STEPS): ReactNode => {
    const { command, icon } = STEPS[direction];
    if (period === 'all') return null;
    const label = format.t(`charts.${direction}.${period}`);
    return (
      <IconButton
        icon={icon}
        label={label}
        command={command}
        disabled={!handlers[command]}
        onPress={handlers[command]}
      />
    );
  };
  const stepper = (
    <Row style={[period !== 'all' && styles.flush, !wide && styles.tall]}>
      {step('previous')}
      <Text variant="strong" center fill={!wide} aria-live="polite" style={period !== 'all' && styles.name}>
        {describePeriod(format, calendar, period, shift)}
      </Text>
      {step('next')}
    </Row>
  );
  const picker = <PeriodPicker period={period} onChange={(next) => onChange(next, 0)} />;

  return wide ? (
    <Row wrap gap="sm" style={styles.spread}>
      {stepper}
      {picker}
    </Row>
  ) : (
    <Column gap="xs">
      {picker}
      {stepper}
    </Column>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  flush: { marginHorizontal: -SPACE.sm },
  tall: { minHeight: TOUCH_TARGET },
  // Keeps the arrows under the pointer while the name changes.
  name: { minWidth: 132 },
});
