import {
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type KeyboardEvent,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, View, type ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { CommandTarget } from '@/commands/types';
import { useCommandTarget } from '@/commands/use-command-target';
import { focusInPlace, NO_FOCUS_RING } from '@/components/entries/browser-grid';
import { ContextMenu } from '@/components/menus/context-menu';
import { PageScroll } from '@/components/ui/keyboard';
import { Box } from '@/components/ui/primitives';
import { RADIUS, SHADOW } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { themedStyles, useCalendar, useLiveQuery } from '@/hooks';
import { clamp } from '@/lib/numbers/clamp';
import type { Day } from '@/lib/time/days';
import type { Sheet } from '@/lib/week/rows';
import { weekQuery } from '@/queries/week';

import { cellTarget, pasteText } from './cell-actions';
import { columnCount, rowTops, useSheetMetrics, type SheetMetrics } from './metrics';
import { NewTrackerRow } from './new-tracker-row';
import { SheetControl } from './sheet-control';
import { SheetHeader } from './sheet-header';
import { answerDraftKey, answerSheetKey } from './sheet-keys';
import { lineCount, SCROLL_STEP, sheetCellId, SheetRows } from './sheet-row';
import { usePaste } from './use-paste';

interface SheetGridProps {
  control: SheetControl;
  metrics: SheetMetrics;
  sheet: Sheet;
  label: string;
  /** What the screen does that also applies while a cell has focus. */
  handlers: CommandTarget['handlers'];
}

interface FrameProps extends SheetGridProps {
  id: string;
  ref: Ref<View>;
  children: ReactNode;
}

/** Holds the focus, answers keys and is the commands' target. Its rows are children, so a move doesn't redraw them. */
function Frame({ control, metrics, sheet, label, handlers, id, ref, children }: FrameProps): ReactNode {
  const styles = useStyles();
  const state = useStore(
    control.state,
    useShallow(({ sheet: shown, selection, showsCursor }) => ({ sheet: shown, selection, showsCursor })),
  );
  const lastKey = useRef('');
  const target = cellTarget(control, state);
  const hasRows = sheet.rows.length > 0;
  useCommandTarget({ handlers: target.handlers });
  usePaste((text) => hasRows && void pasteText(control, text));

  const answer = (event: KeyboardEvent<HTMLElement>): void => {
    const { draft } = control.state.getState();
    const isInLastRow = (event.target as HTMLElement).closest('[aria-colspan]') !== null;
    if (!hasRows || isInLastRow) return;
    const isUsed = draft
      ? answerDraftKey(control, event)
      : answerSheetKey(control, event, lastKey.current === 'Escape');
    if (event.key !== 'Shift') lastKey.current = draft ? '' : event.key;
    if (!isUsed) return;
    event.preventDefault();
    event.stopPropagation();
  };

  return (
    <ContextMenu
      kind="onCell"
      target={{ ...target, handlers: { ...handlers, ...target.handlers } }}
      longPress={false}
      style={styles.shrinks}
    >
      <View
        ref={ref}
        role="grid"
        tabIndex={0}
        aria-label={label}
        aria-rowcount={lineCount(sheet.rows) + 2}
        aria-colcount={columnCount(metrics)}
        aria-multiselectable
        aria-activedescendant={hasRows ? sheetCellId(id, state.selection.corner) : undefined}
        onKeyDownCapture={answer}
        onFocus={(event) => control.state.setState({ focused: event.target === event.currentTarget })}
        onBlur={() => control.state.setState({ focused: false })}
        style={[styles.card, styles.shrinks, state.showsCursor && NO_FOCUS_RING]}
      >
        {children}
      </View>
    </ContextMenu>
  );
}

export function SheetGrid(props: SheetGridProps): ReactNode {
  const { control, metrics, sheet } = props;
  const styles = useStyles();
  const id = useId();
  const grid = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const frame = useRef({ offset: 0, height: Infinity });

  useLayoutEffect(() => {
    control.attach({
      focus: () => Platform.OS === 'web' && focusInPlace(grid.current),
      reveal(row) {
        const tops = rowTops(sheet.rows, metrics);
        const { offset, height } = frame.current;
        // One more row stays in view, where a draft says how it is read.
        const y = clamp(offset, metrics.header + tops[row + 1] + metrics.row - height, tops[row]);
        if (y !== offset) scroller.current?.scrollTo({ y, animated: false });
        frame.current.offset = y;
      },
    });
    control.show(sheet);
  }, [control, sheet, metrics]);

  useEffect(() => {
    if (metrics.touch) return;
    control.state.setState({ showsCursor: true });
    control.focus();
  }, [control, metrics.touch]);

  return (
    <Frame {...props} id={id} ref={grid}>
      <PageScroll
        ref={scroller}
        stickyHeaderIndices={[0]}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => {
          frame.current.height = nativeEvent.layout.height;
        }}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          frame.current.offset = contentOffset.y;
          control.state.setState({ scrolledTo: Math.floor(contentOffset.y / SCROLL_STEP) * SCROLL_STEP });
        }}
        style={styles.scroller}
      >
        <SheetHeader control={control} metrics={metrics} days={sheet.days} />
        <Box role="rowgroup">
          <SheetRows control={control} metrics={metrics} gridId={id} rows={sheet.rows} />
          <NewTrackerRow
            metrics={metrics}
            rowIndex={lineCount(sheet.rows) + 2}
            reveal={() => requestAnimationFrame(() => scroller.current?.scrollToEnd())}
          />
        </Box>
      </PageScroll>
    </Frame>
  );
}

/** The whole week with no cursor, for an image. */
export function StillSheet({ days }: { days: readonly Day[] }): ReactNode {
  const styles = useStyles();
  const app = useApp();
  const id = useId();
  const [control] = useState(() => new SheetControl(app));
  const metrics = useSheetMetrics(true);
  const rows = useLiveQuery(weekQuery(days, useCalendar(), usePreference(SHOW_HIDDEN))).data ?? [];
  return (
    <Box style={styles.card}>
      <SheetHeader control={control} metrics={metrics} days={days} />
      <Box style={styles.lastLineHidden}>
        <SheetRows control={control} metrics={metrics} gridId={id} rows={rows} />
      </Box>
    </Box>
  );
}

const useStyles = themedStyles((theme) => ({
  shrinks: { flexShrink: 1, minHeight: 0 },
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
    boxShadow: SHADOW.low,
  },
  scroller: { flexGrow: 0, userSelect: 'none' },
  lastLineHidden: { marginBottom: -1 },
}));
