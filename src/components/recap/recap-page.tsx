import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, ListCard, PAST_ICON, Row, Text } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useCalendar, useFormatContext } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { describePeriod } from '@/lib/charts/period-words';
import { listedName } from '@/lib/checkins/pairs';
import { looksLikeMedicine } from '@/lib/goals/doses';
import { markersOf } from '@/lib/markers';
import type { Habit, Recap } from '@/lib/recap';
import { goalsAmong } from '@/lib/recap/goals';
import type { RecapPeriod } from '@/lib/recap/period';
import { daysIn, inRange } from '@/lib/time/days';
import { formatDay } from '@/lib/time/format';
import { withoutShift } from '@/lib/time/shift';
import { trackersOnShow } from '@/lib/trackers/groups';
import { openMarker } from '@/operations/open-charts';

import { RecapHero } from './recap-hero';
import { RecapPhotos } from './recap-photos';
import { BestRow, ComparisonRow, GoalRow, StreakRow } from './recap-rows';

const MOST_STREAKS = 4;

function Rows({
  children,
  ...section
}: {
  title: string;
  note?: string;
  action?: ReactNode;
  children: ReactNode[];
}): ReactNode {
  if (children.length === 0) return null;
  return (
    <Section {...section}>
      <ListCard inset={PAST_ICON}>{children}</ListCard>
    </Section>
  );
}

interface RecapPageProps {
  recap: Recap;
  of: RecapPeriod;
  inColumns: boolean;
  chart: ReactNode;
}

export function RecapPage({ recap, of, inColumns, chart }: RecapPageProps): ReactNode {
  const format = useFormatContext();
  const calendar = useCalendar();
  const { t, catalog, locale } = format;
  const { range, comparisons, comparedDays, daysPausedBefore, habits, bests, photos } = recap;
  const markers = markersOf(catalog, trackersOnShow(catalog, usePreference(SHOW_HIDDEN))).filter(({ day }) =>
    inRange(day, range),
  );
  const goals = goalsAmong(habits, locale);
  const streaks = goals
    .flatMap(({ longest, ...habit }) => (longest ? { ...habit, longest } : []))
    .sort((a, b) => daysIn(b.longest) - daysIn(a.longest));
  const goalOf = (tracker: Tracker): Habit | undefined => goals.find((goal) => goal.tracker === tracker);
  // Goals kept already has the days that a medicine was taken or a habit done. Only a change adds to that.
  const totals = comparisons.filter(({ tracker, before }) => {
    const goal = goalOf(tracker);
    return !goal || !(looksLikeMedicine(tracker) || (goal.basis === 'yes' && !before));
  });
  const notes = [
    comparedDays && t('recap.compared', { count: comparedDays }),
    daysPausedBefore && t('recap.pausedBefore', { count: daysPausedBefore }),
  ];
  const Halves = inColumns ? Row : Column;

  return (
    <Column gap="xl">
      <RecapHero
        recap={recap}
        goals={goals}
        name={`${t(`recap.of.${of.period}`)} · ${describePeriod(format, calendar, of.period, of.shift)}`}
      />
      <Halves gap="xl" style={inColumns && styles.halves}>
        <Column gap="xl" fill={inColumns}>
          <Rows
            title={t('recap.figures')}
            action={totals.some(({ before }) => before) && <Text variant="fine">{t(`recap.beside.${of.period}`)}</Text>}
            note={notes.filter(Boolean).join(' ') || undefined}
          >
            {totals.map((comparison) => (
              <ComparisonRow key={comparison.tracker.id} {...comparison} period={withoutShift(of, calendar)} />
            ))}
          </Rows>
          {chart}
        </Column>
        <Column gap="xl" fill={inColumns}>
          <Rows title={t('recap.goals')}>
            {goals.map((habit) => (
              <GoalRow key={habit.tracker.id} {...habit} />
            ))}
          </Rows>
          <Rows title={t('recap.records')}>
            {bests.map((best) => (
              <BestRow key={best.tracker.id + best.kind} {...best} />
            ))}
          </Rows>
          <Rows title={t('recap.streaks')}>
            {streaks.slice(0, MOST_STREAKS).map((streak) => (
              <StreakRow key={streak.tracker.id} {...streak} />
            ))}
          </Rows>
          <Rows title={t('markers.title')}>
            {markers.map(({ id, label, day, trackerId }) => {
              const tracker = catalog.trackerById.get(trackerId ?? '');
              return (
                <ListRow
                  key={id}
                  icon="flag"
                  color={tracker?.color}
                  title={label}
                  detail={tracker ? listedName(catalog, tracker) : t('charts.allTrackers')}
                  trailing={
                    <Text variant="label" tone="supporting">
                      {formatDay(day, 'short', locale)}
                    </Text>
                  }
                  onPress={() => openMarker({ marker: id })}
                />
              );
            })}
          </Rows>
          {photos.length > 0 && (
            <Section title={t('recap.photos')}>
              <RecapPhotos photos={photos} />
            </Section>
          )}
        </Column>
      </Halves>
    </Column>
  );
}

const styles = StyleSheet.create({ halves: { alignItems: 'flex-start' } });
