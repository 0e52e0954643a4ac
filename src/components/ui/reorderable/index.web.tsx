import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type MouseEvent,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { deferred, useDeferredLoaded } from '@/components/startup/deferred';

import type { DraggableProps } from './draggable';
import type { ReorderableProps } from './types';

const Draggable = deferred('Draggable') as <Item extends { id: string }>(props: DraggableProps<Item>) => ReactNode;

const NO_BOX: CSSProperties = { display: 'contents' };

const focusStops = (list: HTMLElement | null): HTMLElement[] => [
  ...(list?.querySelectorAll<HTMLElement>('button, [tabindex]') ?? []),
];

/**
 * Dragging needs libraries that load after the first screen. Until then the same items stand still, and the change
 * waits for a press to end and carries the focus over.
 */
export function Reorderable<Item extends { id: string }>(props: ReorderableProps<Item>): ReactNode {
  const { items, renderItem, widthOf, gap } = props;
  const loaded = useDeferredLoaded();
  const [draggable, setDraggable] = useState(loaded);
  const [pressed, setPressed] = useState(false);
  const list = useRef<HTMLDivElement>(null);
  const focusedStop = useRef(-1);
  const takenOver = useRef(false);

  if (loaded && !pressed && !draggable) setDraggable(true);

  useEffect(() => {
    if (!pressed) return;
    const listening = new AbortController();
    // The click comes just after the pointer is released.
    const release = (): void => void setTimeout(() => setPressed(false));
    for (const type of ['pointerup', 'pointercancel']) window.addEventListener(type, release, listening);
    return () => listening.abort();
  }, [pressed]);

  useLayoutEffect(() => focusStops(list.current)[focusedStop.current]?.focus({ preventScroll: true }), [draggable]);

  // A ref is released while its element is still in the page, which is the last moment to see where the focus is.
  const noteFocus = (view: View | null): void => {
    if (!view) focusedStop.current = focusStops(list.current).indexOf(document.activeElement as HTMLElement);
  };

  const startAfresh = (): void => {
    takenOver.current = false;
  };

  const swallowAfterDrag = (event: MouseEvent): void => {
    if (!takenOver.current) return;
    event.preventDefault();
    event.stopPropagation();
  };

  return (
    <div
      ref={list}
      style={NO_BOX}
      onPointerDownCapture={() => {
        startAfresh();
        setPressed(!draggable);
      }}
      onKeyDownCapture={startAfresh}
      onClickCapture={swallowAfterDrag}
      onContextMenuCapture={swallowAfterDrag}
    >
      {draggable ? (
        <Draggable
          {...props}
          onTakeOver={() => {
            takenOver.current = true;
          }}
        />
      ) : (
        <View ref={noteFocus} style={[widthOf && styles.grid, { gap }]}>
          {items.map((item, index) => (
            <View key={item.id} style={widthOf && { width: widthOf(item) }}>
              {renderItem(item, index)}
            </View>
          ))}
        </View>
      )}
    </div>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' } });
