import type { ReactNode } from 'react';

import { Field } from '@/components/ui/field';
import { Fold } from '@/components/ui/fold';
import { Segmented } from '@/components/ui/segmented';
import { Row } from '@/components/ui/stack';
import { SwitchRow } from '@/components/ui/switch';
import { useT } from '@/hooks/use-t';
import { AMOUNT_FIELDS } from '@/lib/records/trackers';

import type { FieldsProps } from './fields';
import { GoalField } from './goal-field';
import { GroupField } from './group-field';
import { SettingField } from './setting-field';

export const FOLDED_FIELDS: string[] = [...AMOUNT_FIELDS, 'group'];

const DECIMALS = [null, 0, 1, 2, 3];

function NumberOptions(fields: FieldsProps): ReactNode {
  const t = useT();
  const { values, set } = fields;
  return (
    <>
      <Row gap="md" top>
        <SettingField {...fields} field="min" label={t('editor.min')} />
        <SettingField {...fields} field="max" label={t('editor.max')} />
      </Row>
      <Row gap="md" top>
        <SettingField {...fields} field="step" label={t('editor.step')} placeholder="1" />
        <SettingField {...fields} field="defaultValue" label={t('editor.defaultValue')} />
      </Row>
      <Field label={t('editor.decimals')}>
        <Segmented
          label={t('editor.decimals')}
          choices={DECIMALS.map((value) => ({ value, label: String(value ?? t('editor.automatic')) }))}
          value={values.decimals}
          onChange={(decimals) => set({ decimals })}
        />
      </Field>
    </>
  );
}

export function MoreOptions({
  open,
  onToggle,
  ...fields
}: FieldsProps & { open: boolean; onToggle(open: boolean): void }): ReactNode {
  const t = useT();
  const { values, set } = fields;
  const isNumber = values.kind === 'number';
  return (
    <Fold
      title={t('editor.more')}
      hint={t(isNumber ? 'editor.moreForNumbers' : 'editor.moreForOthers')}
      open={open}
      onToggle={onToggle}
    >
      <GoalField {...fields} />
      {isNumber && <NumberOptions {...fields} />}
      <GroupField {...fields} />
      {isNumber && (
        <SwitchRow
          label={t('editor.meter')}
          detail={t('editor.meterHint')}
          value={values.meter}
          onChange={(meter) => set({ meter })}
        />
      )}
      <SwitchRow
        label={t('editor.hidden')}
        detail={t('editor.hiddenHint')}
        value={values.hidden}
        onChange={(hidden) => set({ hidden })}
      />
    </Fold>
  );
}
