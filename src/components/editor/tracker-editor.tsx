import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { viewOf } from '@/components/kinds';
import { NotFound } from '@/components/nav/not-found';
import { Button, Column, Text } from '@/components/ui';
import { FormGroup, FormScreen } from '@/components/ui/form-screen';
import { Later } from '@/components/ui/later';
import { useLayout } from '@/context/layout';
import { useCatalog, useT } from '@/hooks';
import { useLatest } from '@/hooks/use-latest';
import type { Tracker } from '@/lib/catalog';
import { kindOf } from '@/lib/kinds';
import { accessTo, freeTrackerSlots } from '@/lib/purchases';
import { openPurchases } from '@/operations/refusals';

import { FocusRequestContext, type FieldsProps } from './fields';
import { KindField } from './kind-field';
import { FOLDED_FIELDS, MoreOptions } from './more-options';
import { NameField } from './name-field';
import { PreviewCard, PreviewPane } from './preview';
import { useTrackerForm } from './use-tracker-form';
import { useTrackerSave } from './use-tracker-save';

function TrackerEditor({ saved, line = '' }: { saved?: Tracker; line?: string }): ReactNode {
  const t = useT();
  const catalog = useCatalog();
  const { wide, dense } = useLayout();
  const form = useTrackerForm(saved, line);
  const [moreOpen, setMoreOpen] = useState(saved !== undefined);
  const [wanted, setWanted] = useState<string>();
  const { errors, failure, kindIsFixed, justAdded, submit } = useTrackerSave(form, (field) => {
    if (FOLDED_FIELDS.includes(field)) setMoreOpen(true);
    setWanted(field);
  });

  const { values, set } = form;
  const onSubmit = useLatest(() => submit('leave'));
  const fields: FieldsProps = { values, errors, set, onSubmit };
  const { Fields, tile } = viewOf(values);
  const chooseKind = (kind: Tracker['kind']): void => {
    const { feature } = kindOf({ kind });
    if (feature && kind !== saved?.kind && accessTo(catalog, feature) === 'locked') openPurchases(feature);
    else set({ kind });
  };
  const addAnother = !saved && freeTrackerSlots(catalog) > 1 && (
    <Button kind={wide ? 'quiet' : 'plain'} label={t('editor.saveAndAdd')} onPress={() => submit('addAnother')} />
  );

  return (
    <FocusRequestContext value={wanted === undefined ? null : { field: wanted, done: () => setWanted(undefined) }}>
      <FormScreen
        title={t(saved ? 'editor.editTitle' : 'common.newTracker')}
        back="/trackers"
        width={860}
        onSave={onSubmit}
        failure={failure}
        aside={
          <Later>
            <PreviewPane form={form} />
          </Later>
        }
        footer={
          wide && (
            <>
              <Text variant="fine" tone={justAdded ? 'good' : 'faint'} fill role="status">
                {justAdded ? t('editor.created', { name: justAdded }) : dense && t('editor.keys')}
              </Text>
              {addAnother}
            </>
          )
        }
      >
        <Column gap={wide ? 'lg' : 'md'} style={wide && styles.steady}>
          {!wide && <PreviewCard form={form} />}
          {tile && <KindField kind={values.kind} fixed={kindIsFixed} error={errors.kind} onChange={chooseKind} />}
          <FormGroup>
            <NameField form={form} error={errors.name} onSubmit={onSubmit} />
            {Fields && <Fields {...fields} form={form} goTo={setWanted} />}
            <MoreOptions {...fields} open={moreOpen} onToggle={setMoreOpen} />
          </FormGroup>
          {!wide && addAnother}
        </Column>
      </FormScreen>
    </FocusRequestContext>
  );
}

export function NewTracker(): ReactNode {
  const { line } = useLocalSearchParams();
  return <TrackerEditor line={line?.toString()} />;
}

export function EditTracker(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Include deleted trackers, so that an open editor keeps its input if the tracker is deleted.
  const tracker = useCatalog().trackerById.get(id);
  return tracker ? <TrackerEditor key={id} saved={tracker} /> : <NotFound />;
}

// A centred dialog that changed height with the kind would move the field being typed in.
const styles = StyleSheet.create({ steady: { minHeight: 540 } });
