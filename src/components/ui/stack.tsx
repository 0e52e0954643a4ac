import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { SPACE, type Space } from '@/constants/tokens';

import { Box } from './primitives';

interface StackProps extends ViewProps {
  gap?: Space;
  /** Takes the room left in its parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: StackProps): ReactNode {
  return <Box {...props} style={[gap && { gap: SPACE[gap] }, fill && styles.fill, style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Lines children up by their tops, not their middles. */
  top?: boolean;
}

export function Row({ wrap, top, style, ...props }: RowProps): ReactNode {
  return <Column {...props} style={[styles.row, top && styles.top, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  wrap: { flexWrap: 'wrap' },
});
