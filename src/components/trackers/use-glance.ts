import { useIsStale } from '@/context/sources';
import { useCalendar, useFormatContext, useOverview } from '@/hooks';
import { useMinute } from '@/hooks/use-minute';
import type { Tracker } from '@/lib/catalog';
import { statusOf, type Status } from '@/lib/goals/status';
import { describeOverview, type Overview } from '@/lib/trackers/overview';
import type { ValueParts } from '@/lib/units/format';

export interface Glance extends Overview {
  value: ValueParts;
  when: string;
  /** The value only says that there is none for today. */
  isBlank?: boolean;
  standing: Status | undefined;
  badge: string | undefined;
  /** Whether the badge asks for attention. */
  warns: boolean;
  /** False until there is an entry, a formula or days free to take one from. */
  hasValue: boolean;
}

export function useGlance(tracker: Tracker): Glance | undefined {
  const format = useFormatContext();
  const calendar = useCalendar();
  const now = useMinute();
  const overview = useOverview(tracker);
  const stale = useIsStale(tracker.id);
  if (!overview) return undefined;
  const { t } = format;
  const { progress } = overview.today;
  const status = statusOf(format, tracker, overview.today, calendar.today);
  const warning = tracker.twinOfId ? t('trackers.twin') : stale ? t('sources.stale') : undefined;
  return {
    ...overview,
    ...describeOverview(format, tracker, overview, calendar, now),
    // The days free are the value itself.
    standing: progress?.free && !progress.over ? undefined : status,
    badge: warning ?? (tracker.hidden ? t('trackers.hidden') : undefined),
    warns: warning !== undefined,
    hasValue: overview.latest !== null || overview.headline !== undefined || Boolean(progress?.free),
  };
}
