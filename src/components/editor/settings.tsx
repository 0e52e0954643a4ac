import type { ReactNode } from 'react';

import { Column, ListCard, Row } from '@/components/ui';
import { SegmentedField } from '@/components/ui/segmented-field';
import { SPACE } from '@/constants/tokens';
import { useFormatContext } from '@/hooks';
import type { Tracker } from '@/lib/catalog/types';
import { periodOf } from '@/lib/goals';
import { isQuitting } from '@/lib/goals/kinds';
import { usuallyApplies } from '@/lib/goals/plans';
import { scheduleOf } from '@/lib/goals/schedule';
import { describeGoal, describeSchedule } from '@/lib/goals/words';
import { blankDaysOf, isLoggable, kindOf, measureOf } from '@/lib/kinds';
import { AMOUNT_FIELDS } from '@/lib/records/trackers';
import { capitalised } from '@/lib/text/letters';
import { previewFormat } from '@/lib/trackers/form/describe';
import { hasDose } from '@/lib/trackers/form/dose';
import { editOf, previewOf, type CheckedForm } from '@/lib/trackers/form/draft';

import { DaysField } from './days-field';
import type { FieldsProps } from './fields';
import { GoalField } from './goal-field';
import { MoreOptions } from './more-options';
import { SettingField } from './setting-field';
import { SettingRow, type SettingRowProps } from './setting-row';
import { TimeGoalField } from './time-goal-field';

export type SettingsRow = 'goal' | 'days' | 'blankDays' | 'more';

/** The row that has to be open for a field to be seen. */
export function rowHolding(field: string): SettingsRow | undefined {
  if (field.startsWith('goal')) return 'goal';
  if (field === 'every') return 'days';
  return [...AMOUNT_FIELDS, 'group'].includes(field) ? 'more' : undefined;
}

interface SettingsProps extends FieldsProps {
  checked: CheckedForm;
  /** The tracker being edited, where it has a past for a new goal to judge. */
  saved: Tracker | undefined;
  open: readonly SettingsRow[];
  onToggle(row: SettingsRow): void;
}

/** The goal, the days, what a blank day means, and all the rest, a row each. */
export function Settings({ checked, saved, open, onToggle, ...fields }: SettingsProps): ReactNode {
  const format = useFormatContext();
  const { t } = format;
  const tracker = previewOf(checked);
  const goal = describeGoal(previewFormat(format, checked), tracker);
  const blankDays = blankDaysOf(tracker);
  const schedule = scheduleOf(tracker, measureOf(tracker));
  // "Every day" would contradict a goal of three times a week.
  const isAnyDay = !tracker.schedule && (periodOf(tracker.goal) ?? 'day') !== 'day';
  const edit = saved && editOf(saved, fields.values, format);
  const applies =
    saved && edit && ('goal' in edit || 'schedule' in edit) && (fields.values.planApplies ?? usuallyApplies(saved));
  const row = (name: SettingsRow): Pick<SettingRowProps, 'open' | 'onToggle'> => ({
    open: open.includes(name),
    onToggle: () => onToggle(name),
  });
  return (
    <ListCard>
      {hasDose(fields.values) && (
        <Row style={{ paddingVertical: SPACE.md }}>
          <SettingField {...fields} field="defaultValue" label={t('goals.form.dose')} />
        </Row>
      )}
      <SettingRow {...row('goal')} title={t('editor.goal.label')} value={capitalised(goal ?? t('editor.none'))}>
        {kindOf(tracker).circular ? (
          <TimeGoalField {...fields} tracker={tracker} />
        ) : (
          <GoalField {...fields} tracker={tracker} />
        )}
      </SettingRow>
      {isLoggable(tracker) && !isQuitting(tracker) && (
        <SettingRow
          {...row('days')}
          title={t('goals.form.days')}
          value={isAnyDay ? t('goals.form.anyDay') : capitalised(describeSchedule(format, schedule))}
        >
          <DaysField {...fields} schedule={schedule} />
        </SettingRow>
      )}
      {applies && (
        <Column style={{ paddingVertical: SPACE.md }}>
          <SegmentedField
            label={t('goals.form.applies')}
            hint={t(`goals.form.${applies}Hint`)}
            choices={(['fromToday', 'always'] as const).map((value) => ({ value, label: t(`goals.form.${value}`) }))}
            value={applies}
            onChange={(planApplies) => fields.set({ planApplies })}
          />
        </Column>
      )}
      {isLoggable(tracker) && !isQuitting(tracker) && (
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
