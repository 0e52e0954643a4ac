import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useTheme } from '@/hooks';
import type { Accent } from '@/lib/theme/palette';

import { Icon, type IconName } from './icon';
import { Box } from './primitives';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'label' | 'children'> {
  text: string;
  /** For screen readers, where the text doesn't say what a press does. */
  label?: string;
  /** A chip without an accent is grey. */
  accent?: Accent;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A pill. Without `onPress` it is a badge. */
export function Chip({ text, label, accent, icon, trailingIcon, style, ...press }: ChipProps): ReactNode {
  const theme = useTheme();
  const { dense, cramped } = useLayout();
  const color = accent?.text ?? theme.supporting;
  const look = [styles.chip, { backgroundColor: accent?.wash ?? theme.inset }, style];
  const content = (
    <>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="label" color={color} numberOfLines={cramped ? 2 : 1} style={styles.text}>
        {text}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </>
  );
  if (!press.onPress) return <Box style={look}>{content}</Box>;
  return (
    <Touchable
      {...press}
      label={label ?? text}
      pressedScale={0.94}
      hitSlop={SPACE.xs}
      style={[look, dense ? styles.dense : styles.touch]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.round,
  },
  dense: { minHeight: 28 },
  touch: { minHeight: 36, minWidth: 40 },
  text: { flexShrink: 1 },
});
