import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useTheme } from '@/hooks';

export interface SettingRowProps {
  title: string;
  /** What it is set to now. */
  value?: string;
  open: boolean;
  onToggle(): void;
  children: ReactNode;
}

/** A row of a list that opens to show its fields. */
export function SettingRow({ title, value, open, onToggle, children }: SettingRowProps): ReactNode {
  const { faint } = useTheme();
  const { dense } = useLayout();
  return (
    <Column>
      <Touchable
        label={value ? `${title}, ${value}` : title}
        aria-expanded={open}
        haptic="tick"
        pressedScale={0.985}
        onPress={onToggle}
        style={[styles.header, dense && styles.dense]}
      >
        <Row wrap fill style={styles.words}>
          <Text tone="supporting">{title}</Text>
          {value !== undefined && (
            <Text variant="strong" style={styles.value}>
              {value}
            </Text>
          )}
        </Row>
        <Icon name={open ? 'chevron-down' : 'chevron-forward'} size={18} color={faint} />
      </Touchable>
      {open && (
        <Column gap="md" style={styles.fields}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 48,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    marginHorizontal: -SPACE.md,
    borderRadius: RADIUS.control,
  },
  dense: { minHeight: 36, paddingVertical: SPACE.xs },
  words: { justifyContent: 'space-between', columnGap: SPACE.md },
  value: { flexShrink: 1 },
  fields: { paddingTop: SPACE.xs, paddingBottom: SPACE.md },
});
