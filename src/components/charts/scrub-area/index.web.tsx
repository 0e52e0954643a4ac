import {
  useRef,
  useState,
  type CSSProperties,
  type KeyboardEvent,
  type MouseEvent,
  type PointerEvent,
  type ReactNode,
} from 'react';

import { RADIUS, SPACE } from '@/constants/tokens';
import { useT } from '@/hooks';
import type { Position } from '@/lib/charts/model';

import { SCRUB_SLOP, type ScrubAreaProps } from './types';

// The browser handles vertical drags as scrolling, and cancels the pointer when it does.
const AREA: CSSProperties = {
  position: 'absolute',
  inset: 0,
  touchAction: 'pan-y pinch-zoom',
  userSelect: 'none',
  borderRadius: RADIUS.xs,
  outlineOffset: SPACE.xs,
};

// With a mouse, a click anywhere opens the entries, so this area covers the readout button.
const HOVERED_AREA: CSSProperties = { ...AREA, zIndex: 1 };

function positionOf({ currentTarget, clientX, clientY }: MouseEvent): Position {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

export function ScrubArea({
  summary,
  readingCount,
  current,
  onScrub,
  onTap,
  onKey,
  onOpen,
  onLeave,
  onSweep,
}: ScrubAreaProps): ReactNode {
  const t = useT();
  const [isHovered, setHovered] = useState(false);
  const finger = useRef<{ startX: number; isScrubbing: boolean } | null>(null);

  const sweep = useRef<{ from: Position; state: 'pressed' | 'moved' | 'cancelled' } | null>(null);

  const press = (event: PointerEvent): void => {
    const isMouse = event.pointerType === 'mouse';
    finger.current = isMouse ? null : { startX: event.clientX, isScrubbing: false };
    sweep.current = isMouse && onSweep ? { from: positionOf(event), state: 'pressed' } : null;
  };

  const move = (event: PointerEvent<HTMLElement>): void => {
    const swept = event.buttons === 1 ? sweep.current : null;
    if (swept?.state === 'pressed' && Math.abs(positionOf(event).x - swept.from.x) >= SCRUB_SLOP) {
      swept.state = 'moved';
      event.currentTarget.setPointerCapture(event.pointerId);
    }
    if (swept?.state === 'moved') return onSweep?.(swept.from, positionOf(event), false);
    const touch = event.pointerType === 'mouse' ? null : finger.current;
    if (touch && !touch.isScrubbing) {
      if (Math.abs(event.clientX - touch.startX) < SCRUB_SLOP) return;
      touch.isScrubbing = true;
      // The reading stays when the finger lifts, until focus moves on.
      event.currentTarget.focus({ preventScroll: true, focusVisible: false });
    }
    onScrub(positionOf(event));
  };

  const leave = (): void => {
    if (isHovered) onLeave();
    setHovered(false);
  };

  const click = (event: MouseEvent): void => {
    event.stopPropagation();
    const swept = sweep.current;
    sweep.current = null;
    if (swept?.state === 'cancelled') return;
    if (swept?.state === 'moved') onSweep?.(swept.from, positionOf(event), true);
    else if (!finger.current) onOpen(positionOf(event));
    else if (!finger.current.isScrubbing) onTap(positionOf(event));
  };

  const key = (event: KeyboardEvent): void => {
    if (event.key === 'Escape' && sweep.current) sweep.current.state = 'cancelled';
    if (event.altKey || event.ctrlKey || event.metaKey || !onKey(event.key)) return;
    event.preventDefault();
    event.stopPropagation();
  };

  return (
    <div
      role="slider"
      tabIndex={0}
      aria-roledescription={t('charts.chart')}
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={readingCount}
      aria-valuenow={current ? current.index + 1 : 0}
      aria-valuetext={current?.text ?? t('charts.keysHint')}
      onPointerDown={press}
      onPointerMove={move}
      onPointerCancel={onLeave}
      onPointerEnter={({ pointerType }) => setHovered(pointerType === 'mouse')}
      onPointerLeave={leave}
      onClick={click}
      onKeyDown={key}
      onBlur={({ currentTarget, relatedTarget }) => !currentTarget.parentElement?.contains(relatedTarget) && onLeave()}
      style={isHovered ? HOVERED_AREA : AREA}
    />
  );
}
