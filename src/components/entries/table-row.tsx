import { memo, type MouseEvent, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { RADIUS, SPACE } from '@/constants/tokens';
import type { ListedEntry } from '@/db/repos/entries';
import { themedStyles } from '@/hooks';
import { describeEntry } from '@/lib/entries/describe';
import type { Entry } from '@/lib/records';
import type { Day } from '@/lib/time/days';

import { Box } from '../ui/primitives';
import { GRID_CELL } from './browser-grid';
import { columnsOf, columnStyles, type ColumnName, type EditableColumn, type Room, type TableColumn } from './columns';
import type { EntryProps } from './entry-value';
import { CellContent, type CellContentProps } from './table-cell';
import { Tick } from './tick';

export interface RowContext extends Omit<EntryProps, 'entry'> {
  gridId: string;
  room: Room;
  columns: TableColumn[];
  today: Day;
  height: number;
  /** False where rows are pressed with a finger. */
  dense: boolean;
  onCellDown(event: MouseEvent<HTMLElement>, row: ListedEntry, column: ColumnName): void;
  onTap(row: ListedEntry): void;
  onTick(row: ListedEntry): void;
  onHold(row: ListedEntry, point: { x: number; y: number }): void;
}

interface TableRowProps {
  context: RowContext;
  row: ListedEntry;
  selected: boolean;
  /** The column that the keyboard is on, if it is on this row. */
  cursor: EditableColumn | undefined;
  /** Drawn over the cursor's cell. */
  editor: ReactNode;
}

export const cellId = (gridId: string, entry: Entry, column: ColumnName): string => `${gridId}-${entry.id}-${column}`;

type CellsProps = Omit<CellContentProps, 'column'> &
  Pick<RowContext, 'gridId'> &
  Pick<TableRowProps, 'cursor' | 'editor'>;

/** Memoized because a new entry shifts every row below it without changing their cells. */
const Cells = memo(function Cells({ gridId, cursor, editor, ...content }: CellsProps): ReactNode {
  const styles = useStyles();
  return columnsOf(content.tracker, content.room).map(({ name, style }) => (
    <Box
      key={name}
      id={cellId(gridId, content.entry, name)}
      role={GRID_CELL}
      style={[style, name === cursor && !editor && styles.cursor]}
    >
      <CellContent {...content} column={name} />
      {name === cursor && editor}
    </Box>
  ));
});

export function TableRow({ context, row, selected, cursor, editor }: TableRowProps): ReactNode {
  const styles = useStyles();
  const { gridId, format, tracker, today, room, columns, height, dense } = context;
  const frame = {
    role: 'row' as const,
    'aria-rowindex': row.index + 2,
    'aria-selected': selected,
    style: [
      styles.row,
      selected && styles.selected,
      editor ? styles.editing : null,
      { top: row.index * height, height },
    ],
  };
  const { entry, rise, extras } = row;
  const cells = (
    <Cells
      {...{ gridId, format, tracker, today, room, entry, rise, extras, cursor, editor }}
      note={row.notes.join(' · ')}
    />
  );
  const onMouseDown = (event: MouseEvent<HTMLElement>): void => {
    const place = [...event.currentTarget.children].findIndex((cell) => cell.contains(event.target as Node));
    if (place >= 0) context.onCellDown(event, row, columns[place].name);
  };
  if (dense)
    return (
      <Box {...frame} onMouseDown={onMouseDown}>
        {cells}
      </Box>
    );
  return (
    <Pressable
      {...frame}
      tabIndex={-1}
      onPress={() => context.onTap(row)}
      onLongPress={({ nativeEvent }) => context.onHold(row, { x: nativeEvent.pageX, y: nativeEvent.pageY })}
      style={({ pressed }) => [frame.style, pressed && styles.selected]}
    >
      <Box role={GRID_CELL} style={columnStyles.tick}>
        <Tick
          label={format.t('table.selectOne', { value: describeEntry(format, tracker, row.entry) })}
          checked={selected}
          onPress={() => context.onTick(row)}
        />
      </Box>
      {cells}
    </Pressable>
  );
}

/** A placeholder for a row that is still loading. */
export function WaitingRow({ index, height }: { index: number; height: number }): ReactNode {
  const styles = useStyles();
  return (
    <Box aria-hidden style={[styles.row, { top: index * height, height }]}>
      <Box style={styles.waiting} />
    </Box>
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: theme.line,
    userSelect: 'none',
  },
  selected: { backgroundColor: theme.tint.wash },
  editing: { zIndex: 3 },
  cursor: { borderRadius: RADIUS.xs, boxShadow: `inset 0 0 0 2px ${theme.tint.graphic}` },
  waiting: {
    alignSelf: 'center',
    width: '45%',
    height: SPACE.md,
    marginLeft: SPACE.md,
    borderRadius: RADIUS.round,
    backgroundColor: theme.inset,
  },
}));
