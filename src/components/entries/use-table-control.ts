import { useEffect, useEffectEvent, useState, type KeyboardEvent, type RefObject } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';

import { openMenu } from '@/commands/run';
import type { CommandTarget } from '@/commands/types';
import { useCommandTarget } from '@/commands/use-command-target';
import { useLayout } from '@/context/layout';
import { useNoticeReach } from '@/context/notices';
import type { ListedEntry, Listing } from '@/db/repos/entries';
import { isLoggable } from '@/lib/kinds';
import { clamp } from '@/lib/numbers/clamp';
import { openEntry } from '@/operations/open-log';

import { focusInPlace } from './browser-grid';
import { columnsOf, EDITABLE_COLUMNS, isEditable, type EditableColumn } from './columns';
import type { EntryWindow } from './entry-window';
import { selectAll, selectIndex, selectNone, selectRow, type SelectMode } from './selecting';
import { handleTableKey } from './table-keys';
import type { RowContext } from './table-row';

interface TableControl {
  column: EditableColumn;
  /** The entry whose cell in `column` is being edited. */
  editingId: string | undefined;
  target: CommandTarget;
  pointer: Pick<RowContext, 'onCellDown' | 'onTap' | 'onTick' | 'onHold'>;
  onKeyDown(event: KeyboardEvent<HTMLElement>): void;
  /** Moves the cursor to a row if there is no cursor yet. */
  arrive(): void;
  /** If `columnSteps` is given, focus returns to the grid and moves by that many columns. */
  endEditing(columnSteps?: number): void;
}

/** What the mouse, a finger, the keys and the entry commands do to a table. */
export function useTableControl(
  entries: EntryWindow,
  { tracker, total }: Listing,
  grid: RefObject<View | null>,
  reveal: (index: number) => void,
): TableControl {
  const { dense } = useLayout();
  const { ids, cursor } = useStore(entries.state, (state) => state.selection);
  const [column, setColumn] = useState<EditableColumn>('value');
  const [editingId, setEditingId] = useState<string>();
  if (editingId !== undefined && editingId !== cursor?.entry.id) setEditingId(undefined);
  const editable = isLoggable(tracker);
  const isSelected = (row: ListedEntry): boolean => entries.state.getState().selection.ids.includes(row.entry.id);

  const noticeReach = useNoticeReach((reach) => (editingId === undefined ? 0 : reach));
  const uncoverEditor = useEffectEvent(() => cursor && reveal(cursor.index));
  useEffect(() => {
    if (noticeReach > 0) uncoverEditor();
  }, [noticeReach, editingId]);

  const stepRows = (steps: number, mode: SelectMode): void => {
    const { selection, visible } = entries.state.getState();
    const from = selection.cursor?.index ?? visible.start - Math.sign(steps);
    const index = clamp(from + steps, 0, total - 1);
    reveal(index);
    selectIndex(entries, index, mode);
  };

  const stepPages = (steps: number, mode: SelectMode): void => {
    const { start, end } = entries.state.getState().visible;
    stepRows(steps * Math.max(1, end - start - 1), mode);
  };

  const stepColumns = (steps: number): void => {
    const stops = columnsOf(tracker, 'tight')
      .map(({ name }) => name)
      .filter(isEditable);
    setColumn(stops[stops.indexOf(column) + steps] ?? column);
  };

  const editCursor = (): void => {
    if (!cursor) return;
    reveal(cursor.index);
    selectRow(entries, cursor, 'only');
    setEditingId(cursor.entry.id);
  };

  const pointer: TableControl['pointer'] = {
    onCellDown(event, row, name) {
      const mode = event.shiftKey ? 'extend' : event.ctrlKey || event.metaKey ? 'toggle' : 'only';
      const edits = editable && event.detail === 2 && event.button === 0 && mode === 'only';
      event.preventDefault();
      // A right-click on a selected row keeps the whole selection.
      selectRow(entries, row, event.button !== 0 && isSelected(row) ? 'visit' : mode);
      focusInPlace(grid.current);
      setEditingId(edits && isEditable(name) ? row.entry.id : undefined);
      if (isEditable(name)) setColumn(name);
      else if (edits) openEntry(row.entry.id);
    },
    onTap(row) {
      if (editable && entries.state.getState().selection.ids.length === 0) openEntry(row.entry.id);
      else selectRow(entries, row, 'toggle');
    },
    onTick: (row) => selectRow(entries, row, 'toggle'),
    onHold(row, point) {
      const entryIds = isSelected(row) ? entries.state.getState().selection.ids : [row.entry.id];
      openMenu('onEntry', { trackerId: tracker.id, entryIds }, point);
    },
  };

  const fromAnywhere: CommandTarget['handlers'] = {
    'entry.selectAll'() {
      focusInPlace(grid.current);
      selectAll(entries);
    },
    'entry.edit': dense ? editCursor : undefined,
  };
  useCommandTarget({ trackerId: tracker.id, entryIds: ids.length > 0 ? ids : undefined, handlers: fromAnywhere });

  const handlers: CommandTarget['handlers'] = {
    ...fromAnywhere,
    'go.next': () => stepRows(1, 'only'),
    'go.previous': () => stepRows(-1, 'only'),
    'entry.selectNext': () => stepRows(1, 'extend'),
    'entry.selectPrevious': () => stepRows(-1, 'extend'),
  };

  return {
    column,
    editingId,
    target: { trackerId: tracker.id, entryIds: ids.length === 0 && cursor ? [cursor.entry.id] : ids, handlers },
    pointer,
    onKeyDown: (event) =>
      handleTableKey(event, {
        stepRows,
        stepPages,
        stepColumns,
        inFirstColumn: column === EDITABLE_COLUMNS[0],
        selectNone: ids.length > 0 ? () => selectNone(entries) : undefined,
      }),
    arrive() {
      if (!entries.state.getState().selection.cursor) stepRows(0, 'only');
    },
    endEditing(columnSteps) {
      setEditingId(undefined);
      if (columnSteps === undefined) return;
      stepColumns(columnSteps);
      focusInPlace(grid.current);
    },
  };
}
