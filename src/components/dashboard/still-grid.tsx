import type { ReactNode } from 'react';

import { Row } from '@/components/ui';
import type { ShownCard } from '@/lib/dashboard/cards';
import type { Period } from '@/lib/time/periods';

import { CardView } from './card-view';
import { useGrid } from './use-grid';

export interface GridProps {
  cards: readonly ShownCard[];
  period: Period;
  width: number;
}

/** The whole dashboard, for an image. */
export function StillGrid({ cards, period, width }: GridProps): ReactNode {
  const { slots, gap } = useGrid(cards, width);
  return (
    <Row wrap top style={{ gap }}>
      {slots.map((slot) => (
        <CardView key={slot.card.id} {...slot} period={period} still />
      ))}
    </Row>
  );
}
