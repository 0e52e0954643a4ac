import type { ReactNode } from 'react';

import { Button, Column, IconButton, Row, Segmented, Text, Touchable } from '@/components/ui';
import { Field } from '@/components/ui/field';
import { SelectField } from '@/components/ui/select-field';
import { WallTimeField } from '@/components/ui/wall-time-field';
import { RADIUS, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useCalendar, useFormatContext, useT } from '@/hooks';
import { MOST_TIMES, weekFrom, type MonthDay, type Schedule } from '@/lib/automations/schedule';
import { capitalised } from '@/lib/text/letters';
import { DAY, HOUR, MINUTE } from '@/lib/time/days';
import { formatWeekday } from '@/lib/time/format';

import type { FormPartProps } from './types';

// Days 29 to 31 aren't offered, so that a monthly schedule never skips a month.
const MONTH_DAYS: MonthDay[] = [...Array.from({ length: 28 }, (_, index) => index + 1), 'last'];

const TIME_WIDTH = 180;

const minutesOf = (wall: number): number => Math.floor((((wall % DAY) + DAY) % DAY) / MINUTE);

interface ListProps {
  value: readonly number[];
  onChange(value: number[]): void;
}

function Weekdays({ value, onChange }: ListProps): ReactNode {
  const styles = useStyles();
  const { t, locale } = useFormatContext();
  const { weekStart } = useCalendar();
  const { narrow } = useLayout();
  return (
    <Row gap="xs" wrap={narrow} role="group" aria-label={t('automations.form.days')}>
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
            onPress={() => onChange(isOn ? value.filter((other) => other !== day) : [...value, day])}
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

function Times({ value, onChange }: ListProps): ReactNode {
  const t = useT();
  const { textScale } = useLayout();
  return (
    <Row gap="sm" wrap>
      {value.map((time, index) => (
        <Row key={index} style={{ width: TIME_WIDTH * textScale, maxWidth: '100%' }}>
          <WallTimeField
            fill
            hideLabel
            part="time"
            label={t('automations.form.time', { place: index + 1 })}
            value={time * MINUTE}
            onChange={(wall) => onChange(value.map((other, at) => (at === index ? minutesOf(wall) : other)))}
          />
          {value.length > 1 && (
            <IconButton
              icon="close"
              label={t('automations.form.removeTime', { place: index + 1 })}
              onPress={() => onChange(value.filter((_, at) => at !== index))}
            />
          )}
        </Row>
      ))}
      {value.length < MOST_TIMES && (
        <Button
          kind="plain"
          size="small"
          icon="add"
          label={t('automations.form.addTime')}
          onPress={() => onChange([...value, minutesOf(value[value.length - 1] * MINUTE + HOUR)])}
        />
      )}
    </Row>
  );
}

export function ScheduleFields({ form: { schedule }, errors, set }: FormPartProps): ReactNode {
  const t = useT();
  const change = (part: Partial<Schedule>): void => set({ schedule: { ...schedule, ...part } });
  const monthDays = MONTH_DAYS.map((day) => ({
    value: day,
    label: day === 'last' ? t('automations.form.lastDay') : t('automations.form.nthDay', { day }),
  }));
  return (
    <>
      <Field label={t('automations.form.repeat')} error={errors.days}>
        <Column gap="sm">
          <Segmented
            label={t('automations.form.repeat')}
            choices={[
              { value: false, label: t('automations.form.weekly') },
              { value: true, label: t('automations.form.monthly') },
            ]}
            value={schedule.monthDay !== null}
            onChange={(monthly) => change({ monthDay: monthly ? (schedule.monthDay ?? 1) : null })}
          />
          {schedule.monthDay === null ? (
            <Weekdays value={schedule.weekdays} onChange={(weekdays) => change({ weekdays })} />
          ) : (
            <SelectField
              hideLabel
              label={t('automations.form.monthDay')}
              choices={monthDays}
              value={schedule.monthDay}
              onChange={(monthDay) => change({ monthDay })}
            />
          )}
        </Column>
      </Field>
      <Field label={t('automations.form.times')}>
        <Times value={schedule.times} onChange={(times) => change({ times })} />
      </Field>
    </>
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
