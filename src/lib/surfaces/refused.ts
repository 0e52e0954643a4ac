import { inputFor } from '@/lib/capture/draft';
import { describeEntry, unsaved } from '@/lib/entries/describe';
import { valueForKind } from '@/lib/entries/rules';
import type { Origin } from '@/lib/records/entries';
import type { FormatContext } from '@/lib/text/format-context';
import { momentAt, type Moment } from '@/lib/time/days';
import { formatDateAndTime } from '@/lib/time/format';
import { formatAmount } from '@/lib/units/format';
import type { Clock } from '@/platform/clock/types';

import type { OutsideLog } from './outside-log';

interface Refused {
  /** "Water · 3 cups", and under it where and when it was logged. */
  facts: string;
  /** What Quick Log needs to log it after all. */
  prefill: { trackerId?: string; input?: string; note?: string | null; moment: Moment; origin: Origin };
}

export function describeRefused(format: FormatContext, clock: Clock, log: OutsideLog): Refused {
  const { t, catalog, locale } = format;
  const { at, utcOffset = momentAt(at, clock).utcOffset, value = null, unitId = null, note, origin } = log;
  const moment = { at, utcOffset };
  const tracker = catalog.trackerById.get(log.trackerId);
  const given = tracker && valueForKind(tracker, log);
  const bare = value === null ? log.text : formatAmount(value, catalog.units.get(unitId), locale);
  const what = given ? [tracker.name, describeEntry(format, tracker, unsaved(tracker, given))] : [bare];
  const when = formatDateAndTime(moment, locale, 'short');
  return {
    facts: `${what.join(' · ')}\n${t(`table.origins.${origin}`)} · ${when}`.trim(),
    prefill: {
      trackerId: tracker?.deletedAt === null ? tracker.id : undefined,
      input: given ? inputFor(tracker, given, { units: catalog.units, locale }) : (bare ?? undefined),
      note,
      moment,
      origin,
    },
  };
}
