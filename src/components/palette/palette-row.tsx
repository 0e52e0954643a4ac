import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Column, Figure, Icon, IconTile, Text } from '@/components/ui';
import { knownIcon } from '@/constants/icons';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useTheme } from '@/hooks';

import type { PaletteItem } from './types';

interface PaletteRowProps {
  id: string;
  item: PaletteItem;
  /** What Enter would choose. */
  active: boolean;
  onPoint(itemId: string): void;
  onChoose(item: PaletteItem): void;
}

const TILE = 28;

export function PaletteRow({ id, item, active, onPoint, onChoose }: PaletteRowProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { dense, cramped } = useLayout();
  const { icon, color, title, excerpt, detail, value, shortcut, checked, problem, warning } = item;
  // What is about to be saved, or why it can't be, is shown whole.
  const lines = item.save || problem ? undefined : cramped ? 2 : 1;
  return (
    <Pressable
      id={id}
      role="option"
      aria-selected={active}
      tabIndex={-1}
      onPress={() => onChoose(item)}
      // Use mouse move so that scrolling under a still mouse doesn't change the active row. Clicks don't take focus.
      onMouseMove={() => onPoint(item.id)}
      onMouseDown={(event) => event.preventDefault()}
      style={({ pressed }) => [
        styles.row,
        dense && styles.dense,
        (active || pressed) && (problem ? styles.refused : styles.active),
      ]}
    >
      {color ? (
        <IconTile icon={icon} color={color} size={TILE} />
      ) : (
        <View style={styles.icon}>
          <Icon name={knownIcon(icon)} size={18} />
        </View>
      )}
      <Column fill style={dense && lines && !excerpt && styles.oneLine}>
        <Text variant={excerpt ? 'body' : 'medium'} numberOfLines={lines}>
          {excerpt?.before ?? title}
          {excerpt && (
            <Text variant="strong" tone="tint">
              {excerpt.match}
            </Text>
          )}
          {excerpt?.after}
        </Text>
        {cramped && value && <Figure parts={value} />}
        {detail !== undefined && (
          <Text variant="small" tone="faint" numberOfLines={lines} style={value && styles.whole}>
            {detail}
          </Text>
        )}
        {(problem ?? warning) !== undefined && (
          <Text variant="label" tone={problem ? 'danger' : 'warning'}>
            {problem ?? warning}
          </Text>
        )}
      </Column>
      {checked && <Icon name="checkmark" size={18} color={theme.tint.text} />}
      {!cramped && value && <Figure parts={value} tabular style={styles.value} />}
      {dense && shortcut !== undefined && (
        <Text variant="fine" style={styles.keys}>
          {shortcut}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md - 2,
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACE.sm - 2,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.md,
    borderRadius: RADIUS.control,
  },
  dense: { minHeight: 40 },
  active: { backgroundColor: theme.tint.wash },
  refused: { backgroundColor: theme.danger.wash },
  icon: { width: TILE, alignItems: 'center' },
  oneLine: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  whole: { flexShrink: 0 },
  value: { maxWidth: '40%' },
  keys: {
    paddingVertical: 2,
    paddingHorizontal: SPACE.sm - 2,
    borderRadius: RADIUS.xs,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
}));
