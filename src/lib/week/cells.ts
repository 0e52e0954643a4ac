import { joinPair } from '@/lib/checkins/pairs';
import { aggregateParts, entryParts } from '@/lib/entries/describe';
import { goalKindOf, isQuitting } from '@/lib/goals';
import type { Judgement } from '@/lib/goals/judge';
import { isAsNeeded } from '@/lib/goals/schedule';
import { isTicked } from '@/lib/goals/status';
import { hasPicks, kindOf, measureOf, setsOwnTime } from '@/lib/kinds';
import { bucketParts } from '@/lib/stats/bucket-parts';
import type { Bucket } from '@/lib/stats/totals';
import { isolated } from '@/lib/text/direction';
import type { FormatContext } from '@/lib/text/format-context';
import { clipped } from '@/lib/text/letters';
import type { Day } from '@/lib/time/days';
import { formatDayNear } from '@/lib/time/format';
import { isClockUnit, joinParts, shortDuration, type ValueParts } from '@/lib/units/format';

import { entryCount, type CellRef, type DayCell, type SheetRow } from './rows';

const LONGEST_VALUE = 120;

/** A yes, a yes still to give, a day without a slip, a no or a slip, and a day on which nothing is asked. */
export type CellMark = 'tick' | 'open' | 'free' | 'cross' | 'dot';

export interface CellLook {
  mark?: CellMark;
  text?: string;
  /** Stands for `text` in a narrow cell, on one line. */
  short?: string;
  tone: 'plain' | 'met' | 'over' | 'faint';
  /** All of it in words: "8 cups", "3 entries", "goal met". */
  facts: string[];
}

/** What was picked, most often first. */
export function pickNames({ t }: FormatContext, { tracker }: SheetRow, { totals }: Bucket): string[] {
  const picks = Object.keys(totals.picks).sort((a, b) => totals.picks[b] - totals.picks[a]);
  return picks.flatMap((pick) => kindOf(tracker).picks?.name(t, pick, tracker) ?? []);
}

/** What some days of a row come to. Sets of different weights have no one figure, so they are counted. */
export function rowParts(format: FormatContext, { tracker, pair }: SheetRow, bucket: Bucket): ValueParts {
  const count = entryCount(bucket);
  if (!pair || (count > 1 && pair.notation === 'over')) return bucketParts(format, tracker, bucket);
  if (count > 1) return { figure: format.t('common.entries', { count }), unit: '' };
  return joinPair(
    pair,
    aggregateParts(format, pair.first, bucket.value),
    aggregateParts(format, pair.second, bucket.partner?.value ?? null),
  );
}

/** What a cell holds, or null if it is empty. */
export function cellParts(format: FormatContext, row: SheetRow, { bucket, last }: DayCell): ValueParts | null {
  const { tracker } = row;
  if (last) return entryParts(format, tracker, last);
  // A meter's rise is shared out over days that have no reading.
  if (tracker.meter || (bucket.value === null && entryCount(bucket) === 0)) return null;
  if (hasPicks(tracker)) return { figure: pickNames(format, row, bucket).join(', '), unit: '' };
  if (measureOf(tracker) === 'yes' && (bucket.value ?? 0) <= 1)
    return { figure: format.t(bucket.value ? 'common.yes' : 'common.no'), unit: '' };
  return rowParts(format, row, bucket);
}

export function describeCellValue(format: FormatContext, row: SheetRow, cell: DayCell): string {
  const parts = cellParts(format, row, cell);
  return parts ? clipped(joinParts(parts), LONGEST_VALUE) : '';
}

/** "Water, Wed, Oct 28". */
export const cellName = ({ locale }: FormatContext, { row, day }: CellRef, today: Day): string =>
  `${isolated(row.name)}, ${formatDayNear(day, today, 'medium', locale)}`;

/** Only a goal for the day itself colours a cell. */
function toneOf({ verdict, progress, period, dayOff }: Judgement): CellLook['tone'] {
  if (dayOff && !progress?.free) return 'faint';
  if (!progress || period.from < period.to || !goalKindOf(progress.goal).bounds || verdict === 'off') return 'plain';
  return progress.over ? 'over' : verdict === 'met' ? 'met' : 'plain';
}

function emptyLook({ t }: FormatContext, { tracker }: SheetRow, judgement: Judgement, today: Day): CellLook {
  const { day, dayOff, verdict, period, schedule, isScheduled, progress } = judgement;
  if (progress?.free && verdict !== 'off') return { mark: 'free', tone: 'met', facts: [t('goals.quit.noSlip')] };
  if (dayOff)
    return {
      text: t(`week.cell.${dayOff}`),
      short: t(`week.cell.short.${dayOff}`),
      tone: 'faint',
      facts: [t(`week.cell.${dayOff}`)],
    };
  if (!isScheduled && !isAsNeeded(schedule)) return { mark: 'dot', tone: 'faint', facts: [t('week.cell.notDue')] };
  const facts = [t('week.cell.empty')];
  if (measureOf(tracker) !== 'yes' || isQuitting(tracker) || day > today) return { tone: 'faint', facts };
  // No one past day was missed under a goal for the week.
  const isAsked = day === today || (isScheduled && period.from === period.to);
  return { mark: isAsked ? 'open' : 'dot', tone: 'faint', facts };
}

export function describeCell(format: FormatContext, row: SheetRow, cell: DayCell, today: Day): CellLook {
  const { t, catalog } = format;
  const { tracker } = row;
  const { judgement, bucket } = cell;
  const parts = cellParts(format, row, cell);
  if (!parts) return emptyLook(format, row, judgement, today);

  const [tone, count] = [toneOf(judgement), entryCount(bucket)];
  const facts = [
    describeCellValue(format, row, cell),
    count > 1 && t('common.entries', { count }),
    (tone === 'met' || tone === 'over') && t(`week.cell.${tone}`),
    judgement.dayOff !== null && t(`week.cell.${judgement.dayOff}`),
  ].filter((fact) => fact !== false);

  if (measureOf(tracker) === 'yes') {
    if (isQuitting(tracker)) return { mark: judgement.isDone ? 'cross' : 'free', tone, facts };
    if (!judgement.isDone) return { mark: 'cross', tone: 'faint', facts };
    return isTicked(tracker, judgement) ? { mark: 'tick', tone, facts } : { text: String(bucket.value), tone, facts };
  }
  const unit = catalog.units.get(tracker.unitId);
  if (setsOwnTime(tracker) || bucket.totals.unconverted > 0) return { text: facts[0], tone, facts };
  // The row says what unit its numbers are in.
  if (!unit || !isClockUnit(unit)) return { text: clipped(parts.figure, LONGEST_VALUE), tone, facts };
  const length = row.pair || cell.last ? null : bucket.value;
  return {
    text: facts[0],
    short: length === null ? undefined : shortDuration(length, unit, format.locale),
    tone,
    facts,
  };
}
