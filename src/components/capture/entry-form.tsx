import { useState, type ReactNode } from 'react';

import { AttachBar } from '@/components/attachments/attach-bar';
import { AttachmentList } from '@/components/attachments/attachment-list';
import { useExtras } from '@/components/attachments/use-extras';
import { AutoCaptureRows } from '@/components/auto-capture/auto-capture-rows';
import { Button, Column, IconTile, Row, Text } from '@/components/ui';
import { Field } from '@/components/ui/field';
import { FormGroup, FormScreen } from '@/components/ui/form-screen';
import { TextField } from '@/components/ui/text-field';
import { useLayout } from '@/context/layout';
import { useFormatContext } from '@/hooks';
import { inputFor, readInput } from '@/lib/capture/draft';
import { entryFieldsOf, type EntryFields } from '@/lib/capture/entry-fields';
import type { Tracker } from '@/lib/catalog';
import { describeLoggedAs } from '@/lib/entries/facts';
import { numberIn } from '@/lib/entries/rules';
import { holdsText, setsOwnTime, takesAmounts } from '@/lib/kinds';
import type { Entry } from '@/lib/records';
import { changedFields } from '@/lib/records/changed-fields';
import { deleteEntriesOperation, editEntryOperation, withExtras } from '@/operations/logging';

import { CaptureControl } from './capture-control';
import { DeletedNotice, OtherUnitNotice } from './entry-notices';
import { MeterRise } from './meter-rise';
import { MomentFields } from './moment-fields';
import { SessionRow } from './session-row';
import { saveOnEnter, useEntrySave } from './use-entry-save';
import { useReadingContext } from './use-reading-context';

export function EntryForm({ entry, tracker }: { entry: Entry; tracker: Tracker }): ReactNode {
  const format = useFormatContext();
  const { t, locale, catalog } = format;
  const context = useReadingContext();
  const { wide, dense } = useLayout();

  // Only edits are held here. The other fields follow the stored entry, so sync shows in them and replaces no edit.
  const [edits, setEdits] = useState<Partial<EntryFields>>({});
  const extras = useExtras(entry.id);
  const shared = useExtras(entry.sessionId ?? undefined);
  const edited = Object.keys(edits).length > 0 || extras.edited || shared.edited;
  const { finish, refuse, errors, failure, clear } = useEntrySave(edited, entry.id);
  const stored = entryFieldsOf(catalog, tracker, entry, locale);
  const { typed, moment, note } = { ...stored, ...edits };
  const asLogged: Tracker = { ...tracker, unitId: typed.unitId, captureStyle: 'stepper' };
  const { value, problem } = readInput(asLogged, typed.input, context);
  // The field itself says so where it holds the unit that was typed.
  const loggedAs =
    edits.typed || value?.unitId === tracker.unitId ? describeLoggedAs(format, tracker, entry) : undefined;

  const edit = (change: Partial<EntryFields>): void => {
    setEdits(changedFields(stored, { ...stored, ...edits, ...change }));
    clear();
  };

  const keepNumber = (): void => {
    const { unitId } = tracker;
    if (value) edit({ typed: { unitId, input: inputFor(tracker, { ...value, unitId }, context) } });
  };

  const save = (): void => {
    if (edits.typed && problem) return refuse(problem);
    const operation = editEntryOperation(entry.id, {
      ...(edits.typed && value),
      moment: edits.moment,
      note: edits.note,
    });
    const reading = (edits.typed ?? edits.moment) && { trackerId: tracker.id, ...value, moment };
    void extras.settle().then((changes) => {
      if (changes) finish(withExtras(withExtras(operation, changes), shared.changes, 'sessionId'), reading);
    });
  };

  const deleteButton = entry.deletedAt === null && (
    <Button
      kind="warn"
      icon="trash-outline"
      label={t('entries.editor.delete')}
      onPress={() => finish(deleteEntriesOperation([entry.id]))}
    />
  );

  return (
    <FormScreen
      title={t('entries.editor.title')}
      back="/trackers"
      failure={failure}
      onSave={save}
      onKey={(event) => saveOnEnter(event, save)}
      footer={wide && <Row fill>{deleteButton}</Row>}
    >
      {entry.deletedAt !== null && <DeletedNotice entryId={entry.id} />}
      <FormGroup>
        <Row gap="md">
          <IconTile icon={tracker.icon} color={tracker.color} />
          <Column fill>
            <Text variant="strong">{tracker.name}</Text>
            <Text variant="fine">{t(`entries.origins.${entry.origin}`)}</Text>
          </Column>
        </Row>
        <Field label={t('capture.value')}>
          <CaptureControl
            compact
            tracker={asLogged}
            draft={{ input: typed.input, touched: edits.typed !== undefined }}
            error={errors.value}
            focusFirst={dense}
            onSubmit={save}
            onChange={({ input }) => edit({ typed: { input, unitId: typed.unitId } })}
          />
          {takesAmounts(tracker) && typed.unitId !== tracker.unitId && value && (
            <OtherUnitNotice tracker={tracker} logged={value} onKeepNumber={keepNumber} />
          )}
          {loggedAs !== undefined && <Text variant="fine">{loggedAs}</Text>}
        </Field>
        {tracker.meter && (
          <MeterRise
            tracker={tracker}
            reading={value ? numberIn(catalog, value, tracker.unitId) : null}
            at={moment.at}
            entryId={entry.id}
          />
        )}
        <MomentFields
          dateOnly={setsOwnTime(tracker)}
          moment={moment}
          original={stored.moment}
          onChange={(changed) => edit({ moment: changed })}
        />
        {(!holdsText(tracker) || entry.note !== null) && (
          <TextField
            multiline
            label={t('capture.note')}
            value={note}
            error={errors.note}
            onChangeText={(changed) => edit({ note: changed })}
          />
        )}
      </FormGroup>
      <FormGroup>
        <Field label={t('attachments.title')}>
          <AttachBar extras={extras} />
        </Field>
        <Field label={t(entry.sessionId ? 'attachments.ofCheckin' : 'autoCapture.around')}>
          <Column gap="sm">
            {entry.sessionId && <SessionRow id={entry.sessionId} />}
            <AttachmentList extras={shared} />
            <AutoCaptureRows extras={entry.sessionId ? shared : extras} />
          </Column>
        </Field>
      </FormGroup>
      {!wide && deleteButton}
    </FormScreen>
  );
}
