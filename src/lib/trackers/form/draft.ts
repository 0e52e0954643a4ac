import type { Tracker } from '@/lib/catalog';
import { amountIn } from '@/lib/catalog/values';
import { hasGoalField, isQuitting } from '@/lib/goals/kinds';
import { hasFormula, hasSetting, hasSource, isLoggable, kindOf, styleFor } from '@/lib/kinds';
import type { KindSetting } from '@/lib/kinds/types';
import type { LineContext } from '@/lib/phrases/tracker-line';
import { changedFields } from '@/lib/records/changed-fields';
import type { Amount } from '@/lib/records/fields';
import { AMOUNT_FIELDS, type AmountField } from '@/lib/records/trackers';
import { cleanName } from '@/lib/text/names';
import type { FieldMessages } from '@/lib/text/problem';
import { trackerFieldsOf, trackerProblems, type TrackerDraft } from '@/lib/trackers/rules';
import { amountsAfter, type UnitChange } from '@/lib/units/change';
import { unitsWith } from '@/lib/units/custom';
import { readAmount, type AmountContext } from '@/lib/units/read-amount';
import { settingsTypedBefore } from '@/lib/units/typed-settings';

import { readFormulaField } from './formula';
import { goalFrom, scheduleFrom } from './plan';
import { savedValues, type FormValues } from './values';

export function fieldContextOf(
  { kind, unit }: Pick<FormValues, 'kind' | 'unit'>,
  { catalog, locale }: LineContext,
): AmountContext {
  const units = unitsWith(catalog, unit.newUnit);
  return { units, locale, unit: hasSetting({ kind }, 'unit') ? units.get(unit.unitId) : null };
}

function readValues(
  values: FormValues,
  context: LineContext,
  ownId?: string,
): { draft: TrackerDraft; unread: FieldMessages } {
  const { name, kind, icon, color, group, hidden } = values;
  const has = (setting: KindSetting): boolean => hasSetting(values, setting);
  const amounts = fieldContextOf(values, context);
  const unread: FieldMessages = {};
  const read = (field: AmountField | 'goalUpTo'): Amount | null => {
    const reading = readAmount(has('amounts') || field.startsWith('goal') ? values[field] : '', amounts);
    if (reading.status === 'refused') unread[field] = reading.problem;
    return reading.status === 'read' ? reading.amount : null;
  };
  const { goalDirection: direction } = values;
  const amount = hasGoalField({ direction }, 'value') ? read('goal') : null;
  const upTo =
    amount && hasGoalField({ direction }, 'upTo') ? amountIn(amounts, read('goalUpTo'), amount.unitId) : null;
  const meter = has('meter') && values.meter;
  const aggregation =
    (has('aggregation') || hasSource(values)) && !meter
      ? values.aggregation
      : kindOf(values).measure === 'average'
        ? 'avg'
        : 'sum';
  const goal = goalFrom(values, { kind, aggregation, unitId: amounts.unit?.id ?? null }, amount, upTo);
  const { schedule, problem } = isQuitting({ goal }) ? { schedule: null } : scheduleFrom(values, { kind, aggregation });
  if (problem) unread.every = problem;
  const reading = hasFormula(values) ? readFormulaField(values, context, ownId) : null;
  if (reading?.problem) unread.formula = reading.problem;
  const captures = isLoggable(values);
  const draft: TrackerDraft = {
    name,
    kind,
    icon,
    color,
    group,
    hidden,
    meter,
    overnight: values.overnight,
    blankDays: captures ? values.blankDays : null,
    ...(has('unit') ? values.unit : { unitId: null }),
    formula: reading?.formula ?? null,
    captureLocation: captures && values.captureLocation,
    captureWeather: captures && values.captureWeather,
    captureCalendar: captures && values.captureCalendar,
    captureStyle: styleFor(values, amounts.unit),
    aggregation,
    decimals: has('unit') ? values.decimals : null,
    min: read('min'),
    max: has('stars') ? { value: values.stars, unitId: null } : read('max'),
    step: read('step'),
    defaultValue: read('defaultValue'),
    goal,
    schedule,
    ...(values.planApplies && { planApplies: values.planApplies }),
    options: has('options') ? values.options : undefined,
  };
  return { draft, unread };
}

export interface CheckedForm {
  draft: TrackerDraft;
  problems: FieldMessages;
}

/** The form's draft and its validation errors. Fields that don't apply to the tracker's kind are left out. */
export function checkForm(values: FormValues, context: LineContext, ownId?: string): CheckedForm {
  const { draft, unread } = readValues(values, context, ownId);
  const all = Object.entries({ ...trackerProblems(context.catalog, draft, ownId), ...unread });
  return { draft, problems: Object.fromEntries(all.filter(([, problem]) => problem)) };
}

/** The fields in which the form differs from the saved tracker. Sync may be changing the others. */
export function editOf(
  tracker: Tracker,
  values: FormValues,
  context: LineContext,
  change: UnitChange = 'convert',
): Partial<TrackerDraft> {
  const untouched = savedValues(tracker, values.unit, context);
  const before = {
    ...readValues(untouched, context).draft,
    unitId: tracker.unitId,
    newUnit: undefined,
    formula: tracker.formula,
  };
  const { draft } = readValues(values, context, tracker.id);
  const { units, unit } = fieldContextOf(values, context);
  const { goal: typedGoal, ...typedBefore } = settingsTypedBefore(units, values, draft, change);
  const edit = { ...changedFields<TrackerDraft>(before, draft), ...typedBefore };
  // A range or a change is saved as its fields show it.
  if (typedGoal && typedGoal.upTo === undefined && !typedGoal.relative) edit.goal = typedGoal;
  const { goal: stored } = amountsAfter(units, tracker, unit?.id ?? null, change);
  const isRetyped = (['goal', 'goalUpTo', 'goalChange'] as const).some((field) => values[field] !== untouched[field]);
  if (!edit.goal || !stored || isRetyped || !hasGoalField(edit.goal, 'value') || edit.goal.relative !== stored.relative)
    return edit;
  // The goal's amounts were not touched, so keep the stored ones. Those on display may be rounded.
  const { value, unitId, upTo } = stored;
  return { ...edit, goal: { ...edit.goal, value, unitId, ...(edit.goal.upTo !== undefined && { upTo }) } };
}

const PREVIEW_ID = 'preview';

/** The tracker that the form describes, without the settings that are at fault. */
export function previewOf({ draft, problems }: CheckedForm): Tracker {
  const faulty = Object.fromEntries(AMOUNT_FIELDS.filter((field) => problems[field]).map((field) => [field, null]));
  const labels = (draft.options ?? []).filter(({ removed }) => !removed).map(({ label }) => cleanName(label));
  return {
    ...trackerFieldsOf({ ...draft, ...faulty }, 0),
    id: PREVIEW_ID,
    updatedAt: 0,
    deviceId: '',
    deletedAt: null,
    erasure: null,
    memberIds: [PREVIEW_ID],
    twinOfId: null,
    options: [...new Set(labels)]
      .filter(Boolean)
      .map((label) => ({ id: label, label, memberIds: [label], removed: false })),
  };
}
