import type { ReactNode, RefObject } from 'react';
import type { ScrollView } from 'react-native';

export interface ReorderableProps<Item extends { id: string }> {
  items: Item[];
  renderItem(item: Item, index: number): ReactNode;
  /** `ids` is the new order. */
  onMove(ids: string[], movedId: string): void;
  /** A finger lifted an item and let it go in place. */
  onHold?(item: Item): void;
  /** Makes it a grid that wraps, in place of a list. */
  widthOf?(item: Item): number;
  gap?: number;
  /** What scrolls when an item is dragged to its edge. */
  scrollRef?: RefObject<ScrollView | null>;
  disabled?: boolean;
}
