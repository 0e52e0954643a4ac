import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { SPACE, type Space } from '@/constants/tokens';

import { box } from './primitives';

interface StackProps extends ViewProps {
  gap?: Space;
  /** Takes the room left in its parent. */
  fill?: boolean;
}

const GAPS = StyleSheet.create(Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])));

export function Column({ gap, fill, style, ...props }: StackProps): ReactNode {
  return box({ ...props, style: [gap && GAPS[gap], fill && styles.fill, style] });
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Lines children up by their tops, not their middles. */
  top?: boolean;
}

export function Row({ gap, fill, wrap, top, style, ...props }: RowProps): ReactNode {
  const own = [gap && GAPS[gap], fill && styles.fill, styles.row, top && styles.top, wrap && styles.wrap];
  return box({ ...props, style: [own, style] });
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  wrap: { flexWrap: 'wrap' },
});
