import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CaptureControl } from '@/components/capture/capture-control';
import { viewOf } from '@/components/kinds';
import { Card, Column, Divider } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SPACE } from '@/constants/tokens';
import { useFormatContext, useT } from '@/hooks';
import { useStable } from '@/hooks/use-stable';
import type { CaptureDraft } from '@/lib/capture/draft';
import { isLoggable } from '@/lib/kinds';
import { previewFormat } from '@/lib/trackers/form/describe';
import { previewOf, type CheckedForm } from '@/lib/trackers/form/draft';
import { describeTracker } from '@/lib/trackers/describe';
import { unitsWith } from '@/lib/units/custom';

import { LookPicker } from './look-picker';
import type { TrackerForm } from './use-tracker-form';

function Summary({ checked }: { checked: CheckedForm }): ReactNode {
  const format = useFormatContext();
  const tracker = previewOf(checked);
  return (
    <ListRow
      icon={tracker.icon}
      color={tracker.color}
      title={tracker.name || format.t('editor.unnamed')}
      detail={describeTracker(previewFormat(format, checked), tracker)}
    />
  );
}

/** The control that Quick Log will show, to be tried out. Nothing set on it is saved. */
function TrialControl({ checked }: { checked: CheckedForm }): ReactNode {
  const { t, catalog } = useFormatContext();
  const [draft, setDraft] = useState<CaptureDraft>();
  // Leave the name out, so that typing it doesn't re-render the control.
  const { tracker, newUnit } = useStable({
    tracker: { ...previewOf(checked), name: '' },
    newUnit: checked.draft.newUnit,
  });
  return (
    <CaptureControl
      label={t('editor.preview')}
      tracker={tracker}
      units={unitsWith(catalog, newUnit)}
      draft={draft}
      onChange={setDraft}
    />
  );
}

/** Beside the form in a wide window. */
export function PreviewPane({ form: { checked, values, set } }: { form: TrackerForm }): ReactNode {
  const t = useT();
  const { Preview } = viewOf(values);
  return (
    <>
      <Section title={t('editor.preview')}>
        <Card style={styles.card}>
          <Summary checked={checked} />
          {(Preview || isLoggable(values)) && (
            <Column style={styles.body}>
              {Preview ? (
                <Preview checked={checked} />
              ) : (
                <TrialControl key={`${values.kind} ${values.unit.unitId}`} checked={checked} />
              )}
            </Column>
          )}
        </Card>
      </Section>
      <LookPicker icon={values.icon} color={values.color} onChange={set} />
    </>
  );
}

/** Under the name on a phone, once its icon is pressed. */
export function PreviewCard({ form: { checked, values, set } }: { form: TrackerForm }): ReactNode {
  return (
    <Card style={styles.card}>
      <Summary checked={checked} />
      <Column gap="lg" style={styles.body}>
        {isLoggable(values) && <TrialControl key={`${values.kind} ${values.unit.unitId}`} checked={checked} />}
        <Divider />
        <LookPicker icon={values.icon} color={values.color} onChange={set} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingVertical: SPACE.xs },
  body: { paddingBottom: SPACE.md },
});
