import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DURATION, ON_FILL, RADIUS, SHADOW, TOUCH_TARGET } from '@/constants/tokens';
import { themedStyles } from '@/hooks';

import { ListRow } from './list-row';
import { transition } from './motion';
import { Moving } from './motion/moving';
import { Touchable } from './touchable';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

const SLIDE = transition('transform', DURATION.quick);

function Track({ on }: { on: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <Moving motion={SLIDE} style={[styles.thumb, { transform: [{ translateX: on ? 20 : 0 }] }]} />
    </View>
  );
}

export function Switch({ value, onChange, ...props }: SwitchProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      role="switch"
      aria-checked={value}
      haptic="tick"
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Track on={value} />
    </Touchable>
  );
}

/** A whole row that is one switch. */
export function SwitchRow({ value, onChange, ...props }: SwitchProps & { detail?: string; icon?: string }): ReactNode {
  return (
    <ListRow
      {...props}
      title={props.label}
      role="switch"
      aria-checked={value}
      haptic="tick"
      onPress={() => onChange(!value)}
      trailing={<Track on={value} />}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 6, borderRadius: RADIUS.round },
  track: { width: 48, height: 28, padding: 3, borderRadius: RADIUS.round, backgroundColor: theme.fieldLine },
  trackOn: { backgroundColor: theme.tint.fill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: ON_FILL, boxShadow: SHADOW.low },
}));
