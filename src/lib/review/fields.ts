import { ICON_FAMILIES } from '@/constants/tracker-icons';
import type { Tracker } from '@/lib/catalog';
import { describeFormula } from '@/lib/formulas/text';
import { describeGoal, describeSchedule } from '@/lib/goals/words';
import { colorName } from '@/lib/kinds/color';
import { STYLES } from '@/lib/kinds/styles';
import type { Amount } from '@/lib/records/fields';
import { AMOUNT_FIELDS } from '@/lib/records/trackers';
import type { FormatContext } from '@/lib/text/format-context';
import type { Translate } from '@/lib/text/problem';
import { describeTracker } from '@/lib/trackers/describe';
import { describeUnit } from '@/lib/units/describe';
import { formatAmount } from '@/lib/units/format';

const LABELLED_FIELDS = [
  ['name', 'icon', 'color', 'group', 'hidden', 'pinned'],
  ['kind', 'unitId', ...AMOUNT_FIELDS, 'schedule', 'decimals', 'formula', 'aggregation', 'blankDays', 'meter'],
  ['captureStyle', 'captureLocation', 'captureWeather', 'captureCalendar'],
  ['value', 'at', 'note', 'symbol', 'size', 'period', 'trackerIds', 'enabled'],
] as const;

export function labelOf(t: Translate, field: string): string | undefined {
  // A unit's name is its singular and plural.
  const labelled = LABELLED_FIELDS.flat().find((name) => name === (field === 'singular' ? 'name' : field));
  return labelled && t(`conflicts.fields.${labelled}`);
}

type Writer = (format: FormatContext, tracker: Tracker, other: Tracker) => string | null | undefined;

export const describeAmount = ({ catalog, locale }: FormatContext, amount: Amount | null): string | null =>
  amount && formatAmount(amount.value, catalog.units.get(amount.unitId), locale);

export function describeIcon({ t }: FormatContext, { icon }: { icon: string }): string {
  const known = ICON_FAMILIES.flat().find((name) => name === icon);
  return known ? t(`editor.icons.${known}`) : icon;
}

/** How the settings that aren't plain text, a number or a switch are put into words. `other` is the rival version. */
export const TRACKER_WORDS: Partial<Record<string, Writer>> = {
  kind: (format, tracker) => describeTracker(format, tracker),
  unitId(format, tracker, other) {
    const unit = describeUnit(format, tracker)?.name ?? format.t('conflicts.values.none');
    const keptNumbers = tracker.relabelIds?.some((id) => !other.relabelIds?.includes(id));
    return keptNumbers ? format.t('conflicts.values.numbersKept', { unit }) : unit;
  },
  min: (format, { min }) => describeAmount(format, min),
  max: (format, { max }) => describeAmount(format, max),
  step: (format, { step }) => describeAmount(format, step),
  defaultValue: (format, { defaultValue }) => describeAmount(format, defaultValue),
  goal: (format, tracker) => describeGoal(format, { ...tracker, unitId: tracker.goal?.unitId ?? null }),
  schedule: (format, { schedule }) => schedule && describeSchedule(format, schedule),
  formula: (format, { formula }) => describeFormula(format, formula),
  icon: describeIcon,
  color: ({ t }, { color }) => colorName(t, color),
  captureStyle: ({ t }, { captureStyle }) => t(STYLES[captureStyle].name),
  aggregation: ({ t }, { aggregation }) => t(`editor.facts.${aggregation}`),
  blankDays: ({ t }, { blankDays }) => blankDays && t(`conflicts.values.blankDays.${blankDays}`),
};
