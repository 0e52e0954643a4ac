import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TrackerPeriodBar } from '@/components/charts/period-bar';
import { LaterQuestionButtons } from '@/components/charts/question-buttons';
import { pageOf } from '@/components/kinds/pages';
import { MarkerLine, MarkerSections } from '@/components/markers/marker-sections';
import { deferred, onceLoaded, withParts } from '@/components/startup/deferred';
import { Banner, Card, Column } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { useCalendar, useFormatContext } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { describePeriod } from '@/lib/charts/period-words';
import type { DayRange } from '@/lib/time/days';
import { formatRange } from '@/lib/time/format';
import { capturesAnything } from '@/lib/trackers/overview';

import { DaysChip } from './days-chip';
import { GoalProgress } from './goal-progress';
import { prefetchDetail } from './prefetch-detail';
import { TrackerSummary } from './tracker-picture';
import { TwinBanner } from './twin-banner';
import type { DetailPeriod } from './use-detail-period';

const CaptureBadge = onceLoaded('CaptureBadge');
const TrackerTimer = deferred('TrackerTimer');

interface DetailHeaderProps {
  tracker: Tracker;
  days: DayRange | undefined;
  shown: DetailPeriod;
  /** Before the first entry there is no period to choose. */
  isBlank: boolean;
}

/** All that a tracker's page shows above its entries. */
export function DetailHeader({ tracker, days, shown, isBlank }: DetailHeaderProps): ReactNode {
  const app = useApp();
  const format = useFormatContext();
  const calendar = useCalendar();
  const { wide, split, short, touch } = useLayout();
  const { range, showAllDays, ...choice } = shown;
  const { t, locale } = format;
  const { Status, History } = pageOf(tracker);
  const periodName = describePeriod(format, calendar, choice.period, choice.shift);
  const dates = days && formatRange('day', days, calendar.today, locale);
  // On a phone the chart would push the entries that were just asked for off the screen.
  const hasChart = !isBlank && (wide || !days);
  return (
    <Column gap="lg">
      {tracker.hidden && (
        <Banner
          icon="eye-off"
          text={t('trackers.detail.hiddenText')}
          action={{
            label: t('trackers.commands.unhide'),
            onPress: () => withParts((parts) => parts.perform(app, parts.hideTrackerOperation(tracker, false))),
          }}
        />
      )}
      {!split && <TwinBanner tracker={tracker} />}
      {Status && <Status tracker={tracker} />}
      {capturesAnything(tracker) && <CaptureBadge tracker={tracker} />}
      {!wide && <TrackerTimer tracker={tracker} />}
      {(!short || isBlank) && <GoalProgress tracker={tracker} />}
      {hasChart && (
        <Card style={short && styles.closeUp}>
          {short && <GoalProgress tracker={tracker} inline />}
          <TrackerPeriodBar
            {...choice}
            tracker={tracker}
            prefetch={(period, shift) => prefetchDetail(app, tracker, period, shift)}
          >
            {/* Beside a list there is no room for them at a finger's size, and the More menu has both. */}
            {!(split && touch) && <LaterQuestionButtons tracker={tracker} look="icons" />}
          </TrackerPeriodBar>
          <TrackerSummary tracker={tracker} {...choice} />
          {short && <MarkerLine tracker={tracker} range={range} />}
        </Card>
      )}
      {!short && <MarkerSections tracker={tracker} range={hasChart ? range : (days ?? range)} />}
      {!wide && hasChart && <LaterQuestionButtons tracker={tracker} />}
      {days && <DaysChip days={days} onClear={showAllDays} />}
      {History && <History tracker={tracker} range={range} days={days} name={dates ?? periodName} />}
    </Column>
  );
}

const styles = StyleSheet.create({ closeUp: { gap: SPACE.sm, paddingVertical: SPACE.md } });
