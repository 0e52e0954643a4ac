import type { ReactNode } from 'react';

import { CaptureToggles } from '@/components/auto-capture/capture-toggles';
import { FieldPair } from '@/components/ui/field-pair';
import { Fold } from '@/components/ui/fold';
import { SwitchRow } from '@/components/ui/switch';
import { useT } from '@/hooks/use-t';
import { isLoggable } from '@/lib/catalog/values';
import { AMOUNT_FIELDS } from '@/lib/records/trackers';

import { DecimalsField } from './decimals-field';
import type { FieldsProps } from './fields';
import { GoalField } from './goal-field';
import { GroupField } from './group-field';
import { SettingField } from './setting-field';

export const FOLDED_FIELDS: string[] = [...AMOUNT_FIELDS, 'group'];

function NumberOptions(fields: FieldsProps): ReactNode {
  const t = useT();
  return (
    <>
      <FieldPair>
        <SettingField {...fields} field="min" label={t('editor.min')} />
        <SettingField {...fields} field="max" label={t('editor.max')} />
      </FieldPair>
      <FieldPair>
        <SettingField {...fields} field="step" label={t('editor.step')} placeholder="1" />
        <SettingField {...fields} field="defaultValue" label={t('editor.defaultValue')} />
      </FieldPair>
      <DecimalsField {...fields} />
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
      hint={t(
        isNumber ? 'editor.moreForNumbers' : isLoggable(values) ? 'editor.moreForLogged' : 'editor.moreForOthers',
      )}
      open={open}
      onToggle={onToggle}
    >
      <GoalField {...fields} />
      {isNumber && <NumberOptions {...fields} />}
      {values.kind === 'connected' && <DecimalsField {...fields} />}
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
      {isLoggable(values) && <CaptureToggles value={values} onChange={set} />}
    </Fold>
  );
}
