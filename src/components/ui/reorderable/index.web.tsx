import {
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type CSSProperties,
  type MouseEvent,
  type ReactNode,
} from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/ui/primitives';

import type { DraggableProps } from './draggable';
import { useDragging } from './dragging';
import { KeptElements } from './kept-elements.web';
import type { ReorderableProps } from './types';

const NO_BOX: CSSProperties = { display: 'contents' };

interface StillProps<Item extends { id: string }> extends DraggableProps<Item> {
  onInView(isInView: boolean): void;
}

function Still<Item extends { id: string }>({
  items,
  renderItem,
  widthOf,
  gap,
  onInView,
}: StillProps<Item>): ReactNode {
  const watch = (list: unknown): (() => void) => {
    const observer = new IntersectionObserver((changes) => onInView(changes.at(-1)!.isIntersecting));
    observer.observe(list as Element);
    return () => observer.disconnect();
  };
  return (
    <Box ref={watch} style={[widthOf && styles.grid, { gap }]}>
      {items.map((item, index) => (
        <Box key={item.id} style={widthOf && { width: widthOf(item) }}>
          {renderItem(item, index)}
        </Box>
      ))}
    </Box>
  );
}

/**
 * The list is drawn plainly until the libraries for dragging have loaded and it is in view.
 * The plain and the draggable layout hold only empty slots, so the items keep their state and focus when it changes.
 */
export function Reorderable<Item extends { id: string }>({ renderItem, ...props }: ReorderableProps<Item>): ReactNode {
  const { Draggable } = useDragging();
  const [isInView, setInView] = useState(false);
  // Making a list draggable takes long, so it gives way to whatever the user does meanwhile.
  const ready = useDeferredValue(Draggable !== undefined && isInView);
  const [elements] = useState(() => new KeptElements());
  const [draggable, setDraggable] = useState(false);
  const [pressed, setPressed] = useState(false);
  const takenOver = useRef(false);

  // The layout doesn't change during a press, because moving the pressed element would lose the click.
  if (ready && !pressed && !draggable) setDraggable(true);

  useEffect(() => {
    if (!pressed) return;
    const listening = new AbortController();
    const release = (): void => void setTimeout(() => setPressed(false));
    for (const type of ['pointerup', 'pointercancel'])
      window.addEventListener(type, release, { signal: listening.signal });
    return () => listening.abort();
  }, [pressed]);

  const setTakenOver = (value: boolean): void => {
    takenOver.current = value;
  };

  const swallowAfterDrag = (event: MouseEvent): void => {
    if (!takenOver.current) return;
    event.preventDefault();
    event.stopPropagation();
  };

  const layout = { ...props, renderItem: ({ id }: Item) => <div style={NO_BOX} ref={elements.slotFor(id)} /> };
  return (
    <div
      style={NO_BOX}
      onPointerDownCapture={() => {
        setTakenOver(false);
        setPressed(!draggable);
      }}
      onKeyDownCapture={() => setTakenOver(false)}
      // The click that ends a hold would land on the menu that has just opened under the finger.
      onTouchEndCapture={(event) => takenOver.current && event.cancelable && event.preventDefault()}
      onClickCapture={swallowAfterDrag}
      onContextMenuCapture={swallowAfterDrag}
    >
      {draggable && Draggable ? (
        <Draggable {...layout} onTakeOver={() => setTakenOver(true)} />
      ) : (
        <Still {...layout} onInView={setInView} />
      )}
      {props.items.map((item, index) => createPortal(renderItem(item, index), elements.elementFor(item.id), item.id))}
    </div>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' } });
