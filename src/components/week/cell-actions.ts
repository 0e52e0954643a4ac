import type { CommandTarget } from '@/commands/types';
import type { CellCommand } from '@/commands/week-commands';
import { translate } from '@/context/language';
import { notify, notifyFailure } from '@/context/notices';
import { holdsText, isLoggable } from '@/lib/kinds';
import { copiedText, editedText, filledTexts } from '@/lib/week/copy';
import { placePaste, type PlacedPaste } from '@/lib/week/paste';
import { canSkip, canTick } from '@/lib/week/plans';
import { entryCount, takesEntries } from '@/lib/week/rows';
import { cellAt, cellCount, cellsIn, placesIn, rangeOfSelection, spanning, type Way } from '@/lib/week/selection';
import { applyPlan, clearCells, planCells, skipCells, tickCells } from '@/operations/cells';

import type { Preview, SheetControl, SheetState } from './sheet-control';

/** A paste is always previewed, and a fill only if it would replace something, leave something out or reset a meter. */
async function offer(control: SheetControl, step: Preview['step'], { texts, outside }: PlacedPaste): Promise<void> {
  const plan = await planCells(control.app, texts);
  if (!plan) return;
  const has = (outcome: string): boolean => plan.some((planned) => planned.outcome === outcome);
  if (step === 'paste' || has('replaced') || has('refused') || plan.some(({ warning }) => warning))
    control.state.setState({ preview: { step, plan, outside } });
  else if (has('added')) await applyPlan(control.app, step, plan);
  else notify({ text: translate('week.preview.nothing') });
}

export async function pasteText(control: SheetControl, text: string | Promise<string>): Promise<void> {
  try {
    await offer(control, 'paste', placePaste(control.format, control.sheet, control.range, await text));
  } catch (error) {
    notifyFailure(error);
  }
}

/** Puts one text in every selected cell that can be logged to. */
export function fillWith(control: SheetControl, text: string): void {
  const { sheet, range } = control;
  const cells = cellsIn(sheet, range).filter((cell) => takesEntries(cell, sheet.today));
  void offer(control, 'fill', { texts: cells.map((cell) => ({ ...cell, text })), outside: 0 });
}

const fill = (control: SheetControl, way: Way): Promise<void> =>
  offer(control, 'fill', { texts: filledTexts(control.format, control.sheet, control.range, way), outside: 0 });

async function copy({ app, format, sheet, range }: SheetControl): Promise<void> {
  await app.services.clipboard.copyText(copiedText(format, sheet, range));
  notify({ text: translate('week.done.copied', { count: cellCount(range) }) });
}

export const showEntries = (control: SheetControl): void => control.state.setState({ opened: control.cursorCell });

/** Edits the cursor's cell in place. Several entries, a note or a source's readings don't fit there, and are listed. */
export function openCell(control: SheetControl): void {
  const cell = control.cursorCell;
  const { tracker } = cell.row;
  if (entryCount(cell.bucket) > (holdsText(tracker) || !isLoggable(tracker) ? 0 : 1)) return showEntries(control);
  const text = entryCount(cell.bucket) > 0 ? editedText(control.format, cell.row, cell) : '';
  if (isLoggable(tracker)) control.startDraft(text, text);
}

/** What the cell commands do to a selection, and the tracker and day that the Tracker menu acts on. */
export function cellTarget(
  control: SheetControl,
  { sheet, selection }: Pick<SheetState, 'sheet' | 'selection'>,
): CommandTarget {
  if (sheet.rows.length === 0) return {};
  const { app, state } = control;
  const { today } = sheet;
  const range = rangeOfSelection(selection);
  const cells = cellsIn(sheet, range);
  const cursor = cellAt(sheet, selection.cursor);
  const shown = placesIn(range).map(({ row, column }) => sheet.rows[row].cells[column]);
  const [tickable, skippable] = [cells.filter((cell) => canTick(cell, today)), cells.filter(canSkip)];
  const loggable = cells.filter(({ row }) => isLoggable(row.tracker));

  const actions: Record<CellCommand, false | (() => unknown)> = {
    tick: tickable.length > 0 && (() => tickCells(app, tickable)),
    edit: takesEntries(cursor, today) && (() => openCell(control)),
    entries: cells.length === 1 && entryCount(shown[0].bucket) > 0 && (() => showEntries(control)),
    skip: skippable.length > 0 && (() => skipCells(app, skippable)),
    copy: () => copy(control).catch(notifyFailure),
    paste: () => pasteText(control, app.services.clipboard.readText()),
    fillRight: range.right > range.left && (() => fill(control, 'across')),
    fillDown: range.bottom > range.top && (() => fill(control, 'down')),
    selectRange: () => state.setState({ choosingCorner: true, showsCursor: true }),
    selectAll() {
      control.select(spanning(sheet, { row: 0, column: 0 }, { row: Infinity, column: Infinity }));
      control.focus();
    },
    clear: loggable.length > 0 && (() => clearCells(app, loggable)),
  };
  const handlers = Object.fromEntries(Object.entries(actions).map(([name, run]) => [`cell.${name}`, run || undefined]));
  if (cursor.day > today) return { handlers };
  return { trackerId: cursor.row.tracker.id, day: cursor.day < today ? cursor.day : undefined, handlers };
}
