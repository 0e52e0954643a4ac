import { dequal } from 'dequal';

import { entryValue } from '@/lib/catalog/values';
import { entryFor } from '@/lib/checkins/checkins';
import { unsaved } from '@/lib/entries/describe';
import { valueForKind, type EntryValue } from '@/lib/entries/rules';
import { isQuitting } from '@/lib/goals';
import { isTicked } from '@/lib/goals/status';
import { isLoggable, measureOf } from '@/lib/kinds';
import { shownNumber } from '@/lib/numbers/format';
import type { Day } from '@/lib/time/days';

import { cellText, type CellText } from './copy';
import { takesEntries, trackersOfRow, type CellRef, type StoredCell } from './rows';
import { readCell, type SheetFormat, type Typed, type TypedLog } from './typing';

/** What to write for one cell. It names entries by id, so one that arrives from another device meanwhile is left alone. */
export interface CellChange extends CellRef {
  removeIds?: string[];
  edits?: { id: string; value: EntryValue }[];
  /** For each new entry, a value for each tracker of the row. */
  adds?: EntryValue[][];
  /** Skips the day, or with false stops skipping it. */
  skips?: boolean;
}

const isSkipped = ({ judgement }: StoredCell): boolean => judgement.dayOff === 'skipped';

/** Logging to a day or clearing it takes its skip back. */
const unskipped = (cell: StoredCell): CellChange => ({
  row: cell.row,
  day: cell.day,
  ...(isSkipped(cell) && { skips: false }),
});

export const clearing = (cell: StoredCell): CellChange => ({
  ...unskipped(cell),
  removeIds: cell.entries.map(({ id }) => id),
});

export const adding = (cell: StoredCell, { values, count }: TypedLog): CellChange => ({
  ...unskipped(cell),
  adds: Array<EntryValue[]>(count).fill(values),
});

/** A lone entry is corrected, so that it keeps its time, note and attachments. Several give way to a new one. */
export function replacing(cell: StoredCell, typed: TypedLog): CellChange {
  const own = trackersOfRow(cell.row).flatMap((tracker) => entryFor(cell.entries, tracker) ?? []);
  const isLone = typed.count === 1 && own.length === typed.values.length && own.length === cell.entries.length;
  if (!isLone) return { ...clearing(cell), ...adding(cell, typed) };
  return { ...unskipped(cell), edits: own.map(({ id }, index) => ({ id, value: typed.values[index] })) };
}

export const canTick = (cell: CellRef, today: Day): boolean =>
  measureOf(cell.row.tracker) === 'yes' && !isQuitting(cell.row.tracker) && takesEntries(cell, today);

/** Ticks those that lack their yes, or unticks them all if none does. */
export function ticking(cells: readonly StoredCell[]): CellChange[] {
  const open = cells.filter(({ row, judgement }) => !isTicked(row.tracker, judgement));
  if (open.length === 0) return cells.map(clearing);
  return open.map((cell) => {
    const yes: TypedLog = { action: 'log', values: [valueForKind(cell.row.tracker, { value: 1 })], count: 1 };
    return (cell.entries.length === 1 && !cell.judgement.isDone ? replacing : adding)(cell, yes);
  });
}

export const canSkip = ({ row: { tracker } }: CellRef): boolean => isLoggable(tracker) && !isQuitting(tracker);

/** Skips the days, or stops skipping them if they all are. Paused days stay paused. */
export function skipping(cells: readonly StoredCell[]): CellChange[] {
  const free = cells.filter(({ judgement }) => judgement.dayOff !== 'paused');
  const skips = !free.every(isSkipped);
  return free.map(({ row, day }) => ({ row, day, skips }));
}

export interface PlannedCell {
  cell: StoredCell;
  text: string;
  typed: Typed;
  outcome: 'added' | 'replaced' | 'same' | 'refused';
  change?: CellChange;
  /** Why the value is doubtful, although it can be saved. */
  warning?: string;
}

/** A total that comes back from a spreadsheet as it went there must not replace the entries behind it. */
function holdsAlready(format: SheetFormat, cell: StoredCell, text: string, typed: Typed): boolean {
  const held = cellText(format, cell.row, cell);
  if (held.replace(/\s+/g, ' ') === text.replace(/\s+/g, ' ')) return true;
  if (typed.action === 'skip') return cell.judgement.dayOff !== null;
  const meaning = (read: Typed): unknown =>
    read.action === 'log' &&
    trackersOfRow(cell.row).map((tracker, index) => {
      const amount = entryValue(format.catalog, tracker, unsaved(tracker, read.values[index]));
      return [read.count, amount === null ? read.values[index] : shownNumber(amount)];
    });
  return typed.action === 'log' && dequal(meaning(typed), meaning(readCell(format, cell, held)));
}

/** What a paste or a fill would do to each cell. `cells` are those of `texts`, in the same order. */
export function planTexts(
  format: SheetFormat,
  texts: readonly CellText[],
  cells: readonly StoredCell[],
): PlannedCell[] {
  return texts.map(({ text }, index): PlannedCell => {
    const cell = cells[index];
    const typed = readCell(format, cell, text);
    const read = { cell, text, typed };
    if (holdsAlready(format, cell, text, typed)) return { ...read, outcome: 'same' };
    if (typed.action === 'skip') return { ...read, outcome: 'added', change: skipping([cell])[0] };
    if (typed.action !== 'log') return { ...read, outcome: 'refused' };
    return { ...read, outcome: cell.entries.length > 0 ? 'replaced' : 'added', change: replacing(cell, typed) };
  });
}
