import type { Tracker } from '@/lib/catalog';
import { planFacts } from '@/lib/goals/words';
import { kindOf } from '@/lib/kinds';
import type { FormatContext } from '@/lib/text/format-context';
import { capitalised } from '@/lib/text/letters';
import { withSize } from '@/lib/units/sizes';

/** What tells a tracker from others in a list: "Kilograms", or "Yes/no · 3 times a week". */
export function describeTracker(format: FormatContext, tracker: Tracker): string {
  const { t, locale, catalog } = format;
  const measuredIn = catalog.units.get(tracker.unitId);
  const unit = measuredIn && withSize(format, measuredIn, measuredIn.names[locale.language].plural);
  const facts = kindOf(tracker).facts(t, tracker, { kind: t(`common.kinds.${tracker.kind}`), unit });
  return capitalised([...facts, ...planFacts(format, tracker)].filter(Boolean).join(' · '));
}
