import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useCommandTarget } from '@/commands/use-command-target';
import { MarkerSections } from '@/components/markers/marker-sections';
import { TabScreen } from '@/components/nav/tab-screen';
import { ShareButton } from '@/components/share/share-button';
import { PeriodFigures } from '@/components/trackers/period-figures';
import { Button, Card, EmptyState } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { pictureHandlers, type Picture } from '@/context/pictures';
import { setPreference, SHOW_HIDDEN } from '@/context/preferences';
import { useCalendar, useFormatContext } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import type { ChartChoice } from '@/lib/charts/choice';
import { describePeriod } from '@/lib/charts/period-words';
import { ALL_TRACKERS, showsFigures, type ChartType } from '@/lib/charts/types';
import { clamp } from '@/lib/numbers/clamp';
import { rangeOf } from '@/lib/time/periods';
import { openNewTracker } from '@/operations/navigation';
import { openRecap } from '@/operations/open-charts';

import { ChartWithLinks } from './chart-with-links';
import { ChartHeader } from './chart-header';
import { PeriodBar, TrackerPeriodBar, type PeriodBarProps } from './period-bar';
import { LaterQuestionButtons } from './question-buttons';
import { TypePicker } from './type-picker';
import { useChartChoice } from './use-chart-choice';

const PAGE_WIDTH = 1400;
/** The plot's height is the window's height minus `around`, kept between `least` and `most`. */
const PLOT = { least: 250, inPicture: 320, wide: { around: 480, most: 620 }, narrow: { around: 600, most: 440 } };
/** In a phone's window lower than this, the pickers take one row each and the plot is lower too. */
const LOW = { window: 720, plot: 190 };

function NoTrackers(): ReactNode {
  const { t, catalog } = useFormatContext();
  const lack = catalog.trackers.length > 0 ? 'hidden' : 'trackers';
  return (
    <EmptyState
      icon="stats-chart-outline"
      title={t(`charts.empty.${lack}.title`)}
      text={t(`charts.empty.${lack}.text`)}
    >
      {lack === 'hidden' ? (
        <Button kind="main" label={t('common.pages.showHidden')} onPress={() => setPreference(SHOW_HIDDEN, true)} />
      ) : (
        <Button kind="main" icon="add" label={t('common.newTracker')} onPress={() => openNewTracker(catalog)} />
      )}
    </EmptyState>
  );
}

function chartedTrackers({ type, tracker, versus, offered }: ChartChoice): Tracker[] {
  if (!tracker) return type === 'map' ? offered : [];
  return type === 'comparison' && versus ? [tracker, versus] : [tracker];
}

function ChosenChart({
  choice,
  height,
  onChange,
}: {
  choice: ChartChoice;
  height: number;
  onChange?: PeriodBarProps['onChange'];
}): ReactNode {
  const { today, weekStart } = useCalendar();
  const { wide } = useLayout();
  const { type, view, tracker, period, shift } = choice;
  const figures = showsFigures(type) && tracker && (
    <PeriodFigures tracker={tracker} range={rangeOf(period, today, weekStart, shift)} divided={!wide} />
  );
  // On a phone the figures would push the chart off the first screen.
  return (
    <>
      {wide && figures}
      <ChartWithLinks
        type={type}
        view={view}
        trackers={chartedTrackers(choice)}
        period={period}
        shift={shift}
        height={height}
        onChange={onChange}
      />
      {!wide && figures}
    </>
  );
}

export function ChartsScreen(): ReactNode {
  const format = useFormatContext();
  const calendar = useCalendar();
  const { wide, cramped, textScale } = useLayout();
  const window = useWindowDimensions();
  const [choice, change] = useChartChoice();
  const { t } = format;
  const { type, tracker, period, shift } = choice;

  const isEmpty = choice.offered.length === 0 && type !== 'map';
  const isLow = !wide && window.height < LOW.window;
  const hasBriefTypes = isLow || (!wide && cramped);
  const { around, most } = wide ? PLOT.wide : PLOT.narrow;
  const height = isLow ? LOW.plot : clamp(window.height / textScale - around, PLOT.least, most);
  const picture: Picture = {
    title: tracker
      ? chartedTrackers(choice)
          .map(({ name }) => name)
          .join(' · ')
      : t('charts.allTrackers'),
    subtitle: `${t(`charts.types.${type}`)} · ${describePeriod(format, calendar, period, shift)}`,
    content: <ChosenChart choice={choice} height={PLOT.inPicture} />,
  };
  // The map of a tracker that captures no location would open empty.
  const changeType = (next: ChartType): void =>
    change({ type: next, ...(next === 'map' && !tracker?.captureLocation && { tracker: ALL_TRACKERS }) });
  const changePeriod: PeriodBarProps['onChange'] = (next, by) => change({ period: next, shift: String(by) });
  const periodBar = { period, shift, look: isLow ? 'brief' : undefined, onChange: changePeriod } as const;
  useCommandTarget({ trackerId: tracker?.id });
  useCommandTarget(isEmpty ? {} : { handlers: pictureHandlers(picture) });
  // In a comparison, the links and markers are about the second tracker.
  const subject = type === 'comparison' ? (choice.versus ?? tracker) : tracker;

  return (
    <TabScreen
      title={t('common.pages.charts')}
      maxWidth={PAGE_WIDTH}
      summary={hasBriefTypes && !isEmpty ? t(`charts.types.${type}`) : undefined}
      actions={
        !isEmpty && (
          <>
            <ShareButton picture={picture} />
            {wide && subject && <LaterQuestionButtons tracker={subject} look="short" />}
            {wide && <Button icon="ribbon-outline" label={t('recap.title')} onPress={() => openRecap(choice)} />}
          </>
        )
      }
    >
      {isEmpty ? (
        <NoTrackers />
      ) : (
        <>
          <TypePicker brief={hasBriefTypes} value={type} onChange={changeType} />
          <Card style={[!wide && styles.snug, isLow && styles.low]}>
            <ChartHeader choice={choice} onChange={change} />
            {subject ? <TrackerPeriodBar {...periodBar} tracker={subject} /> : <PeriodBar {...periodBar} />}
            <ChosenChart choice={choice} height={height} onChange={changePeriod} />
          </Card>
          {tracker && type !== 'comparison' && type !== 'map' && (
            <MarkerSections tracker={tracker} range={rangeOf(period, calendar.today, calendar.weekStart, shift)} />
          )}
          {!wide && subject && <LaterQuestionButtons tracker={subject} />}
        </>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  low: { gap: SPACE.xs, paddingTop: SPACE.xs },
  snug: { gap: SPACE.sm, paddingTop: SPACE.md },
});
