import type { ReactNode } from 'react';

import { RADIUS, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useTheme } from '@/hooks';

import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'label' | 'children'> {
  label: string;
  icon: IconName;
  kind?: 'bare' | 'disc' | 'tint' | 'danger';
}

export function IconButton({ icon, kind = 'bare', style, ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { dense } = useLayout();
  const color = kind === 'bare' ? theme.text : kind === 'danger' ? theme.danger.text : theme.tint.text;
  return (
    <Touchable
      tooltip
      {...props}
      pressedScale={0.9}
      style={[styles.button, dense && styles.dense, styles[kind], style]}
    >
      <Icon name={icon} size={dense ? 20 : 22} color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dense: { width: 36, height: 36 },
  bare: {},
  disc: { backgroundColor: theme.inset, borderRadius: RADIUS.round },
  tint: { backgroundColor: theme.tint.wash },
  danger: { backgroundColor: theme.danger.wash },
}));
