import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import type { LegendItem } from '@/lib/charts/model';
import { across, dot, roundedBox } from '@/lib/charts/shapes';

import { Marks } from './marks';

const SIDE = 12;
const SQUARE = roundedBox({ x: 1, y: 1, width: SIDE - 2, height: SIDE - 2 }, 3);
const DOT = dot({ x: SIDE / 2, y: SIDE / 2 }, SIDE / 3);
const DASHES = across(1, SIDE, SIDE / 2);

export function Legend({ items }: { items: readonly LegendItem[] }): ReactNode {
  const side = SIDE * useLayout().textScale;
  return (
    <Row wrap style={styles.legend}>
      {items.map(({ label, paint, round, line }, index) => (
        <Row key={index} gap="xs" style={styles.item}>
          <Svg width={side} height={side} viewBox={`0 0 ${SIDE} ${SIDE}`} aria-hidden style={styles.swatch}>
            <Marks marks={[{ ...paint, d: paint.strokeDasharray || line ? DASHES : round ? DOT : SQUARE }]} />
          </Svg>
          <Text variant="fine" tone="supporting" numberOfLines={2} style={styles.label}>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { maxWidth: '100%', columnGap: SPACE.md, rowGap: SPACE.xs },
  item: { maxWidth: '100%' },
  swatch: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
