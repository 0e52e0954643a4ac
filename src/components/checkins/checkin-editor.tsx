import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { createCheckin, editCheckin, type CheckinDraft } from '@/actions/checkins';
import { runCommand } from '@/commands/run';
import { IconPicker } from '@/components/editor/look-picker';
import { NotFound } from '@/components/nav/not-found';
import { Button, Row } from '@/components/ui';
import { Field } from '@/components/ui/field';
import { FormGroup, FormScreen } from '@/components/ui/form-screen';
import { TextField } from '@/components/ui/text-field';
import { useLayout } from '@/context/layout';
import type { Transaction } from '@/db/transaction';
import { useCatalog, useFormatContext, useTheme } from '@/hooks';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSave } from '@/hooks/use-save';
import { trackersOf, type Checkin } from '@/lib/checkins/checkins';
import { pairIn } from '@/lib/checkins/pairs';
import { idsOf } from '@/lib/collections';
import { changedFields } from '@/lib/records/changed-fields';
import { Problem } from '@/lib/text/problem';
import { addCheckinOperation } from '@/operations/checkins';
import { goBack } from '@/operations/navigation';
import { showNewCheckin } from '@/operations/open-checkin';
import type { Operation } from '@/operations/perform';

import { ItemAdder } from './item-adder';
import { ItemList } from './item-list';
import { PairField } from './pair-field';

const BLANK: CheckinDraft = { name: '', icon: 'checkmark-circle', items: [] };

function CheckinEditor({ saved }: { saved?: Checkin }): ReactNode {
  const theme = useTheme();
  const { t, catalog } = useFormatContext();
  const { wide } = useLayout();
  const { save, saveAndStay, errors, failure, clear } = useSave();
  // Only edits are held here, so what sync changes meanwhile shows in the other fields and is not written over.
  const [edits, setEdits] = useState<Partial<CheckinDraft>>({});
  const [line, setLine] = useState('');
  const waiting = line.trim();
  const edited = Object.keys(edits).length > 0 || waiting !== '';
  const allowLeaving = useLeaveGuard(edited);

  const stored: CheckinDraft = saved
    ? { name: saved.name, icon: saved.icon, items: idsOf(trackersOf(catalog, saved)) }
    : BLANK;
  const draft = { ...stored, ...edits };
  const edit = (change: Partial<CheckinDraft>): void => {
    setEdits(changedFields(stored, { ...draft, ...change }));
    clear();
  };

  const write = (tx: Transaction): Promise<Checkin> => {
    if (waiting) throw new Problem('checkins.editor.notAdded', { line: waiting });
    return saved ? editCheckin(tx, saved.id, edits) : createCheckin(tx, draft);
  };
  const operation: Operation<Checkin> = saved
    ? {
        name: { key: 'checkins.operations.edit' },
        write,
        notice: () => t('checkins.notices.updated'),
      }
    : addCheckinOperation(write);
  const submit = (): void =>
    save(operation, ({ id }) => {
      allowLeaving();
      if (saved) goBack('/checkins');
      else showNewCheckin(id);
    });
  const share = (): void =>
    saveAndStay(operation, ({ id }) => {
      setEdits({});
      runCommand('checkin.share', { checkinId: id });
    });
  const shareButton = saved && (
    <Button
      icon="share-outline"
      label={t(edited ? 'checkins.file.saveAndShare' : 'checkins.file.share')}
      onPress={share}
    />
  );

  return (
    <FormScreen
      title={t(saved ? 'checkins.editor.title' : 'checkins.new')}
      back="/checkins"
      width={560}
      failure={failure ?? errors.items}
      onSave={submit}
      footer={wide && <Row fill>{shareButton}</Row>}
    >
      <FormGroup>
        <TextField
          label={t('checkins.editor.name')}
          placeholder={t('checkins.editor.nameExample')}
          value={draft.name}
          error={errors.name}
          autoFocus={!saved}
          onChangeText={(name) => edit({ name })}
        />
        <Field label={t('editor.icon')}>
          <IconPicker icon={draft.icon} color={theme.tint.fill} onChange={({ icon }) => edit({ icon })} />
        </Field>
      </FormGroup>
      <FormGroup>
        {draft.items.length > 0 && <ItemList items={draft.items} onChange={(items) => edit({ items })} />}
        <ItemAdder
          items={draft.items}
          typed={line}
          onType={setLine}
          onAdd={(item) => edit({ items: [...draft.items, item] })}
        />
        <PairField draft={draft} saved={saved && pairIn(catalog, saved.id)} onChange={(pair) => edit({ pair })} />
      </FormGroup>
      {!wide && shareButton}
    </FormScreen>
  );
}

export const NewCheckin = (): ReactNode => <CheckinEditor />;

export function EditCheckin(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const checkin = useCatalog().records.checkin.get(id);
  return checkin ? <CheckinEditor key={id} saved={checkin} /> : <NotFound />;
}
