import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui';
import { FieldButton } from '@/components/ui/field-button';
import { choiceOf } from '@/components/ui/picker';
import { SelectField } from '@/components/ui/select-field';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch';
import { TextField } from '@/components/ui/text-field';
import { UnitPicker } from '@/components/units/unit-picker';
import { useFormatContext } from '@/hooks';
import { hasSetting, isLoggable } from '@/lib/kinds';
import { nameProblem } from '@/lib/text/names';
import { describeTracker } from '@/lib/trackers/describe';
import { describeUnit } from '@/lib/units/describe';
import { unitOfDraft, type Target, type TargetChoice } from '@/transfer/import/trackers/targets';
import { IMPORT_KINDS } from '@/transfer/import/types';

interface TargetSheetProps {
  target: Target;
  /** Of the other trackers that this import makes. */
  newNames: string[];
  onChange(choice: TargetChoice): void;
  onClose(): void;
}

/** Sends one of the file's trackers to one of the user's, or sets up the new one. */
export function TargetSheet({ target, newNames, onChange, onClose }: TargetSheetProps): ReactNode {
  const format = useFormatContext();
  const { t, catalog } = format;
  const { draft, profile } = target;
  const [edit, setEdit] = useState<TargetChoice>({});
  const [pickingUnit, setPickingUnit] = useState(false);
  const set = (more: TargetChoice): void => setEdit({ ...edit, ...more, included: true });

  const present = { trackerId: target.isNew ? null : target.tracker.id, unit: unitOfDraft(draft) };
  const { trackerId, name, kind, unit, meter } = { ...draft, ...present, ...edit };
  const takenNames = [...catalog.trackers.map((tracker) => tracker.name), ...newNames];
  const error = trackerId === null ? nameProblem(name, takenNames) : undefined;
  const finish = (): void => {
    if (error) return;
    onChange(edit);
    onClose();
  };
  const destinations = [
    { value: null, label: t('importing.target.newTracker'), icon: 'add' },
    ...catalog.trackers.filter(isLoggable).map((tracker) => ({
      ...choiceOf(tracker),
      detail: describeTracker(format, tracker),
    })),
  ];

  return (
    <Sheet
      title={profile.series.name}
      subtitle={t('importing.target.values', { count: profile.cells })}
      width={440}
      onClose={error ? onClose : finish}
      onSubmit={finish}
      footer={<Button kind="main" size="large" label={t('common.done')} onPress={finish} />}
    >
      <SelectField
        label={t('importing.target.destination')}
        choices={destinations}
        value={trackerId}
        onChange={(id) => set({ trackerId: id })}
      />
      {trackerId === null && (
        <>
          <TextField
            label={t('importing.target.name')}
            value={name}
            error={error}
            onChangeText={(typed) => set({ name: typed })}
            onSubmitEditing={finish}
          />
          <SelectField
            label={t('editor.kind')}
            choices={IMPORT_KINDS.map((value) => ({ value, label: t(`common.kinds.${value}`) }))}
            value={IMPORT_KINDS.find((value) => value === kind)}
            onChange={(chosen) => set({ kind: chosen })}
          />
          {hasSetting({ kind }, 'unit') && (
            <FieldButton
              label={t('units.unit')}
              value={describeUnit(format, unit)?.name}
              placeholder={t('importing.target.noUnit')}
              onPress={() => setPickingUnit(true)}
            />
          )}
          {hasSetting({ kind }, 'meter') && (
            <SwitchRow
              label={t('editor.meter')}
              detail={t('editor.meterHint')}
              value={meter ?? false}
              onChange={(on) => set({ meter: on })}
            />
          )}
        </>
      )}
      {pickingUnit && (
        <UnitPicker
          title={t('units.choose')}
          unitId={unit.unitId}
          invents
          onPick={(chosen) => set({ unit: chosen })}
          onClose={() => setPickingUnit(false)}
        />
      )}
    </Sheet>
  );
}
