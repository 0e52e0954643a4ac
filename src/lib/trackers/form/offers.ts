import type { IconName } from '@/constants/icons';
import type { Tracker } from '@/lib/catalog/types';
import { amountIn, starsOf } from '@/lib/catalog/values';
import { isQuitting } from '@/lib/goals/kinds';
import { describeGoal, describeSchedule } from '@/lib/goals/words';
import { hasSetting, takesAmounts } from '@/lib/kinds';
import { STYLES } from '@/lib/kinds/styles';
import { readingsOf } from '@/lib/phrases/tracker-readings';
import type { LineContext } from '@/lib/phrases/tracker/line';
import type { FormatContext } from '@/lib/text/format-context';
import { capitalised, firstFew } from '@/lib/text/letters';
import { typeOfMetric } from '@/lib/topics/metrics';
import type { MetricType } from '@/lib/topics/types';
import { formatAmount } from '@/lib/units/format';
import { withSize } from '@/lib/units/sizes';

import { previewFormat } from './describe';
import { checkForm, previewOf, type CheckedForm } from './draft';
import { METRIC_TYPES, metricOfDraft } from './metric-types';
import { newValues } from './values';

/** A tracker as it is offered to the user: "Time spent", "Minutes, with a timer". */
export interface ReadingWords {
  icon: IconName;
  title: string;
  detail: string;
}

function numberFacts(format: FormatContext, tracker: Tracker, type: MetricType): string {
  const { t, locale, catalog } = format;
  const { min, max, meter, aggregation, defaultValue } = tracker;
  if (type === 'scale' && min && max) return t('editor.understood.range', { min: min.value, max: max.value });
  const measuredIn = catalog.units.get(tracker.unitId);
  const unit = measuredIn
    ? capitalised(withSize(format, measuredIn, measuredIn.names[locale.language].plural))
    : t('editor.readings.facts.number');
  if (meter) return t('editor.readings.facts.meter', { unit });
  if (STYLES[tracker.captureStyle].timed) return t('editor.readings.facts.timer', { unit });
  const oneTap = aggregation === 'sum' ? amountIn(catalog, defaultValue, tracker.unitId) : null;
  if (oneTap) return t('editor.readings.facts.oneTap', { unit, amount: formatAmount(oneTap, null, locale) });
  return t(`editor.readings.facts.${aggregation}`, { unit });
}

function facts(format: FormatContext, tracker: Tracker, type: MetricType): string {
  if (takesAmounts(tracker)) return numberFacts(format, tracker, type);
  if (hasSetting(tracker, 'stars')) return format.t('editor.facts.stars', { count: starsOf(tracker) });
  const options = tracker.options.map(({ label }) => label);
  return firstFew(options, 4) || format.t(`editor.readings.hints.${type}`);
}

export function describeOffer(format: FormatContext, form: CheckedForm): ReadingWords {
  const { t, catalog } = format;
  const [tracker, withUnit] = [previewOf(form), previewFormat(format, form)];
  const type = typeOfMetric(metricOfDraft(form.draft), catalog);
  const goal = describeGoal(withUnit, tracker);
  if (isQuitting(tracker) && !takesAmounts(tracker))
    return { icon: 'ban', title: t('goals.quit.reading'), detail: t('goals.form.quitHint') };
  const days = tracker.schedule && describeSchedule(format, tracker.schedule);
  return {
    icon: METRIC_TYPES[type].icon,
    title: t(`editor.readings.types.${type === 'money' && tracker.aggregation === 'avg' ? 'balance' : type}`),
    detail: [facts(withUnit, tracker, type), goal && t('editor.facts.goal', { goal }), days]
      .filter(Boolean)
      .join(' · '),
  };
}

/** The trackers that a line could make with nothing set by hand, best first. */
export const formsFor = (line: string, context: LineContext): CheckedForm[] =>
  readingsOf(line, context).map((reading) => checkForm(newValues(reading, {}, context), context));
