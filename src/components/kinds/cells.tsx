import { useState, type ReactNode } from 'react';

import { CellForm, type EditedCell } from '@/components/entries/cell-form';
import { Picker } from '@/components/ui/picker';
import { TextField } from '@/components/ui/text-field';
import { useApp } from '@/context/app';
import { useFormatContext, useT } from '@/hooks';
import { describeEntry } from '@/lib/entries/describe';
import type { EntryValue } from '@/lib/entries/rules';
import { kindOf } from '@/lib/kinds';
import { editEntryOperation } from '@/operations/logging';
import { perform } from '@/operations/perform';

export function WordsCell({ field, ...cell }: EditedCell & { field: 'note' | 'text' }): ReactNode {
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

/** Offers the choices of the tracker's kind, unless given `values`. */
export function PickedCell({
  tracker,
  entry,
  onEnd,
  values,
}: EditedCell & { values?: Partial<EntryValue>[] }): ReactNode {
  const app = useApp();
  const format = useFormatContext();
  const choices = (values ?? kindOf(tracker).choices?.(tracker) ?? []).map((value) => ({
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
