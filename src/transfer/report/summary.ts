import type { Tracker } from '@/lib/catalog';
import { aggregateParts, NO_NUMBER, numberParts, type Wording } from '@/lib/describe';
import { describeFormula } from '@/lib/formulas/text';
import { formatNumber } from '@/lib/numbers/format';
import { periodFigures, rangeParts, type PeriodFigure } from '@/lib/period-figures';
import { averageOf, measureOf, type Bucket } from '@/lib/stats/totals';

/** What stands at the top of a tracker's part of the report. */
export interface Summary {
  count: number;
  /** The count, then the average and range, or what takes their place where the entries are not numbers. */
  figures: PeriodFigure[];
}

function figuresAfterCount(wording: Wording, tracker: Tracker, whole: Bucket): PeriodFigure[] {
  const { t } = wording;
  if (tracker.kind === 'yesno') return periodFigures(wording, tracker, whole, null);
  if (measureOf(tracker) === 'count') return periodFigures(wording, tracker, whole, null).slice(1);

  const mean = averageOf(whole.totals);
  const average = mean === null ? NO_NUMBER : numberParts(wording, tracker, mean, 'rounded');
  const aggregate = aggregateParts(wording, tracker, whole.value);
  const addsUp = measureOf(tracker) === 'sum' && tracker.kind !== 'calculated';
  return [
    { label: t('trackers.figures.average'), parts: addsUp ? average : aggregate },
    { label: t('trackers.figures.range'), parts: rangeParts(wording, tracker, whole.totals) },
    ...(addsUp ? [{ label: t('trackers.figures.total'), parts: aggregate }] : []),
  ];
}

export function summaryOf(wording: Wording, tracker: Tracker, whole: Bucket): Summary {
  const count = whole.totals.entries;
  const parts = { figure: formatNumber(count, wording.locale), unit: '' };
  const rest = count > 0 ? figuresAfterCount(wording, tracker, whole) : [];
  return { count, figures: [{ label: wording.t('exporting.report.count'), parts }, ...rest] };
}

/** What the figures are of, where a reader could take them for something else. */
export function captionOf(wording: Wording, tracker: Tracker): string | null {
  const { t } = wording;
  if (tracker.meter) return t('exporting.report.ofRises');
  if (tracker.kind === 'calculated')
    return t('exporting.report.ofResults', { formula: describeFormula(wording, tracker.formula) });
  return tracker.kind === 'number' && measureOf(tracker) === 'sum' ? t('exporting.report.ofEntries') : null;
}
