import type { ReactNode } from 'react';

import { Icon, Name, Text, Touchable, type IconName, type TouchableProps } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { textSize } from '@/constants/text-size';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { SIDEBAR_FOLDED, usePreference } from '@/context/preferences';
import { themedStyles, useTheme } from '@/hooks';

interface SidebarRowProps extends Omit<TouchableProps, 'label'> {
  title: string;
  label?: string;
  /** If there is no icon, `children` are shown instead. */
  icon?: IconName;
  /** Fine print at the right. */
  note?: string;
  active?: boolean;
}

export const ROW_ICON = 22;

export const useSidebarRowHeight = (): number =>
  useLayout(({ short, dense }) => (short ? 32 : dense ? 36 : TOUCH_TARGET));

/** When the sidebar is collapsed, the row shows only its icon, with a tooltip. */
export function SidebarRow({
  title,
  label = title,
  icon,
  note,
  active,
  style,
  children,
  ...press
}: SidebarRowProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { dense } = useLayout();
  const minHeight = useSidebarRowHeight();
  const folded = usePreference(SIDEBAR_FOLDED);
  const color = active ? theme.tint.text : theme.supporting;
  return (
    <Touchable
      {...press}
      label={label}
      tooltip={folded}
      haptic="tick"
      pressedScale={0.985}
      style={[styles.row, { minHeight }, active && styles.active, style]}
    >
      <Box style={styles.icon}>{icon ? <Icon name={icon} size={19} color={color} /> : children}</Box>
      {!folded && (
        <Name variant={active ? 'strong' : 'medium'} color={color} fill style={dense && styles.denseTitle}>
          {title}
        </Name>
      )}
      {!folded && note !== undefined && (
        <Text variant="fine" numberOfLines={1} style={styles.note}>
          {note}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: (TOUCH_TARGET - ROW_ICON) / 2,
    borderRadius: RADIUS.control - 2,
    userSelect: 'none',
  },
  denseTitle: textSize(14),
  active: { backgroundColor: theme.tint.wash },
  icon: { width: ROW_ICON, alignItems: 'center' },
  note: { maxWidth: '40%' },
}));
