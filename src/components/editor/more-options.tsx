import type { ReactNode } from 'react';

import { CaptureToggles } from '@/components/auto-capture/capture-toggles';
import { viewOf } from '@/components/kinds';
import { Fold } from '@/components/ui/fold';
import { SwitchRow } from '@/components/ui/switch';
import { useT } from '@/hooks';
import { hasSetting, isLoggable, takesAmounts } from '@/lib/kinds';
import { AMOUNT_FIELDS } from '@/lib/records/trackers';

import type { FieldsProps } from './fields';
import { GoalField } from './goal-field';
import { GroupField } from './group-field';

export const FOLDED_FIELDS: string[] = [...AMOUNT_FIELDS, 'group'];

export function MoreOptions({
  open,
  onToggle,
  ...fields
}: FieldsProps & { open: boolean; onToggle(open: boolean): void }): ReactNode {
  const t = useT();
  const { values, set } = fields;
  const { MoreFields } = viewOf(values);
  return (
    <Fold
      title={t('editor.more')}
      hint={t(`editor.moreFor${takesAmounts(values) ? 'Numbers' : isLoggable(values) ? 'Logged' : 'Others'}`)}
      open={open}
      onToggle={onToggle}
    >
      <GoalField {...fields} />
      {MoreFields && <MoreFields {...fields} />}
      <GroupField {...fields} />
      {hasSetting(values, 'meter') && (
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
