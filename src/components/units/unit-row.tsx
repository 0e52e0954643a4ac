import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Icon, Text, Touchable, type TouchableProps } from '@/components/ui';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useFormatContext, useT, useTheme } from '@/hooks';
import type { UnitChoice } from '@/lib/units/custom';
import { describeUnit } from '@/lib/units/describe';

import { LISTBOX } from './listbox';
import type { UnitMatches } from './use-unit-matches';

interface UnitRowProps extends Omit<TouchableProps, 'label'> {
  choice: UnitChoice;
  /** For the row that makes a unit, in place of its name. */
  title?: string;
  active?: boolean;
  onPick(choice: UnitChoice): void;
}

export function UnitRow({ choice, title, active, onPick, ...press }: UnitRowProps): ReactNode {
  const format = useFormatContext();
  const styles = useStyles();
  const theme = useTheme();
  const { dense } = useLayout();
  const words = describeUnit(format, choice);
  return (
    <Touchable
      {...press}
      label={null}
      haptic="tick"
      pressedScale={0.985}
      onPress={() => onPick(choice)}
      style={[styles.row, dense && styles.dense, active && styles.active]}
    >
      {title !== undefined && <Icon name="add-circle" size={18} color={theme.tint.text} />}
      <Text variant="medium" tone={title || active ? 'tint' : 'text'} numberOfLines={1} style={styles.name}>
        {title ?? words?.name ?? format.t('units.none')}
      </Text>
      <Text variant="fine" tone="supporting" fill numberOfLines={1} style={styles.detail}>
        {title === undefined && words?.detail}
      </Text>
    </Touchable>
  );
}

interface MatchListProps extends ViewProps, Pick<UnitRowProps, 'onPick'> {
  matches: UnitMatches;
}

export function MatchList({ matches, onPick, ...list }: MatchListProps): ReactNode {
  const t = useT();
  if (matches.rows.length === 0) return null;
  return (
    <View {...list} {...LISTBOX} id={matches.listId} aria-label={t('units.matches')}>
      {matches.rows.map((row) => (
        <UnitRow key={row.id} {...row} role="option" aria-selected={row.active} tabIndex={-1} onPick={onPick} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sm,
  },
  dense: { minHeight: 34 },
  active: { backgroundColor: theme.tint.wash },
  name: { flexShrink: 1 },
  detail: { textAlign: 'right' },
}));
