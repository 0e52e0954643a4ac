import { useLocalSearchParams, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCommandTarget } from '@/commands/use-command-target';
import { PeriodBar } from '@/components/charts/period-bar';
import { LaterQuestionButtons } from '@/components/charts/question-buttons';
import { EntryHistory } from '@/components/entries/entry-history';
import { pageOf } from '@/components/kinds/pages';
import { MarkerLine, MarkerSections } from '@/components/markers/marker-sections';
import { deferred, onceLoaded } from '@/components/startup/deferred';
import { Banner, Card, Chip, Column, IconTile, Row, Screen } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { pictureHandlers } from '@/context/pictures';
import { useCalendar, useCatalog, useFormatContext, useOverview, useTheme } from '@/hooks';
import { useMinute } from '@/hooks/use-minute';
import type { Tracker } from '@/lib/catalog';
import { describePeriod } from '@/lib/charts/period-words';
import { findCheckin } from '@/lib/checkins/checkins';
import { pairLedBy } from '@/lib/checkins/pairs';
import { isQuitting } from '@/lib/goals';
import { describePlan } from '@/lib/goals/words';
import { isLoggable } from '@/lib/kinds';
import type { DayRange } from '@/lib/time/days';
import { formatRange } from '@/lib/time/format';
import { describeTracker } from '@/lib/trackers/describe';
import { capturesAnything, describeLastTime } from '@/lib/trackers/overview';
import { perform } from '@/operations/perform';
import { hideTrackerOperation } from '@/operations/trackers';

import { DetailActions, LogButton } from './detail-actions';
import { GoalProgress } from './goal-progress';
import { prefetchDetail } from './prefetch-detail';
import { TrackerGone } from './tracker-gone';
import { trackerPicture, TrackerSummary } from './tracker-picture';
import { TwinBanner } from './twin-banner';
import { useDetailPeriod } from './use-detail-period';

const TrackerTimer = deferred('TrackerTimer');
const CheckinDetail = deferred('CheckinDetail');
const CaptureBadge = onceLoaded('CaptureBadge');

export const WIDEST_PAGE = 1400;

interface DetailProps {
  /** Narrows the entries to these days, as when a chart's bar is opened. */
  days: DayRange | undefined;
  back?: Href;
}

function LivingDetail({ tracker, days, back }: DetailProps & { tracker: Tracker }): ReactNode {
  const app = useApp();
  const theme = useTheme();
  const format = useFormatContext();
  const calendar = useCalendar();
  const { wide, split, short } = useLayout();
  const { range, showAllDays, ...choice } = useDetailPeriod(days);
  const { t, locale } = format;
  const { Status, History } = pageOf(tracker);
  const overview = useOverview(tracker);
  const now = useMinute();
  const lastTime = overview && describeLastTime(format, tracker, overview, calendar, now);

  const periodName = describePeriod(format, calendar, choice.period, choice.shift);
  const shown = { tracker, period: choice.period, shift: choice.shift };
  const picture = trackerPicture(format, calendar, shown);
  useCommandTarget({ trackerId: tracker.id, handlers: pictureHandlers(picture) });

  // Before the first entry there is no period to choose. Days free count without one.
  const isBlank = overview?.latest === null && isLoggable(tracker) && !isQuitting(tracker);
  const dates = days && formatRange('day', days, calendar.today, locale);
  const header = (
    <Column gap="lg">
      {tracker.hidden && (
        <Banner
          icon="eye-off"
          text={t('trackers.detail.hiddenText')}
          action={{
            label: t('trackers.commands.unhide'),
            onPress: () => void perform(app, hideTrackerOperation(tracker, false)),
          }}
        />
      )}
      {!split && <TwinBanner tracker={tracker} />}
      {Status && <Status tracker={tracker} />}
      {capturesAnything(tracker) && <CaptureBadge tracker={tracker} />}
      {!wide && <TrackerTimer tracker={tracker} />}
      {(!short || isBlank) && <GoalProgress tracker={tracker} />}
      {!isBlank && (
        <Card style={short && styles.closeUp}>
          {short && <GoalProgress tracker={tracker} inline />}
          <PeriodBar {...choice} prefetch={(period, shift) => prefetchDetail(app, tracker, period, shift)}>
            <LaterQuestionButtons tracker={tracker} look="icons" />
          </PeriodBar>
          <TrackerSummary {...shown} onChange={choice.onChange} />
          {short && <MarkerLine tracker={tracker} range={range} />}
        </Card>
      )}
      {!short && <MarkerSections tracker={tracker} range={range} />}
      {!wide && !isBlank && <LaterQuestionButtons tracker={tracker} />}
      {dates !== undefined && (
        <Row>
          <Chip
            text={t('trackers.detail.only', { days: dates })}
            label={t('trackers.detail.showAll', { days: dates })}
            icon="calendar"
            trailingIcon="close"
            accent={theme.tint}
            onPress={showAllDays}
          />
        </Row>
      )}
      {History && <History tracker={tracker} range={range} days={days} name={dates ?? periodName} />}
    </Column>
  );

  return (
    <Screen
      title={tracker.name}
      summary={
        describePlan(format, tracker) ??
        (lastTime ? t('goals.status.last', { when: lastTime }) : describeTracker(format, tracker))
      }
      back={back}
      leading={<IconTile icon={tracker.icon} color={tracker.color} size={wide ? 46 : 40} />}
      actions={<DetailActions tracker={tracker} picture={picture} />}
      floating={!wide && <LogButton tracker={tracker} floating />}
      maxWidth={wide ? WIDEST_PAGE : undefined}
      scrolls={false}
    >
      <EntryHistory tracker={tracker} range={days ?? range} header={header} />
    </Screen>
  );
}

export function TrackerDetail({ id, ...props }: DetailProps & { id: string }): ReactNode {
  const catalog = useCatalog();
  const { wide } = useLayout();
  const { alone } = useLocalSearchParams<{ alone?: string }>();
  const tracker = catalog.trackerById.get(id);
  // A pair's page is that of its check-in.
  const checkin = tracker && alone !== id && findCheckin(catalog, pairLedBy(catalog, tracker)?.checkinId);
  if (checkin) return <CheckinDetail key={checkin.id} checkin={checkin} {...props} />;
  if (tracker?.deletedAt === null) return <LivingDetail tracker={tracker} {...props} />;
  return <TrackerGone tracker={tracker} back={props.back} maxWidth={wide ? WIDEST_PAGE : undefined} />;
}

const styles = StyleSheet.create({ closeUp: { gap: SPACE.sm, paddingVertical: SPACE.md } });
