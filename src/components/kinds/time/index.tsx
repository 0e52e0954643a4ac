import { useState, type ReactNode } from 'react';

import { SELECT_ON_FOCUS } from '@/components/capture/assist';
import { useReadingContext } from '@/components/capture/use-reading-context';
import { CellForm, type EditedCell } from '@/components/entries/cell-form';
import { OvernightField } from '@/components/kinds/overnight-field';
import type { KindView } from '@/components/kinds/types';
import { TextField } from '@/components/ui/text-field';
import { inputFor, readInput } from '@/lib/capture/draft';

import { useTypedTime } from './use-typed-time';

function TimeCell(cell: EditedCell): ReactNode {
  const { tracker, entry } = cell;
  const context = useReadingContext();
  const [initial] = useState(() => inputFor(tracker, entry, context));
  const [input, onInput] = useState(initial);
  const { text, type, reading } = useTypedTime({ tracker, input, onInput, last: entry.value });
  const { value, problem } = readInput(tracker, input, context);
  return (
    <CellForm
      {...cell}
      outcome={input === initial ? undefined : problem ? { problem } : { edit: value }}
      hint={reading}
    >
      <TextField
        label={context.t('table.columns.value')}
        hideLabel
        autoFocus
        {...SELECT_ON_FOCUS}
        value={text}
        onChangeText={type}
      />
    </CellForm>
  );
}

export const time: KindView = {
  tile: { icon: 'time-outline', example: 'clock.example' },
  Fields: ({ values, set }) => <OvernightField of="clock" values={values} set={set} />,
  Cell: TimeCell,
};
