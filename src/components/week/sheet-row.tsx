import { dequal } from 'dequal';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { Text } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { SPACE } from '@/constants/tokens';
import { themedStyles, useCalendar, useFormatContext, useT } from '@/hooks';
import { useHeadStart } from '@/hooks/use-head-start';
import { useIsTiming } from '@/hooks/use-timers';
import { cellName, describeCell } from '@/lib/week/cells';
import { entryCount, takesEntries, type WeekRow } from '@/lib/week/rows';
import { cellCount, rangeOfSelection, type Place } from '@/lib/week/selection';

import { columnCount, rowTops, type SheetMetrics } from './metrics';
import { RowFigure, RowName } from './row-ends';
import { SheetCell } from './sheet-cell';
import type { SheetControl, SheetState } from './sheet-control';

/** Rows are drawn this far beyond the view, which is also how often scrolling draws more. */
export const SCROLL_STEP = 240;

/** The least height of the menu bar, the title, the sheet's header and its foot. */
const CHROME = 150;

export const sheetCellId = (gridId: string, { row, column }: Place): string => `${gridId}-${row}-${column}`;

interface SheetRowsProps {
  control: SheetControl;
  metrics: SheetMetrics;
  gridId: string;
  rows: readonly WeekRow[];
}

interface RowProps extends Omit<SheetRowsProps, 'rows'> {
  row: WeekRow;
  index: number;
  /** Its place among all the grid's rows, counting from 1. */
  line: number;
  top: number;
}

/** The part of the sheet's state that one row shows. A column of −1 is none. */
interface RowState {
  cursorColumn: number;
  editedColumn: number;
  focused: boolean;
  /** The ends of its part of a selected range. */
  left: number;
  right: number;
}

/** A row that is far from the view has none, and shows only its name. */
function useRowState({ control, metrics, row, index, top }: RowProps): RowState | undefined {
  const select = ({ sheet, selection, showsCursor, focused, draft, scrolledTo }: SheetState): RowState | undefined => {
    const range = rangeOfSelection(selection);
    const hasCursor = selection.cursor.row === index;
    const isSelected = showsCursor && cellCount(range) > 1 && index >= range.top && index <= range.bottom;
    const editedColumn = draft?.row.tracker.id === row.tracker.id ? sheet.days.indexOf(draft.day) : -1;
    const isNear = top > scrolledTo - SCROLL_STEP && top < scrolledTo + metrics.reach + SCROLL_STEP;
    if (!isNear && !hasCursor && editedColumn < 0) return undefined;
    return {
      cursorColumn: showsCursor && hasCursor ? selection.cursor.column : -1,
      focused: hasCursor && (focused || metrics.touch),
      left: isSelected ? range.left : Infinity,
      right: isSelected ? range.right : -1,
      editedColumn,
    };
  };
  return useStore(control.state, useShallow(select));
}

function Cells({ control, metrics, gridId, row, index, state }: RowProps & { state: RowState }): ReactNode {
  const format = useFormatContext();
  const { today } = useCalendar();
  const { tracker } = row;
  const isTiming = useIsTiming(tracker.id);
  const cells = row.cells.map((cell) => {
    const { day, dayOff } = cell.judgement;
    const look = describeCell(format, row, cell, today);
    return {
      look,
      label: `${cellName(format, { row, day }, today)}: ${look.facts.join(', ')}`,
      entries: entryCount(cell.bucket),
      isToday: day === today,
      isSkipped: dayOff === 'skipped',
      readOnly: !takesEntries({ row, day }, today),
    };
  });
  return cells.map((cell, column) => (
    <SheetCell
      key={column}
      {...cell}
      control={control}
      metrics={metrics}
      id={sheetCellId(gridId, { row: index, column })}
      place={{ row: index, column }}
      color={tracker.color}
      timedId={isTiming && cell.isToday ? tracker.id : undefined}
      inRange={column >= state.left && column <= state.right}
      cursor={column === state.cursorColumn ? (state.focused ? 'focused' : 'resting') : undefined}
      editing={column === state.editedColumn}
    />
  ));
}

function TrackerRow(props: RowProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const state = useRowState(props);
  const { row, metrics, line } = props;
  return (
    <>
      {row.heading !== undefined && (
        <Box role="row" aria-rowindex={line - 1} style={[styles.row, styles.heading, { height: metrics.heading }]}>
          <Text
            role="rowheader"
            aria-colspan={columnCount(metrics)}
            variant="caps"
            tone="supporting"
            numberOfLines={1}
            fill
            style={metrics.roomy ? styles.inset : styles.snug}
          >
            {row.heading || t('week.ungrouped')}
          </Text>
        </Box>
      )}
      <Box
        role="row"
        aria-rowindex={line}
        style={[styles.row, { height: metrics.row }, state && state.editedColumn >= 0 && styles.raised]}
      >
        {state ? (
          <>
            <RowName row={row} metrics={metrics} />
            <Cells {...props} state={state} />
            {!metrics.compact && <RowFigure row={row} metrics={metrics} />}
          </>
        ) : (
          <Text role="rowheader" variant="label" numberOfLines={1} style={styles.inset}>
            {row.name}
          </Text>
        )}
      </Box>
    </>
  );
}

/** Every save loads the whole week again, so a row is compared by what it holds. */
const SheetRow = memo(TrackerRow, dequal);

/** How many of the grid's rows these take, with their groups' headings. */
export const lineCount = (rows: readonly WeekRow[]): number =>
  rows.length + rows.filter(({ heading }) => heading !== undefined).length;

export function SheetRows({ rows, ...shared }: SheetRowsProps): ReactNode {
  const headStart = useHeadStart();
  const tops = rowTops(rows, shared.metrics);
  const scrolledTo = useStore(shared.control.state, (state) => state.scrolledTo);
  const earlier = useDeferredValue(rows);
  const isInView = (index: number): boolean =>
    tops[index + 1] > scrolledTo && tops[index] < scrolledTo + shared.metrics.reach - CHROME;
  // Rows out of view follow once those in view have been painted.
  const drawn = rows.map((row, index) =>
    !isInView(index) && earlier[index]?.tracker.id === row.tracker.id ? earlier[index] : row,
  );
  return drawn.map(
    (row, index) =>
      (!headStart || isInView(index)) && (
        <SheetRow
          key={row.tracker.id}
          {...shared}
          row={row}
          index={index}
          line={1 + lineCount(rows.slice(0, index + 1))}
          top={tops[index]}
        />
      ),
  );
}

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: theme.line },
  heading: { backgroundColor: theme.page },
  raised: { zIndex: 1 },
  inset: { alignSelf: 'center', paddingHorizontal: SPACE.lg },
  snug: { alignSelf: 'center', paddingHorizontal: SPACE.sm + 2 },
}));
