import { SPACE } from '@/constants/tokens';
import type { WidgetLayout } from '@/lib/surfaces/tree';

import { column, fine, icon, linkTo, square, strong, type WidgetContext } from './parts';

const BLANKS = {
  trackers: { symbol: 'add-circle-outline', path: '/trackers' },
  checkins: { symbol: 'checkbox-outline', path: '/checkins' },
  places: { symbol: 'location-outline', path: '/trackers' },
  gone: { symbol: 'eye-off-outline', path: '/settings/widgets' },
  values: { symbol: 'lock-closed-outline', path: '/' },
};

/** A widget's empty state, which says how to fill it. */
export function blankLayout(context: WidgetContext, lack: keyof typeof BLANKS): WidgetLayout {
  const { t, theme } = context;
  const { symbol, path } = BLANKS[lack];
  const words = lack === 'values' ? 'lock.outside.widget' : (`widgets.blank.${lack}` as const);
  const [title, text] = [t(`${words}.title`), t(`${words}.text`)];
  return {
    ground: theme.card,
    link: linkTo(path),
    label: `${title}. ${text}`,
    content: column(
      { grow: true, center: true, gap: SPACE.xs },
      square(40, { radius: 20, fill: theme.tint.wash }, icon(context, symbol, theme.tint.graphic, 22)),
      { ...strong(title, theme.text), center: true },
      { ...fine(text, theme.faint), center: true, lines: 3 },
    ),
  };
}
