import type { Tracker } from '@/lib/catalog';
import { changedFields } from '@/lib/changed-fields';
import { cleanName } from '@/lib/names';
import type { LineContext } from '@/lib/phrases/tracker-line';
import type { FieldMessages } from '@/lib/problem';
import type { Amount } from '@/lib/records/fields';
import { AMOUNT_FIELDS, type AmountField } from '@/lib/records/trackers';
import { styleFor, trackerFieldsOf, trackerProblems, type TrackerDraft } from '@/lib/tracker-rules';
import { amountsAfter, type UnitChange } from '@/lib/units/change';
import { unitsWith } from '@/lib/units/custom';
import { readAmount, type AmountContext } from '@/lib/units/read-amount';

import { savedValues, type FormValues } from './values';

/** How the form's number fields are read. Only a number tracker has a unit. */
export function fieldContextOf(
  { kind, unit }: Pick<FormValues, 'kind' | 'unit'>,
  { catalog, locale }: LineContext,
): AmountContext {
  const units = unitsWith(catalog, unit.newUnit);
  return { units, locale, unit: kind === 'number' ? units.get(unit.unitId) : null };
}

function readValues(values: FormValues, context: LineContext): { draft: TrackerDraft; unread: FieldMessages } {
  const { name, kind, icon, color, group, hidden } = values;
  const isNumber = kind === 'number';
  const amounts = fieldContextOf(values, context);
  const unread: FieldMessages = {};
  const read = (field: AmountField): Amount | null => {
    const reading = readAmount(isNumber || field === 'goal' ? values[field] : '', amounts);
    if (reading.status === 'refused') unread[field] = reading.problem;
    return reading.status === 'read' ? reading.amount : null;
  };
  const goal = read('goal');
  const meter = isNumber && values.meter;
  const draft: TrackerDraft = {
    ...{ name, kind, icon, color, group, hidden, meter },
    ...(isNumber ? values.unit : { unitId: null }),
    captureStyle: styleFor(values),
    aggregation: isNumber && !meter ? values.aggregation : kind === 'rating' ? 'avg' : 'sum',
    decimals: isNumber ? values.decimals : null,
    min: read('min'),
    max: kind === 'rating' ? { value: values.stars, unitId: null } : read('max'),
    step: read('step'),
    defaultValue: read('defaultValue'),
    goal: goal && { ...goal, direction: values.goalDirection, per: values.goalPer },
    options: kind === 'choice' ? values.options : undefined,
  };
  return { draft, unread };
}

export interface CheckedForm {
  draft: TrackerDraft;
  /** Only the fields at fault. */
  problems: FieldMessages;
}

/** What the form would save, and what stands in the way. Fields that its kind doesn't have are left out. */
export function checkForm(values: FormValues, context: LineContext, ownId?: string): CheckedForm {
  const { draft, unread } = readValues(values, context);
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
  const before = { ...readValues(untouched, context).draft, unitId: tracker.unitId, newUnit: undefined };
  const edit = changedFields<TrackerDraft>(before, readValues(values, context).draft);
  if (!edit.goal || values.goal !== untouched.goal) return edit;
  // Only its direction or period changed, and the amount on show may be a rounded conversion.
  const { units, unit } = fieldContextOf(values, context);
  const { goal } = amountsAfter(units, tracker, unit?.id ?? null, change);
  return { ...edit, goal: goal && { ...goal, direction: edit.goal.direction, per: edit.goal.per } };
}

const PREVIEW_ID = 'preview';

/** The tracker that the form describes, without the settings that are at fault. */
export function previewOf({ draft, problems }: CheckedForm): Tracker {
  const faulty = Object.fromEntries(AMOUNT_FIELDS.filter((field) => problems[field]).map((field) => [field, null]));
  const labels = (draft.options ?? []).filter(({ removed }) => !removed).map(({ label }) => cleanName(label));
  return {
    ...trackerFieldsOf({ ...draft, ...faulty }, 0),
    ...{ id: PREVIEW_ID, updatedAt: 0, deviceId: '', deletedAt: null, erasure: null },
    memberIds: [PREVIEW_ID],
    twinOfId: null,
    options: [...new Set(labels)]
      .filter(Boolean)
      .map((label) => ({ id: label, label, memberIds: [label], removed: false })),
  };
}
