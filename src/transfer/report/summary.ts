import type { Tracker } from '@/lib/catalog';
import { aggregateParts, NO_NUMBER, numberParts } from '@/lib/entries/describe';
import { describeFormula } from '@/lib/formulas/text';
import { hasFormula, measureOf, takesAmounts } from '@/lib/kinds';
import { formatNumber } from '@/lib/numbers/format';
import type { Tally } from '@/lib/stats/streaks';
import { averageOf, type Bucket } from '@/lib/stats/totals';
import type { FormatContext } from '@/lib/text/format-context';
import { periodFigures, rangeParts, type PeriodFigure } from '@/lib/trackers/period-figures';

export interface Summary {
  count: number;
  /** The count, then the average and range, or their equivalents if the entries aren't numbers. */
  figures: PeriodFigure[];
}

function figuresAfterCount(
  formatContext: FormatContext,
  tracker: Tracker,
  whole: Bucket,
  days: Tally | null,
): PeriodFigure[] {
  const { t } = formatContext;
  if (measureOf(tracker) === 'yes') return periodFigures(formatContext, tracker, whole, null, days);
  if (measureOf(tracker) === 'count') return periodFigures(formatContext, tracker, whole, null).slice(1);

  const mean = averageOf(whole.totals);
  const average = mean === null ? NO_NUMBER : numberParts(formatContext, tracker, mean, 'rounded');
  const aggregate = aggregateParts(formatContext, tracker, whole.value);
  const addsUp = measureOf(tracker) === 'sum' && !hasFormula(tracker);
  return [
    { label: t('trackers.figures.average'), parts: addsUp ? average : aggregate },
    { label: t('trackers.figures.range'), parts: rangeParts(formatContext, tracker, whole.totals) },
    ...(addsUp ? [{ label: t('trackers.figures.total'), parts: aggregate }] : []),
  ];
}

export function summaryOf(formatContext: FormatContext, tracker: Tracker, whole: Bucket, days: Tally | null): Summary {
  const count = whole.totals.entries;
  const parts = { figure: formatNumber(count, formatContext.locale), unit: '' };
  const rest = count > 0 ? figuresAfterCount(formatContext, tracker, whole, days) : [];
  return { count, figures: [{ label: formatContext.t('exporting.report.count'), parts }, ...rest] };
}

/** A caption that says what the figures measure, if that could be misread. */
export function captionOf(formatContext: FormatContext, tracker: Tracker): string | null {
  const { t } = formatContext;
  if (tracker.meter) return t('exporting.report.ofRises');
  if (hasFormula(tracker))
    return t('exporting.report.ofResults', { formula: describeFormula(formatContext, tracker.formula) });
  return takesAmounts(tracker) && measureOf(tracker) === 'sum' ? t('exporting.report.ofEntries') : null;
}
