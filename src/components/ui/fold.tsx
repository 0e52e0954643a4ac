import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DURATION, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';

import { Icon } from './icon';
import { transition } from './motion';
import { Moving } from './motion/moving';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

interface FoldProps {
  title: string;
  hint?: string;
  open: boolean;
  onToggle(open: boolean): void;
  children: ReactNode;
}

const TURN = transition('transform', DURATION.quick);

export function Fold({ title, hint, open, onToggle, children }: FoldProps): ReactNode {
  const { cramped } = useLayout();
  return (
    <Column gap="md">
      <Touchable
        label={title}
        aria-expanded={open}
        haptic="tick"
        pressedScale={0.985}
        onPress={() => onToggle(!open)}
        style={styles.header}
      >
        <Moving motion={TURN} style={{ transform: [{ rotate: open ? '90deg' : '0deg' }] }}>
          <Icon name="chevron-forward" size={18} />
        </Moving>
        <Text variant="strong" tone="supporting" fill={cramped}>
          {title}
        </Text>
        {!cramped && (
          <Text variant="fine" fill numberOfLines={1}>
            {hint}
          </Text>
        )}
      </Touchable>
      {open && children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
    borderRadius: RADIUS.sm,
  },
});
