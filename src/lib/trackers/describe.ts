import type { Tracker } from '@/lib/catalog';
import { offeredOptions, starsOf } from '@/lib/catalog/values';
import { describeAggregate } from '@/lib/entries/describe';
import { goalOf } from '@/lib/goals';
import { NUMBER_STYLES } from '@/lib/records/trackers';
import type { FormatContext } from '@/lib/text/format-context';
import { capitalised } from '@/lib/text/letters';
import { withSize } from '@/lib/units/describe';

/** "8 cups a day" or "at most $50.00 a week", to stand inside a line. Null where there is no goal. */
export function describeGoal(format: FormatContext, tracker: Tracker): string | null {
  const { t, catalog } = format;
  const goal = goalOf(catalog, tracker);
  if (!goal) return null;
  const amount =
    tracker.kind === 'yesno'
      ? t('editor.facts.times', { count: goal.value })
      : describeAggregate(format, tracker, goal.value);
  return t(`editor.facts.${goal.direction}`, { amount, per: t(`editor.facts.per.${goal.per}`) });
}

function factsOf(format: FormatContext, tracker: Tracker): string[] {
  const { t, locale, catalog } = format;
  const kind = t(`common.kinds.${tracker.kind}`);
  const measuredIn = catalog.units.get(tracker.unitId);
  const unit = measuredIn && withSize(format, measuredIn, measuredIn.names[locale.language].plural);
  switch (tracker.kind) {
    case 'number': {
      const measure = t(`editor.facts.${tracker.meter ? 'meter' : tracker.aggregation}`);
      // A goal names the unit itself.
      if (goalOf(catalog, tracker)) return [measure];
      const style = NUMBER_STYLES.find((known) => known === tracker.captureStyle) ?? 'stepper';
      return [unit ?? kind, measure, t(`editor.styles.${style}`).toLowerCase()];
    }
    case 'rating':
      return [kind, t('editor.facts.stars', { count: starsOf(tracker) })];
    case 'choice':
      return [kind, t('editor.facts.options', { count: offeredOptions(tracker).length })];
    case 'calculated':
      return unit ? [kind, unit] : [kind];
    case 'connected':
      return [...(unit ? [unit] : []), t(`editor.facts.${tracker.aggregation}`), kind.toLowerCase()];
    default:
      return [kind];
  }
}

/** "Kilograms · average · dial", or "Total · goal 8 cups a day" where there is a goal. */
export function describeTracker(format: FormatContext, tracker: Tracker): string {
  const facts = factsOf(format, tracker);
  const goal = describeGoal(format, tracker);
  if (goal) facts.push(format.t('editor.facts.goal', { goal }));
  return capitalised(facts.join(' · '));
}
