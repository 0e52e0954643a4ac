import { scheduleOf } from '@/lib/goals/schedule';
import { describeGoal, describeSchedule } from '@/lib/goals/words';
import { measureOf } from '@/lib/kinds';
import type { Part } from '@/lib/phrases/tracker-line';
import type { FormatContext } from '@/lib/text/format-context';
import { capitalised } from '@/lib/text/letters';
import { describeTracker } from '@/lib/trackers/describe';
import { unitsWith } from '@/lib/units/custom';
import { describeUnit } from '@/lib/units/describe';
import { formatAmount } from '@/lib/units/format';

import { previewOf, type CheckedForm } from './draft';

/** A format context that includes the form's unsaved custom unit. */
export const previewFormat = (format: FormatContext, { draft }: CheckedForm): FormatContext => ({
  ...format,
  catalog: { ...format.catalog, units: unitsWith(format.catalog, draft.newUnit) },
});

/** The words on a chip: "New unit: rows", "Goal: 20 a day". */
export function describePart(format: FormatContext, { draft }: CheckedForm, part: Part): string {
  const { t, locale } = format;
  const tracker = previewOf({ draft, problems: {} });
  const { unitId, goal, min, max, defaultValue } = tracker;
  switch (part) {
    case 'kind':
      return describeTracker(format, { ...tracker, goal: null, schedule: null });
    case 'unit': {
      const unit = describeUnit(format, { unitId, newUnit: draft.newUnit })?.short ?? '';
      return t(draft.newUnit ? 'editor.understood.newUnit' : 'editor.understood.unit', { unit });
    }
    case 'goal': {
      const withoutUnit = { ...tracker, unitId: null, goal: goal && { ...goal, unitId: null } };
      return t('editor.understood.goal', { goal: describeGoal(format, withoutUnit) ?? t('editor.none') });
    }
    case 'schedule':
      return capitalised(describeSchedule(format, scheduleOf(tracker, measureOf(tracker))));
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
