import type { PointerEvent } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { notePress } from '@/components/ui/double-tap-guard';

import { LINGER_MS, PRESSED_OPACITY, type PressAreaProps } from './types';

/** A finger may be about to scroll, so it isn't shown as a press at once. */
const FINGER_DELAY_MS = 50;
const HOLD_MS = 500;
const MOST_DRIFT = 10;

/** The areas whose last press was a hold. The click that follows one is no press. */
export const held = new WeakSet<EventTarget>();

/** Follows a pointer from when it goes down on an area until it is lifted, or the page scrolls. */
export function followPress(down: PointerEvent<HTMLElement>, props: PressAreaProps): void {
  const area = down.currentTarget;
  // Handlers read only the pointer's position, which both kinds of event have.
  const event = down as unknown as GestureResponderEvent;
  const listening = new AbortController();
  const listen = (type: 'pointermove' | 'pointerup' | 'pointercancel', hear: (now: MouseEvent) => void): void =>
    window.addEventListener(type, hear, { capture: true, signal: listening.signal });

  const show = (): void => {
    Object.assign(area.style, { filter: `opacity(${PRESSED_OPACITY})`, scale: props.pressedScale });
    props.onPressIn?.(event);
  };
  const hold = (): void => {
    if (!props.onLongPress) return;
    held.add(area);
    props.onLongPress(event);
  };
  const showing = setTimeout(show, down.pointerType === 'touch' ? FINGER_DELAY_MS : 0);
  const holding = setTimeout(hold, props.delayLongPress ?? HOLD_MS);
  const end = (): void => {
    listening.abort();
    clearTimeout(showing);
    clearTimeout(holding);
    setTimeout(() => Object.assign(area.style, { filter: '', scale: '' }), LINGER_MS);
    props.onPressOut?.(event);
  };

  held.delete(area);
  props.prefetch?.();
  notePress(event);
  listen('pointermove', ({ pageX, pageY }) => {
    if (Math.hypot(pageX - down.pageX, pageY - down.pageY) > MOST_DRIFT) clearTimeout(holding);
  });
  listen('pointerup', end);
  listen('pointercancel', end);
}
