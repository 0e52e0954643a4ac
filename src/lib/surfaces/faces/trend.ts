import type { Tracker } from '@/lib/catalog';
import { sparklineMarks } from '@/lib/charts/sparkline';
import { describeOverview, type Overview } from '@/lib/overview';
import type { Face } from '@/lib/surfaces/tree';
import { formatDayNear } from '@/lib/time/format';
import { joinParts } from '@/lib/units/format';

import { column, drawing, figure, fine, innerWidth, linkTo, row, SPACER, trackerHeading, type Painter } from './parts';

export function trendFace(painter: Painter, tracker: Tracker, overview: Overview): Face {
  const { theme, calendar, locale, size } = painter;
  const { value, when } = describeOverview(painter, tracker, overview, calendar);
  const isWide = size === 'medium';
  const plot = { width: innerWidth(painter), height: isWide ? 66 : 42 };
  const [first, last] = [overview.buckets[0].from, calendar.today].map((day) =>
    fine(formatDayNear(day, calendar.today, 'short', locale), theme.faint),
  );
  return {
    ground: theme.card,
    link: linkTo('/trackers/', tracker.id),
    label: `${tracker.name}, ${joinParts(value)}, ${when}`,
    content: column(
      { grow: true },
      trackerHeading(painter, tracker, when, isWide && figure(painter, value, 26, plot.width / 2)),
      ...(isWide ? [] : [SPACER, figure(painter, value, 30, plot.width)]),
      SPACER,
      drawing(plot, sparklineMarks(theme, tracker, overview.buckets, plot)),
      isWide && row({ height: 18 }, first, SPACER, last),
    ),
  };
}
