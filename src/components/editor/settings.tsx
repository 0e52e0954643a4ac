import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui';
import { SegmentedField } from '@/components/ui/segmented-field';
import { useFormatContext } from '@/hooks';
import { blankDaysOf, isLoggable, takesGoal } from '@/lib/kinds';
import { AMOUNT_FIELDS } from '@/lib/records/trackers';
import { capitalised } from '@/lib/text/letters';
import { previewFormat } from '@/lib/tracker-form/describe';
import { previewOf, type CheckedForm } from '@/lib/tracker-form/draft';
import { describeGoal } from '@/lib/trackers/describe';

import type { FieldsProps } from './fields';
import { GoalField } from './goal-field';
import { MoreOptions } from './more-options';
import { SettingRow, type SettingRowProps } from './setting-row';

export type SettingsRow = 'goal' | 'blankDays' | 'more';

/** The row that has to be open for a field to be seen. */
export function rowHolding(field: string): SettingsRow | undefined {
  if (field === 'goal') return 'goal';
  return [...AMOUNT_FIELDS, 'group'].includes(field) ? 'more' : undefined;
}

interface SettingsProps extends FieldsProps {
  checked: CheckedForm;
  open: readonly SettingsRow[];
  onToggle(row: SettingsRow): void;
}

/** The goal, what a blank day means, and all the rest, a row each. */
export function Settings({ checked, open, onToggle, ...fields }: SettingsProps): ReactNode {
  const format = useFormatContext();
  const { t } = format;
  const tracker = previewOf(checked);
  const goal = describeGoal(previewFormat(format, checked), tracker);
  const blankDays = blankDaysOf(tracker);
  const row = (name: SettingsRow): Pick<SettingRowProps, 'open' | 'onToggle'> => ({
    open: open.includes(name),
    onToggle: () => onToggle(name),
  });
  return (
    <ListCard>
      {takesGoal(tracker) && (
        <SettingRow {...row('goal')} title={t('editor.goal.label')} value={capitalised(goal ?? t('editor.none'))}>
          <GoalField {...fields} />
        </SettingRow>
      )}
      {isLoggable(tracker) && (
        <SettingRow
          {...row('blankDays')}
          title={t('editor.readings.blankDays.label')}
          value={t(`editor.readings.blankDays.${blankDays}`)}
        >
          <SegmentedField
            hideLabel
            label={t('editor.readings.blankDays.label')}
            hint={t(`editor.readings.blankDays.${blankDays}Hint`)}
            choices={(['unknown', 'none'] as const).map((value) => ({
              value,
              label: t(`editor.readings.blankDays.${value}`),
            }))}
            value={blankDays}
            onChange={(chosen) => fields.set({ blankDays: chosen })}
          />
        </SettingRow>
      )}
      <SettingRow {...row('more')} title={t('editor.more')}>
        <MoreOptions {...fields} />
      </SettingRow>
    </ListCard>
  );
}
