import type { Tracker } from '@/lib/catalog';
import { describeAggregate } from '@/lib/entries/describe';
import { goalOf } from '@/lib/goals';
import { kindOf, measureOf } from '@/lib/kinds';
import type { FormatContext } from '@/lib/text/format-context';
import { capitalised } from '@/lib/text/letters';
import { withSize } from '@/lib/units/describe';

/** "8 cups a day" or "at most $50.00 a week", to stand inside a line. Null where there is no goal. */
export function describeGoal(format: FormatContext, tracker: Tracker): string | null {
  const { t, catalog } = format;
  const goal = goalOf(catalog, tracker);
  if (!goal) return null;
  const amount =
    measureOf(tracker) === 'yes'
      ? t('editor.facts.times', { count: goal.value })
      : describeAggregate(format, tracker, goal.value);
  return t(`editor.facts.${goal.direction}`, { amount, per: t(`editor.facts.per.${goal.per}`) });
}

/** "Kilograms · average · dial", or "Total · goal 8 cups a day" where there is a goal. */
export function describeTracker(format: FormatContext, tracker: Tracker): string {
  const { t, locale, catalog } = format;
  const measuredIn = catalog.units.get(tracker.unitId);
  const unit = measuredIn && withSize(format, measuredIn, measuredIn.names[locale.language].plural);
  const facts = kindOf(tracker).facts(t, tracker, { kind: t(`common.kinds.${tracker.kind}`), unit });
  const goal = describeGoal(format, tracker);
  return capitalised([...facts, goal && t('editor.facts.goal', { goal })].filter(Boolean).join(' · '));
}
