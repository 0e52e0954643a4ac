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

function Still<Item extends { id: string }>({ items, renderItem, widthOf, gap }: DraggableProps<Item>): ReactNode {
  return (
    <Box style={[widthOf && styles.grid, { gap }]}>
      {items.map((item, index) => (
        <Box key={item.id} style={widthOf && { width: widthOf(item) }}>
          {renderItem(item, index)}
        </Box>
      ))}
    </Box>
  );
}

/**
 * The list is drawn plainly until the libraries for dragging have loaded and it is near the screen.
 * The plain and the draggable layout hold only empty slots, so the items keep their state and focus when it changes.
 */
export function Reorderable<Item extends { id: string }>({
  renderItem,
  offscreen,
  ...props
}: ReorderableProps<Item>): ReactNode {
  const { Draggable } = useDragging();
  // Making a list draggable takes long, so it never holds up the list's first drawing.
  const ready = useDeferredValue(Draggable !== undefined && !offscreen, false);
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
      {draggable && Draggable ? <Draggable {...layout} onTakeOver={() => setTakenOver(true)} /> : <Still {...layout} />}
      {props.items.map((item, index) => createPortal(renderItem(item, index), elements.elementFor(item.id), item.id))}
    </div>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' } });
