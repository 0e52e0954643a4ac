import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { correctSession, type SessionDraft } from '@/actions/sessions';
import { SELECT_ON_FOCUS } from '@/components/capture/assist';
import { useReadingContext } from '@/components/capture/use-reading-context';
import { InPlaceForm } from '@/components/entries/in-place-form';
import { Figure, Touchable } from '@/components/ui';
import { Picker } from '@/components/ui/picker';
import { TextField } from '@/components/ui/text-field';
import { AMOUNT_KEYBOARD } from '@/components/units/amount-field';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { translate } from '@/context/language';
import { useLayout } from '@/context/layout';
import { useFormatContext } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { answerOf, type Typed } from '@/lib/checkins/answers';
import { entryFor, type PastCheckin } from '@/lib/checkins/checkins';
import { readPair } from '@/lib/checkins/pair-text';
import { pairIn } from '@/lib/checkins/pairs';
import { describeEntry, entryParts, NO_NUMBER, unsaved } from '@/lib/entries/describe';
import { valueForKind, type EntryValue } from '@/lib/entries/rules';
import { kindOf, takesAmounts } from '@/lib/kinds';
import { refuseInvalid } from '@/lib/text/problem';
import { joinParts } from '@/lib/units/format';
import { confirmMeterReading } from '@/operations/confirm-entry';
import { openSession } from '@/operations/open-checkin';
import { commit, perform, type Operation } from '@/operations/perform';

interface EditorProps {
  pastCheckin: PastCheckin;
  tracker: Tracker;
  onEnd(columnSteps?: number): void;
}

const correction = ({ session }: PastCheckin, values: SessionDraft['values']): Operation<PastCheckin> => ({
  name: { key: 'checkins.operations.correct' },
  write: (tx) => correctSession(tx, session.id, { values }),
  notice: () => translate('checkins.notices.updated'),
});

function TypedEditor({ pastCheckin, tracker, onEnd }: EditorProps): ReactNode {
  const app = useApp();
  const format = useFormatContext();
  const [typed, setTyped] = useState<Typed>();
  const answer = answerOf(format.catalog, useReadingContext(), tracker, entryFor(pastCheckin.entries, tracker), typed);
  const pair = pairIn(format.catalog, pastCheckin.session.checkinId);
  const both = pair?.first.id === tracker.id && readPair(pair, answer.typed.input, format);

  const save = async (): Promise<boolean> => {
    if (!answer.changed) return true;
    const fillsBoth = pair && both && both.count === 1;
    if (!fillsBoth) refuseInvalid({ value: answer.unreadable });
    const reading = { trackerId: tracker.id, ...answer.value, moment: pastCheckin.session };
    if (answer.value && !(await confirmMeterReading(app, reading, answer.entry?.id))) return false;
    const values = fillsBoth
      ? { [pair.first.id]: both.values[0], [pair.second.id]: both.values[1] }
      : { [tracker.id]: answer.value };
    await commit(app, correction(pastCheckin, values));
    return true;
  };

  return (
    <View style={styles.overCell}>
      <InPlaceForm edited={answer.changed} save={save} onEnd={onEnd}>
        <TextField
          {...(takesAmounts(tracker) && AMOUNT_KEYBOARD)}
          {...SELECT_ON_FOCUS}
          label={tracker.name}
          hideLabel
          autoFocus
          // A field of one line would drop the line breaks.
          multiline={answer.entry?.text?.includes('\n')}
          value={answer.typed.input}
          onChangeText={(input) => setTyped({ input, unitId: answer.typed.unitId })}
        />
      </InPlaceForm>
    </View>
  );
}

function PickedEditor({ pastCheckin, tracker, onEnd }: EditorProps): ReactNode {
  const app = useApp();
  const format = useFormatContext();
  const entry = entryFor(pastCheckin.entries, tracker);
  const choices = kindOf(tracker).choices!(tracker).map((given) => {
    const value = valueForKind(tracker, given);
    return { value, label: describeEntry(format, tracker, unsaved(tracker, value)) };
  });
  return (
    <Picker<EntryValue | null>
      title={tracker.name}
      choices={[...choices, { value: null, label: format.t('sets.split.unanswered') }]}
      value={entry ? choices.find(({ label }) => label === describeEntry(format, tracker, entry))?.value : null}
      onPick={(value) => void perform(app, correction(pastCheckin, { [tracker.id]: value }))}
      onClose={() => onEnd()}
    />
  );
}

interface PastCheckinCellProps extends Omit<EditorProps, 'onEnd'> {
  when: string;
  editing: boolean;
  /** Edits the cell that many columns on, or with null none. */
  onEdit(columnSteps: number | null): void;
}

/** One value of a past check-in. With a mouse it is edited in place, and a touch opens the whole form. */
export function PastCheckinCell({ pastCheckin, tracker, when, editing, onEdit }: PastCheckinCellProps): ReactNode {
  const format = useFormatContext();
  const { dense } = useLayout();
  const button = useRef<View>(null);
  const entry = entryFor(pastCheckin.entries, tracker);
  const parts = entry ? entryParts(format, tracker, entry) : NO_NUMBER;
  const Editor = kindOf(tracker).choices ? PickedEditor : TypedEditor;
  const end = (columnSteps?: number): void => {
    onEdit(columnSteps || null);
    if (columnSteps !== undefined) button.current?.focus();
  };
  return (
    <>
      <Touchable
        ref={button}
        label={format.t('sets.table.edit', {
          name: tracker.name,
          when,
          value: entry ? joinParts(parts) : format.t('sets.table.blank'),
        })}
        pressedScale={1}
        onPress={() => (dense ? onEdit(0) : openSession(pastCheckin.session.id))}
        style={styles.cell}
      >
        <Figure
          parts={parts}
          variant={takesAmounts(tracker) && entry ? 'strong' : 'body'}
          tone={entry ? 'text' : 'faint'}
          tabular
        />
      </Touchable>
      {editing && <Editor pastCheckin={pastCheckin} tracker={tracker} onEnd={end} />}
    </>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sm,
    outlineOffset: -2,
  },
  overCell: { position: 'absolute', top: 0, left: 0, right: 0, minHeight: '100%', justifyContent: 'center' },
});
