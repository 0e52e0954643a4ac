import { useId, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ContextMenu } from '@/components/menus/context-menu';
import { deferred } from '@/components/startup/deferred';
import { useLayout } from '@/context/layout';
import type { Listing } from '@/db/repos/entries';
import type { EntrySort } from '@/db/repos/entries-order';
import { themedStyles, useCalendar, useFormatContext } from '@/hooks';
import { isLoggable } from '@/lib/kinds';

import { NO_FOCUS_RING, NO_STACKING_CONTEXT, STICKY } from './browser-grid';
import { columnsOf, roomIn } from './columns';
import { rowAt, type EntryWindow } from './entry-window';
import { selectAll, selectNone } from './selecting';
import { SelectionBar } from './selection-bar';
import { TableHeader } from './table-header';
import { cellId, TableRow, WaitingRow } from './table-row';
import { Tick } from './tick';
import { useRowHeights } from './use-row-heights';
import { useTableControl } from './use-table-control';
import { useDrawnIndexes } from './windowed-rows';

const CellEditor = deferred('CellEditor');

interface EntryTableProps {
  entries: EntryWindow;
  listing: Listing;
  onSort(sort: EntrySort): void;
  onReveal(index: number): void;
}

export function EntryTable({ entries, listing, onSort, onReveal }: EntryTableProps): ReactNode {
  const styles = useStyles();
  const format = useFormatContext();
  const { today } = useCalendar();
  const { dense, textScale } = useLayout();
  const { row: height } = useRowHeights();
  const gridId = useId();
  const grid = useRef<View>(null);
  const [width, setWidth] = useState(Infinity);
  const [focused, setFocused] = useState(false);
  const { rows, visible, selection } = useStore(entries.state);
  const { column, editingId, target, pointer, ...control } = useTableControl(entries, listing, grid, onReveal);

  const drawn = useDrawnIndexes(visible, listing);
  const { tracker, total } = listing;
  const { ids, cursor } = selection;
  const selected = new Set(ids);
  const allSelected = ids.length === total;
  const room = roomIn(width / textScale, tracker, !dense);
  const columns = columnsOf(tracker, room);
  const context = { gridId, format, tracker, room, columns, today, height, dense, ...pointer };

  // Always render the cursor's row, so that scrolling doesn't lose an edit or a screen reader's position.
  const indexes = [...new Set([...drawn, ...(cursor ? [cursor.index] : [])])];

  const drawRow = (index: number): ReactNode => {
    const row = index === cursor?.index ? cursor : rowAt(rows, index);
    if (!row) return <WaitingRow key={index} index={index} height={height} />;
    const editing = row.entry.id === editingId;
    return (
      <TableRow
        key={row.entry.id}
        context={context}
        row={row}
        selected={selected.has(row.entry.id)}
        cursor={editing || (focused && row === cursor) ? column : undefined}
        editor={
          editing && <CellEditor tracker={tracker} entry={row.entry} column={column} onEnd={control.endEditing} />
        }
      />
    );
  };

  return (
    <ContextMenu kind="onEntry" target={target} longPress={false}>
      <View
        ref={grid}
        role="grid"
        tabIndex={0}
        aria-label={format.t('table.name', { tracker: tracker.name })}
        aria-rowcount={total + 1}
        aria-multiselectable
        aria-readonly={!isLoggable(tracker)}
        aria-activedescendant={cursor && cellId(gridId, cursor.entry, column)}
        onKeyDown={control.onKeyDown}
        onFocus={({ target, currentTarget }) => {
          setFocused(target === currentTarget);
          if (target === currentTarget) control.arrive();
        }}
        onBlur={() => setFocused(false)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[NO_FOCUS_RING, NO_STACKING_CONTEXT]}
      >
        <TableHeader
          listing={listing}
          columns={columns}
          onSort={onSort}
          tick={
            !dense && (
              <Tick
                label={format.t('table.commands.selectAll')}
                checked={allSelected}
                onPress={() => (allSelected ? selectNone : selectAll)(entries)}
              />
            )
          }
        />
        <View role="rowgroup" style={[styles.body, NO_STACKING_CONTEXT, { height: total * height }]}>
          {indexes.sort((a, b) => a - b).map(drawRow)}
        </View>
      </View>
      {STICKY && <SelectionBar entries={entries} listing={listing} />}
    </ContextMenu>
  );
}

const useStyles = themedStyles((theme) => ({
  // Tucks the last row's border under the bottom bar's.
  body: {
    marginBottom: -1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
}));
