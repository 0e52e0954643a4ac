import { useState, type ReactNode } from 'react';

import { SELECT_ON_FOCUS } from '@/components/capture/assist';
import { CellForm, type EditedCell } from '@/components/entries/cell-form';
import { TextField } from '@/components/ui/text-field';
import { AMOUNT_KEYBOARD } from '@/components/units/amount-field';
import { useFormatContext } from '@/hooks';
import { readInput } from '@/lib/capture/draft';
import { entryFieldsOf } from '@/lib/capture/entry-fields';
import { describeReading, readAmount } from '@/lib/units/read-amount';

export function AmountCell(cell: EditedCell): ReactNode {
  const { tracker, entry } = cell;
  const { t, locale, catalog } = useFormatContext();
  const context = { t, locale, units: catalog.units, unit: catalog.units.get(tracker.unitId) };
  const [initial] = useState(() => entryFieldsOf(catalog, tracker, entry, locale).typed.input);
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
