import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useT } from '@/hooks';
import type { LegendItem } from '@/lib/charts/model';

import { Legend } from './legend';

export interface TableSwitch {
  /** A picture, with no controls. */
  still: boolean;
  asTable: boolean;
  onToggleTable(): void;
}

interface ChartFooterProps extends TableSwitch {
  notes: readonly string[];
  legend?: readonly LegendItem[];
}

export function ChartFooter({ notes, legend = [], still, asTable, onToggleTable }: ChartFooterProps): ReactNode {
  const t = useT();
  return (
    <Row gap="sm">
      <Row fill wrap style={styles.print}>
        {legend.length > 0 && !asTable && <Legend items={legend} />}
        <Text variant="fine" style={styles.notes}>
          {notes.join(' · ')}
        </Text>
      </Row>
      {!still && (
        <IconButton
          icon={asTable ? 'stats-chart-outline' : 'list-outline'}
          label={t(asTable ? 'charts.table.hide' : 'charts.table.show')}
          onPress={onToggleTable}
          style={styles.toggle}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  print: { columnGap: SPACE.lg, rowGap: SPACE.xs },
  notes: { maxWidth: '100%' },
  toggle: { margin: -SPACE.sm, marginLeft: 0 },
});
