import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { RADIUS, TOUCH_TARGET } from '@/constants/tokens';
import { useTheme } from '@/hooks';

/** Selects rows where there is no Shift or Ctrl to hold. */
export function Tick({ label, checked, onPress }: { label: string; checked: boolean; onPress(): void }): ReactNode {
  const theme = useTheme();
  return (
    <Touchable role="checkbox" aria-checked={checked} label={label} haptic="tick" onPress={onPress} style={styles.tick}>
      <Icon
        name={checked ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={checked ? theme.tint.graphic : theme.fieldLine}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tick: { height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
