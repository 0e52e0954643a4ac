import type { ReactNode } from 'react';

import { RADIUS, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useCalendar, useFormatContext } from '@/hooks';
import { EVERY_DAY, weekFrom } from '@/lib/goals/schedule';
import { capitalised } from '@/lib/text/letters';
import { formatWeekday } from '@/lib/time/format';

import { Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

interface WeekdayPickerProps {
  label: string;
  /** 0 is Sunday. */
  value: readonly number[];
  onChange(value: number[]): void;
}

export function WeekdayPicker({ label, value, onChange }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  const { locale } = useFormatContext();
  const { weekStart } = useCalendar();
  const { narrow } = useLayout();
  return (
    <Row gap="xs" wrap={narrow} role="group" aria-label={label}>
      {weekFrom(weekStart).map((day) => {
        const isOn = value.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-checked={isOn}
            label={formatWeekday(day, 'weekday', locale)}
            haptic="tick"
            hitSlop={2}
            onPress={() => onChange(EVERY_DAY.filter((other) => value.includes(other) !== (other === day)))}
            style={[styles.day, narrow && styles.roomyDay, isOn && styles.chosen]}
          >
            <Text variant="label" tone={isOn ? 'onFill' : 'supporting'} numberOfLines={1} adjustsFontSizeToFit>
              {capitalised(formatWeekday(day, 'weekdayShort', locale))}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  day: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: theme.inset,
  },
  roomyDay: { minWidth: '23%', maxWidth: '24%' },
  chosen: { backgroundColor: theme.tint.fill },
}));
