import { useState, type ReactNode } from 'react';

import { Chip, Column, Row } from '@/components/ui';
import { useServices } from '@/context/app';
import { useCalendar, useFormatContext, useT, useTheme } from '@/hooks';
import { DAY, dayOf, HOUR, momentAt, momentNow, momentOfWallTime, wallTime, type Moment } from '@/lib/time/days';
import { describeDay, describeWhen } from '@/lib/time/describe';

import { MomentFields } from './moment-fields';

interface LogTimeProps {
  /** Undefined is the moment of saving. */
  moment: Moment | undefined;
  /** Given for a value that is itself a time, where only a day is chosen: a moment in the day that it now counts for. */
  day?: Moment;
}

export function LogTimeChip({
  moment,
  day,
  open,
  onPress,
}: LogTimeProps & { open: boolean; onPress(): void }): ReactNode {
  const theme = useTheme();
  const format = useFormatContext();
  const calendar = useCalendar();
  const time = moment ? describeWhen(format, moment, calendar) : format.t('capture.now');
  const when = day ? describeDay(format, dayOf(day, calendar.dayStart), calendar.today) : time;
  return (
    <Chip
      icon={day ? 'calendar-outline' : 'time-outline'}
      text={when}
      label={format.t(day ? 'clock.changeDay' : 'capture.changeTime', { when })}
      accent={moment && theme.tint}
      aria-expanded={open}
      onPress={onPress}
    />
  );
}

export function LogTimeFields({
  moment,
  day,
  onChange,
}: LogTimeProps & { onChange(moment: Moment | undefined): void }): ReactNode {
  const t = useT();
  const { clock } = useServices();
  const [opened] = useState(() => momentNow(clock));
  return (
    <Column gap="sm">
      <MomentFields
        moment={moment ?? day ?? opened}
        original={opened}
        dateOnly={day !== undefined}
        onChange={onChange}
      />
      <Row gap="sm" wrap>
        <Chip text={t(day ? 'common.today' : 'capture.now')} onPress={() => onChange(day && momentNow(clock))} />
        {!day && <Chip text={t('capture.hourAgo')} onPress={() => onChange(momentAt(clock.now() - HOUR, clock))} />}
        <Chip
          text={t('common.yesterday')}
          onPress={() => onChange(momentOfWallTime(wallTime(momentNow(clock)) - DAY, clock))}
        />
      </Row>
    </Column>
  );
}
