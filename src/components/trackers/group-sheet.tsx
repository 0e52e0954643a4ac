import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { renameGroup } from '@/actions/organize-trackers';
import { Banner, Button, FailureBanner, IconButton, Row, Text } from '@/components/ui';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useApp } from '@/context/app';
import { useCatalog, useT } from '@/hooks';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSave } from '@/hooks/use-save';
import { findGroup, groupsOf } from '@/lib/trackers/groups';
import { moveGroupOperation, ungroupOperation } from '@/operations/groups';
import { goBack } from '@/operations/navigation';
import { perform, type Operation } from '@/operations/perform';
import { groupTrackerOperation } from '@/operations/trackers';

const close = (): void => goBack('/trackers');

function GroupPlace({ name }: { name: string }): ReactNode {
  const t = useT();
  const app = useApp();
  const groups = groupsOf(useCatalog().trackers);
  const place = groups.findIndex((group) => group.name === name) + 1;
  const move = (step: -1 | 1): void => void perform(app, moveGroupOperation(name, step));
  if (groups.length < 2) return null;
  return (
    <Row gap="sm">
      <Text fill tone="supporting" aria-live="polite">
        {t('trackers.group.place', { place, total: groups.length })}
      </Text>
      <IconButton
        kind="tint"
        icon="arrow-up"
        label={t('trackers.group.moveUp')}
        disabled={place === 1}
        onPress={() => move(-1)}
      />
      <IconButton
        kind="tint"
        icon="arrow-down"
        label={t('trackers.group.moveDown')}
        disabled={place === groups.length}
        onPress={() => move(1)}
      />
    </Row>
  );
}

/** Edits the group `name`, or makes a new one for `tracker`. */
export function GroupSheet(): ReactNode {
  const t = useT();
  const { trackers } = useCatalog();
  const { name: oldName = '', tracker: trackerId } = useLocalSearchParams<{ name?: string; tracker?: string }>();
  const { save, errors, failure, clear } = useSave();
  const [name, setName] = useState(oldName);
  const markSaved = useLeaveGuard(name !== oldName);
  const tracker = trackers.find(({ id }) => id === trackerId);
  const group = findGroup(trackers, oldName);

  const finish = (operation: Operation<unknown>): void =>
    save(operation, () => {
      markSaved();
      close();
    });
  const renaming: Operation<unknown> = {
    name: { key: 'trackers.operations.renameGroup' },
    write: (tx) => renameGroup(tx, oldName, name),
  };
  const submit = (): void => finish(tracker ? groupTrackerOperation(tracker, name) : renaming);

  return (
    <Sheet
      isRoute
      title={t(trackerId ? 'trackers.group.new' : 'trackers.group.edit')}
      subtitle={
        tracker
          ? t('trackers.group.newFor', { name: tracker.name })
          : group && t('common.trackers', { count: group.trackers.length })
      }
      width={420}
      onClose={close}
      onSubmit={submit}
      footer={
        <>
          {group && <Button label={t('trackers.group.ungroup')} onPress={() => finish(ungroupOperation(oldName))} />}
          <Button
            kind="main"
            icon="checkmark"
            label={t('common.save')}
            disabled={!tracker && !group}
            onPress={submit}
          />
        </>
      }
    >
      {!tracker && !group && <Banner tone="warning" text={t('trackers.group.gone')} />}
      <FailureBanner failure={failure} />
      <TextField
        label={t('trackers.group.name')}
        placeholder={t('trackers.group.example')}
        autoFocus={trackerId !== undefined}
        selectTextOnFocus
        enterKeyHint="done"
        value={name}
        error={errors.name}
        onChangeText={(text) => {
          clear();
          setName(text);
        }}
        onSubmitEditing={submit}
      />
      {group && <GroupPlace name={group.name} />}
    </Sheet>
  );
}
