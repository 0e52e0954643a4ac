import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { View, type ScrollView } from 'react-native';
import { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';
import Sortable, { type DragMoveParams } from 'react-native-sortables';

import { DURATION } from '@/constants/tokens';
import { useServices } from '@/context/app';
import { useLayout } from '@/context/layout';
import { movedTo } from '@/lib/collections/ordering';

import type { ReorderableProps } from './types';

const IN_PLACE = 8;
// A finger has to rest before it drags, because moving at once means scrolling. A mouse may move at once.
const BY_FINGER = { dragActivationDelay: 320, dragActivationFailOffset: IN_PLACE };
const BY_MOUSE = { dragActivationDelay: 160, dragActivationFailOffset: 10_000 };

const LIFTED = {
  activeItemScale: 1.02,
  activeItemShadowOpacity: 0.16,
  inactiveItemOpacity: 1,
  enableActiveItemSnap: false,
  activationAnimationDuration: DURATION.quick,
  dropAnimationDuration: DURATION.quick,
  itemsLayoutTransitionMode: 'reorder',
  itemEntering: null,
  itemExiting: null,
} as const;

/** Copies the scroll view's ref. It is drawn before the sortable list, so that the copy is there when the list reads it. */
function ScrollLink({ from, to }: { from: RefObject<ScrollView | null>; to: AnimatedRef<ScrollView> }): null {
  useEffect(() => void to(from.current), [from, to]);
  return null;
}

export interface DraggableProps<Item extends { id: string }> extends ReorderableProps<Item> {
  /** The touch under way has become a drag or a hold, and must no longer count as a press. */
  onTakeOver?(): void;
}

export function Draggable<Item extends { id: string }>({
  items,
  renderItem,
  onMove,
  onHold,
  onTakeOver,
  widthOf,
  gap = 0,
  scrollRef,
  disabled,
}: DraggableProps<Item>): ReactNode {
  const { dense } = useLayout();
  const { haptics } = useServices();
  const scrollable = useAnimatedRef<ScrollView>();
  const [dragging, setDragging] = useState(false);
  const drag = useRef<{ start?: DragMoveParams['touchData']; moved?: boolean }>({});

  const onDragStart = (): void => {
    drag.current = {};
    setDragging(true);
    haptics('tick');
    if (!dense) onTakeOver?.();
  };

  const onDragMove = ({ touchData }: DragMoveParams): void => {
    const { start = touchData, moved } = drag.current;
    const far = Math.hypot(touchData.absoluteX - start.absoluteX, touchData.absoluteY - start.absoluteY) > IN_PLACE;
    drag.current = { start, moved: moved || far };
    if (far && !moved) onTakeOver?.();
  };

  const onDragEnd = ({ fromIndex, toIndex }: { fromIndex: number; toIndex: number }): void => {
    setDragging(false);
    const item = items[fromIndex];
    if (!item) return;
    const ids = items.map(({ id }) => id);
    if (fromIndex !== toIndex) onMove(movedTo(ids, item.id, toIndex), item.id);
    else if (!dense && !drag.current.moved) onHold?.(item);
  };

  const settings = {
    ...LIFTED,
    ...(dense ? BY_MOUSE : BY_FINGER),
    scrollableRef: scrollRef && scrollable,
    // Auto-scroll is on only during a drag, because the library then does work in every frame.
    autoScrollEnabled: dragging,
    sortEnabled: !disabled,
    onDragStart,
    onDragMove,
    onDragEnd,
  };

  return (
    <>
      {scrollRef && <ScrollLink from={scrollRef} to={scrollable} />}
      {widthOf ? (
        <Sortable.Flex {...settings} gap={gap} width="fill">
          {items.map((item, index) => (
            <View key={item.id} style={{ width: widthOf(item) }}>
              {renderItem(item, index)}
            </View>
          ))}
        </Sortable.Flex>
      ) : (
        <Sortable.Grid
          {...settings}
          data={items}
          rowGap={gap}
          overDrag="vertical"
          renderItem={({ item, index }) => renderItem(item, index)}
        />
      )}
    </>
  );
}
