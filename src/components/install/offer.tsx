import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Mark } from '@/components/ui/mark';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SHADOW, SPACE } from '@/constants/tokens';
import { useLayout } from '@/hooks/use-layout';
import { useT } from '@/hooks/use-t';

interface OfferProps {
  title: string;
  text: string;
  acceptLabel: string;
  accepted?: boolean;
  onAccept(): void;
  onDecline(): void;
}

/** A card in the window's corner that waits for an answer without taking focus. */
export function Offer({ title, text, acceptLabel, accepted, onAccept, onDecline }: OfferProps): ReactNode {
  const t = useT();
  const { wide } = useLayout();
  return (
    <Card role="region" aria-label={title} style={[styles.offer, !wide && styles.aboveTabs]}>
      <Row gap="md" top>
        <Mark size={40} />
        <Column fill aria-live="polite">
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="supporting">
            {text}
          </Text>
        </Column>
      </Row>
      <Row gap="sm" style={styles.buttons}>
        <Button size="small" kind="plain" label={t('install.later')} onPress={onDecline} />
        <Button size="small" kind="main" label={acceptLabel} busy={accepted} onPress={onAccept} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.lg,
    width: 340,
    maxWidth: '90%',
    boxShadow: SHADOW.high,
  },
  aboveTabs: { bottom: 150 },
  buttons: { justifyContent: 'flex-end' },
});
