import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card, Column, IconTile, Row, Text } from '@/components/ui';
import { RADIUS, SHADOW, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useT } from '@/hooks';

const USES = [
  ['entry', 'image'],
  ['sheet', 'grid'],
  ['file', 'archive'],
] as const;
const WIDTH = 420;
/** The overlay can't scroll during a drag, so windows shorter than this show only the title. */
const HEIGHT_WITH_USES = 580;

export function DropOverlay(): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { textScale } = useLayout();
  const hasRoom = useWindowDimensions().height >= HEIGHT_WITH_USES * textScale;
  return (
    <View role="status" style={styles.scrim}>
      <Card style={[styles.card, { maxWidth: WIDTH * textScale }]}>
        <Column gap="xl" style={styles.target}>
          <Column gap="sm" style={styles.head}>
            <IconTile icon="download" size={64} />
            <Text variant="title" center>
              {t('incoming.drop.title')}
            </Text>
            <Text tone="supporting" center>
              {t('incoming.drop.text')}
            </Text>
          </Column>
          {hasRoom && (
            <Column gap="md">
              {USES.map(([use, icon]) => (
                <Row key={use} gap="md">
                  <IconTile icon={icon} />
                  <Column fill>
                    <Text variant="strong">{t(`incoming.drop.${use}`)}</Text>
                    <Text variant="fine">{t(`incoming.drop.${use}Detail`)}</Text>
                  </Column>
                </Row>
              ))}
            </Column>
          )}
        </Column>
      </Card>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    backgroundColor: theme.scrim,
    pointerEvents: 'none',
  },
  card: { width: '100%', padding: SPACE.sm, borderRadius: RADIUS.sheet, boxShadow: SHADOW.high },
  target: {
    padding: SPACE.xl,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: theme.tint.graphic,
    borderRadius: RADIUS.card,
  },
  head: { alignItems: 'center' },
}));
