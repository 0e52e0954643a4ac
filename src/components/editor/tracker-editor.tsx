import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SetPreview, SetTrackers } from '@/components/checkins/set-preview';
import { useSetOffers } from '@/components/checkins/use-set-offers';
import { viewOf } from '@/components/kinds';
import { HiddenScreen } from '@/components/nav/hidden-gate';
import { NotFound } from '@/components/nav/not-found';
import { Button, Column, Text } from '@/components/ui';
import { FormScreen } from '@/components/ui/form-screen';
import { Later } from '@/components/ui/later';
import { useLayout } from '@/context/layout';
import { useCatalog, useT } from '@/hooks';
import { useLatest } from '@/hooks/use-latest';
import type { Tracker } from '@/lib/catalog';
import { isLockedAway } from '@/lib/catalog/concealment';
import { inputsOf } from '@/lib/formulas/references';
import { freeTrackerSlots } from '@/lib/purchases';
import { optionField } from '@/lib/trackers/rules';

import { FocusRequestContext, type FieldsProps } from './fields';
import { NameField } from './name-field';
import { PreviewPane } from './preview';
import { rowHolding, Settings, type SettingsRow } from './settings';
import { TrackAsField } from './track-as-field';
import { useTrackerForm } from './use-tracker-form';
import { useTrackerSave } from './use-tracker-save';

/** Lets a key typed in the Name field show first. Any other change is drawn at once, as the fields inside need. */
function AfterKeystroke({ text, children }: { text: string; children: ReactNode }): ReactNode {
  const earlier = useDeferredValue(children);
  return useDeferredValue(text) === text ? children : earlier;
}

function TrackerEditor({
  saved,
  line = '',
  firstField,
}: {
  saved?: Tracker;
  line?: string;
  firstField?: string;
}): ReactNode {
  const t = useT();
  const catalog = useCatalog();
  const { wide, dense } = useLayout();
  const [form, setOffer] = useSetOffers(useTrackerForm(saved, line));
  const [openRows, setOpenRows] = useState<SettingsRow[]>(saved ? [rowHolding(firstField ?? '') ?? 'more'] : []);
  const [wanted, setWanted] = useState(firstField);
  const toggleRow = (row: SettingsRow): void =>
    setOpenRows((rows) => (rows.includes(row) ? rows.filter((other) => other !== row) : [...rows, row]));
  const { errors, failure, hasEntries, justAdded, submit } = useTrackerSave(form, setOffer, (field) => {
    const row = rowHolding(field);
    if (row && !openRows.includes(row)) toggleRow(row);
    setWanted({ options: optionField(0) }[field] ?? field);
  });

  const { values, set } = form;
  const onSubmit = useLatest(() => submit('leave'));
  const fields: FieldsProps = { values, errors, set, onSubmit };
  const { Fields, tile } = viewOf(values);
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
        aside={<Later>{setOffer ? <SetPreview offer={setOffer} /> : <PreviewPane form={form} />}</Later>}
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
        <Column gap={dense ? 'sm' : 'md'} style={wide && styles.steady}>
          <NameField form={form} error={errors.name} onSubmit={onSubmit} />
          <AfterKeystroke text={form.text}>
            {tile && <TrackAsField form={form} hasEntries={hasEntries} error={errors.kind} />}
            {Fields && !setOffer && <Fields {...fields} form={form} goTo={setWanted} />}
            {setOffer ? (
              <SetTrackers offer={setOffer} />
            ) : (
              <Settings
                {...fields}
                checked={form.checked}
                saved={hasEntries ? saved : undefined}
                open={openRows}
                onToggle={toggleRow}
              />
            )}
          </AfterKeystroke>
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
  const { id, field } = useLocalSearchParams<{ id: string; field?: string }>();
  const catalog = useCatalog();
  // Include deleted trackers, so that an open editor keeps its input if the tracker is deleted.
  const tracker = catalog.trackerById.get(id);
  if (!tracker) return <NotFound />;
  // Changing its formula could show a locked input's values.
  if (inputsOf(catalog, tracker.formula).some(isLockedAway)) return <HiddenScreen />;
  return <TrackerEditor key={id} saved={tracker} firstField={field} />;
}

// A centred dialog that changed height with the kind would move the field being typed in.
const styles = StyleSheet.create({ steady: { minHeight: 560 } });
