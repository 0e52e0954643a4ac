import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Divider, IconButton } from '@/components/ui';
import { RADIUS, SHADOW, SPACE } from '@/constants/tokens';
import { themedStyles, useT } from '@/hooks';

interface MapButtonsProps {
  fitLabel: string;
  onZoom(steps: number): void;
  onFit(): void;
}

export function MapButtons({ fitLabel, onZoom, onFit }: MapButtonsProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.buttons}>
      <View style={styles.plate}>
        <IconButton icon="add" label={t('map.zoomIn')} onPress={() => onZoom(1)} />
        <Divider />
        <IconButton icon="remove" label={t('map.zoomOut')} onPress={() => onZoom(-1)} />
      </View>
      <IconButton icon="scan-outline" label={fitLabel} onPress={onFit} style={styles.plate} />
    </Column>
  );
}

/** A text box in the map's corner. */
export function MapCallout({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View role="status" style={[styles.plate, styles.callout]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  plate: { borderRadius: RADIUS.control, backgroundColor: theme.card, boxShadow: SHADOW.middle },
  buttons: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
  callout: {
    position: 'absolute',
    top: SPACE.sm,
    left: SPACE.sm,
    maxWidth: '75%',
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    pointerEvents: 'none',
  },
}));
