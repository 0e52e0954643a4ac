import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { GRID_CELL } from '@/components/entries/browser-grid';
import { Touchable, type TouchableProps } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { RADIUS } from '@/constants/tokens';
import { themedStyles, useT } from '@/hooks';
import type { CellLook } from '@/lib/week/cells';
import type { Place } from '@/lib/week/selection';

import { CellEditor } from './cell-editor';
import { CellFace, Pips, TimerFace } from './cell-face';
import type { SheetMetrics } from './metrics';
import type { SheetControl } from './sheet-control';
import { dragOverCell, openCellMenu, pressCell, releaseCell, tapCell } from './sheet-pointer';

interface SheetCellProps {
  control: SheetControl;
  metrics: SheetMetrics;
  id: string;
  place: Place;
  label: string;
  look: CellLook;
  color: string;
  entries: number;
  /** The tracker whose timer is running in this cell. */
  timedId: string | undefined;
  isToday: boolean;
  isSkipped: boolean;
  readOnly: boolean;
  /** It is in a selection of several cells. */
  inRange: boolean;
  cursor: 'focused' | 'resting' | undefined;
  editing: boolean;
}

function CellButton({
  control,
  metrics,
  place,
  label,
  ...props
}: Pick<SheetCellProps, 'control' | 'metrics' | 'place' | 'label'> & Omit<TouchableProps, 'label'>): ReactNode {
  const t = useT();
  return (
    <Touchable
      {...props}
      role={Platform.OS === 'web' ? GRID_CELL : 'button'}
      label={label}
      tabIndex={Platform.OS === 'web' ? -1 : undefined}
      haptic="tick"
      pressedScale={0.94}
      accessibilityActions={[{ name: 'more', label: t('common.more') }]}
      onAccessibilityAction={() => openCellMenu(control, undefined, place)}
      onPress={() => tapCell(control, place, !metrics.compact)}
      onLongPress={({ nativeEvent: { pageX, pageY } }) => openCellMenu(control, { x: pageX, y: pageY }, place)}
    />
  );
}

function Cell(props: SheetCellProps): ReactNode {
  const { control, metrics, place, look, timedId, cursor, editing } = props;
  const styles = useStyles();
  const shared = {
    id: props.id,
    'aria-selected': props.inRange || cursor !== undefined,
    'aria-readonly': props.readOnly || undefined,
    style: [
      styles.cell,
      metrics.widths.day,
      props.isToday && styles.today,
      props.inRange && styles.inRange,
      editing && styles.raised,
    ],
    children: editing ? (
      <CellEditor control={control} metrics={metrics} isSkipped={props.isSkipped} />
    ) : (
      <>
        {timedId ? (
          <TimerFace trackerId={timedId} roomy={metrics.roomy} />
        ) : (
          <CellFace look={look} color={props.color} roomy={metrics.roomy} />
        )}
        {props.entries > 1 && <Pips count={props.entries} />}
        {cursor && <Box style={[styles.cursor, styles[cursor]]} />}
      </>
    ),
  };
  if (metrics.touch && !editing)
    return <CellButton {...shared} control={control} metrics={metrics} place={place} label={props.label} />;
  return (
    <Box
      {...shared}
      role={GRID_CELL}
      aria-label={props.label}
      onMouseDown={editing ? undefined : (event) => pressCell(control, place, event)}
      onMouseEnter={(event) => dragOverCell(control, place, event)}
      onMouseUp={(event) => releaseCell(control, event)}
    />
  );
}

/** It is given plain values, so that a save redraws only the cell that it changed. */
export const SheetCell = memo(Cell, dequal);

const useStyles = themedStyles((theme) => ({
  cell: { alignItems: 'center', justifyContent: 'center' },
  today: { backgroundColor: `${theme.tint.graphic}12` },
  inRange: { backgroundColor: `${theme.tint.graphic}30` },
  raised: { zIndex: 1 },
  cursor: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.sm, borderWidth: 2, pointerEvents: 'none' },
  focused: { borderColor: theme.tint.graphic },
  resting: { borderColor: theme.fieldLine },
}));
