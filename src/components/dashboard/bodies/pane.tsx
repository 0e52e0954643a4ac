import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { openDay } from '@/operations/open-day';

import { PassThrough } from './pass-through';

export const SHADE = 'rgba(8, 15, 40, 0.24)';
const LEAST_PANE_WIDTH = 104;

export function Pane({ label, value, opensToday }: { label: string; value: string; opensToday?: boolean }): ReactNode {
  const { textScale } = useLayout();
  const style = [styles.pane, { flexBasis: LEAST_PANE_WIDTH * textScale }];
  const words = (
    <>
      <Text variant="fine" tone="onFill">
        {label}
      </Text>
      <Text variant="subheading" tone="onFill">
        {value}
      </Text>
    </>
  );
  return opensToday ? (
    <Touchable role="link" label={`${label} ${value}`} pressedScale={0.97} onPress={() => openDay()} style={style}>
      {words}
    </Touchable>
  ) : (
    <PassThrough accessible style={style}>
      {words}
    </PassThrough>
  );
}

const styles = StyleSheet.create({
  pane: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    paddingVertical: SPACE.sm + 1,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: SHADE,
  },
});
