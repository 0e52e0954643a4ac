import {
  useEffect,
  useEffectEvent,
  useRef,
  type CSSProperties,
  type KeyboardEvent,
  type PointerEvent,
  type ReactNode,
} from 'react';

import { useT } from '@/hooks';
import { distance, type Point } from '@/lib/map/camera';

import type { MapGesturesProps } from './types';

const SURFACE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  borderRadius: 'inherit',
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
};

const KEY_STEP = 80;
const PAN_KEYS: Record<string, Point | undefined> = {
  ArrowLeft: { x: KEY_STEP, y: 0 },
  ArrowRight: { x: -KEY_STEP, y: 0 },
  ArrowUp: { x: 0, y: KEY_STEP },
  ArrowDown: { x: 0, y: -KEY_STEP },
};
const ZOOM_KEYS: Record<string, number | undefined> = { '+': 1, '=': 1, '-': -1 };
const MOST_TRAVEL_OF_A_TAP = 6;
// A trackpad's pinch arrives as a wheel with Ctrl, in much smaller amounts.
const SCROLL_PER_ZOOM_STEP = { wheel: 240, pinch: 70 };

function pointIn(surface: Element, { clientX, clientY }: { clientX: number; clientY: number }): Point {
  const { left, top } = surface.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

export function MapGestures({ label, onPan, onZoom, onTap, onFit, children }: MapGesturesProps): ReactNode {
  const t = useT();
  const surface = useRef<HTMLDivElement>(null);
  const pointers = useRef(new Map<number, Point>());
  const travelled = useRef(0);

  const turnWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    onZoom(-event.deltaY / SCROLL_PER_ZOOM_STEP[event.ctrlKey ? 'pinch' : 'wheel'], pointIn(surface.current!, event));
  });
  // React's own wheel listener is passive, and could not keep the page from scrolling.
  useEffect(() => {
    const listening = new AbortController();
    surface.current!.addEventListener('wheel', turnWheel, { passive: false, signal: listening.signal });
    return () => listening.abort();
  }, []);

  const press = (event: PointerEvent): void => {
    if (event.button !== 0) return;
    if (pointers.current.size === 0) travelled.current = 0;
    pointers.current.set(event.pointerId, pointIn(event.currentTarget, event));
    event.currentTarget.setPointerCapture(event.pointerId);
  };

  const move = (event: PointerEvent): void => {
    const from = pointers.current.get(event.pointerId);
    if (!from) return;
    const to = pointIn(event.currentTarget, event);
    const other = [...pointers.current.values()].find((point) => point !== from);
    pointers.current.set(event.pointerId, to);
    travelled.current += distance(from, to);
    const fingers = pointers.current.size;
    onPan({ x: (to.x - from.x) / fingers, y: (to.y - from.y) / fingers });
    if (!other) return;
    const spread = Math.max(1, distance(to, other)) / Math.max(1, distance(from, other));
    onZoom(Math.log2(spread), { x: (to.x + other.x) / 2, y: (to.y + other.y) / 2 });
  };

  const release = (event: PointerEvent): void => {
    const tapped = pointers.current.delete(event.pointerId) && travelled.current <= MOST_TRAVEL_OF_A_TAP;
    if (tapped) onTap(pointIn(event.currentTarget, event));
  };

  const pressKey = (event: KeyboardEvent): void => {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const [shift, steps] = [PAN_KEYS[event.key], ZOOM_KEYS[event.key]];
    if (shift) onPan(shift);
    else if (steps) onZoom(steps);
    else if (event.key === '0') onFit();
    else return;
    event.preventDefault();
    event.stopPropagation();
  };

  return (
    <div
      ref={surface}
      role="application"
      aria-label={label}
      aria-description={t('map.keys')}
      tabIndex={0}
      onPointerDown={press}
      onPointerMove={move}
      onPointerUp={release}
      onPointerCancel={(event) => pointers.current.delete(event.pointerId)}
      onKeyDown={pressKey}
      style={SURFACE}
    >
      {children}
    </div>
  );
}
