import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SELECT_ON_FOCUS } from '@/components/capture/controls/assist';
import { Picker } from '@/components/ui/picker';
import { TextField } from '@/components/ui/text-field';
import { WallTimeField } from '@/components/ui/wall-time-field';
import { AMOUNT_KEYBOARD } from '@/components/units/amount-field';
import { NAMED_COLORS } from '@/constants/colors';
import { useApp } from '@/context/app';
import { useFormatContext } from '@/hooks/use-format-context';
import { useT } from '@/hooks/use-t';
import { inputFor, readInput } from '@/lib/capture/draft';
import { withWallTime } from '@/lib/capture/moments';
import type { Tracker } from '@/lib/catalog';
import { meantUnitId } from '@/lib/catalog/values';
import { describeEntry } from '@/lib/entries/describe';
import { fixedValuesOf, type EntryValue } from '@/lib/entries/rules';
import { wallTime } from '@/lib/time/days';
import { describeReading, readAmount } from '@/lib/units/read-amount';
import { editEntryOperation } from '@/operations/logging';
import { perform } from '@/operations/perform';

import { CellForm, type EditedCell } from './cell-form';
import type { EditableColumn } from './columns';

function MomentCell({ part, ...cell }: EditedCell & { part: 'date' | 'time' }): ReactNode {
  const t = useT();
  const { clock } = useApp().services;
  const [wall, setWall] = useState<number>();
  return (
    <CellForm
      {...cell}
      outcome={wall === undefined ? undefined : { edit: { moment: withWallTime(cell.entry, wall, clock) } }}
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

function AmountCell(cell: EditedCell): ReactNode {
  const { tracker, entry } = cell;
  const { t, locale, catalog } = useFormatContext();
  const context = { t, locale, units: catalog.units, unit: catalog.units.get(tracker.unitId) };
  const [initial] = useState(() => inputFor(tracker, { ...entry, unitId: meantUnitId(catalog, entry) }, context));
  const [text, setText] = useState(initial);
  const reading = readInput(tracker, text, context);
  return (
    <CellForm
      {...cell}
      outcome={text === initial ? undefined : reading.problem ? { problem: reading.problem } : { edit: reading.value }}
      hint={describeReading(readAmount(text, context), context, t)}
    >
      <TextField
        {...AMOUNT_KEYBOARD}
        label={t('table.columns.value')}
        hideLabel
        autoFocus
        {...SELECT_ON_FOCUS}
        value={text}
        onChangeText={setText}
      />
    </CellForm>
  );
}

function WordsCell({ field, ...cell }: EditedCell & { field: 'note' | 'text' }): ReactNode {
  const t = useT();
  const [initial] = useState(cell.entry[field] ?? '');
  const [text, setText] = useState(initial);
  return (
    <CellForm {...cell} outcome={text === initial ? undefined : { edit: { [field]: text } }}>
      <TextField
        label={t(field === 'note' ? 'table.columns.note' : 'table.columns.value')}
        hideLabel
        autoFocus
        // A field of one line would drop the line breaks.
        multiline={initial.includes('\n')}
        value={text}
        onChangeText={setText}
      />
    </CellForm>
  );
}

function possibleValues(tracker: Tracker): Partial<EntryValue>[] {
  return tracker.kind === 'color' ? Object.values(NAMED_COLORS).map((color) => ({ color })) : fixedValuesOf(tracker);
}

function PickedCell({ tracker, entry, onEnd }: EditedCell): ReactNode {
  const app = useApp();
  const format = useFormatContext();
  const choices = possibleValues(tracker).map((value) => ({
    value,
    label: describeEntry(format, tracker, { ...entry, ...value }),
    ...(value.color && { icon: 'ellipse', color: value.color }),
  }));
  return (
    <Picker
      title={tracker.name}
      choices={choices}
      value={choices.find(({ label }) => label === describeEntry(format, tracker, entry))?.value}
      onPick={(value) => void perform(app, editEntryOperation(entry.id, value))}
      onClose={() => onEnd()}
    />
  );
}

function editorFor({ column, ...cell }: EditedCell & { column: EditableColumn }): ReactNode {
  if (column === 'date' || column === 'time') return <MomentCell {...cell} part={column} />;
  if (column === 'note') return <WordsCell {...cell} field="note" />;
  if (cell.tracker.kind === 'note') return <WordsCell {...cell} field="text" />;
  return cell.tracker.kind === 'number' ? <AmountCell {...cell} /> : <PickedCell {...cell} />;
}

/** Edits one cell of the table in place. */
export function CellEditor(props: EditedCell & { column: EditableColumn }): ReactNode {
  return (
    // A press in here, or in a picker opened from here, is no press on the row.
    <View onMouseDown={(event) => event.stopPropagation()} style={styles.overCell}>
      {editorFor(props)}
    </View>
  );
}

const styles = StyleSheet.create({
  overCell: { position: 'absolute', top: 0, left: 0, right: 0, minHeight: '100%', justifyContent: 'center' },
});
