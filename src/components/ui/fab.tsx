import type { ReactNode } from 'react';

import { FLOATING_BUTTON, ON_FILL, RADIUS, SHADOW, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks';

import { Icon } from './icon';
import { Touchable } from './touchable';

/** The floating "+" of a phone's tab. */
export function Fab({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} pressedScale={0.92} style={styles.fab}>
      <Icon name="add" size={30} color={ON_FILL} />
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  fab: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.lg,
    width: FLOATING_BUTTON,
    height: FLOATING_BUTTON,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.tint.fill,
    boxShadow: SHADOW.high,
  },
}));
