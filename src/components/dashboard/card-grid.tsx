import type { ReactNode, RefObject } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';

import { openMenu } from '@/commands/run';
import { withParts } from '@/components/startup/deferred';
import { Skeleton } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { Reorderable } from '@/components/ui/reorderable';
import { useApp } from '@/context/app';
import { useT } from '@/hooks';
import { useHeadStart } from '@/hooks/use-head-start';

import { cardTarget } from './card-target';
import { DashboardCard } from './dashboard-card';
import { useFirstAnswers } from './first-answers';
import type { GridProps } from './still-grid';
import { cardsInView, useGrid } from './use-grid';

export function CardGrid({
  cards,
  period,
  width,
  scrollRef,
}: GridProps & { scrollRef: RefObject<ScrollView | null> }): ReactNode {
  const t = useT();
  const app = useApp();
  const { slots, gap } = useGrid(cards, width);
  const inView = cardsInView(cards, { width, height: useWindowDimensions().height });
  const answered = useFirstAnswers(inView, period);
  const headStart = useHeadStart(answered);
  if (!answered) return <Skeleton height={slots[0].height} />;
  return (
    <Reorderable
      items={slots.map((slot) => ({ id: slot.card.id, slot }))}
      widthOf={({ slot }) => slot.width}
      gap={gap}
      scrollRef={scrollRef}
      renderItem={({ slot }) =>
        headStart && !inView.includes(slot.card) ? (
          <Box style={{ height: slot.height }} />
        ) : (
          <DashboardCard slot={slot} period={period} />
        )
      }
      onMove={(ids, movedId) => withParts((parts) => parts.perform(app, parts.moveCardOperation(ids, movedId)))}
      onHold={({ slot }) => openMenu('onCard', cardTarget(t, slot, period))}
    />
  );
}
