import { range } from 'd3-array';
import type { ReactNode } from 'react';

import { Button, Column, IconButton, Row, Segmented } from '@/components/ui';
import { DayField } from '@/components/ui/day-field';
import { Field } from '@/components/ui/field';
import { FieldPair } from '@/components/ui/field-pair';
import { SelectField } from '@/components/ui/select-field';
import { WallTimeField } from '@/components/ui/wall-time-field';
import { WeekdayPicker } from '@/components/ui/weekday-picker';
import { useLayout } from '@/context/layout';
import { useCalendar, useT } from '@/hooks';
import { MOST_TIMES, type MonthDay, type Schedule } from '@/lib/automations/schedule';
import { capitalised } from '@/lib/text/letters';
import { DAY, HOUR, MINUTE } from '@/lib/time/days';

import type { FormPartProps } from './types';

// Days 29 to 31 aren't offered, so that a monthly schedule never skips a month.
const MONTH_DAYS: MonthDay[] = [...Array.from({ length: 28 }, (_, index) => index + 1), 'last'];

const REPEATS = {
  weekly: 'automations.form.weekly',
  interval: 'today.reminder.interval',
  monthly: 'automations.form.monthly',
} as const;
type Repeat = keyof typeof REPEATS;

const INTERVALS = [...range(2, 31), 45, 60, 90];

const TIME_WIDTH = 180;

const minutesOf = (wall: number): number => Math.floor((((wall % DAY) + DAY) % DAY) / MINUTE);

interface ListProps {
  value: readonly number[];
  onChange(value: number[]): void;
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
  const { today } = useCalendar();
  const { interval, monthDay } = schedule;
  const repeat: Repeat = interval ? 'interval' : monthDay === null ? 'weekly' : 'monthly';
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
            choices={(Object.keys(REPEATS) as Repeat[]).map((value) => ({ value, label: t(REPEATS[value]) }))}
            value={repeat}
            onChange={(next) =>
              change({
                monthDay: next === 'monthly' ? (monthDay ?? 1) : null,
                interval: next === 'interval' ? (interval ?? { days: INTERVALS[0], from: today }) : undefined,
              })
            }
          />
          {repeat === 'weekly' && (
            <WeekdayPicker
              label={t('automations.form.days')}
              value={schedule.weekdays}
              onChange={(weekdays) => change({ weekdays })}
            />
          )}
          {interval && (
            <FieldPair>
              <SelectField
                fill
                label={t('today.reminder.everyDays')}
                choices={INTERVALS.map((count) => ({
                  value: count,
                  label: capitalised(t('goals.schedule.every.day', { count })),
                }))}
                value={interval.days}
                onChange={(days) => change({ interval: { ...interval, days } })}
              />
              <DayField
                fill
                label={t('goals.form.since')}
                value={interval.from}
                onChange={(from) => change({ interval: { ...interval, from } })}
              />
            </FieldPair>
          )}
          {monthDay !== null && (
            <SelectField
              hideLabel
              label={t('automations.form.monthDay')}
              choices={monthDays}
              value={monthDay}
              onChange={(day) => change({ monthDay: day })}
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
