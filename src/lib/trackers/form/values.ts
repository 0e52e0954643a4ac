import type { Tracker } from '@/lib/catalog';
import { offeredOptions, starsOf } from '@/lib/catalog/values';
import { suggestFormulaUnit } from '@/lib/formulas/suggest-unit';
import { formulaText } from '@/lib/formulas/text';
import { hasFormula, hasSetting, kindOf } from '@/lib/kinds';
import { editableNumber } from '@/lib/numbers/format';
import { withoutNoise } from '@/lib/numbers/precision';
import type { LineContext, Part, TrackerLine } from '@/lib/phrases/tracker-line';
import { metricFor, type TrackerReading } from '@/lib/phrases/tracker-readings';
import type { Amount } from '@/lib/records/fields';
import type { AmountField } from '@/lib/records/trackers';
import { deadlineIn, withoutDeadline } from '@/lib/topics/deadline';
import { guessFrom } from '@/lib/topics/guess';
import { PLAIN_NUMBER, type Metric } from '@/lib/topics/metrics';
import type { OptionDraft } from '@/lib/trackers/rules';
import { shownSetting } from '@/lib/units/change';
import { unitsWith, type UnitChoice } from '@/lib/units/custom';
import { readAmount } from '@/lib/units/read-amount';
import type { AmountContext } from '@/lib/units/scan-quantity';
import type { TypedBefore } from '@/lib/units/typed-settings';

import { readFormulaField, type FormulaValues } from './formula';
import { planValuesOf, type PlanValues } from './plan';
import { suggestBlankDays, suggestLook, suggestOneTap, suggestStep, suggestStyle } from './suggest';

export interface OptionRow extends OptionDraft {
  /** Stays with the row as it moves. */
  key: string;
}

type Captured = 'captureLocation' | 'captureWeather' | 'captureCalendar';
type AsSaved =
  | 'name'
  | 'kind'
  | 'captureStyle'
  | 'aggregation'
  | 'icon'
  | 'color'
  | 'decimals'
  | 'meter'
  | 'hidden'
  | 'blankDays'
  | 'overnight';

/** What the Tracker Editor's fields hold. Numbers stay text until they are saved. */
export interface FormValues
  extends Pick<Tracker, AsSaved | Captured>, FormulaValues, PlanValues, Record<AmountField, string> {
  unit: UnitChoice;
  stars: number;
  options: OptionRow[];
  group: string;
  typedBefore?: TypedBefore;
}

/** The values that the user set by hand. Nothing that is read or suggested overwrites them. */
export type ByHand = Partial<FormValues>;

const FILLED_BY: Record<Part, (keyof FormValues)[]> = {
  kind: ['kind', 'stars', 'options'],
  unit: ['unit'],
  range: ['min', 'max'],
  goal: ['goal'],
  schedule: ['schedule', 'every'],
  usual: ['defaultValue'],
  aggregation: ['aggregation'],
  meter: ['meter'],
};
const PARTS = Object.keys(FILLED_BY) as Part[];

/** The understood parts that still decide their fields, in the order of their chips. */
export const activeParts = ({ understood }: TrackerLine, byHand: ByHand): Part[] =>
  PARTS.filter((part) => part in understood && !FILLED_BY[part].some((field) => field !== 'kind' && field in byHand));

/** An amount as its field holds it: in the form's unit, and rounded only where it was converted. */
function fieldText(amount: Amount, field: AmountField, unit: UnitChoice, { catalog, locale }: LineContext): string {
  return editableNumber(shownSetting(unitsWith(catalog, unit.newUnit), amount, field, unit.unitId), locale);
}

/** A number in the typed line keeps the line's unit, so "2 L a day" becomes 2000 if the user picks ml. */
function amountFromLine(value: number, said: UnitChoice, chosen: UnitChoice, { catalog }: LineContext): Amount {
  if (!said.newUnit || said === chosen) return { value, unitId: said.unitId };
  const { size } = said.newUnit;
  const converts = size && unitsWith(catalog, chosen.newUnit).conversion(size.unitId, chosen.unitId);
  return converts ? { value: withoutNoise(value * size.value), unitId: size.unitId } : { value, unitId: null };
}

