import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { StaleBadge } from '@/components/sources/stale-badge';
import { Column, IconTile, Name, Row, Text } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useT } from '@/hooks';
import type { ShownCard } from '@/lib/dashboard/cards';
import { cardTitle } from '@/lib/dashboard/words';
import { hasSource } from '@/lib/kinds';

/** Spreads the parts of a card's body over its height. Presses between them reach the card. */
export function CardColumn({ height, children }: { height: number; children: ReactNode }): ReactNode {
  return <Box style={[styles.column, { minHeight: height }]}>{children}</Box>;
}

/** A part of a card's body that lets presses through to the card. */
export function PassThrough({ style, ...props }: ViewProps): ReactNode {
  return <Box {...props} style={[styles.passive, style]} />;
}

/** Sits directly below the header, so that the figures of neighboring cards line up. */
export function UnderHeader({ children }: { children: ReactNode }): ReactNode {
  const { wide } = useLayout();
  return <PassThrough style={[styles.underHeader, wide && styles.airy]}>{children}</PassThrough>;
}

/** On a narrow screen, only a full-width card has room for the icon. */
const NARROW_WIDTH_FOR_ICON = 200;

interface CardHeaderProps {
  card: ShownCard;
  width: number;
  detail: string;
  /** For a card that has no tracker to take one from. */
  icon?: string;
  children?: ReactNode;
}

export function CardHeader({ card, width, detail, icon = 'grid', children }: CardHeaderProps): ReactNode {
  const t = useT();
  const { wide, narrow, textScale } = useLayout();
  const hasRoom = width / textScale >= NARROW_WIDTH_FOR_ICON;
  const showsIcon = !narrow || hasRoom;
  const tracker = card.trackers.at(0);
  // A phone's half-width card has too little room for a name on one line.
  const Title = card.checkin || (!wide && !hasRoom) ? Text : Name;
  const hidden = card.trackers.some((shown) => shown.hidden);
  return (
    <Row gap="sm" style={styles.header}>
      <Row fill gap="sm" style={styles.passive}>
        {showsIcon && <IconTile icon={tracker?.icon ?? icon} color={tracker?.color} size={36} />}
        <Column fill>
          <Title variant="strong" level={2} numberOfLines={2}>
            {cardTitle(t, card)}
          </Title>
          <Text variant="fine" numberOfLines={2}>
            {hidden ? `${t('dashboard.hidden')} · ${detail}` : detail}
          </Text>
          {tracker && hasSource(tracker) && (
            <Row>
              <StaleBadge trackerId={tracker.id} />
            </Row>
          )}
        </Column>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { justifyContent: 'space-between', gap: SPACE.xs, pointerEvents: 'box-none' },
  header: { pointerEvents: 'box-none' },
  underHeader: { marginTop: SPACE.xs, marginBottom: 'auto' },
  airy: { marginTop: SPACE.lg },
  passive: { pointerEvents: 'none' },
});
