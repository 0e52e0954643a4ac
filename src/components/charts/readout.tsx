import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { RADIUS, SHADOW, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { themedStyles, useT, useTheme } from '@/hooks';
import type { Position } from '@/lib/charts/model';

interface ReadoutProps {
  text: string;
  /** The readout's bottom centre. It shifts sideways if needed to stay inside the plot. */
  above: Position;
  plotWidth: number;
  onOpen?(): void;
}

/** The cursor's reading. Where it has entries, it is the button that opens them. */
export function Readout({ text, above: { x, y }, plotWidth, onOpen }: ReadoutProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const theme = useTheme();
  const side = x < plotWidth / 2 ? { left: 0, minWidth: 2 * x } : { right: 0, minWidth: 2 * (plotWidth - x) };
  const pill = (
    <View style={styles.pill}>
      <Text variant="label" color={theme.card} tabular numberOfLines={2} style={styles.text}>
        {text}
      </Text>
      {onOpen && <Icon name="chevron-forward" size={13} color={theme.card} />}
    </View>
  );
  return (
    <View style={[styles.place, side, { marginBottom: -y, maxWidth: plotWidth }]}>
      {onOpen ? (
        <Touchable
          label={t('charts.openEntries', { reading: text })}
          tabIndex={-1}
          onPress={onOpen}
          style={styles.target}
        >
          {pill}
        </Touchable>
      ) : (
        pill
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  place: {
    position: 'absolute',
    bottom: '100%',
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingVertical: 5,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.sm,
    backgroundColor: theme.text,
    boxShadow: SHADOW.middle,
  },
  text: { flexShrink: 1 },
}));
