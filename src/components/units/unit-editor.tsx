import { dequal } from 'dequal';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { createUnit, deleteUnit, editUnit } from '@/actions/units';
import { NotFound } from '@/components/nav/not-found';
import { Banner, Button } from '@/components/ui';
import { FormScreen } from '@/components/ui/form-screen';
import { useLayout } from '@/context/layout';
import { useCatalog, useFormatContext, useLiveQuery } from '@/hooks';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSave } from '@/hooks/use-save';
import type { Stored } from '@/lib/records';
import { changedFields } from '@/lib/records/changed-fields';
import { refuseInvalid } from '@/lib/text/problem';
import { readUnitValues, unitValues, type UnitValues } from '@/lib/units/unit-form';
import { usageOf } from '@/lib/units/usage';
import { askResize } from '@/operations/ask-resize';
import { goBack } from '@/operations/navigation';
import { loggedUnitsQuery } from '@/queries/entries';

import { UnitFields } from './unit-fields';

const SETTINGS = '/settings/units';

function UnitEditor({ saved }: { saved?: Stored<'unit'> }): ReactNode {
  const format = useFormatContext();
  const { wide } = useLayout();
  const { t, catalog } = format;
  const { save, errors, failure, clear } = useSave();
  const [byHand, setByHand] = useState<Partial<UnitValues>>({});
  const logged = useLiveQuery(loggedUnitsQuery()).data;

  const [untouched, values] = [unitValues(saved, {}, format), unitValues(saved, byHand, format)];
  const { draft, unread } = readUnitValues(values, format);
  const usage = saved && logged && usageOf(catalog, logged, saved.id);
  const release = useLeaveGuard(!dequal(values, untouched));

  const leave = (): void => {
    release();
    goBack(SETTINGS);
  };

  const submit = async (): Promise<void> => {
    const resize = saved && usage?.hasHistory !== false ? await askResize(format, saved, draft) : 'always';
    if (!resize) return;
    const edit = changedFields(readUnitValues(untouched, format).draft, draft);
    save(
      {
        name: { key: saved ? 'units.operations.edit' : 'units.operations.create' },
        write: async (tx) => {
          refuseInvalid(unread);
          await (saved ? editUnit(tx, saved.id, edit, resize) : createUnit(tx, draft));
        },
        notice: () => t('units.saved', { name: draft.plural }),
      },
      leave,
    );
  };

  const remove = ({ id, plural }: Stored<'unit'>): void =>
    save(
      {
        name: { key: 'units.operations.delete' },
        write: (tx) => deleteUnit(tx, id),
        notice: () => t('units.deleted', { name: plural }),
      },
      leave,
    );

  return (
    <FormScreen
      title={t(saved ? 'units.form.edit' : 'units.form.add')}
      back={SETTINGS}
      failure={failure}
      onSave={submit}
      footer={
        saved &&
        usage?.names.length === 0 && (
          <Button
            kind="warn"
            icon="trash-outline"
            label={t('units.form.delete')}
            onPress={() => remove(saved)}
            style={wide && { marginRight: 'auto' }}
          />
        )
      }
    >
      <UnitFields
        values={values}
        draft={draft}
        errors={errors}
        onSubmit={submit}
        set={(changes) => {
          clear();
          setByHand({ ...byHand, ...changes });
        }}
      />
      {usage && usage.names.length > 0 && (
        <Banner icon="link" text={t('units.problem.inUse', { names: usage.names.join(', ') })} />
      )}
    </FormScreen>
  );
}

export function NewUnit(): ReactNode {
  return <UnitEditor />;
}

export function EditUnit(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const unit = useCatalog().records.unit.get(id);
  return unit ? <UnitEditor key={id} saved={unit} /> : <NotFound />;
}
