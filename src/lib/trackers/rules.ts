import { NAMED_COLORS } from '@/constants/colors';
import type { Catalog } from '@/lib/catalog';
import { ownNameOf } from '@/lib/catalog/concealment';
import { amountIn, starsOf } from '@/lib/catalog/values';
import { formulaProblem } from '@/lib/formulas/rules';
import { goalKindOf } from '@/lib/goals/kinds';
import type { PlanApplies } from '@/lib/goals/plans';
import { hasFormula, hasSetting, styleFor, takesAmounts } from '@/lib/kinds';
import { STARS } from '@/lib/kinds/rating';
import { compareValues } from '@/lib/numbers/precision';
import type { Fields } from '@/lib/records';
import type { Amount } from '@/lib/records/fields';
import type { TrackerKind } from '@/lib/records/trackers';
import { checkFields } from '@/lib/records/version';
import { cleanName, MAX_NAME_LENGTH, nameProblem } from '@/lib/text/names';
import type { FieldMessages, Message } from '@/lib/text/problem';
import { unitProblems, unitsWith, type UnitDraft } from '@/lib/units/custom';
import { limitsOf } from '@/lib/units/shown';
import type { UnitTable } from '@/lib/units/types';
export const OPTIONS = { fewest: 2, most: 50 };

export interface OptionDraft {
  /** Set for an option that is already saved, with the label it had when editing began. */
  saved?: { id: string; label: string };
  label: string;
  removed?: boolean;
}

export interface TrackerDraft extends Partial<Omit<Fields<'tracker'>, 'createdAt'>> {
  name: string;
  kind: TrackerKind;
  options?: OptionDraft[];
  /** The unit that `NEW_UNIT_ID` stands for. */
  newUnit?: UnitDraft;
  /** For an edit of the goal or schedule. */
  planApplies?: PlanApplies;
}

/** The record that a draft makes, with whatever it leaves out filled in. */
export function trackerFieldsOf(
  { options, newUnit, planApplies, ...draft }: TrackerDraft,
  createdAt: number,
): Fields<'tracker'> {
  return checkFields('tracker', {
    aggregation: 'sum',
    icon: 'analytics',
    color: NAMED_COLORS.blue,
    ...draft,
    name: cleanName(draft.name),
    group: cleanName(draft.group ?? '') || null,
    captureStyle: styleFor(draft),
    createdAt,
  });
}

const when = (broken: boolean, key: Message['key'], params?: Message['params']): Message | undefined =>
  broken ? { key, params } : undefined;

const isBelow = (a: number | null, b: number | null): boolean => a !== null && b !== null && compareValues(a, b) < 0;

function amountProblems(units: UnitTable, tracker: Fields<'tracker'>): FieldMessages {
  const read = (amount: Amount | null): number | null => amountIn({ units }, amount, tracker.unitId);
  const stray = (amount: Amount | null): Message | undefined =>
    when(amount !== null && read(amount) === null, 'editor.problem.wrongUnit');
  const [min, max, usual] = [tracker.min, tracker.max, tracker.defaultValue].map(read);
  const accepted = limitsOf(units, tracker);
  return {
    min: stray(tracker.min),
    max: stray(tracker.max) ?? when(min !== null && max !== null && !isBelow(min, max), 'editor.problem.maxNotAbove'),
    step: stray(tracker.step) ?? when((tracker.step?.value ?? 1) <= 0, 'editor.problem.stepNotPositive'),
    defaultValue:
      stray(tracker.defaultValue) ??
      when(isBelow(usual, accepted.min), 'editor.problem.belowMin') ??
      when(isBelow(accepted.max, usual), 'editor.problem.aboveMax'),
    goal: stray(tracker.goal),
  };
}

function starProblems(tracker: Fields<'tracker'>): FieldMessages {
  const stars = starsOf(tracker);
  const { value: goal = 1, upTo = 1 } = tracker.goal ?? {};
  return {
    max: when(!Number.isInteger(stars) || stars < STARS.fewest || stars > STARS.most, 'editor.problem.stars', STARS),
    goal: when(goal < 1 || goal > stars, 'entries.problem.ratingMissing', { max: stars }),
    goalUpTo: when(upTo > stars, 'entries.problem.ratingMissing', { max: stars }),
  };
}

export const optionField = (index: number): string => `option${index}`;

function optionProblems(options: readonly OptionDraft[]): FieldMessages {
  const problems: FieldMessages = {};
  const labels: string[] = [];
  options.forEach(({ label, saved, removed }, index) => {
    if (removed || (!saved && !cleanName(label))) return;
    problems[optionField(index)] = nameProblem(label, labels);
    labels.push(label);
  });
  const miscounted = labels.length < OPTIONS.fewest || labels.length > OPTIONS.most;
  return { ...problems, options: when(miscounted, 'editor.problem.optionCount', OPTIONS) };
}

/** Every rule of a tracker, for the form and the write path alike. `ownId` is its id where it is already saved. */
export function trackerProblems(catalog: Catalog, draft: TrackerDraft, ownId?: string): FieldMessages {
  const tracker = trackerFieldsOf(draft, 0);
  const otherNames = catalog.trackers.filter(({ id }) => id !== ownId).map(ownNameOf);
  const counted = !hasSetting(tracker, 'unit');
  // A formula that sync or a deletion has broken doesn't stand in the way of other changes.
  const keepsFormula = tracker.formula !== null && tracker.formula === catalog.trackerById.get(ownId ?? '')?.formula;
  return {
    name: nameProblem(tracker.name, otherNames),
    ...(hasFormula(tracker) && !keepsFormula && { formula: formulaProblem(catalog, { ...tracker, id: ownId ?? '' }) }),
    unit: draft.newUnit && Object.values(unitProblems(catalog, draft.newUnit)).find(Boolean),
    goal: when(counted && (tracker.goal?.value ?? 0) < 0, 'editor.problem.goalNegative'),
    ...(takesAmounts(tracker) && amountProblems(unitsWith(catalog, draft.newUnit), tracker)),
    ...(hasSetting(tracker, 'stars') && starProblems(tracker)),
    ...(tracker.goal && goalKindOf(tracker.goal).problems?.(tracker.goal)),
    ...(hasSetting(tracker, 'options') && draft.options && optionProblems(draft.options)),
    group: when([...(tracker.group ?? '')].length > MAX_NAME_LENGTH, 'common.name.tooLong', { max: MAX_NAME_LENGTH }),
  };
}
