import type { CommandTarget } from '@/commands/types';
import { pictureHandlers } from '@/context/pictures';
import { cardTitle } from '@/lib/dashboard/words';
import type { Translate } from '@/lib/text/problem';
import type { Period } from '@/lib/time/periods';

import { CARD_BODIES } from './bodies';
import { CardView } from './card-view';
import type { Slot } from './use-grid';

// Wide enough for a long name, since a truncated one can't be read in an image.
const LEAST_PICTURE_WIDTH = 440;

export function cardTarget(t: Translate, slot: Slot, period: Period): CommandTarget {
  const { card } = slot;
  const width = Math.max(slot.width, LEAST_PICTURE_WIDTH);
  const content = (
    <CardView card={card} period={period} width={width} height={CARD_BODIES[card.variant].height.wide} still />
  );
  return {
    cardId: card.id,
    trackerId: card.trackers.at(0)?.id,
    checkinId: card.checkin?.id,
    handlers: pictureHandlers({ title: cardTitle(t, card), selfTitled: true, onPage: true, width, content }),
  };
}