/** A line's metric once the fields that were set by hand are in it. */
function metricWith({ understood, metric, guess }: TrackerReading, byHand: ByHand, context: LineContext): Metric {
  const { kind = metric.kind, unit = metric.unit } = byHand;
  const isRemeasured = byHand.unit?.unitId && !understood.range && !understood.meter;
  const usual = isRemeasured ? metricFor(unit, guess, context) : metric;
  const { aggregation = understood.aggregation ?? usual.aggregation, meter = usual.meter } = byHand;
  return { ...usual, kind, unit, aggregation, meter };
}

/** Whether the limits that were typed by hand, if any, leave room for a value. */
function isAllowed(value: number, { min = '', max = '' }: ByHand, context: AmountContext): boolean {
  const [least, most] = [min, max].map((text) => readAmount(text, context));
  return (least.status !== 'read' || least.value <= value) && (most.status !== 'read' || value <= most.value);
}

/**
 * A new tracker's fields: what was set by hand, then what the line says, then what its reading suggests. A bare line,
 * such as a file's header, is given no kind, unit or default that it doesn't state.
 */
export function newValues(line: TrackerLine | TrackerReading, byHand: ByHand, context: LineContext): FormValues {
  const { catalog, locale } = context;
  const { name, understood } = line;
  const isReading = 'metric' in line;
  const guess = isReading ? line.guess : guessFrom(name, context);
  const read = isReading ? line.metric : metricFor(understood.unit ?? PLAIN_NUMBER.unit, guess, context);
  const metric = metricWith({ ...line, guess, metric: read }, byHand, context);
  const { kind, aggregation, meter, range } = metric;
  const isTime = kindOf({ kind }).circular;
  const goal = isTime ? deadlineIn(name) : understood.goal;

  const formula = { name, formula: byHand.formula ?? '', earlierFormula: null };
  const stored = hasFormula({ kind }) ? readFormulaField(formula, context).formula : null;
  const choice = stored && !byHand.unit ? suggestFormulaUnit(context, stored) : metric.unit;
  const units = unitsWith(catalog, choice.newUnit);
  const unit = units.get(choice.unitId);
  const text = (field: AmountField, value: number | undefined, said = understood.unit ?? choice): string =>
    value === undefined ? '' : fieldText(amountFromLine(value, said, choice, context), field, choice, context);
  const oneTap = isReading ? suggestOneTap(guess, metric, catalog) : undefined;
  const allowedTap = oneTap && isAllowed(oneTap, byHand, { units, locale, unit }) ? oneTap : undefined;
  return {
    ...formula,
    name: isTime && isReading ? withoutDeadline(name) : name,
    kind,
    unit: choice,
    meter,
    aggregation,
    captureStyle: suggestStyle(guess, metric, unit),
    blankDays: suggestBlankDays(guess, metric, catalog),
    ...suggestLook(catalog, guess, kind),
    min: text('min', range?.min),
    max: text('max', range?.max),
    step: editableNumber(meter ? 1 : suggestStep(unit, guess.traits.has('drink'), range), locale),
    defaultValue: text('defaultValue', understood.usual) || text('defaultValue', allowedTap, choice),
    ...planValuesOf(goal, understood.schedule, (value) => text('goal', value)),
    stars: understood.kind?.stars ?? starsOf({ max: null }),
    options: (understood.kind?.options ?? guess.options ?? ['', '']).map((label, index) => ({
      key: String(index),
      label,
    })),
    overnight: null,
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
    blankDays: tracker.blankDays,
    overnight: tracker.overnight,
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
    ...planValuesOf(goal, tracker.schedule, (value) =>
      fieldText({ value, unitId: goal!.unitId }, 'goal', unit, context),
    ),
    stars: starsOf(hasSetting(tracker, 'stars') ? tracker : { max: null }),
    options: offeredOptions(tracker).map(({ id, label }) => ({ key: id, label, saved: { id, label } })),
    group: tracker.group ?? '',
  };
}
