import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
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
  /** More buttons. */
  children?: ReactNode;
}

export function ChartFooter({
  notes,
  legend = [],
  still,
  asTable,
  onToggleTable,
  children,
}: ChartFooterProps): ReactNode {
  const t = useT();
  const { narrow } = useLayout();
  const hasLegend = legend.length > 0 && !asTable;
  // Beside the buttons, a narrow phone has room for only one of the two.
  const printBelow = narrow && hasLegend;
  const print = (
    <Text variant="fine" style={styles.notes}>
      {notes.join(' · ')}
    </Text>
  );
  return (
    <Row wrap style={styles.footer}>
      <Row fill wrap style={styles.print}>
        {hasLegend && <Legend items={legend} />}
        {!printBelow && print}
      </Row>
      {!still && (
        <Row style={styles.buttons}>
          {children}
          <IconButton
            icon={asTable ? 'stats-chart-outline' : 'list-outline'}
            label={t(asTable ? 'charts.table.hide' : 'charts.table.show')}
            onPress={onToggleTable}
          />
        </Row>
      )}
      {printBelow && <Row style={styles.below}>{print}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Presses pass through to the card that holds the chart.
  footer: { columnGap: SPACE.sm, rowGap: SPACE.xs, pointerEvents: 'box-none' },
  print: { columnGap: SPACE.lg, rowGap: SPACE.xs, pointerEvents: 'none' },
  below: { width: '100%', pointerEvents: 'none' },
  notes: { maxWidth: '100%' },
  buttons: { margin: -SPACE.sm, marginLeft: 0 },
});
