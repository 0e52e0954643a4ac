import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetFailure } from '@/components/ui';
import { Layer } from '@/components/ui/layer';
import type { LayerProps } from '@/components/ui/layer/types';
import { RADIUS, SHADOW, SPACE, WIDTHS } from '@/constants/tokens';
import { grown, useLayout } from '@/context/layout';
import { themedStyles } from '@/hooks';
import { goBack } from '@/operations/navigation';

const SHARE_ABOVE = 0.12;

/** A panel anchored to the top of the window, so that its input stays still as the results change. */
export function PaletteFrame({ children, ...layer }: Pick<LayerProps, 'label' | 'onKey' | 'children'>): ReactNode {
  const styles = useStyles();
  const { wide } = useLayout();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const close = (): void => goBack();
  return (
    <Layer {...layer} isRoute onClose={close}>
      <Pressable aria-hidden tabIndex={-1} onPress={close} style={styles.scrim} />
      <View
        style={[styles.stage, { marginTop: wide ? height * SHARE_ABOVE : insets.top, marginBottom: insets.bottom }]}
      >
        <View style={styles.panel}>{children}</View>
        <SheetFailure inline />
      </View>
    </Layer>
  );
}

const useStyles = themedStyles((theme) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: theme.scrim, cursor: 'auto' },
  stage: { flex: 1, alignItems: 'center', padding: SPACE.sm, pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: grown(WIDTHS.column),
    maxHeight: grown(620),
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
    boxShadow: SHADOW.high,
  },
}));
