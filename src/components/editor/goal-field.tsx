import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, Segmented } from '@/components/ui';
import { useT } from '@/hooks';
import { hasSetting } from '@/lib/kinds';
import { GOAL_DIRECTIONS, GOAL_PERIODS } from '@/lib/records/trackers';

import type { FieldsProps } from './fields';
import { SettingField } from './setting-field';

export function GoalField(fields: FieldsProps): ReactNode {
  const t = useT();
  const { values, set } = fields;
  const label = hasSetting(values, 'unit') ? 'label' : hasSetting(values, 'stars') ? 'ratingLabel' : 'timesLabel';
  return (
    <Column gap="sm">
      <Row>
        <SettingField {...fields} field="goal" label={t(`editor.goal.${label}`)} />
      </Row>
      {values.goal.trim() !== '' && (
        <Row gap="sm" wrap>
          <Segmented
            label={t('editor.goal.direction')}
            choices={GOAL_DIRECTIONS.map((value) => ({ value, label: t(`editor.goal.${value}`) }))}
            value={values.goalDirection}
            onChange={(goalDirection) => set({ goalDirection })}
            style={styles.choice}
          />
          <Segmented
            label={t('editor.goal.per')}
            choices={GOAL_PERIODS.map((value) => ({ value, label: t(`editor.goal.${value}`) }))}
            value={values.goalPer}
            onChange={(goalPer) => set({ goalPer })}
            style={styles.choice}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, flexShrink: 1 } });
