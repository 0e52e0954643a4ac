import type { ReactNode } from 'react';

import { CaptureToggles } from '@/components/auto-capture/capture-toggles';
import { viewOf } from '@/components/kinds';
import { SwitchRow } from '@/components/ui/switch';
import { useT } from '@/hooks';
import { hasSetting, isLoggable } from '@/lib/kinds';

import type { FieldsProps } from './fields';
import { GroupField } from './group-field';

export function MoreOptions(fields: FieldsProps): ReactNode {
  const t = useT();
  const { values, set } = fields;
  const { MoreFields } = viewOf(values);
  return (
    <>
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
    </>
  );
}
