import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Boundary, Card } from '@/components/ui';
import { RADIUS, SHADOW, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks';

import { CARD_BODIES } from './bodies';
import type { CardBodyProps } from './bodies/types';
import { HeroGround } from './hero-ground';

// Padding and border.
const PLAIN_EDGE = SPACE.lg + 1;
const LOUD_EDGE = SPACE.xl - 2;

/** Here `width` and `height` are the whole card's. */
interface CardViewProps extends CardBodyProps {
  /** Called with the card's measured height, which exceeds `height` if its content needs more. */
  onHeight?(height: number): void;
  /** Lies under the content. */
  children?: ReactNode;
}

/** A card as it looks on the dashboard, in a preview and in an image. */
export function CardView({ width, height, onHeight, children, ...variant }: CardViewProps): ReactNode {
  const theme = useTheme();
  const { Content, onGradient } = CARD_BODIES[variant.card.variant];
  const edges = 2 * (onGradient ? LOUD_EDGE : PLAIN_EDGE);
  return (
    <Card
      style={[{ width, minHeight: height }, onGradient && [styles.onGradient, { backgroundColor: theme.tint.fill }]]}
    >
      {onGradient && <HeroGround />}
      {children}
      <View style={styles.content} onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height + edges)}>
        <Boundary>
          <Content {...variant} width={width - edges} height={height - edges} />
        </Boundary>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  onGradient: {
    paddingVertical: LOUD_EDGE,
    paddingHorizontal: LOUD_EDGE,
    borderWidth: 0,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.high,
  },
  content: { pointerEvents: 'box-none' },
});
