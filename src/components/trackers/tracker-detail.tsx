import { useLocalSearchParams, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { useCommandTarget } from '@/commands/use-command-target';
import { EntryHistory } from '@/components/entries/entry-history';
import { deferred } from '@/components/startup/deferred';
import { IconTile, Screen } from '@/components/ui';
import { useLayout } from '@/context/layout';
import { pictureHandlers } from '@/context/pictures';
import { useCalendar, useCatalog, useFormatContext, useOverview } from '@/hooks';
import { useMinute } from '@/hooks/use-minute';
import type { Tracker } from '@/lib/catalog';
import { findCheckin } from '@/lib/checkins/checkins';
import { pairLedBy } from '@/lib/checkins/pairs';
import { isQuitting } from '@/lib/goals';
import { describePlan } from '@/lib/goals/words';
import { hasFormula, isLoggable } from '@/lib/kinds';
import type { DayRange } from '@/lib/time/days';
import { describeTracker } from '@/lib/trackers/describe';
import { describeLastTime } from '@/lib/trackers/overview';

import { DetailActions, LogButton } from './detail-actions';
import { DetailHeader } from './detail-header';
import { trackerPicture } from './tracker-picture';
import { useDetailPeriod } from './use-detail-period';

const CheckinDetail = deferred('CheckinDetail');
const TrackerGone = deferred('TrackerGone');

export const WIDEST_PAGE = 1400;

interface DetailProps {
  /** Narrows the entries to these days, as when a chart's bar is opened. */
  days: DayRange | undefined;
  back?: Href;
}

function LivingDetail({ tracker, days, back }: DetailProps & { tracker: Tracker }): ReactNode {
  const format = useFormatContext();
  const calendar = useCalendar();
  const { wide } = useLayout();
  const shown = useDetailPeriod(days);
  const overview = useOverview(tracker);
  const now = useMinute();
  const picture = trackerPicture(format, calendar, { tracker, period: shown.period, shift: shown.shift });
  useCommandTarget({ trackerId: tracker.id, handlers: pictureHandlers(picture) });

  const { t } = format;
  const lastTime = overview && describeLastTime(format, tracker, overview, calendar, now);
  // A formula's results and the days free of a habit need no entry.
  const isBlank = overview?.latest === null && !hasFormula(tracker) && !isQuitting(tracker);
  const header = <DetailHeader tracker={tracker} days={days} shown={shown} isBlank={isBlank} />;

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
      footer={!wide && isLoggable(tracker) ? <LogButton tracker={tracker} /> : undefined}
      maxWidth={wide ? WIDEST_PAGE : undefined}
      scrolls={false}
    >
      <EntryHistory tracker={tracker} range={days ?? shown.range} header={header} />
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
