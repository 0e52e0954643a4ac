import type { Tone } from '@/components/ui/text';
import { useIsStale } from '@/context/sources';
import { useCalendar, useFormatContext, useOverview } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { exceedsGoal, isLimit } from '@/lib/goals';
import type { Translate } from '@/lib/text/problem';
import { describeOverview, type Overview, type Progress } from '@/lib/trackers/overview';
import type { ValueParts } from '@/lib/units/format';

interface Standing {
  text: string;
  tone: Tone;
}

/** "75% of goal", "Goal met" or "Over limit". */
function goalStatusOf(t: Translate, { goal, value, met, share }: Progress): Standing {
  if (exceedsGoal(goal, value)) return { text: t('trackers.goal.over'), tone: 'danger' };
  if (met && !isLimit(goal)) return { text: t('trackers.goal.met'), tone: 'good' };
  // Never rounds up to a hundred.
  const percent = share < 1 ? Math.min(99, Math.round(share * 100)) : 100;
  return { text: t(isLimit(goal) ? 'trackers.goal.shareOfLimit' : 'trackers.goal.share', { percent }), tone: 'faint' };
}

export interface Glance extends Overview {
  value: ValueParts;
  when: string;
  /** Absent until something is logged toward the goal. */
  standing: Standing | undefined;
  badge: string | undefined;
  /** Whether the badge asks for attention. */
  warns: boolean;
  /** False until there is an entry or a formula to take one from. */
  hasValue: boolean;
}

export function useGlance(tracker: Tracker): Glance | undefined {
  const format = useFormatContext();
  const calendar = useCalendar();
  const overview = useOverview(tracker);
  const stale = useIsStale(tracker.id);
  if (!overview) return undefined;
  const { t } = format;
  const { progress } = overview;
  const warning = tracker.twinOfId ? t('trackers.twin') : stale ? t('sources.stale') : undefined;
  return {
    ...overview,
    ...describeOverview(format, tracker, overview, calendar),
    standing: progress && progress.value !== null ? goalStatusOf(t, progress) : undefined,
    badge: warning ?? (tracker.hidden ? t('trackers.hidden') : undefined),
    warns: warning !== undefined,
    hasValue: overview.latest !== null || overview.headline !== undefined,
  };
}
