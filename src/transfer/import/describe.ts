import { meantUnitId } from '@/lib/catalog/values';
import { describeEntry } from '@/lib/entries/describe';
import { editableNumber } from '@/lib/numbers/format';
import { readNumberWith } from '@/lib/numbers/read';
import { isolated } from '@/lib/text/direction';
import type { FormatContext } from '@/lib/text/format-context';
import type { Translate } from '@/lib/text/problem';
import { dayOf, type Moment } from '@/lib/time/days';
import { formatDay, formatTime } from '@/lib/time/format';

import type { Correction } from './corrections';
import { readDate } from './dates';
import type { Plan } from './outcome';
import type { Choices } from './plan';
import { isBare } from './targets';
import type { BadRow } from './types';

export interface Question {
  text: string;
  answers: { label: string; detail: string; assumed: boolean; choice: Choices }[];
}

/** What the file leaves open, with its own cell read each way. */
export function questionsOf(
  { dayOrder, decimalMark }: Plan,
  { t, locale }: Omit<FormatContext, 'catalog'>,
): Question[] {
  const [date, number] = [dayOrder.ambiguous, decimalMark.ambiguous];
  const questions: Question[] = [];
  if (date) {
    questions.push({
      text: t('importing.ask.date', { text: date }),
      answers: (['dmy', 'mdy'] as const).map((order) => ({
        label: formatDay(readDate(date)![order]!, 'shortWithYear', locale),
        detail: t(`importing.ask.${order}`),
        assumed: order === dayOrder.way,
        choice: { dayOrder: order },
      })),
    });
  }
  if (number) {
    questions.push({
      text: t('importing.ask.number', { text: number }),
      answers: (['.', ','] as const).map((mark) => ({
        label: editableNumber(readNumberWith(number, mark)!, locale),
        detail: t(number.includes(mark) ? 'importing.ask.decimals' : 'importing.ask.thousands'),
        assumed: mark === decimalMark.way,
        choice: { decimalMark: mark },
      })),
    });
  }
  return questions;
}

export const describeBadRow = ({ tracker, reason }: BadRow, t: Translate): string =>
  (tracker === undefined ? '' : `${tracker}: `) + t(reason.key, reason.params);

/** "Fuel, Jan 8, 2025: 42 L → 24 L", or "Fuel, 42 L: Jan 8, 2025 → Jan 9, 2025". */
export function describeCorrection({ row, entry, of }: Correction, format: FormatContext): string {
  const { locale, catalog } = format;
  const { value, target } = row;
  // Both numbers read as the file has them.
  const tracker = { ...target.tracker, unitId: meantUnitId(catalog, entry) };
  const sameTime = formatTime(entry, locale) === formatTime(row, locale);
  const when = (moment: Moment): string =>
    formatDay(dayOf(moment, 0), 'shortWithYear', locale) + (sameTime ? '' : ` ${formatTime(moment, locale)}`);
  const was = describeEntry(format, tracker, entry);
  if (of === 'time') return `${isolated(tracker.name)}, ${isolated(was)}: ${when(entry)} → ${when(row)}`;
  const unitId = isBare(row) ? tracker.unitId : row.unit.unitId;
  const now =
    typeof value === 'number'
      ? describeEntry(format, tracker, { ...entry, value, unitId, writtenAt: Infinity })
      : value;
  return `${isolated(tracker.name)}, ${when(entry)}: ${was} → ${now}`;
}
