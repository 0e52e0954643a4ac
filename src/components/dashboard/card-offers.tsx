import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useWidth } from '@/components/charts/use-width';
import { Chip, Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { PERIOD, SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useFormatContext, useTheme } from '@/hooks';
import { showCard, shownCards, topicOf, type CardDraft } from '@/lib/dashboard/cards';
import { cardName, describeVariant } from '@/lib/dashboard/words';

import { PassThrough } from './bodies/parts';
import { CardView } from './card-view';
import { useGrid, type Slot } from './use-grid';

const WIDTH_FOR_CAPTION = 170;

/** Cards as they would look, with the user's own numbers. A press adds one. */
export function CardOffers({
  drafts,
  onAdd,
}: {
  drafts: readonly CardDraft[];
  onAdd(draft: CardDraft): void;
}): ReactNode {
  const theme = useTheme();
  const { t, catalog } = useFormatContext();
  const period = usePreference(PERIOD);
  const showHidden = usePreference(SHOW_HIDDEN);
  const [width, measured] = useWidth();
  const offered = drafts.flatMap((draft, index) => showCard(catalog, String(index), draft, showHidden) ?? []);
  const present = new Set(shownCards(catalog, showHidden).map(topicOf));
  // What can still be added comes first, and nothing moves under the finger when one is.
  const [presentAtFirst] = useState(present);
  const rank = (card: Slot['card']): number => Number(presentAtFirst.has(topicOf(card)));
  const { slots, gap } = useGrid(
    // A Dashboard that fills while another page covers it has no width to draw in yet.
    width > 0 ? offered.sort((a, b) => rank(a) - rank(b)) : [],
    width,
  );
  const isPresent = ({ card }: Slot): boolean => present.has(topicOf(card));

  return (
    <Row {...measured} wrap top style={{ gap }}>
      {slots.map((slot) => (
        <Touchable
          key={topicOf(slot.card)}
          label={t(isPresent(slot) ? 'dashboard.presentNamed' : 'dashboard.addNamed', { name: cardName(t, slot.card) })}
          disabled={isPresent(slot)}
          pressedScale={0.985}
          onPress={() => onAdd(drafts[Number(slot.card.id)])}
          style={[styles.offer, { width: slot.width }]}
        >
          <Row gap="xs" style={styles.caption}>
            <Text variant="label" tone="supporting" fill numberOfLines={1}>
              {slot.width >= WIDTH_FOR_CAPTION && describeVariant(t, slot.card)}
            </Text>
            {isPresent(slot) ? (
              <Chip icon="checkmark" text={t('dashboard.present')} />
            ) : (
              <Chip icon="add" text={t('dashboard.add')} accent={theme.tint} />
            )}
          </Row>
          <PassThrough aria-hidden>
            <CardView {...slot} period={period} still />
          </PassThrough>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  offer: { borderRadius: RADIUS.card },
  caption: { paddingVertical: SPACE.xs + 2, paddingLeft: SPACE.sm, paddingRight: SPACE.xs },
});
