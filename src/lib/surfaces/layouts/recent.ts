import { SPACE, TOUCH_TARGET } from '@/constants/tokens';
import type { Tracker } from '@/lib/catalog';
import { oneTapValue } from '@/lib/entries/rules';
import { isLoggable } from '@/lib/kinds';
import { offerOf } from '@/lib/surfaces/offers';
import type { Box, WidgetLayout } from '@/lib/surfaces/tree';
import { describeOverview, type Overview } from '@/lib/trackers/overview';
import { joinParts } from '@/lib/units/format';

import { column, figure, icon, linkTo, row, square, trackerHeading, type WidgetContext } from './parts';

export const RECENT_ROWS = 3;

function plusButton(context: WidgetContext, tracker: Tracker): Box {
  const { t, theme } = context;
  if (!isLoggable(tracker)) return row({ width: TOUCH_TARGET });
  const usual = oneTapValue(tracker);
  const offer = usual && offerOf(context, tracker, usual);
  const press = offer
    ? { log: offer.log, label: t('widgets.logOffer', { value: offer.spoken, tracker: tracker.name }) }
    : { link: linkTo('/log/', tracker.id), label: t('widgets.open', { tracker: tracker.name }) };
  const disc = square(34, { radius: 17, fill: theme.inset }, icon(context, 'add', theme.tint.text, 20));
  return row({ width: TOUCH_TARGET, height: 40, center: true, ...press }, disc);
}

export function recentLayout(
  context: WidgetContext,
  trackers: readonly Tracker[],
  overviews: readonly Overview[],
): WidgetLayout {
  const { theme, calendar, size } = context;
  const readings = trackers.map((tracker, index) => ({
    tracker,
    ...describeOverview(context, tracker, overviews[index], calendar),
  }));
  const labels = readings.map(({ tracker, value }) => `${tracker.name}, ${joinParts(value)}`);
  const rows = readings.map(({ tracker, value, when }, index) => {
    if (size === 'small') return { ...trackerHeading(context, tracker, joinParts(value)), grow: true };
    const line = trackerHeading(context, tracker, when, figure(context, value, 17, 120));
    const opening = { link: linkTo('/trackers/', tracker.id), label: labels[index], grow: true };
    return row({ grow: true, gap: SPACE.xs }, { ...line, ...opening }, plusButton(context, tracker));
  });
  const unused = Array.from({ length: RECENT_ROWS - rows.length }, () => row({ grow: true }));
  return {
    ground: theme.card,
    link: linkTo('/trackers'),
    label: labels.join('. '),
    content: column({ grow: true }, ...rows, ...unused),
  };
}
