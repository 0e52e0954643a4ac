import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/tokens';
import { grown } from '@/context/layout';
import { themedStyles, useTheme } from '@/hooks';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  /** For inside a card. */
  compact?: boolean;
  level?: 1 | 2;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, compact, level = 2, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={[styles.state, !compact && styles.tall]}>
      <View style={[styles.disc, compact && styles.smallDisc]}>
        <Icon name={icon} size={compact ? 26 : 34} color={theme.tint.graphic} />
      </View>
      <Text variant={compact ? 'subheading' : 'title'} level={compact ? undefined : level} center>
        {title}
      </Text>
      {text !== undefined && (
        <Text tone="supporting" center style={styles.narrow}>
          {text}
        </Text>
      )}
      {children !== undefined && <View style={[styles.narrow, styles.actions]}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  state: { alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.lg },
  tall: { flexGrow: 1, minHeight: 320 },
  disc: {
    width: 72,
    height: 72,
    margin: SPACE.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: theme.tint.wash,
    boxShadow: `0 0 0 16px ${theme.tint.wash}77`,
  },
  smallDisc: { width: 52, height: 52, margin: SPACE.md, boxShadow: `0 0 0 10px ${theme.tint.wash}77` },
  narrow: { width: '100%', maxWidth: grown(320) },
  actions: { gap: SPACE.sm, marginTop: SPACE.lg },
}));
