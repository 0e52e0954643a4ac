import { range } from 'd3-array';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommandTarget } from '@/commands/use-command-target';
import { Button, Column, EmptyState, IconButton, Loaded, Row, Screen, Text } from '@/components/ui';
import { DayOrWeek } from '@/components/week/day-or-week';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import type { LogItem } from '@/db/repos/day-log';
import { useCalendar, useFormatContext, useLiveQuery } from '@/hooks';
import { usePrefetch } from '@/hooks/use-prefetch';
import { describeDayTally, tallyAgenda, type AgendaItem } from '@/lib/goals/agenda';
import { capitalised } from '@/lib/text/letters';
import type { Day, DayRange } from '@/lib/time/days';
import { describeDay } from '@/lib/time/describe';
import { formatDay } from '@/lib/time/format';
import { rangeOf, type Calendar } from '@/lib/time/periods';
import { openNewTracker } from '@/operations/navigation';
import { openPauses } from '@/operations/pauses';
import { agendasQuery, dayLogQuery } from '@/queries/days';

import { Agenda } from './agenda';
import { CalendarSheet } from './calendar-sheet';
import { DayButton } from './day-button';
import { DayCheckins } from './day-checkins';
import { DayLog } from './day-log';
import { DayNotices } from './day-notices';
import { useShownDay } from './use-shown-day';
import { useSwipe } from './use-swipe';

const WIDEST_PAGE = 1080;
const DAYS_TO_CATCH_UP = 3;

/** The day's week. Early in the present one it reaches back, so that the last few days are always one tap away. */
export function stripAround(day: Day, { today, weekStart }: Calendar): DayRange {
  const from = Math.min(rangeOf('week', today, weekStart).from, today - DAYS_TO_CATCH_UP);
  return day >= from ? { from, to: from + 6 } : rangeOf('week', day, weekStart);
}

/** What is left to do today, or any earlier day with all that was logged on it. */
export function TodayScreen(): ReactNode {
  const format = useFormatContext();
  const { t, locale, catalog } = format;
  const calendar = useCalendar();
  const { today } = calendar;
  const { wide, split, dense } = useLayout();
  const showHidden = usePreference(SHOW_HIDDEN);
  const [choosing, setChoosing] = useState(false);
  const [day, goTo] = useShownDay(today);
  const strip = stripAround(day, calendar);
  const agendas = useLiveQuery(agendasQuery(strip, calendar, showHidden));
  const logged = useLiveQuery(dayLogQuery(day, showHidden));
  usePrefetch([agendasQuery(stripAround(day - 1, calendar), calendar, showHidden), dayLogQuery(day - 1, showHidden)]);

  // The last day stays on screen until both parts of the next one have arrived.
  const items = agendas.data?.[day - strip.from];
  const [shown, setShown] = useState<{ day: Day; items: AgendaItem[]; log: LogItem[] }>();
  if (items && logged.data && (shown?.items !== items || shown.log !== logged.data))
    setShown({ day, items, log: logged.data });

  const handlers = { 'view.earlier': () => goTo(day - 1), 'view.later': day < today ? () => goTo(day + 1) : undefined };
  useCommandTarget({ handlers });
  const swipe = useSwipe((step) => goTo(day + step));

  const tally = tallyAgenda(items ?? []);
  const title = describeDay(format, day, today);
  // Where the title is already a date, only the weekday is left to say.
  const date = capitalised(formatDay(day, /\d/.test(title) ? 'weekday' : wide ? 'long' : 'medium', locale));
  const actions = (
    <>
      {wide && day < today && <Button size="small" label={t('today.backToToday')} onPress={() => goTo(today)} />}
      {wide && (
        <IconButton
          icon="chevron-back"
          label={t('today.previous')}
          command="view.earlier"
          onPress={handlers['view.earlier']}
        />
      )}
      {wide && (
        <IconButton
          icon="chevron-forward"
          label={t('today.next')}
          command="view.later"
          disabled={day === today}
          onPress={handlers['view.later']}
        />
      )}
      <IconButton
        icon="calendar-outline"
        label={t('today.calendar')}
        aria-haspopup="dialog"
        onPress={() => setChoosing(true)}
      />
      <DayOrWeek view="day" day={day} />
    </>
  );

  return (
    <Screen
      title={title}
      summary={tally.total > 0 ? `${date} · ${describeDayTally(t, tally)}` : date}
      back={wide ? undefined : '/'}
      actions={catalog.trackers.length > 0 && actions}
      maxWidth={split ? WIDEST_PAGE : undefined}
    >
      {catalog.trackers.length === 0 ? (
        <EmptyState icon="today-outline" title={t('today.empty.title')} text={t('today.empty.text')}>
          <Button kind="main" icon="add" label={t('common.newTracker')} onPress={() => openNewTracker(catalog)} />
        </EmptyState>
      ) : (
        <View {...(!dense && swipe)} style={[styles.page, split && styles.columns]}>
          <Column gap="lg" style={split && styles.agenda}>
            <Row role="group" aria-label={t('today.days')} style={styles.strip}>
              {range(strip.from, strip.to + 1).map((one, index) => (
                <DayButton
                  key={one}
                  named
                  day={one}
                  items={agendas.data?.[index]}
                  chosen={one === day}
                  onPress={goTo}
                />
              ))}
            </Row>
            <DayNotices day={day} />
            <Loaded live={{ ...(agendas.error ? agendas : logged), data: shown }}>
              {(loaded) => <Agenda key={loaded.day} {...loaded} />}
            </Loaded>
          </Column>
          {shown && (
            <Column gap="lg" style={split && styles.log}>
              <DayCheckins day={shown.day} log={shown.log} />
              {(split || shown.log.length > 0) && (
                <DayLog key={shown.day} log={shown.log} isToday={shown.day === today} />
              )}
              <Column gap="xs">
                <Button
                  kind="plain"
                  icon="pause-circle-outline"
                  label={t('goals.pause.open')}
                  onPress={() => openPauses(undefined, day)}
                />
                <Text variant="fine" center>
                  {t(dense ? 'today.hintForMouse' : 'today.hintForFinger')}
                </Text>
              </Column>
            </Column>
          )}
        </View>
      )}
      {choosing && <CalendarSheet day={day} onPick={goTo} onClose={() => setChoosing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACE.lg },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xl },
  agenda: { flex: 3, minWidth: 0 },
  log: { flex: 2, minWidth: 0 },
  strip: { marginHorizontal: -SPACE.xs, marginVertical: -SPACE.xs },
});
