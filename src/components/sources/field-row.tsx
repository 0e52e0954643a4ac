import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, Icon, Text, Touchable } from '@/components/ui';
import { ON_FILL, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useT, useTheme } from '@/hooks';
import { clamp } from '@/lib/numbers/clamp';
import { describePath, isBranch, OWN_TEXT } from '@/lib/sources/fields';
import type { TreeRow } from '@/lib/sources/tree-rows';

const DEEPEST_INDENT = 6;
const LONGEST_TEXT = 80;

interface FieldRowProps extends TreeRow {
  /** A search result, which is named by its whole path and not indented. */
  flat: boolean;
  /** A branch that is open, or the value that is chosen. */
  active: boolean;
  /** Absent where the value cannot be chosen. */
  onPress?(): void;
}

export function FieldRow({ path, value, flat, active, onPress }: FieldRowProps): ReactNode {
  const t = useT();
  const theme = useTheme();
  const styles = useStyles();
  const { dense } = useLayout();

  const last = path.at(-1) ?? OWN_TEXT;
  const step = last === OWN_TEXT ? t('sources.tree.value') : last;
  const itemName = (index: number): string =>
    index < 0 ? t('sources.tree.lastItem') : t('sources.tree.item', { number: index + 1 });
  const name = flat && path.length > 0 ? describePath(path) : typeof step === 'string' ? step : itemName(step);
  const depth = flat ? 0 : clamp(path.length - 1, 0, DEEPEST_INDENT);
  const row = [styles.row, dense && styles.dense, { paddingLeft: SPACE.sm + depth * SPACE.lg }];

  if (isBranch(value)) {
    const size = t(Array.isArray(value) ? 'sources.tree.items' : 'sources.tree.fields', {
      count: Object.keys(value).length,
    });
    return (
      <Touchable label={`${name}, ${size}`} aria-expanded={active} pressedScale={0.985} onPress={onPress} style={row}>
        <Text variant="label" numberOfLines={1} style={styles.shrinks}>
          {name}
        </Text>
        <Text variant="fine" fill numberOfLines={1}>
          {size}
        </Text>
        <Icon name={active ? 'chevron-down' : 'chevron-forward'} size={16} />
      </Touchable>
    );
  }

  const text = String(value).slice(0, LONGEST_TEXT);
  const title = (
    <Text variant="small" tone={onPress ? 'text' : 'faint'} fill numberOfLines={2}>
      {name}
    </Text>
  );
  if (!onPress) {
    return (
      <View style={row}>
        {title}
        <Text variant="small" tone="faint" numberOfLines={1} style={styles.value}>
          {text}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      label={`${name}, ${text}`}
      aria-pressed={active}
      haptic="tick"
      pressedScale={0.985}
      onPress={onPress}
      style={[row, active && styles.chosen]}
    >
      {title}
      <Chip
        text={text}
        icon={active ? 'checkmark' : undefined}
        accent={active ? { ...theme.tint, wash: theme.tint.fill, text: ON_FILL } : theme.tint}
        style={styles.value}
      />
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.sm,
    outlineOffset: -2,
  },
  dense: { minHeight: 32 },
  chosen: { backgroundColor: theme.tint.wash },
  shrinks: { flexShrink: 1 },
  value: { maxWidth: '55%' },
}));
