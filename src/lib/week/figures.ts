import type { Tracker } from '@/lib/catalog';
import { describeTotals } from '@/lib/entries/facts';
import { isQuitting, periodOf } from '@/lib/goals';
import { isNeutral, timesDue } from '@/lib/goals/judge';
import { isAsNeeded } from '@/lib/goals/schedule';
import { standingOf } from '@/lib/goals/words';
import { hasFormula, hasSetting, measureOf } from '@/lib/kinds';
import { addTotals, averageOf, noTotals, sumOf, type Bucket, type Totals } from '@/lib/stats/totals';
import { isolated } from '@/lib/text/direction';
import type { FormatContext } from '@/lib/text/format-context';
import type { Day } from '@/lib/time/days';
import { joinParts } from '@/lib/units/format';

import { pickNames, rowParts } from './cells';
import { entryCount, type Sheet, type WeekRow } from './rows';
import { cellCount, type CellRange } from './selection';

export interface WeekFigure {
  /** "41 cups". It is empty where there is nothing to tell. */
  figure: string;
  /** "goal met on 4 days". */
  note?: string;
}

function yesFigure({ t }: FormatContext, { cells }: WeekRow): string {
  const days = cells.map(({ judgement }) => judgement);
  const done = days.filter(({ isDone }) => isDone).length;
  const asked = days.flatMap(({ fellDue, isDone, verdict }) =>
    isDone || !isNeutral(verdict) ? { fellDue, isKept: isDone } : [],
  );
  const due = Math.max(done, timesDue(asked, days[0].day));
  const hasDueDays = days.every(({ schedule, period }) => !isAsNeeded(schedule) && period.from === period.to);
  return due === 0 ? '' : hasDueDays ? t('week.figure.of', { done, due }) : t('week.figure.days', { count: done });
}

function measureNote(format: FormatContext, row: WeekRow): string | undefined {
  const { tracker, pair, whole } = row;
  if (whole.value === null || hasFormula(tracker) || pair?.notation === 'times') return undefined;
  if (measureOf(tracker) === 'sum') return format.t('week.figure.total');
  if (entryCount(whole) < 2) return undefined;
  if (measureOf(tracker) === 'average') return format.t('week.figure.average');
  const hasMajority = Object.values(whole.totals.picks).some((count) => count > whole.totals.entries / 2);
  return hasMajority ? format.t('week.figure.mostly', { pick: pickNames(format, row, whole)[0] }) : undefined;
}

/** What a row ends with: its week in one figure, and how its goal stood on the week's last day so far. */
export function weekFigure(format: FormatContext, row: WeekRow, today: Day): WeekFigure {
  const { tracker, whole } = row;
  const days = row.cells.map(({ judgement }) => judgement).filter(({ day }) => day <= today);
  const { progress, period, verdict } = days[days.length - 1];
  const standing = progress && standingOf(format, tracker, { progress, period }, today);
  if (isQuitting(tracker))
    return verdict === 'off' ? { figure: '' } : { figure: standing?.text ?? '', note: standing?.note };

  const per = periodOf(progress?.goal);
  const isYes = measureOf(tracker) === 'yes';
  if (isYes && standing && per === 'week') return { figure: joinParts(standing.headline) };
  if (isYes) return { figure: yesFigure(format, row), note: per === 'day' ? undefined : standing?.text };

  const figure = whole.value === null ? '' : joinParts(rowParts(format, row, whole));
  if (per !== 'day') return { figure, note: standing?.text ?? measureNote(format, row) };
  const count = days.filter((day) => day.verdict === 'met').length;
  return { figure, note: count > 0 ? format.t('week.figure.met', { count }) : measureNote(format, row) };
}

/** An average is taken over entries, as everywhere. Anything else counts each day's cell once, as a spreadsheet would. */
function totalsOf(tracker: Tracker, buckets: readonly Bucket[]): Totals {
  const all = noTotals();
  const isPerEntry = measureOf(tracker) === 'average' && !hasFormula(tracker);
  for (const { totals, value } of buckets)
    if (value !== null)
      addTotals(all, isPerEntry ? totals : { ...totals, count: 1, sum: value, min: value, max: value });
  return all;
}

function joinBuckets(tracker: Tracker, buckets: readonly Bucket[]): Bucket {
  const totals = totalsOf(tracker, buckets);
  return { ...buckets[0], totals, value: (measureOf(tracker) === 'average' ? averageOf : sumOf)(totals) };
}

/** What the selected cells come to: their sum and average if they share a unit, and otherwise each row's own figure. */
export function describeRange(format: FormatContext, { rows }: Sheet, cells: CellRange): string {
  const filled = rows
    .slice(cells.top, cells.bottom + 1)
    .map((row) => ({ ...row, buckets: row.cells.slice(cells.left, cells.right + 1).map(({ bucket }) => bucket) }))
    .filter(({ buckets }) => buckets.some(({ value }) => value !== null));
  const first = filled.at(0)?.tracker;
  const addUp = filled.every(
    ({ tracker, pair }) => !pair && hasSetting(tracker, 'unit') && tracker.unitId === first?.unitId,
  );

  const ownFigure = ({ buckets, ...row }: (typeof filled)[number]): string => {
    const partners = buckets.flatMap(({ partner }) => partner ?? []);
    const partner = row.pair && { ...partners[0], ...joinBuckets(row.pair.second, partners) };
    const amount = joinParts(rowParts(format, row, { ...joinBuckets(row.tracker, buckets), partner }));
    const isAverage = measureOf(row.tracker) === 'average' && buckets.length > 1 && row.pair?.notation !== 'times';
    const figure = isAverage ? format.t('table.average', { amount }) : amount;
    return filled.length > 1 ? `${isolated(row.name)} ${figure}` : figure;
  };
  const facts =
    first && addUp
      ? describeTotals(
          format,
          first,
          totalsOf(
            first,
            filled.flatMap(({ buckets }) => buckets),
          ),
        )
      : filled.map(ownFigure);
  return [format.t('week.selection.cells', { count: cellCount(cells) }), ...facts].join(' · ');
}
