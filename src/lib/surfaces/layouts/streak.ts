import { ON_FILL, SPACE } from '@/constants/tokens';
import type { Tracker } from '@/lib/catalog';
import { dot } from '@/lib/charts/shapes';
import { listedName } from '@/lib/checkins/pairs';
import { formatNumber } from '@/lib/numbers/format';
import { markOn, type Streak } from '@/lib/stats/streaks';
import { WIDGET_SIZES, type Box, type WidgetLayout, type Words } from '@/lib/surfaces/tree';
import { mix } from '@/lib/theme/contrast';
import type { Accent } from '@/lib/theme/palette';
import { formatDay } from '@/lib/time/format';
import { rangeOf } from '@/lib/time/periods';

import { column, drawing, fine, icon, linkTo, row, SPACER, square, strong, type WidgetContext } from './parts';

const DOTS = 7;

function latestDots(context: WidgetContext, streak: Streak, accent: Accent): Box {
  const { calendar, locale, size } = context;
  const side = size === 'medium' ? 28 : 15;
  const dots = Array.from({ length: DOTS }, (_, index) => {
    const day = rangeOf(streak.span, calendar.today, calendar.weekStart, index + 1 - DOTS).from;
    const kept = markOn(streak, day) === 'kept';
    const look = { radius: side / 2, fill: kept ? ON_FILL : mix(accent.fill, ON_FILL, 0.25) };
    return column(
      { width: side, center: true, gap: 2 },
      square(side, look, kept && icon(context, 'checkmark', accent.fillDeep, Math.round(side * 0.7))),
      streak.span === 'day' && fine(formatDay(day, 'weekdayLetter', locale)[0].toUpperCase(), ON_FILL),
    );
  });
  return row({}, ...dots.flatMap((one) => [SPACER, one]).slice(1));
}

/** A tracker's streak, or with null the streak of logging anything. */
export function streakLayout(context: WidgetContext, tracker: Tracker | null, streak: Streak): WidgetLayout {
  const { t, theme, locale, size } = context;
  const accent = tracker ? theme.accent(tracker.color) : theme.tint;
  const title = tracker ? listedName(context.catalog, tracker) : t('widgets.kinds.streak.name');
  const count: Words = {
    type: 'text',
    text: formatNumber(streak.current, locale),
    size: 34,
    weight: 700,
    color: ON_FILL,
  };
  const unit = t(`charts.streak.inARow.${streak.unit}`, { count: streak.current });
  const best = t('dashboard.best', { best: t(`charts.streak.length.${streak.unit}`, { count: streak.best }) });
  const isWide = size === 'medium';
  const disc = { d: dot({ x: WIDGET_SIZES[size].width - 14, y: 6 }, isWide ? 96 : 72), fill: accent.fill };
  return {
    ground: accent.fillDeep,
    backdrop: drawing(WIDGET_SIZES[size], [disc]),
    link: tracker ? linkTo('/trackers/', tracker.id) : linkTo('/'),
    label: `${title}, ${count.text} ${unit}`,
    content: column(
      { grow: true },
      row(
        { gap: SPACE.xs },
        icon(context, tracker?.icon ?? 'flame', ON_FILL, 15),
        column({ grow: true }, strong(title, ON_FILL)),
        isWide && streak.best > 0 && fine(best, ON_FILL),
      ),
      SPACER,
      isWide
        ? row({ baseline: true, gap: SPACE.sm }, count, strong(unit, ON_FILL))
        : column({}, count, fine(unit, ON_FILL)),
      SPACER,
      latestDots(context, streak, accent),
    ),
  };
}
