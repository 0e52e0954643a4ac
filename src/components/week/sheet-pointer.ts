import type { MouseEvent } from 'react';

import { openMenu, type MenuAnchor } from '@/commands/run';
import { takesAmounts } from '@/lib/kinds';
import { canTick } from '@/lib/week/plans';
import { entryCount, takesEntries } from '@/lib/week/rows';
import { cellCount, only, type Place } from '@/lib/week/selection';
import { tickCells } from '@/operations/cells';
import { openLogOn } from '@/operations/one-tap';

import { cellTarget, openCell, showEntries } from './cell-actions';
import type { SheetControl } from './sheet-control';

/** The `dataSet` of the part of a cell that a click ticks. The rest of the cell only selects it. */
export const TICK_AREA = { ticks: '' };

const extendTo = (control: SheetControl, corner: Place): void =>
  control.select({ cursor: control.state.getState().selection.cursor, corner });

/** A menu that is opened within the selection is for all of it. */
function selectForMenu(control: SheetControl, place: Place): void {
  const { top, left, bottom, right } = control.range;
  const isInside = place.row >= top && place.row <= bottom && place.column >= left && place.column <= right;
  control.select(isInside ? control.state.getState().selection : only(place));
}

export function pressCell(control: SheetControl, place: Place, event: MouseEvent<HTMLElement>): void {
  event.preventDefault();
  // A menu opens whatever the draft holds, and must be for the cell under the pointer.
  if (event.button === 2) control.leaveDraft();
  if (!control.finishDraft()) return;
  control.focus();
  if (event.button !== 0) return selectForMenu(control, place);
  if (event.shiftKey) return extendTo(control, place);
  control.select(only(place));
  if (event.detail === 2 && !canTick(control.cursorCell, control.sheet.today)) openCell(control);
}

export function dragOverCell(control: SheetControl, place: Place, { buttons }: MouseEvent<HTMLElement>): void {
  const { focused, draft } = control.state.getState();
  if (buttons === 1 && focused && !draft) extendTo(control, place);
}

/** A click on a yes/no's mark ticks it, unless it ended a drag or is the second of a double-click. */
export function releaseCell(control: SheetControl, { button, detail, target }: MouseEvent<HTMLElement>): void {
  const isClick = button === 0 && detail === 1 && cellCount(control.range) === 1 && !control.state.getState().draft;
  const cell = control.cursorCell;
  if (isClick && (target as HTMLElement).closest('[data-ticks]') && canTick(cell, control.sheet.today))
    void tickCells(control.app, [cell]);
}

/** One tap ticks a yes/no. An amount is typed in place where there is room, and anything else goes to Quick Log. */
export function tapCell(control: SheetControl, place: Place, typesInPlace: boolean): void {
  const { app, state } = control;
  // A touch keyboard has no Escape, so a second tap gives up a draft that was refused.
  if (state.getState().draft?.problem) control.dropDraft();
  if (!control.finishDraft()) return;
  if (state.getState().choosingCorner) return extendTo(control, place);

  control.select(only(place), false);
  const { cursorCell: cell, sheet } = control;
  const { tracker } = cell.row;
  const isOpen = takesEntries(cell, sheet.today);
  if (canTick(cell, sheet.today)) void tickCells(app, [cell]);
  else if (isOpen && typesInPlace && takesAmounts(tracker)) openCell(control);
  else if (entryCount(cell.bucket) > 0) showEntries(control);
  else if (isOpen) openLogOn(app, tracker, cell.day < sheet.today ? cell.day : undefined);
}

export function openCellMenu(control: SheetControl, anchor?: MenuAnchor | null, place?: Place): void {
  control.leaveDraft();
  if (place) selectForMenu(control, place);
  openMenu('onCell', cellTarget(control, control.state.getState()), anchor);
}
