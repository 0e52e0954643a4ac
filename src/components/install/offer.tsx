import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton, Mark, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useT } from '@/hooks';

interface OfferProps {
  title: string;
  text: string;
  acceptLabel: string;
  accepted?: boolean;
  onAccept(): void;
  onDecline(): void;
}

const LEAST_WORDS_WIDTH = 150;

/** A prompt bar that doesn't take focus. On a phone it sits at the top, away from the tabs. */
export function Offer({ title, text, acceptLabel, accepted, onAccept, onDecline }: OfferProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { wide, narrow, cramped, textScale } = useLayout();
  const insets = useSafeAreaInsets();
  const edge = wide
    ? { borderTopWidth: 1, paddingBottom: SPACE.sm + insets.bottom }
    : { borderBottomWidth: 1, paddingTop: SPACE.sm + insets.top, order: -1 };
  return (
    <Row role="region" aria-label={title} gap="md" style={[styles.bar, edge]}>
      {!narrow && <Mark size={wide ? 22 : 36} />}
      <Row wrap style={styles.middle}>
        <Row wrap aria-live="polite" style={[styles.words, { flexBasis: LEAST_WORDS_WIDTH * textScale }]}>
          <Text variant="label">{title}</Text>
          {(!cramped || accepted) && <Text variant="fine">{text}</Text>}
        </Row>
        <Button size="small" kind="main" label={acceptLabel} busy={accepted} onPress={onAccept} />
      </Row>
      <IconButton icon="close" label={t('install.later')} onPress={onDecline} style={styles.close} />
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.lg, borderColor: theme.line, backgroundColor: theme.bar },
  middle: { flex: 1, columnGap: SPACE.md, rowGap: SPACE.sm },
  words: { flexGrow: 1, flexShrink: 1, columnGap: SPACE.sm },
  close: { marginHorizontal: -SPACE.sm },
}));
