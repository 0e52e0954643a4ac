import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DURATION, RADIUS } from '@/constants/tokens';
import { themedStyles, useTheme } from '@/hooks';
import { clamp } from '@/lib/numbers/clamp';

import { transition } from './motion';
import { Moving } from './motion/moving';

// The bar slides in, since a changing width would lay the page out on every frame of a long job.
const GROW = transition('transform', DURATION.slide);

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share, color }: { label: string; share: number; color?: string }): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const percent = Math.floor(clamp(share, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Moving
        motion={GROW}
        style={[
          styles.bar,
          { transform: [{ translateX: `${percent - 100}%` }], backgroundColor: color ?? theme.tint.graphic },
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { height: 8, borderRadius: RADIUS.round, backgroundColor: theme.line, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: RADIUS.round },
}));
