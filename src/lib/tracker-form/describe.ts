import type { Wording } from '@/lib/describe';
import { describeGoal, describeTracker } from '@/lib/describe-tracker';
import type { Part } from '@/lib/phrases/tracker-line';
import { unitsWith } from '@/lib/units/custom';
import { describeUnit } from '@/lib/units/describe';
import { formatAmount } from '@/lib/units/format';

import { previewOf, type CheckedForm } from './draft';

/** Wording that knows the unit which the form would make. */
export const previewWording = (wording: Wording, { draft }: CheckedForm): Wording => ({
  ...wording,
  catalog: { ...wording.catalog, units: unitsWith(wording.catalog, draft.newUnit) },
});

/** The words on a chip: "New unit: rows", "Goal: 20 a day". */
export function describePart(wording: Wording, { draft }: CheckedForm, part: Part): string {
  const { t, locale } = wording;
  const tracker = previewOf({ draft, problems: {} });
  const { unitId, goal, min, max, defaultValue } = tracker;
  switch (part) {
    case 'kind':
      return describeTracker(wording, { ...tracker, goal: null });
    case 'unit': {
      const unit = describeUnit(wording, { unitId, newUnit: draft.newUnit })?.short ?? '';
      return t(draft.newUnit ? 'editor.understood.newUnit' : 'editor.understood.unit', { unit });
    }
    case 'goal': {
      const withoutUnit = { ...tracker, unitId: null, goal: goal && { ...goal, unitId: null } };
      return t('editor.understood.goal', { goal: describeGoal(wording, withoutUnit) ?? '' });
    }
    case 'range':
      return t('editor.understood.range', { min: min?.value ?? 0, max: max?.value ?? 0 });
    case 'usual':
      return t('editor.understood.usual', { amount: formatAmount(defaultValue?.value ?? 0, null, locale) });
    case 'aggregation':
      return t(`editor.aggregations.${tracker.aggregation}`);
    case 'meter':
      return t('editor.meter');
  }
}
