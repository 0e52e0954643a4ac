import { parseContextOf } from '@/lib/capture/draft';
import type { Tracker } from '@/lib/catalog';
import { offeredOptions } from '@/lib/catalog/values';
import { readPair } from '@/lib/checkins/pair-text';
import { pairParts } from '@/lib/checkins/pairs';
import { describeEntry, unsaved } from '@/lib/entries/describe';
import { valueForKind, valueProblem, type EntryValue } from '@/lib/entries/rules';
import { isQuitting } from '@/lib/goals';
import { hasSetting, holdsText, isLoggable, isRunningTotal, kindOf, takesAmounts } from '@/lib/kinds';
import { readNumber } from '@/lib/numbers/read';
import type { FormatContext } from '@/lib/text/format-context';
import { firstFew } from '@/lib/text/letters';
import { fold } from '@/lib/text/names';
import type { Message } from '@/lib/text/problem';
import type { Day } from '@/lib/time/days';
import { joinParts } from '@/lib/units/format';

import { takesEntries, trackersOfRow, type CellRef, type SheetRow, type StoredCell } from './rows';

const MOST_OPTIONS_NAMED = 8;
const DASHES = ['-', '–', '—', '−'];

export interface SheetFormat extends FormatContext {
  today: Day;
}

export interface TypedLog {
  action: 'log';
  /** One for each tracker of the row. */
  values: EntryValue[];
  /** How many times to log them: three for "3x8 @ 60". */
  count: number;
}

export type Typed = TypedLog | { action: 'clear' } | { action: 'skip' } | { action: 'refuse'; problem: Message };

type Readable = CellRef & Partial<Pick<StoredCell, 'usual'>>;

const refuse = (problem: Message): Typed => ({ action: 'refuse', problem });

/** A leading plus asks for another entry, beside those that the cell has. */
export function splitPlus(typed: string): { text: string; adds: boolean } {
  const text = typed.replace(/^\s*\+\s*(?=\S)/, '');
  return { text, adds: text !== typed };
}

function meansSkip({ t }: FormatContext, tracker: Tracker, text: string): boolean {
  const isIt = (word: string): boolean => fold(word) === fold(text);
  return (
    [...DASHES, t('week.cell.skip'), t('week.cell.skipped')].some(isIt) &&
    !tracker.options.some(({ label }) => isIt(label))
  );
}

function readValue({ t, locale, catalog }: FormatContext, { row: { tracker }, usual }: Readable, text: string): Typed {
  const kind = kindOf(tracker);
  const context = { ...parseContextOf(tracker, { t, locale, units: catalog.units }), last: usual };
  const readings = kind.readWords?.(text, context, tracker) ?? [kind.read(text, context, tracker)];
  if (hasSetting(tracker, 'options') && readings.length !== 1) {
    const labels = offeredOptions(tracker).map(({ label }) => label);
    return refuse({ key: 'week.problem.pickOne', params: { values: firstFew(labels, MOST_OPTIONS_NAMED) } });
  }
  const read = readings.at(0) ?? kind.read(text, context, tracker);
  return 'key' in read ? refuse(read) : { action: 'log', values: [valueForKind(tracker, read)], count: 1 };
}

function readValues(format: FormatContext, cell: Readable, text: string): Typed {
  const { pair } = cell.row;
  if (!pair) return readValue(format, cell, text);
  const reading = readPair(pair, text, format);
  return reading
    ? { action: 'log', values: reading.values, count: reading.count }
    : refuse({ key: `week.problem.${pair.notation}` });
}

/** What a text means in a cell, whether it was typed, filled or pasted there. */
export function readCell(format: SheetFormat, cell: Readable, typed: string): Typed {
  const { row, day } = cell;
  const text = typed.trim();
  if (!isLoggable(row.tracker)) return refuse({ key: 'entries.problem.readOnly', params: { tracker: row.name } });
  if (text === '') return { action: 'clear' };
  if (meansSkip(format, row.tracker, text))
    return isQuitting(row.tracker) ? refuse({ key: 'week.problem.noSkipping' }) : { action: 'skip' };
  if (day > format.today) return refuse({ key: 'week.problem.future' });

  const read = readValues(format, cell, text);
  if (read.action !== 'log') return read;
  const [problem] = trackersOfRow(row).flatMap(
    (tracker, index) => valueProblem(format.catalog, tracker, read.values[index], format.locale) ?? [],
  );
  return problem ? refuse(problem) : read;
}

/** "6.34 cups", "128/82 mmHg" or "3 × 60 kg × 8". */
export function describeTyped(format: FormatContext, row: SheetRow, { values, count }: TypedLog): string {
  const [first, second] = trackersOfRow(row).map((tracker, index) => unsaved(tracker, values[index]));
  const value = row.pair
    ? joinParts(pairParts(format, row.pair, first, second))
    : describeEntry(format, row.tracker, first);
  return count > 1 ? `${count} × ${value}` : value;
}

interface Draft extends Readable {
  text: string;
  /** How many entries its cell has. */
  seen: number;
  isSkipped: boolean;
}

/** What is worth saying of a text while it is typed. It may be unfinished, so a refusal waits until it is entered. */
export function describeDraft(format: SheetFormat, draft: Draft): string | undefined {
  const { t, locale } = format;
  const { text, adds } = splitPlus(draft.text);
  const typed = readCell(format, draft, text);
  if (typed.action === 'skip') return t(draft.isSkipped ? 'week.typing.unskips' : 'week.typing.skips');
  if (typed.action === 'refuse' && !takesEntries(draft, format.today))
    return t(typed.problem.key, typed.problem.params);
  if (typed.action !== 'log' || holdsText(draft.row.tracker)) return undefined;

  const value = describeTyped(format, draft.row, typed);
  if (adds) return t('week.typing.adds', { value });
  const isPlainNumber = takesAmounts(draft.row.tracker) && readNumber(text.trim(), locale)?.ambiguous === false;
  if (!isPlainNumber) return t('amounts.readAs', { amount: value });
  const mayMeanMore = draft.seen > (isRunningTotal(draft.row.tracker) ? 0 : 1);
  return mayMeanMore ? t('week.typing.holds', { count: draft.seen }) : undefined;
}
