import { range } from 'd3-array';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useCommandTarget } from '@/commands/use-command-target';
import { KEEP_FIELD_FOCUS } from '@/components/capture/assist';
import { ShareButton } from '@/components/share/share-button';
import { useShownDay } from '@/components/today/use-shown-day';
import { useSwipe } from '@/components/today/use-swipe';
import { Button, IconButton, Loaded, Row, Screen, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { pictureHandlers, type Picture } from '@/context/pictures';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useCalendar, useFormatContext, useLiveQuery } from '@/hooks';
import { usePrefetch } from '@/hooks/use-prefetch';
import { useStable } from '@/hooks/use-stable';
import type { Day, DayRange } from '@/lib/time/days';
import { formatRange } from '@/lib/time/format';
import { rangeOf } from '@/lib/time/periods';
import { weekQuery } from '@/queries/week';

import { DayOrWeek } from './day-or-week';
import { EntriesSheet } from './entries-sheet';
import { useSheetMetrics } from './metrics';
import { PreviewSheet } from './preview-sheet';
import { SheetControl } from './sheet-control';
import { SheetFoot } from './sheet-foot';
import { SheetGrid, StillSheet } from './sheet-grid';

const WIDEST_PAGE = 1400;
const PICTURE_WIDTH = 1100;

export const daysOf = ({ from, to }: DayRange): Day[] => range(from, to + 1);

function SheetDialogs({ control }: { control: SheetControl }): ReactNode {
  const preview = useStore(control.state, (state) => state.preview);
  const opened = useStore(control.state, (state) => state.opened);
  const close = (): void => control.state.setState({ preview: undefined, opened: undefined });
  if (preview) return <PreviewSheet {...preview} onClose={close} />;
  return opened && <EntriesSheet cell={opened} onClose={close} />;
}

/** A row for each tracker and a column for each day of a week. A phone shows as many of the last days as fit. */
export function WeekScreen(): ReactNode {
  const app = useApp();
  const { t, locale } = useFormatContext();
  const calendar = useCalendar();
  const { wide, textScale } = useLayout();
  const showHidden = usePreference(SHOW_HIDDEN);
  const metrics = useSheetMetrics();
  const [control] = useState(() => new SheetControl(app));
  const { today, weekStart } = calendar;
  const { compact, dayCount, touch } = metrics;
  const [day, goTo] = useShownDay(today);
  const week = rangeOf('week', day, weekStart);
  const shown = compact ? { from: day - dayCount + 1, to: day } : week;
  const days = useStable(daysOf(shown));
  const live = useLiveQuery(weekQuery(days, calendar, showHidden));
  usePrefetch([
    weekQuery(
      days.map((one) => one - dayCount),
      calendar,
      showHidden,
    ),
  ]);
  // The last week's cells stay on screen until the next have arrived, but typing already goes to the new days.
  const sheet = live.last && { rows: live.last.data, days, today };

  useFocusEffect(
    useCallback(
      () => () => {
        control.leaveDraft();
        control.state.setState({ preview: undefined, opened: undefined });
      },
      [control],
    ),
  );

  const isPast = shown.to < today;
  const earlier = (): void => goTo(day - dayCount);
  const later = isPast ? () => goTo(day + dayCount) : undefined;
  const present = isPast ? () => goTo(today) : undefined;
  const swipe = useSwipe((step) => goTo(day + step * dayCount));

  const dates = formatRange('week', shown, today, locale);
  const picture: Picture = {
    title: formatRange('week', week, today, locale),
    onPage: true,
    width: PICTURE_WIDTH * textScale,
    content: <StillSheet days={daysOf(week)} />,
  };
  const handlers = {
    ...pictureHandlers(picture),
    'view.earlier': earlier,
    'view.later': later,
    'view.previousWeek': earlier,
    'view.nextWeek': later,
    'view.presentWeek': present,
  };
  useCommandTarget({ handlers });

  const span = compact ? 'days' : 'week';
  const stepper = (
    <Row gap="xs" style={compact && styles.ownLine}>
      <IconButton
        {...KEEP_FIELD_FOCUS}
        icon="chevron-back"
        label={t(`week.previous.${span}`)}
        command="view.earlier"
        onPress={earlier}
      />
      {compact ? (
        <Text variant="strong" center fill aria-live="polite">
          {dates}
        </Text>
      ) : (
        <Button {...KEEP_FIELD_FOCUS} size="small" label={t('week.thisWeek')} onPress={() => goTo(today)} />
      )}
      <IconButton
        {...KEEP_FIELD_FOCUS}
        icon="chevron-forward"
        label={t(`week.next.${span}`)}
        command="view.later"
        disabled={!later}
        onPress={later}
      />
    </Row>
  );

  return (
    <Screen
      title={compact ? t('week.title') : dates}
      back={wide ? undefined : '/today'}
      maxWidth={WIDEST_PAGE}
      scrolls={false}
      actions={
        <>
          <ShareButton picture={picture} />
          {!compact && stepper}
          <DayOrWeek view="week" day={isPast ? day : today} />
        </>
      }
    >
      {compact && stepper}
      <View {...(touch && swipe)} style={styles.sheet}>
        <Loaded live={{ ...live, data: sheet }}>
          {(loaded) => (
            <SheetGrid
              control={control}
              metrics={metrics}
              sheet={loaded}
              label={t('week.name', { days: dates })}
              handlers={handlers}
            />
          )}
        </Loaded>
      </View>
      <SheetFoot control={control} touch={touch} />
      <SheetDialogs control={control} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, minHeight: 0, marginTop: -SPACE.xs },
  ownLine: { marginTop: -SPACE.lg, marginBottom: -SPACE.sm, marginHorizontal: -SPACE.md },
});
