import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { MenuItem } from '@/commands/menu-items';
import { Icon, Text } from '@/components/ui';
import { ON_FILL, RADIUS, SHADOW, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { grown } from '@/context/layout';
import { themedStyles, useTheme } from '@/hooks';

/** A command or one of its choices. */
export type MenuLine = Pick<MenuItem, 'label' | 'run'> & Partial<MenuItem>;

interface MenuRowProps {
  line: MenuLine;
  /** For a mouse: small, with keys and without icons. */
  compact?: boolean;
  highlighted?: boolean;
  /** Leaves room for a tick, as every row does in a compact menu that has any. */
  indented?: boolean;
}

const TICK = 14;

export function MenuRow({ line, compact, highlighted, indented }: MenuRowProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const accent = line.destructive ? theme.danger : theme.tint;
  const color = highlighted ? ON_FILL : line.destructive && !line.disabled ? accent.text : theme.text;
  const quiet = highlighted ? ON_FILL : theme.faint;
  const tick = line.checked && (
    <Icon name="checkmark" size={compact ? TICK : 20} color={highlighted ? ON_FILL : accent.text} />
  );
  return (
    <View style={[styles.row, compact && styles.compact, highlighted && { backgroundColor: accent.fill }]}>
      {compact
        ? indented && <View style={styles.tick}>{tick}</View>
        : line.icon && <Icon name={line.icon} color={color} />}
      <Text variant={compact ? 'small' : 'medium'} color={color} numberOfLines={compact ? 1 : 2} style={styles.label}>
        {line.label}
      </Text>
      {!compact && tick}
      {compact && line.shortcut !== undefined && (
        <Text aria-hidden variant="fine" color={quiet}>
          {line.shortcut}
        </Text>
      )}
      {line.choices && <Icon name="chevron-forward" size={compact ? TICK : 18} color={quiet} />}
    </View>
  );
}

export function MenuRule(): ReactNode {
  const styles = useStyles();
  return <View role="separator" style={styles.rule} />;
}

export function MenuPanel({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.panel, style]} />;
}

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TOUCH_TARGET + SPACE.xs,
    paddingVertical: SPACE.sm - 2,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.sm,
  },
  compact: { gap: SPACE.sm - 2, minHeight: 30, paddingHorizontal: SPACE.sm + 2 },
  tick: { width: TICK, marginLeft: -2 },
  label: { flexGrow: 1, flexShrink: 1, marginRight: SPACE.lg },
  rule: { height: 1, marginVertical: SPACE.xs, marginHorizontal: SPACE.xs, backgroundColor: theme.line },
  panel: {
    minWidth: 220,
    maxWidth: grown(380),
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.dark ? theme.strongLine : theme.line,
    backgroundColor: theme.card,
    boxShadow: SHADOW.high,
  },
}));
