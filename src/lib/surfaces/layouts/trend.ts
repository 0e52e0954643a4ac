import type { Tracker } from '@/lib/catalog';
import { sparklineMarks } from '@/lib/charts/sparkline';
import { listedName } from '@/lib/checkins/pairs';
import type { WidgetLayout } from '@/lib/surfaces/tree';
import { formatDayNear } from '@/lib/time/format';
import { describeLatestValue, type Overview } from '@/lib/trackers/overview';
import { joinParts } from '@/lib/units/format';

import {
  column,
  drawing,
  figure,
  fine,
  innerWidth,
  linkTo,
  row,
  SPACER,
  trackerHeading,
  type WidgetContext,
} from './parts';

export function trendLayout(context: WidgetContext, tracker: Tracker, overview: Overview): WidgetLayout {
  const { theme, calendar, locale, size } = context;
  const { value, when } = describeLatestValue(context, tracker, overview, calendar);
  const isWide = size === 'medium';
  const plot = { width: innerWidth(context), height: isWide ? 66 : 42 };
  const [first, last] = [overview.buckets[0].from, calendar.today].map((day) =>
    fine(formatDayNear(day, calendar.today, 'short', locale), theme.faint),
  );
  return {
    ground: theme.card,
    link: linkTo('/trackers/', tracker.id),
    label: `${listedName(context.catalog, tracker)}, ${joinParts(value)}, ${when}`,
    content: column(
      { grow: true },
      trackerHeading(context, tracker, when, isWide && figure(context, value, 26, plot.width / 2)),
      ...(isWide ? [] : [SPACER, figure(context, value, 30, plot.width)]),
      SPACER,
      drawing(plot, sparklineMarks(theme, tracker, overview.buckets, plot)),
      isWide && row({ height: 18 }, first, SPACER, last),
    ),
  };
}
