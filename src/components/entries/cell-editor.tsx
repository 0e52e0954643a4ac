import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { viewOf } from '@/components/kinds';
import { WordsCell } from '@/components/kinds/cells';
import { WallTimeField } from '@/components/ui/wall-time-field';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { useT } from '@/hooks';
import { withWallTime } from '@/lib/capture/moments';
import { wallTime } from '@/lib/time/days';
import { isFuture } from '@/lib/time/future';

import { CellForm, type EditedCell } from './cell-form';
import type { EditableColumn } from './columns';

function MomentCell({ part, ...cell }: EditedCell & { part: 'date' | 'time' }): ReactNode {
  const t = useT();
  const { clock } = useApp().services;
  const [wall, setWall] = useState<number>();
  const moment = wall === undefined ? undefined : withWallTime(cell.entry, wall, clock);
  return (
    <CellForm
      {...cell}
      outcome={moment && { edit: { moment } }}
      hint={moment && isFuture(moment.at, clock) ? t('common.future.warning') : undefined}
      unfinished={{ key: `table.unfinished.${part}` }}
    >
      <WallTimeField
        part={part}
        label={t(`table.columns.${part}`)}
        hideLabel
        autoFocus
        value={wall ?? wallTime(cell.entry)}
        onChange={setWall}
      />
    </CellForm>
  );
}

function editorFor({ column, ...cell }: EditedCell & { column: EditableColumn }): ReactNode {
  if (column === 'date' || column === 'time') return <MomentCell {...cell} part={column} />;
  if (column === 'note') return <WordsCell {...cell} field="note" />;
  const { Cell } = viewOf(cell.tracker);
  return Cell && <Cell {...cell} />;
}

export function CellEditor(props: EditedCell & { column: EditableColumn }): ReactNode {
  const { dense, short } = useLayout();
  return (
    // Keep clicks in the editor or its pickers from reaching the row.
    <View
      onMouseDown={(event) => event.stopPropagation()}
      style={[styles.overCell, dense && short && styles.overLowRow]}
    >
      {editorFor(props)}
    </View>
  );
}

const styles = StyleSheet.create({
  overCell: { position: 'absolute', top: 0, left: 0, right: 0, minHeight: '100%', justifyContent: 'center' },
  overLowRow: { top: -5 },
});
