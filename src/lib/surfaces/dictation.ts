import { trackersOf } from '@/lib/checkins/checkins';
import { isLoggable, takesAmounts } from '@/lib/kinds';

import type { WidgetContext } from './layouts/parts';
import type { Loggable } from './loggable';

/** Check-ins with an amount in them, which take their values as one line: "128 over 82". */
export function dictatedCheckins({ catalog, theme, glyph }: Omit<WidgetContext, 'size'>): Loggable[] {
  return catalog.checkins.flatMap((checkin) => {
    const { id, name, icon } = checkin;
    const shown = trackersOf(catalog, checkin).filter((tracker) => isLoggable(tracker) && !tracker.hidden);
    if (shown.length < 2 || !shown.some(takesAmounts)) return [];
    const { text, fill } = theme.accent(shown[0].color);
    return {
      id,
      aliases: [id],
      name,
      icon: glyph(icon),
      color: text,
      fill,
      status: null,
      dial: null,
      offers: [],
      log: { trackerId: id },
    };
  });
}
