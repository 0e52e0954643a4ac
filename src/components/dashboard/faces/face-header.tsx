import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { useT } from '@/hooks/use-t';
import type { ShownCard } from '@/lib/dashboard/cards';
import { cardTitle } from '@/lib/dashboard/words';

export const HEADER_HEIGHT = 38;

/** Spreads a face's parts over its height. Presses between them reach the card. */
export function FaceColumn({ height, children }: { height: number; children: ReactNode }): ReactNode {
  return <View style={[styles.column, { minHeight: height }]}>{children}</View>;
}

/** A part of a face that lets presses through to the card. */
export function Passive({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.passive, style]} />;
}

interface FaceHeaderProps {
  card: ShownCard;
  detail: string;
  /** For a card that has no tracker to take one from. */
  icon?: string;
  children?: ReactNode;
}

export function FaceHeader({ card, detail, icon = 'grid', children }: FaceHeaderProps): ReactNode {
  const t = useT();
  const tracker = card.trackers.at(0);
  const hidden = card.trackers.some((shown) => shown.hidden);
  return (
    <Row gap="sm" style={styles.header}>
      <Row fill gap="sm" style={styles.passive}>
        <IconTile icon={tracker?.icon ?? icon} color={tracker?.color} size={36} />
        <Column fill>
          <Text variant="strong" level={2} numberOfLines={1}>
            {cardTitle(t, card)}
          </Text>
          <Text variant="fine" numberOfLines={1}>
            {hidden ? `${t('dashboard.hidden')} · ${detail}` : detail}
          </Text>
        </Column>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { justifyContent: 'space-between', gap: SPACE.xs, pointerEvents: 'box-none' },
  header: { minHeight: HEADER_HEIGHT, pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
});
