import type { ReactNode } from 'react';

import { CaptureControl } from '@/components/capture/capture-control';
import { Tiles } from '@/components/editor/tiles';
import { Segmented } from '@/components/ui';
import { Field, type FieldProps } from '@/components/ui/field';
import { choiceOf } from '@/components/ui/picker';
import { SelectField } from '@/components/ui/select-field';
import { SwitchRow } from '@/components/ui/switch';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useFormatContext, useT } from '@/hooks';
import { openTrackerOf } from '@/lib/automations/rules';
import { isLoggable } from '@/lib/kinds';
import { RULE_ACTIONS, TRIGGERS } from '@/lib/records/automations';

import { ConditionFields } from './condition-fields';
import { familyOf } from './families';
import { PlaceFields } from './place-fields';
import { ScheduleFields } from './schedule-fields';
import type { FormPartProps } from './types';

const ICONS = { schedule: 'time-outline', arrive: 'enter-outline', leave: 'exit-outline', onEntry: 'link' } as const;

interface TrackerFieldProps extends FieldProps {
  value: string | null;
  onChange(id: string): void;
}

function TrackerField({ value, ...field }: TrackerFieldProps): ReactNode {
  const { t, catalog } = useFormatContext();
  const showHidden = usePreference(SHOW_HIDDEN);
  const chosen = openTrackerOf(catalog, value);
  const choices = catalog.trackers
    .filter((tracker) => isLoggable(tracker) && (showHidden || !tracker.hidden || tracker === chosen))
    .map(choiceOf);
  return <SelectField {...field} choices={choices} value={chosen?.id} placeholder={t('automations.form.choose')} />;
}

export function TriggerFields(props: FormPartProps): ReactNode {
  const t = useT();
  const { form, errors, set } = props;
  const family = familyOf(form.trigger);
  return (
    <>
      <Field label={t('automations.form.when')}>
        <Tiles
          focusFirst
          label={t('automations.form.when')}
          choices={TRIGGERS.map((value) => ({ value, label: t(`automations.triggers.${value}`), icon: ICONS[value] }))}
          value={form.trigger}
          onChange={(trigger) => set({ trigger })}
        />
      </Field>
      {family === 'schedule' && <ScheduleFields {...props} />}
      {family === 'place' && <PlaceFields {...props} />}
      {family === 'onEntry' && (
        <TrackerField
          label={t('automations.form.source')}
          value={form.sourceTrackerId}
          error={errors.source}
          onChange={(sourceTrackerId) => set({ sourceTrackerId, condition: undefined })}
        />
      )}
      {family === 'onEntry' && (
        <ConditionFields
          sourceId={form.sourceTrackerId}
          value={form.condition}
          error={errors.condition}
          onChange={(condition) => set({ condition })}
        />
      )}
    </>
  );
}

export function ActionFields({ form, errors, set }: FormPartProps): ReactNode {
  const { t, catalog } = useFormatContext();
  const target = openTrackerOf(catalog, form.targetTrackerId);
  return (
    <>
      <Field label={t('automations.form.then')}>
        <Segmented
          label={t('automations.form.then')}
          choices={RULE_ACTIONS.map((value) => ({ value, label: t(`automations.actions.${value}`) }))}
          value={form.action}
          onChange={(action) => set({ action })}
        />
      </Field>
      <TrackerField
        label={t('automations.form.target')}
        value={form.targetTrackerId}
        error={errors.target}
        onChange={(id) => id !== target?.id && set({ targetTrackerId: id, value: undefined })}
      />
      {form.action === 'remind' && (
        <SwitchRow
          label={t('automations.form.onlyIfUnlogged')}
          detail={t('automations.form.onlyIfUnloggedHint')}
          value={form.onlyIfUnlogged}
          onChange={(onlyIfUnlogged) => set({ onlyIfUnlogged })}
        />
      )}
      {form.action === 'log' && target && (
        <Field label={t('capture.value')}>
          <CaptureControl
            compact
            key={target.id}
            tracker={target}
            draft={form.value}
            error={errors.value}
            onChange={(value) => set({ value })}
          />
        </Field>
      )}
    </>
  );
}
