import { ON_FILL, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import type { Tracker } from '@/lib/catalog';
import { listedName } from '@/lib/checkins/pairs';
import { oneTapValue } from '@/lib/entries/rules';
import type { Judgement } from '@/lib/goals/judge';
import { isQuitting } from '@/lib/goals/kinds';
import { isTicked } from '@/lib/goals/status';
import { isLoggable } from '@/lib/kinds';
import { offerOf } from '@/lib/surfaces/offers';
import type { Box, WidgetLayout } from '@/lib/surfaces/tree';
import type { Overview } from '@/lib/trackers/overview';
import { joinParts } from '@/lib/units/format';

import {
  column,
  describeStanding,
  figure,
  icon,
  linkTo,
  row,
  square,
  trackerHeading,
  type WidgetContext,
} from './parts';

export const RECENT_ROWS = 3;

export function plusButton(context: WidgetContext, tracker: Tracker, today: Judgement): Box {
  const { t, theme } = context;
  if (!isLoggable(tracker) || isQuitting(tracker)) return row({ width: TOUCH_TARGET });
  const place = { width: TOUCH_TARGET, height: 40, center: true };
  const disc = (name: string, color: string, fill: string): Box =>
    square(34, { radius: 17, fill }, icon(context, name, color, 20));
  if (isTicked(tracker, today)) return row(place, disc('checkmark', ON_FILL, theme.accent(tracker.color).fill));
  const usual = oneTapValue(tracker);
  const offer = usual && offerOf(context, tracker, usual);
  const press = offer
    ? {
        log: offer.log,
        label: t('widgets.logOffer', { value: offer.spoken, tracker: listedName(context.catalog, tracker) }),
      }
    : {
        link: linkTo('/log/', tracker.id),
        label: t('widgets.open', { tracker: listedName(context.catalog, tracker) }),
      };
  return row({ ...place, ...press }, disc('add', theme.tint.text, theme.inset));
}

export function recentLayout(
  context: WidgetContext,
  trackers: readonly Tracker[],
  overviews: readonly Overview[],
): WidgetLayout {
  const { theme, size } = context;
  const readings = trackers.map((tracker, index) => ({
    tracker,
    ...describeStanding(context, tracker, overviews[index]),
  }));
  const labels = readings.map(({ tracker, value }) => `${listedName(context.catalog, tracker)}, ${joinParts(value)}`);
  const rows = readings.map(({ tracker, value, when }, index) => {
    if (size === 'small') return { ...trackerHeading(context, tracker, joinParts(value)), grow: true };
    const line = trackerHeading(context, tracker, when, figure(context, value, 17, 120));
    const opening = { link: linkTo('/trackers/', tracker.id), label: labels[index], grow: true };
    return row(
      { grow: true, gap: SPACE.xs },
      { ...line, ...opening },
      plusButton(context, tracker, overviews[index].today),
    );
  });
  const unused = Array.from({ length: RECENT_ROWS - rows.length }, () => row({ grow: true }));
  return {
    ground: theme.card,
    link: linkTo('/trackers'),
    label: labels.join('. '),
    content: column({ grow: true }, ...rows, ...unused),
  };
}
