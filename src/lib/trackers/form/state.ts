import { dequal } from 'dequal';

import type { Tracker } from '@/lib/catalog/types';
import { starsOf } from '@/lib/catalog/values';
import { hasSetting } from '@/lib/kinds';
import { STARS } from '@/lib/kinds/rating';
import { plainLine, type Part } from '@/lib/phrases/tracker-line';
import { MOST_READINGS, readingAs, readingsOf, type TrackerReading } from '@/lib/phrases/tracker-readings';
import type { LineContext } from '@/lib/phrases/tracker/line';
import { guessFrom } from '@/lib/topics/guess';
import { isYesNo, metricKey, PLAIN_NUMBER, typeOfMetric, type Metric } from '@/lib/topics/metrics';

import { checkForm, type CheckedForm } from './draft';
import { metricOfDraft } from './metric-types';
import { activeParts, newValues, savedValues, type ByHand, type FormValues } from './values';

/** What the user has done in the editor. */
export interface FormInput {
  text: string;
  dismissed: Part[];
  byHand: ByHand;
  /** The way of tracking that they chose, in place of the best one. */
  picked?: Metric;
}

export interface FormState {
  line: TrackerReading;
  /** The line as it reads before any way of tracking is picked. */
  bestLine: TrackerReading;
  chips: Part[];
  values: FormValues;
  checked: CheckedForm;
  /** The readings on offer, with the form itself at `chosen`. */
  offers: { metric: Metric; checked: CheckedForm }[];
  chosen: number;
  changed: boolean;
}

/** The fields that a way of tracking decides, so that choosing another sets them afresh. */
const METRIC_FIELDS = [
  'kind',
  'unit',
  'captureStyle',
  'aggregation',
  'meter',
  'min',
  'max',
  'step',
  'defaultValue',
  'stars',
  'blankDays',
] satisfies (keyof FormValues)[] as string[];

const fieldsWhere = (values: ByHand, decidedByMetric: boolean): ByHand =>
  Object.fromEntries(Object.entries(values).filter(([field]) => METRIC_FIELDS.includes(field) === decidedByMetric));

export const withPick = (input: Omit<FormInput, 'text'>, picked: Metric): Omit<FormInput, 'text'> => ({
  ...input,
  picked,
  byHand: fieldsWhere(input.byHand, false),
});

export function newTrackerState({ text, dismissed, byHand, picked }: FormInput, context: LineContext): FormState {
  const readings = readingsOf(text, context, dismissed);
  const [bestLine] = readings;
  const placeOf = (metric: Metric): number =>
    readings.findIndex((other) => metricKey(other.metric, context.catalog) === metricKey(metric, context.catalog));
  // A pick outlasts further typing. Where the name no longer suggests it, it takes the last place.
  if (picked && placeOf(picked) < 0)
    readings.splice(MOST_READINGS - 1, 1, readingAs(text, readings[0], picked, context));
  const start = picked ? placeOf(picked) : 0;
  const line = readings[start];
  // What was picked as a level or a meter stays one in any unit.
  const kept = picked && (picked.aggregation === 'avg' || picked.meter) ? picked : undefined;
  const values = newValues(
    line,
    { ...(kept && { aggregation: kept.aggregation, meter: kept.meter }), ...byHand },
    context,
  );
  const checked = checkForm(values, context);

  // A unit chosen by hand can turn the form into one of the other readings.
  const metric = metricOfDraft(checked.draft);
  const chosen = placeOf(metric) < 0 ? start : placeOf(metric);
  const offers = readings.map((reading, place) =>
    place === chosen
      ? { metric, checked }
      : {
          metric: reading.metric,
          checked: checkForm(newValues(reading, fieldsWhere(byHand, false), context), context),
        },
  );
  const changed = text.trim() !== '' || !dequal(values, newValues(line, {}, context));
  return { line, bestLine, values, checked, offers, chosen, changed, chips: activeParts(line, byHand) };
}

/** A saved tracker's fields for another way of tracking. Stars become a scale of the same length, and back. */
function retracked(saved: Tracker, line: TrackerReading, context: LineContext): ByHand {
  const { metric } = line;
  const range = metric.range && hasSetting(saved, 'stars') ? { min: 1, max: starsOf(saved) } : metric.range;
  // Answers have no unit, and one that a device logs before it hears of the change must still count.
  const unit = isYesNo(saved) && typeOfMetric(metric, context.catalog) === 'count' ? PLAIN_NUMBER.unit : metric.unit;
  const values = newValues({ ...line, metric: { ...metric, range, unit } }, {}, context);
  const stars = Math.min(STARS.most, Math.max(STARS.fewest, Math.ceil(starsOf(saved))));
  return { ...fieldsWhere(values, true), stars, ...(hasSetting(metric, 'options') && { options: values.options }) };
}

export function savedTrackerState(
  saved: Tracker,
  { text, byHand, picked }: FormInput,
  context: LineContext,
): FormState {
  const own = metricOfDraft(saved);
  const isOther = picked && metricKey(picked, context.catalog) !== metricKey(own, context.catalog);
  const line = { ...plainLine(text), guess: guessFrom(text, context), metric: isOther ? picked : own };
  const edits = { ...(isOther && retracked(saved, line, context)), ...byHand };
  const values = { ...savedValues(saved, edits.unit ?? own.unit, context), name: line.name, ...edits };
  const checked = checkForm(values, context, saved.id);
  const { typedBefore, ...shown } = values;
  const changed = !dequal(shown, savedValues(saved, own.unit, context));
  return {
    line,
    bestLine: line,
    values,
    checked,
    changed,
    chips: [],
    offers: [{ metric: line.metric, checked }],
    chosen: 0,
  };
}
