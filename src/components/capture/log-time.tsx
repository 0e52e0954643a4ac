import { useState, type ReactNode } from 'react';

import { Chip, Column, Row } from '@/components/ui';
import { useServices } from '@/context/app';
import { useCalendar, useFormatContext, useT, useTheme } from '@/hooks';
import { DAY, HOUR, momentAt, momentNow, momentOfWallTime, wallTime, type Moment } from '@/lib/time/days';
import { describeWhen } from '@/lib/time/describe';

import { MomentFields } from './moment-fields';

/** Undefined is the moment of saving. */
type LogMoment = Moment | undefined;

export function LogTimeChip({
  moment,
  open,
  onPress,
}: {
  moment: LogMoment;
  open: boolean;
  onPress(): void;
}): ReactNode {
  const theme = useTheme();
  const format = useFormatContext();
  const calendar = useCalendar();
  const when = moment ? describeWhen(format, moment, calendar) : format.t('capture.now');
  return (
    <Chip
      icon="time-outline"
      text={when}
      label={format.t('capture.changeTime', { when })}
      accent={moment && theme.tint}
      aria-expanded={open}
      onPress={onPress}
    />
  );
}

export function LogTimeFields({
  moment,
  onChange,
}: {
  moment: LogMoment;
  onChange(moment: LogMoment): void;
}): ReactNode {
  const t = useT();
  const { clock } = useServices();
  const [opened] = useState(() => momentNow(clock));
  return (
    <Column gap="sm">
      <MomentFields moment={moment ?? opened} original={opened} onChange={onChange} />
      <Row gap="sm" wrap>
        <Chip text={t('capture.now')} onPress={() => onChange(undefined)} />
        <Chip text={t('capture.hourAgo')} onPress={() => onChange(momentAt(clock.now() - HOUR, clock))} />
        <Chip
          text={t('common.yesterday')}
          onPress={() => onChange(momentOfWallTime(wallTime(momentNow(clock)) - DAY, clock))}
        />
      </Row>
    </Column>
  );
}
