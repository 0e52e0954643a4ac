import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { knownIcon } from '@/constants/icons';
import { useTheme } from '@/hooks';

import { Icon } from './icon';
import { Box } from './primitives';

/** An icon on a pastel square of its own colour, by default the tint. */
export function IconTile({ icon, color, size = 40 }: { icon: string; color?: string; size?: number }): ReactNode {
  const theme = useTheme();
  const accent = color ? theme.accent(color) : theme.tint;
  return (
    <Box style={[styles.tile, { width: size, height: size, borderRadius: size * 0.29, backgroundColor: accent.wash }]}>
      <Icon name={knownIcon(icon)} size={Math.max(14, Math.round(size / 2))} color={accent.graphic} />
    </Box>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
