import type { Tracker } from '@/lib/catalog';
import { joinPair, pairLedBy } from '@/lib/checkins/pairs';
import { NO_NUMBER, numberParts } from '@/lib/entries/describe';
import { describeFormula } from '@/lib/formulas/text';
import { hasFormula, measureOf, takesAmounts } from '@/lib/kinds';
import { formatNumber } from '@/lib/numbers/format';
import { bucketParts } from '@/lib/stats/bucket-parts';
import type { Tally } from '@/lib/stats/streaks';
import { averageOf, type Bucket } from '@/lib/stats/totals';
import type { FormatContext } from '@/lib/text/format-context';
import { periodFigures, rangeParts, type PeriodFigure } from '@/lib/trackers/period-figures';

export interface Summary {
  count: number;
  /** Which table it belongs in. */
  group: 'measured' | 'medicine' | 'yes' | 'counted';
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
  const aggregate = bucketParts(formatContext, tracker, whole);
  const pair = whole.partner && pairLedBy(formatContext.catalog, tracker);
  const own = rangeParts(formatContext, tracker, whole.totals);
  const range = pair ? joinPair(pair, own, rangeParts(formatContext, pair.second, whole.partner!.totals)) : own;
  const addsUp = measureOf(tracker) === 'sum' && !hasFormula(tracker);
  return [
    { label: t('trackers.figures.average'), parts: addsUp ? average : aggregate },
    { label: t('trackers.figures.range'), parts: range },
    ...(addsUp ? [{ label: t('trackers.figures.total'), parts: aggregate }] : []),
  ];
}

const GROUPS = { sum: 'measured', average: 'measured', yes: 'yes', count: 'counted' } as const;

export function summaryOf(
  formatContext: FormatContext,
  tracker: Tracker,
  whole: Bucket,
  days: Tally | null,
  medicine?: PeriodFigure[],
): Summary {
  const count = whole.totals.entries;
  const parts = { figure: formatNumber(count, formatContext.locale), unit: '' };
  const rest = medicine ?? (count > 0 ? figuresAfterCount(formatContext, tracker, whole, days) : []);
  const group = medicine ? 'medicine' : GROUPS[measureOf(tracker)];
  return { count, group, figures: [{ label: formatContext.t('exporting.report.count'), parts }, ...rest] };
}

/** A caption that says what the figures measure, if that could be misread. */
export function captionOf(formatContext: FormatContext, tracker: Tracker): string | null {
  const { t } = formatContext;
  if (tracker.meter) return t('exporting.report.ofRises');
  if (hasFormula(tracker))
    return t('exporting.report.ofResults', { formula: describeFormula(formatContext, tracker.formula) });
  return takesAmounts(tracker) && measureOf(tracker) === 'sum' ? t('exporting.report.ofEntries') : null;
}
