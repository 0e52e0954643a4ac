import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SHADOW, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useNoticeReach } from '@/context/notices';

import { Button } from './button';
import { Row } from './stack';

/**
 * The floating button of a phone's list. It is labelled and centred, so that it neither covers nor resembles the "+"
 * that logs to a row, and it rises above a notice.
 */
export function Fab({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  const { cramped } = useLayout();
  const bottom = Math.max(SPACE.lg, useNoticeReach());
  return (
    <Row style={[styles.centred, { bottom }]}>
      <Button kind="main" icon="add" label={label} onPress={onPress} style={[styles.pill, cramped && styles.snug]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  centred: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  pill: { borderRadius: RADIUS.round, paddingHorizontal: SPACE.xl, overflow: 'hidden', boxShadow: SHADOW.high },
  snug: { paddingHorizontal: SPACE.md },
});
