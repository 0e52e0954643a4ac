import { sum } from 'd3-array';

import type { Reader } from '@/db/reader';
import { loadHistories } from '@/db/repos/day-history';
import { loadAmountCounts } from '@/db/repos/report';
import type { Tracker } from '@/lib/catalog';
import { percentOf } from '@/lib/charts/words';
import { numberParts } from '@/lib/entries/describe';
import { dosesOf, looksLikeMedicine } from '@/lib/goals/doses';
import { describeSchedule } from '@/lib/goals/words';
import { takesAmounts } from '@/lib/kinds';
import { formatNumber } from '@/lib/numbers/format';
import { capitalised } from '@/lib/text/letters';
import type { PeriodFigure } from '@/lib/trackers/period-figures';
import { joinParts } from '@/lib/units/format';

import type { ReportJob } from './content';

/** More different amounts than this are measured out, like insulin or salt, and do have a useful average. */
const MOST_DOSE_SIZES = 4;

/** What was taken of what was due, and each size of dose, since their average may be a dose that nobody took. */
export async function loadMedicineFigures(
  reader: Reader,
  job: ReportJob,
  tracker: Tracker,
): Promise<PeriodFigure[] | undefined> {
  if (!looksLikeMedicine(tracker)) return undefined;
  const { formatContext, range, calendar } = job;
  const { t, locale } = formatContext;
  const sizes = takesAmounts(tracker) ? await loadAmountCounts(reader, tracker, range, MOST_DOSE_SIZES + 1) : [];
  const isRepeated = sizes.length <= 1 || sum(sizes, ({ count }) => count) > sizes.length;
  if (sizes.length > MOST_DOSE_SIZES || !isRepeated) return undefined;

  const [history] = await loadHistories(
    reader,
    [tracker],
    { from: range.from, to: Math.min(range.to, calendar.today) },
    calendar.weekStart,
  );
  const { taken, due, regimen, daysTaken, days } = dosesOf(history, range, calendar.today);
  const unit = due
    ? t('exporting.report.ofDue', { count: due, share: percentOf(formatContext, taken / due) })
    : t('exporting.report.asNeeded', { count: taken, daysTaken, days: t('charts.streak.length.day', { count: days }) });
  const doses = sizes.map(({ amount, count }) => {
    const name = joinParts(numberParts(formatContext, tracker, amount));
    return sizes.length > 1 ? t('charts.times', { name, times: count }) : name;
  });
  const often = regimen && describeSchedule(formatContext, regimen);
  const dose = capitalised([doses.join(', '), often].filter(Boolean).join(' · '));
  return [
    { label: t('exporting.report.taken'), parts: { figure: formatNumber(taken, locale), unit } },
    ...(dose ? [{ label: t('exporting.report.dose'), parts: { figure: dose, unit: '' } }] : []),
  ];
}
