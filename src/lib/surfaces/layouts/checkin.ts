import { SPACE } from '@/constants/tokens';
import { trackersOf, type Checkin } from '@/lib/checkins/checkins';
import { describeLastDone, isDoneToday } from '@/lib/checkins/words';
import type { WidgetLayout } from '@/lib/surfaces/tree';
import type { Moment } from '@/lib/time/days';

import { button, column, fine, heading, linkTo, row, SPACER, strong, tile, type WidgetContext } from './parts';

const MOST_TILES = 8;

export function checkinLayout(context: WidgetContext, checkin: Checkin, last: Moment | undefined): WidgetLayout {
  const { t, theme, catalog, calendar, size } = context;
  const done = isDoneToday(last, calendar);
  const status = fine(describeLastDone(context, last, calendar), done ? theme.good.text : theme.faint);
  const leading = done ? tile(context, 'checkmark', theme.good) : tile(context, checkin.icon, theme.tint);
  const steps = trackersOf(catalog, checkin)
    .filter(({ hidden }) => !hidden)
    .slice(0, MOST_TILES)
    .map(({ icon, color }) => tile(context, icon, theme.accent(color), 28));
  const name = column({ grow: true }, { ...strong(checkin.name, theme.text), lines: 2 });
  const [top, middle] =
    size === 'medium'
      ? [heading(context, leading, checkin.name, status), row({ gap: SPACE.xs }, ...steps)]
      : [row({ gap: SPACE.sm }, leading, name), { ...status, lines: 2 }];
  const start = button(t(done ? 'widgets.startAgain' : 'widgets.start'), theme.tint, !done, {});
  return {
    ground: theme.card,
    link: linkTo('/run/', checkin.id),
    label: `${checkin.name}, ${status.text}`,
    content: column({ grow: true }, top, SPACER, middle, SPACER, start),
  };
}
