import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Chip, Row } from '@/components/ui';
import { LISTBOX } from '@/components/units/listbox';
import { knownIcon } from '@/constants/icons';
import { useLayout } from '@/context/layout';
import { useT, useTheme } from '@/hooks';
import type { Offer } from '@/lib/formulas/editing';

interface OfferListProps {
  id: string;
  offers: Offer[];
  /** The one that Enter takes. */
  active: Offer | undefined;
  onTake(offer: Offer): void;
}

/** Tracker and function suggestions as chips. They wrap on desktop and scroll on touch screens. */
export function OfferList({ id, offers, active, onTake }: OfferListProps): ReactNode {
  const t = useT();
  const theme = useTheme();
  const { dense } = useLayout();
  // The list never shrinks, so the form doesn't jump as typing filters the chips.
  const [minHeight, setMinHeight] = useState(0);
  const list = offers.length > 0 && { ...LISTBOX, id, 'aria-label': t('formulas.offers') };
  const chips = (
    <Row
      {...list}
      gap="sm"
      wrap={dense}
      top
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
      style={{ minHeight }}
    >
      {offers.map((offer, index) => (
        <Chip
          key={offer.tracker?.id ?? offer.name}
          id={`${id}-${index}`}
          role="option"
          aria-selected={offer === active}
          tabIndex={dense ? -1 : 0}
          text={offer.tracker ? offer.name : `${offer.name}( )`}
          icon={offer.tracker && knownIcon(offer.tracker.icon)}
          accent={offer === active ? theme.tint : undefined}
          onPress={() => onTake(offer)}
        />
      ))}
    </Row>
  );
  if (dense) return chips;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false}>
      {chips}
    </ScrollView>
  );
}
