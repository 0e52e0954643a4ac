import { createStore } from 'zustand';

import type { App } from '@/context/app';
import { formatContextOf } from '@/context/language';
import type { Message } from '@/lib/text/problem';
import type { PlannedCell } from '@/lib/week/plans';
import { entryCount, type CellRef, type DayCell, type Sheet } from '@/lib/week/rows';
import {
  cellAt,
  followRows,
  moved,
  nextToLog,
  only,
  rangeOfSelection,
  type CellRange,
  type CellSelection,
  type Place,
  type Way,
} from '@/lib/week/selection';
import { readCell, splitPlus, type SheetFormat } from '@/lib/week/typing';
import { typeInCell } from '@/operations/cells';

/** What is being typed in a cell. */
export interface CellDraft extends CellRef {
  text: string;
  /** The text that would change nothing. */
  initial: string;
  /** How many entries the cell showed when the typing began. */
  seen: number;
  /** It was opened for editing, so left and right move the caret and not the cursor. */
  keepsArrows: boolean;
  problem?: Message;
}

export interface Preview {
  step: 'fill' | 'paste';
  plan: PlannedCell[];
  outside: number;
}

export interface SheetState {
  sheet: Sheet;
  selection: CellSelection;
  /** A finger needs no cursor until it selects something. */
  showsCursor: boolean;
  focused: boolean;
  /** The next tap sets the selection's corner. */
  choosingCorner: boolean;
  /** How far the rows are scrolled, roughly. */
  scrolledTo: number;
  draft?: CellDraft;
  preview?: Preview;
  /** The cell whose entries are listed. */
  opened?: CellRef;
}

interface GridView {
  focus(): void;
  reveal(row: number): void;
}

/** The sheet's cursor and what is typed at it. Each row and cell watches only its own part, so a key redraws little. */
export class SheetControl {
  readonly state = createStore<SheetState>(() => ({
    sheet: { rows: [], days: [], today: 0 },
    selection: only({ row: 0, column: 0 }),
    showsCursor: false,
    focused: false,
    choosingCorner: false,
    scrolledTo: 0,
  }));
  private view: GridView | undefined;

  constructor(readonly app: App) {}

  get sheet(): Sheet {
    return this.state.getState().sheet;
  }

  get format(): SheetFormat {
    return { ...formatContextOf(this.app.store.catalog), today: this.sheet.today };
  }

  get range(): CellRange {
    return rangeOfSelection(this.state.getState().selection);
  }

  get cursorCell(): CellRef & DayCell {
    const { cursor } = this.state.getState().selection;
    return { ...cellAt(this.sheet, cursor), ...this.sheet.rows[cursor.row].cells[cursor.column] };
  }

  attach(view: GridView): void {
    this.view = view;
  }

  focus(): void {
    this.view?.focus();
  }

  /** Takes in new rows or days. The cursor starts on today, and then stays with its tracker. */
  show(sheet: Sheet): void {
    const isThere = ({ row }: CellRef): boolean => sheet.rows.some(({ tracker }) => tracker.id === row.tracker.id);
    const { sheet: before, selection, draft, opened } = this.state.getState();
    if (draft && !(isThere(draft) && sheet.days.includes(draft.day))) this.leaveDraft();
    const start = only({ row: 0, column: sheet.days.indexOf(sheet.today) });
    this.state.setState({
      sheet,
      selection: followRows(before.rows, sheet, before.rows.length > 0 ? selection : start),
      opened: opened && isThere(opened) ? opened : undefined,
    });
  }

  select(selection: CellSelection, showsCursor = true): void {
    this.state.setState({ selection, showsCursor });
  }

  move(step: Place, extending = false): void {
    const selection = moved(this.sheet, this.state.getState().selection, step, extending);
    this.select(selection);
    this.view?.reveal(selection.corner.row);
  }

  /** False where there is no further cell to log to. */
  advance(way: Way, step: 1 | -1): boolean {
    const next = nextToLog(this.sheet, this.state.getState().selection.cursor, way, step);
    if (!next) return false;
    this.select(only(next));
    this.view?.reveal(next.row);
    return true;
  }

  /** Opens the cursor's cell with a first key, or with `initial` for editing. */
  startDraft(text: string, initial?: string): void {
    const { row, day, bucket } = this.cursorCell;
    const seen = bucket.from === day ? entryCount(bucket) : 0;
    const draft = {
      row,
      day,
      text,
      initial: initial ?? '',
      seen,
      keepsArrows: initial !== undefined,
    };
    this.state.setState({ draft, showsCursor: true });
    this.view?.reveal(this.state.getState().selection.cursor.row);
  }

  changeDraft(change: Partial<CellDraft>): void {
    this.state.setState(({ draft }) => ({ draft: draft && { ...draft, problem: undefined, ...change } }));
  }

  dropDraft(): void {
    this.state.setState({ draft: undefined });
  }

  /** Starts to save the draft and closes it. If it can't be read, it stays open with the reason, and this gives false. */
  finishDraft(): boolean {
    const { draft } = this.state.getState();
    const typed =
      draft && draft.text !== draft.initial ? readCell(this.format, draft, splitPlus(draft.text).text) : undefined;
    if (typed?.action === 'refuse') this.changeDraft({ problem: typed.problem });
    else this.leaveDraft();
    return typed?.action !== 'refuse';
  }

  /** Closes the draft whatever it holds. A refusal is said in the notice bar. */
  leaveDraft(): void {
    const { draft } = this.state.getState();
    if (!draft) return;
    this.dropDraft();
    if (draft.text.trim() !== draft.initial) void typeInCell(this.app, draft, draft.text, draft.seen);
  }
}
