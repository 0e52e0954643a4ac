import { SPACE } from '@/constants/tokens';
import { listedName } from '@/lib/checkins/pairs';
import { bySection, describeDayTally, tallyAgenda, type AgendaItem } from '@/lib/goals/agenda';
import { statusOf } from '@/lib/goals/status';

import type { WidgetLayout } from '../tree';
import { column, fine, heading, linkTo, row, SPACER, strong, tile, trackerHeading, type WidgetContext } from './parts';
import { plusButton } from './recent';

const ROWS = { small: 3, medium: 2 };

/** What is left to do today, which the check-in widget can show in place of a check-in. */
export function todayLayout(context: WidgetContext, items: readonly AgendaItem[]): WidgetLayout {
  const { t, theme, catalog, calendar, size } = context;
  const tally = tallyAgenda(items);
  const isFinished = tally.total > 0 && tally.left === 0;
  const left = items.filter(({ judgement }) => judgement.isLeft).sort(bySection);
  const summary = tally.left > 0 ? t('today.left', { count: tally.left }) : describeDayTally(t, tally);
  const rows = left.slice(0, ROWS[size]).map(({ tracker, judgement }) => {
    if (size === 'small') {
      const name = column({ grow: true }, strong(listedName(catalog, tracker), theme.text, 13));
      return row({ gap: SPACE.sm, height: 26 }, tile(context, tracker.icon, theme.accent(tracker.color), 22), name);
    }
    const status = statusOf(context, tracker, judgement, calendar.today)?.text ?? t('goals.status.notYet');
    return row(
      { gap: SPACE.xs },
      { ...trackerHeading(context, tracker, status), grow: true },
      plusButton(context, tracker, judgement),
    );
  });
  const leading = isFinished ? tile(context, 'checkmark', theme.good) : tile(context, 'today', theme.tint);
  return {
    ground: theme.card,
    link: linkTo('/today'),
    label: [
      t('common.today'),
      summary,
      ...left.slice(0, ROWS[size]).map(({ tracker }) => listedName(catalog, tracker)),
    ].join(', '),
    content: column(
      { grow: true, gap: SPACE.xs },
      heading(context, leading, t('common.today'), fine(summary, isFinished ? theme.good.text : theme.faint)),
      ...rows,
      SPACER,
    ),
  };
}
