import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles, useFormatContext } from '@/hooks';
import type { Camera } from '@/lib/map/camera';
import { scaleAt } from '@/lib/map/scale';
import { formatAmount } from '@/lib/units/format';

export function ScaleBar({ camera }: { camera: Camera }): ReactNode {
  const styles = useStyles();
  const { catalog, locale } = useFormatContext();
  const { value, unitId, length } = scaleAt(camera, locale.region);
  return (
    <View style={styles.plate}>
      <View style={[styles.bar, { width: length }]} />
      <Text variant="fine" tone="supporting">
        {formatAmount(value, catalog.units.get(unitId), locale)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  plate: {
    position: 'absolute',
    left: SPACE.sm,
    bottom: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: theme.card,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: theme.supporting },
}));
