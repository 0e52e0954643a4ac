import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Box } from '@/components/ui/primitives';

/** A part of a card's body that lets presses through to the card. */
export function PassThrough({ style, ...props }: ViewProps): ReactNode {
  return <Box {...props} style={[styles.passive, style]} />;
}

const styles = StyleSheet.create({ passive: { pointerEvents: 'none' } });
