import { range } from 'd3-array';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, IconButton, Row, Text } from '@/components/ui';
import { Sheet } from '@/components/ui/sheet';
import type { IconName } from '@/constants/icons';
import { TOUCH_TARGET } from '@/constants/tokens';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useCalendar, useFormatContext, useLiveQuery } from '@/hooks';
import { inBatches } from '@/lib/collections';
import { inRange, type Day } from '@/lib/time/days';
import { formatRange } from '@/lib/time/format';
import { dayAfter, rangeOf } from '@/lib/time/periods';
import { agendasQuery } from '@/queries/days';

import { DayButton, WeekdayName } from './day-button';

/** Every month gets as many rows as the longest, so that the arrows stay where they are. */
const WEEKS = 6;

interface CalendarSheetProps {
  day: Day;
  onPick(day: Day): void;
  onClose(): void;
}

export function CalendarSheet({ day: chosen, onPick, onClose }: CalendarSheetProps): ReactNode {
  const { t, locale } = useFormatContext();
  const calendar = useCalendar();
  const { today, weekStart } = calendar;
  const [month, setMonth] = useState(() => rangeOf('month', chosen, weekStart));
  const agendas = useLiveQuery(agendasQuery(month, calendar, usePreference(SHOW_HIDDEN))).data;
  const first = rangeOf('week', month.from, weekStart).from;

  const pick = (day: Day): void => {
    onClose();
    onPick(day);
  };
  const step = (way: 'previous' | 'next', span: 'month' | 'year', icon: IconName): ReactNode => (
    <IconButton
      icon={icon}
      label={t(`charts.${way}.${span}`)}
      disabled={way === 'next' && month.to >= today}
      onPress={() =>
        setMonth(rangeOf('month', Math.min(today, dayAfter(month.from, way === 'next' ? 1 : -1, span)), weekStart))
      }
    />
  );

  return (
    <Sheet
      title={t('today.calendar')}
      width={420}
      onClose={onClose}
      footer={chosen === today ? undefined : <Button label={t('today.backToToday')} onPress={() => pick(today)} />}
    >
      <Column gap="xs">
        <Row>
          {step('previous', 'year', 'play-back-outline')}
          {step('previous', 'month', 'chevron-back')}
          <Text variant="strong" center fill aria-live="polite">
            {formatRange('month', month, today, locale)}
          </Text>
          {step('next', 'month', 'chevron-forward')}
          {step('next', 'year', 'play-forward-outline')}
        </Row>
        <Row aria-hidden>
          {range(first, first + 7).map((day) => (
            <Column key={day} fill>
              <WeekdayName day={day} />
            </Column>
          ))}
        </Row>
        {[...inBatches(range(first, first + 7 * WEEKS), 7)].map((week) => (
          <Row key={week[0]} style={styles.week}>
            {week.map((day) =>
              inRange(day, month) ? (
                <DayButton
                  key={day}
                  day={day}
                  items={agendas?.[day - month.from]}
                  chosen={day === chosen}
                  onPress={pick}
                />
              ) : (
                <Column key={day} fill />
              ),
            )}
          </Row>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ week: { minHeight: TOUCH_TARGET + 2 } });
