import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Gradient } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { RADIUS } from '@/constants/tokens';
import { useTheme } from '@/hooks';
import { BLACK, mix } from '@/lib/theme/contrast';

/** The tint's gradient. The decorative discs stay on the darker side, so that the text keeps enough contrast. */
export function HeroGround(): ReactNode {
  const { fill } = useTheme().tint;
  return (
    <Box style={styles.ground}>
      <Gradient from={fill} to={mix(fill, BLACK, 0.42)} />
      <Box style={[styles.disc, styles.high]} />
      <Box style={[styles.disc, styles.aside]} />
    </Box>
  );
}

const styles = StyleSheet.create({
  ground: { ...StyleSheet.absoluteFill, overflow: 'hidden', borderRadius: RADIUS.sheet, pointerEvents: 'none' },
  disc: { position: 'absolute', width: 240, height: 240, borderRadius: 120 },
  high: { top: -180, right: 90, backgroundColor: 'rgba(255, 255, 255, 0.07)' },
  aside: { top: -100, right: -70, backgroundColor: 'rgba(255, 255, 255, 0.1)' },
});
