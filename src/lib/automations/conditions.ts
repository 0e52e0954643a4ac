import { inputFor, readInput } from '@/lib/capture/draft';
import { lastRelabelled } from '@/lib/catalog/relabels';
import type { Catalog, Tracker } from '@/lib/catalog/types';
import { asMeant, entryValue, optionOf } from '@/lib/catalog/values';
import type { LoggedValue } from '@/lib/entries/describe';
import { NO_VALUE } from '@/lib/entries/rules';
import { measureOf, scaleTopOf, takesAmounts } from '@/lib/kinds';
import { compareValues } from '@/lib/numbers/precision';
import type { Entry } from '@/lib/records';
import type { FormatContext } from '@/lib/text/format-context';
import type { Message } from '@/lib/text/problem';

import { openTrackerOf, type RuleFields } from './rules';

type Condition = NonNullable<RuleFields['condition']>;
type Comparison = Exclude<Condition['test'], 'any'>;

export interface ConditionForm {
  test: Condition['test'];
  /** As the source's capture control holds it. */
  input: string;
}

const ANY: Condition = { test: 'any', value: null, unitId: null, optionId: null, writtenAt: 0 };

/** "Took meds: No" is an entry too, but hardly ever the one that a rule is waiting for. */
const conditionOf = (source: Tracker, condition: Condition | null = null): Condition =>
  condition ?? (measureOf(source) === 'yes' ? { ...ANY, test: 'is', value: 1 } : ANY);

const asEntry = ({ id }: Tracker, condition: Condition): LoggedValue => ({ ...NO_VALUE, ...condition, trackerId: id });

/** Amounts and ratings are compared with a limit. Answers and options are matched. */
export const takesLimit = (source: Tracker): boolean => takesAmounts(source) || scaleTopOf(source) !== undefined;

export function meetsCondition(catalog: Catalog, rule: RuleFields, source: Tracker, entry: Entry): boolean {
  const condition = conditionOf(source, rule.condition);
  if (condition.test === 'any') return true;
  if (condition.optionId !== null) return optionOf(source, entry.optionId) === optionOf(source, condition.optionId);
  const [logged, wanted] = [entry, asEntry(source, condition)].map((one) => entryValue(catalog, source, one));
  if (logged === null || wanted === null) return false;
  const order = compareValues(logged, wanted);
  return { is: order === 0, orMore: order >= 0, orLess: order <= 0 }[condition.test];
}

export function conditionFormOf(
  { catalog, locale }: Omit<FormatContext, 't'>,
  rule: Partial<RuleFields>,
): ConditionForm | undefined {
  const source = openTrackerOf(catalog, rule.sourceTrackerId);
  if (!source) return undefined;
  const condition = conditionOf(source, rule.condition);
  const value = asMeant(catalog, asEntry(source, condition));
  return { test: condition.test, input: inputFor(source, value, { units: catalog.units, locale }) };
}

export function readCondition(
  { t, locale, catalog }: FormatContext,
  sourceId: string | null,
  form: ConditionForm | undefined,
): { condition: Condition | null; problem?: Message } {
  const source = openTrackerOf(catalog, sourceId);
  if (!source || !form) return { condition: null };
  if (form.test === 'any') return { condition: ANY };
  const reading = readInput(source, form.input, { t, locale, units: catalog.units });
  const { value, unitId, optionId } = reading.value ?? NO_VALUE;
  const isBlank = value === null && optionId === null;
  return {
    condition: { test: form.test, value, unitId, optionId, writtenAt: lastRelabelled(catalog, source) },
    problem: reading.problem ?? (isBlank ? { key: 'entries.problem.numberMissing' } : undefined),
  };
}

/** What a rule's entry is compared with. Undefined where any entry will do. */
export function comparedValue(source: Tracker, rule: RuleFields): { test: Comparison; value: LoggedValue } | undefined {
  const condition = conditionOf(source, rule.condition);
  return condition.test === 'any' ? undefined : { test: condition.test, value: asEntry(source, condition) };
}
