import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, IconButton, Row, Segmented, Text } from '@/components/ui';
import { DayField } from '@/components/ui/day-field';
import { FieldPair } from '@/components/ui/field-pair';
import { useCalendar, useT } from '@/hooks';
import type { Tracker } from '@/lib/catalog/types';
import { hasGoalField } from '@/lib/goals';
import { isQuitting } from '@/lib/goals/kinds';
import type { GoalField as GoalPart } from '@/lib/goals/kinds/types';
import { hasSetting } from '@/lib/kinds';
import { GOAL_PERIODS } from '@/lib/records/goals';
import { dayAfter } from '@/lib/time/periods';
import { goalDirectionsFor, takesRelativeGoal, TARGET_CHANGES } from '@/lib/trackers/form/plan';

import type { FieldsProps } from './fields';
import { SettingField } from './setting-field';

const USUAL_MONTHS_TO_TARGET = 3;
const DATES = {
  goalSince: { label: 'goals.form.since', add: 'goals.form.addSince', months: 0 },
  goalBy: { label: 'goals.form.by', add: 'goals.form.addBy', months: USUAL_MONTHS_TO_TARGET },
} as const;

function OptionalDate({ field, values, errors, set }: FieldsProps & { field: keyof typeof DATES }): ReactNode {
  const t = useT();
  const { today } = useCalendar();
  const { label, add, months } = DATES[field];
  const day = values[field];
  if (day === null) {
    return (
      <Button
        kind="plain"
        size="small"
        icon="calendar-outline"
        label={t(add)}
        onPress={() => set({ [field]: dayAfter(today, months, 'month') })}
      />
    );
  }
  return (
    <Row gap="xs" style={styles.date}>
      <DayField fill label={t(label)} value={day} error={errors[field]} onChange={(next) => set({ [field]: next })} />
      <IconButton
        icon="close"
        label={t('goals.form.clear', { field: t(label) })}
        onPress={() => set({ [field]: null })}
      />
    </Row>
  );
}

export function GoalField({ tracker, ...fields }: FieldsProps & { tracker: Tracker }): ReactNode {
  const t = useT();
  const { values, set } = fields;
  const directions = goalDirectionsFor(tracker);
  const direction = directions.find((one) => one === values.goalDirection);
  const has = (part: GoalPart): boolean => direction !== undefined && hasGoalField({ direction }, part);
  const label = hasSetting(values, 'unit') ? 'label' : hasSetting(values, 'stars') ? 'ratingLabel' : 'timesLabel';
  return (
    <Column gap="sm">
      <Segmented
        label={t('goals.form.kind')}
        choices={directions.map((value) => ({ value, label: t(`goals.${value}.name`) }))}
        value={values.goalDirection}
        onChange={(goalDirection) => set({ goalDirection })}
      />
      {has('relative') && takesRelativeGoal(tracker) && (
        <Segmented
          label={t('goals.form.change')}
          choices={TARGET_CHANGES.map((value) => ({ value, label: t(`goals.form.changes.${value}`) }))}
          value={values.goalChange}
          onChange={(goalChange) => set({ goalChange })}
        />
      )}
      {has('value') && (
        <FieldPair>
          <SettingField
            {...fields}
            field="goal"
            label={t(has('upTo') ? 'goals.form.lowerEnd' : `editor.goal.${label}`)}
          />
          {has('upTo') && <SettingField {...fields} field="goalUpTo" label={t('goals.form.upperEnd')} />}
        </FieldPair>
      )}
      {has('per') && values.goal.trim() !== '' && (
        <Segmented
          label={t('editor.goal.per')}
          choices={GOAL_PERIODS.map((value) => ({ value, label: t(`editor.goal.${value}`) }))}
          value={values.goalPer}
          onChange={(goalPer) => set({ goalPer })}
        />
      )}
      {isQuitting(tracker) && <Text variant="fine">{t('goals.form.quitHint')}</Text>}
      {has('since') && (
        <Row gap="sm" wrap style={styles.dates}>
          <OptionalDate {...fields} field="goalSince" />
          {has('by') && <OptionalDate {...fields} field="goalBy" />}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  dates: { alignItems: 'flex-end' },
  date: { flexGrow: 1, flexShrink: 1, flexBasis: 210, alignItems: 'flex-end' },
});
