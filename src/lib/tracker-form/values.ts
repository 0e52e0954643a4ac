import type { Tracker } from '@/lib/catalog';
import { offeredOptions, starsOf } from '@/lib/catalog/values';
import { suggestFormulaUnit } from '@/lib/formulas/suggest-unit';
import { formulaText } from '@/lib/formulas/text';
import { hasFormula, hasSetting, takesAmounts } from '@/lib/kinds';
import { editableNumber } from '@/lib/numbers/format';
import { withoutNoise } from '@/lib/numbers/precision';
import type { LineContext, Part, TrackerLine } from '@/lib/phrases/tracker-line';
import { topicOf } from '@/lib/phrases/tracker/topics';
import type { Goal } from '@/lib/records';
import type { Amount } from '@/lib/records/fields';
import type { AmountField } from '@/lib/records/trackers';
import type { OptionDraft } from '@/lib/trackers/rules';
import { settingIn } from '@/lib/units/change';
import { unitsWith, type UnitChoice } from '@/lib/units/custom';

import { readFormulaField, type FormulaValues } from './formula';
import { suggestAggregation, suggestLook, suggestStep, suggestStyle } from './suggest';

export interface OptionRow extends OptionDraft {
  /** Stays with the row as it moves. */
  key: string;
}

type Captured = 'captureLocation' | 'captureWeather' | 'captureCalendar';
type AsSaved = 'name' | 'kind' | 'captureStyle' | 'aggregation' | 'icon' | 'color' | 'decimals' | 'meter' | 'hidden';

/** What the Tracker Editor's fields hold. Numbers stay text until they are saved. */
export interface FormValues extends Pick<Tracker, AsSaved | Captured>, FormulaValues, Record<AmountField, string> {
  unit: UnitChoice;
  stars: number;
  options: OptionRow[];
  goalDirection: Goal['direction'];
  goalPer: Goal['per'];
  group: string;
}

/** The values that the user set by hand. Nothing that is read or suggested overwrites them. */
export type ByHand = Partial<FormValues>;

const FILLED_BY: Record<Part, (keyof FormValues)[]> = {
  kind: ['kind', 'stars', 'options'],
  unit: ['unit'],
  range: ['min', 'max'],
  goal: ['goal'],
  usual: ['defaultValue'],
  aggregation: ['aggregation'],
  meter: ['meter'],
};
const PARTS = Object.keys(FILLED_BY) as Part[];

/** The understood parts that still decide their fields, in the order of their chips. */
export const activeParts = ({ understood }: TrackerLine, byHand: ByHand): Part[] =>
  PARTS.filter((part) => part in understood && !FILLED_BY[part].some((field) => field !== 'kind' && field in byHand));

/** The parts that make no sense for a kind chosen by hand. Their words stay in the name. */
export function partsRuledOut({ understood }: TrackerLine, { kind }: ByHand): Part[] {
  if (kind === undefined || kind === (understood.kind?.kind ?? 'number')) return [];
  return takesAmounts({ kind }) ? ['kind'] : PARTS;
}

/** An amount as its field holds it: in the form's unit, and rounded only where it was converted. */
function fieldText(amount: Amount, field: AmountField, unit: UnitChoice, { catalog, locale }: LineContext): string {
  const value = settingIn(unitsWith(catalog, unit.newUnit), amount, field, unit.unitId);
  return editableNumber(value, locale, value === amount.value ? 'exact' : 'typed');
}

/** A number in the typed line keeps the line's unit, so "2 L a day" becomes 2000 if the user picks ml. */
function amountFromLine(value: number, said: UnitChoice, chosen: UnitChoice, { catalog }: LineContext): Amount {
  if (!said.newUnit || said === chosen) return { value, unitId: said.unitId };
  const { size } = said.newUnit;
  const converts = size && unitsWith(catalog, chosen.newUnit).conversion(size.unitId, chosen.unitId);
  return converts ? { value: withoutNoise(value * size.value), unitId: size.unitId } : { value, unitId: null };
}

/** A new tracker's fields: what was set by hand, then what the line says, then what its name and unit suggest. */
export function newValues({ name, understood }: TrackerLine, byHand: ByHand, context: LineContext): FormValues {
  const { catalog, locale } = context;
  const { range, goal } = understood;
  const topic = topicOf(name);
  const kind = byHand.kind ?? understood.kind?.kind ?? 'number';
  const formula = { name, formula: byHand.formula ?? '', earlierFormula: null };
  const stored = hasFormula({ kind }) ? readFormulaField(formula, context).formula : null;
  const choice = byHand.unit ?? understood.unit ?? (stored ? suggestFormulaUnit(context, stored) : { unitId: null });
  const unit = unitsWith(catalog, choice.newUnit).get(choice.unitId);
  const text = (field: AmountField, value: number | undefined): string =>
    value === undefined
      ? ''
      : fieldText(amountFromLine(value, understood.unit ?? choice, choice, context), field, choice, context);
  const meter = byHand.meter ?? understood.meter ?? false;
  const aggregation = byHand.aggregation ?? understood.aggregation ?? suggestAggregation(topic, unit, understood);
  return {
    ...formula,
    kind,
    unit: choice,
    meter,
    aggregation,
    captureStyle: meter ? 'stepper' : suggestStyle(topic, unit, aggregation),
    ...suggestLook(catalog, topic, kind),
    min: text('min', range?.min),
    max: text('max', range?.max),
    step: editableNumber(meter ? 1 : suggestStep(topic, unit, range), locale),
    defaultValue: text('defaultValue', understood.usual),
    goal: text('goal', goal?.value),
    goalDirection: goal?.direction ?? 'atLeast',
    goalPer: goal?.per ?? 'day',
    stars: understood.kind?.stars ?? starsOf({ max: null }),
    options: (understood.kind?.options ?? ['', '']).map((label, index) => ({ key: String(index), label })),
    decimals: null,
    group: '',
    hidden: false,
    captureLocation: false,
    captureWeather: false,
    captureCalendar: false,
    ...byHand,
  };
}

/** A saved tracker's fields, with its amounts as they would read in `unit`. */
export function savedValues(tracker: Tracker, unit: UnitChoice, context: LineContext): FormValues {
  const text = (field: AmountField): string => {
    const amount = tracker[field];
    return amount ? fieldText(amount, field, unit, context) : '';
  };
  const { name, kind, captureStyle, aggregation, icon, color, decimals, meter, hidden, goal } = tracker;
  return {
    name,
    kind,
    captureStyle,
    aggregation,
    icon,
    color,
    decimals,
    meter,
    hidden,
    unit,
    formula: formulaText(context, tracker.formula),
    earlierFormula: tracker.formula,
    captureLocation: tracker.captureLocation,
    captureWeather: tracker.captureWeather,
    captureCalendar: tracker.captureCalendar,
    min: text('min'),
    max: hasSetting(tracker, 'stars') ? '' : text('max'),
    step: text('step'),
    defaultValue: text('defaultValue'),
    goal: text('goal'),
    goalDirection: goal?.direction ?? 'atLeast',
    goalPer: goal?.per ?? 'day',
    stars: starsOf(hasSetting(tracker, 'stars') ? tracker : { max: null }),
    options: offeredOptions(tracker).map(({ id, label }) => ({ key: id, label, saved: { id, label } })),
    group: tracker.group ?? '',
  };
}
