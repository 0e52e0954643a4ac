import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { SegmentedField } from '@/components/ui/segmented-field';
import { Switch } from '@/components/ui/switch';
import { TextField } from '@/components/ui/text-field';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useFormatContext } from '@/hooks';
import type { Catalog } from '@/lib/catalog';
import type { PlannedTracker, TrackerOverride } from '@/lib/checkins/adoption';
import { describeFormula } from '@/lib/formulas/text';
import type { FormatContext } from '@/lib/text/format-context';
import { describeTracker } from '@/lib/trackers/describe';

interface PlannedRowProps {
  row: PlannedTracker;
  /** The definition's trackers and units, under the names that they would get. */
  planned: Catalog;
  /** False for a tracker that only feeds a formula. */
  onForm: boolean;
  unitField: ReactNode;
  onWish(wish: TrackerOverride): void;
}

export function describeRow(
  format: FormatContext,
  { row, planned, onForm }: Pick<PlannedRowProps, 'row' | 'planned' | 'onForm'>,
): string {
  const { t } = format;
  if (row.lacks !== undefined) return t('checkins.adopt.needs', { name: row.lacks });
  if (row.fate === 'leave') return t('checkins.adopt.leftOut');
  if (row.fate === 'reuse') return `${t('checkins.adopt.yours')} · ${describeTracker(format, row.twin!)}`;
  const [inPlan, tracker] = [{ ...format, catalog: planned }, planned.trackerById.get(row.tracker.id)!];
  const facts = tracker.formula ? describeFormula(inPlan, tracker.formula) : describeTracker(inPlan, tracker);
  return onForm ? facts : `${t('checkins.adopt.inputOnly')} · ${facts}`;
}

export function PlannedRow({ row, planned, onForm, unitField, onWish }: PlannedRowProps): ReactNode {
  const format = useFormatContext();
  const { narrow, cramped } = useLayout();
  const [opened, setOpened] = useState(false);
  const { t } = format;
  const { tracker, fate, twin, problem } = row;
  const open = fate === 'create' && (opened || problem !== undefined);
  const name = row.name.trim() || tracker.name;
  return (
    <Column>
      <Row gap="md">
        <ListRow
          icon={narrow ? undefined : tracker.icon}
          color={tracker.color}
          title={name}
          detail={describeRow(format, { row, planned, onForm })}
          stacks={cramped}
          style={styles.summary}
          {...(fate === 'create' && {
            'aria-expanded': open,
            trailing: <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />,
            onPress: () => setOpened(!open),
          })}
        />
        <Switch
          label={t('checkins.adopt.include', { name })}
          value={fate !== 'leave'}
          disabled={row.lacks !== undefined}
          onChange={(included) => onWish({ leftOut: !included })}
        />
      </Row>
      {fate !== 'leave' && (twin || open) && (
        <Column gap="md" style={styles.fields}>
          {twin && (
            <SegmentedField
              label={t('checkins.adopt.twin', { name: twin.name })}
              choices={[
                { value: true, label: t('checkins.adopt.reuse') },
                { value: false, label: t('checkins.adopt.create') },
              ]}
              value={fate === 'reuse'}
              onChange={(reuse) => onWish({ reuse })}
            />
          )}
          {open && (
            <TextField
              label={t('checkins.adopt.trackerName')}
              value={row.name}
              error={problem}
              onFocus={() => setOpened(true)}
              onChangeText={(typed) => onWish({ name: typed })}
            />
          )}
          {open && unitField}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, minWidth: 0 }, fields: { paddingBottom: SPACE.md } });
