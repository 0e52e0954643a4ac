import { useState, type ReactNode } from 'react';

import { ON_FILL, RADIUS, SHADOW, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useTheme } from '@/hooks';

import { Gradient } from './gradient';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ButtonProps extends Omit<TouchableProps, 'label' | 'children'> {
  label: string;
  /** A fuller name for screen readers, where several buttons share a label. It must contain the label. */
  spokenLabel?: string;
  kind?: 'main' | 'destructive' | 'quiet' | 'outlined' | 'plain' | 'warn';
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  /** Shows the icon alone. */
  iconOnly?: boolean;
  busy?: boolean;
}

const HEIGHTS = { touch: { small: TOUCH_TARGET, medium: 48, large: 56 }, dense: { small: 32, medium: 38, large: 38 } };

export function Button({
  label,
  spokenLabel,
  kind = 'quiet',
  size = 'medium',
  icon,
  iconOnly,
  busy,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { wide, dense, cramped } = useLayout();
  const [hovered, setHovered] = useState(false);

  const filled = kind === 'main' ? theme.tint : kind === 'destructive' ? theme.danger : null;
  const unfilled = kind === 'quiet' ? theme.text : kind === 'warn' ? theme.danger.text : theme.tint.text;
  const color = filled ? ON_FILL : unfilled;
  const height = HEIGHTS[dense ? 'dense' : 'touch'][wide && size === 'large' ? 'medium' : size];

  return (
    <Touchable
      tooltip={iconOnly}
      {...props}
      label={spokenLabel ?? label}
      aria-busy={busy}
      onPress={busy ? undefined : props.onPress}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      pressedScale={0.96}
      style={[
        styles.button,
        styles[kind],
        { minHeight: height },
        iconOnly && { width: height, paddingHorizontal: 0 },
        style,
      ]}
    >
      {filled && (
        <Gradient from={hovered ? filled.fillDeep : filled.fill} to={filled.fillDeep} radius={RADIUS.control} />
      )}
      {icon && !busy && (iconOnly || !cramped) && <Icon name={icon} size={iconOnly ? 22 : 18} color={color} />}
      {!iconOnly && (
        <Text variant={size === 'small' ? 'label' : 'strong'} color={color} center style={styles.label}>
          {busy ? `${label}…` : label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm - 2,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  main: { backgroundColor: theme.tint.fill, boxShadow: SHADOW.low },
  destructive: { backgroundColor: theme.danger.fill, boxShadow: SHADOW.low },
  quiet: { backgroundColor: theme.inset, borderWidth: 1, borderColor: theme.line },
  outlined: { borderWidth: 1, borderColor: theme.strongLine },
  warn: { backgroundColor: theme.danger.wash },
  plain: {},
  label: { flexShrink: 1 },
}));
