import { SPACE, TOUCH_TARGET } from '@/constants/tokens';
import type { Tracker } from '@/lib/catalog';
import { roundedBox } from '@/lib/charts/shapes';
import { sparklineMarks } from '@/lib/charts/sparkline';
import { listedName } from '@/lib/checkins/pairs';
import { inBatches } from '@/lib/collections';
import { describeSpan } from '@/lib/dashboard/words';
import { isQuitting, periodOf } from '@/lib/goals/kinds';
import { progressInPlay } from '@/lib/goals/status';
import { progressParts } from '@/lib/goals/words';
import { measureOf, takesAmounts } from '@/lib/kinds';
import { offersOf, type Offer } from '@/lib/surfaces/offers';
import type { Box, Drawing, WidgetLayout } from '@/lib/surfaces/tree';
import { progressColor, type Overview } from '@/lib/trackers/overview';
import { joinParts } from '@/lib/units/format';

import {
  button,
  column,
  describeStanding,
  drawing,
  figure,
  innerWidth,
  linkTo,
  row,
  SPACER,
  trackerHeading,
  type WidgetContext,
} from './parts';

const LEAST_BUTTON_WIDTH = 42;
const STACKED_BUTTON_HEIGHT = 40;
const BAR_HEIGHT = 8;

const widthFor = ({ title }: Offer): number => Math.max(LEAST_BUTTON_WIDTH, title.length * 7 + SPACE.md);

/** As many buttons as fit. Non-numeric ones may use two rows, with a link to Quick Log if some are left out. */
export function buttonRows(context: WidgetContext, tracker: Tracker, link: string): Box[] {
  const { t, theme } = context;
  const accent = theme.accent(tracker.color);
  const offers = offersOf(context, tracker);
  const opening = { link, label: t('widgets.open', { tracker: listedName(context.catalog, tracker) }), grow: true };
  if (isQuitting(tracker)) return [row({}, button(t('goals.quit.logSlip'), accent, false, opening))];
  if (offers.length === 0) return [row({}, button(t('widgets.logValue'), accent, true, opening))];

  const isAmount = takesAmounts(tracker);
  const fitting = (some: Offer[]): number => Math.floor(innerWidth(context) / Math.max(...some.map(widthFor)));
  const leading = offers.filter((_, index) => index < fitting(offers.slice(0, index + 1)));
  const across = isAmount ? Math.max(1, leading.length) : Math.max(2, fitting(offers));
  const room = isAmount ? across : 2 * across;
  const leadsOn = !isAmount && offers.length > room;
  const buttons = offers.slice(0, leadsOn ? room - 1 : room).map(({ title, spoken, log }, index) => {
    const label = t('widgets.logOffer', { value: spoken, tracker: listedName(context.catalog, tracker) });
    return button(title, accent, index === 0 && (isAmount || measureOf(tracker) === 'yes'), { log, label, grow: true });
  });
  if (leadsOn) buttons.push(button(t('common.more'), accent, false, opening));

  const rows = Math.ceil(buttons.length / across);
  const sized = buttons.map((one) => ({ ...one, height: rows > 1 ? STACKED_BUTTON_HEIGHT : TOUCH_TARGET }));
  return [...inBatches(sized, Math.ceil(sized.length / rows))].map((some) => row({ gap: SPACE.xs }, ...some));
}

function standing(context: WidgetContext, tracker: Tracker, { today, buckets }: Overview): Drawing {
  const { theme } = context;
  const progress = isQuitting(tracker) ? null : progressInPlay(today);
  const size = { width: innerWidth(context), height: progress ? BAR_HEIGHT : 26 };
  if (!progress) return drawing(size, sparklineMarks(theme, tracker, buckets, size));
  const bar = (width: number): string => roundedBox({ x: 0, y: 0, width, height: BAR_HEIGHT }, BAR_HEIGHT / 2);

  return drawing(size, [
    { d: bar(size.width), fill: theme.inset },
    { d: bar(size.width * progress.share), fill: progressColor(theme, tracker, progress) },
  ]);
}

export function logLayout(context: WidgetContext, tracker: Tracker, overview: Overview): WidgetLayout {
  const { theme, calendar, size } = context;
  const progress = overview.today.dayOff ? null : progressInPlay(overview.today);
  const per = periodOf(progress?.goal);
  const { value, when } =
    progress && per
      ? { value: progressParts(context, tracker, progress), when: describeSpan(context, calendar, per) }
      : describeStanding(context, tracker, overview);
  const link = linkTo('/log/', tracker.id);
  const buttons = buttonRows(context, tracker, link);
  const isWide = size === 'medium';
  const middle = isWide ? standing(context, tracker, overview) : figure(context, value, 28, innerWidth(context));
  return {
    ground: theme.card,
    link,
    label: `${listedName(context.catalog, tracker)}, ${joinParts(value)}, ${when}`,
    content: column(
      { grow: true },
      trackerHeading(context, tracker, when, isWide && figure(context, value, 26, innerWidth(context) / 2)),
      ...(buttons.length === 1 ? [SPACER, middle] : []),
      SPACER,
      column({ gap: SPACE.xs }, ...buttons),
    ),
  };
}
