import './press-area.css';

import type { KeyboardEvent, MouseEvent, PointerEvent, ReactNode } from 'react';
import { View } from 'react-native';

import { box } from '@/components/ui/primitives';
import { classNamed } from '@/components/ui/primitives/element.web';
import type { BoxProps } from '@/components/ui/primitives/types';

import { followPress, held } from './follow-press.web';
import type { PressAreaProps } from './types';

const PRESSABLE = classNamed('pressable');

/** A bare element, since react-native-web's `Pressable` runs two dozen hooks and a screen has a hundred of these. */
export function PressArea(props: PressAreaProps): ReactNode {
  const { onPress, onPressIn, onPressOut, onLongPress, delayLongPress, prefetch, pressedScale, ...rest } = props;
  const { hitSlop, accessibilityHint, accessibilityActions, onAccessibilityAction, ...forBrowser } = rest;
  const { disabled, onHoverIn, onHoverOut, ...view } = forBrowser;

  const handlers = {
    onMouseEnter: onHoverIn,
    onMouseLeave: onHoverOut,
    onPointerDown(event: PointerEvent<HTMLElement>) {
      const isInnermost = (event.target as Element).closest('.pressable') === event.currentTarget;
      if (isInnermost && !disabled && event.button === 0) followPress(event, props);
    },
    onClick(event: MouseEvent) {
      event.stopPropagation();
      // A click that a key makes has no count of presses.
      const endsHold = held.delete(event.currentTarget) && event.detail > 0;
      if (!disabled && !endsHold) onPress();
    },
    onContextMenu(event: MouseEvent) {
      if (!onLongPress || (event.nativeEvent as globalThis.PointerEvent).pointerType !== 'touch') return;
      event.preventDefault();
      event.stopPropagation();
    },
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      props.onKeyDown?.(event);
      if (disabled || event.target !== event.currentTarget || (event.key !== 'Enter' && event.key !== ' ')) return;
      event.stopPropagation();
      // A real button clicks itself.
      if (props.role === 'button') return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };

  const area = {
    ...view,
    ...handlers,
    'aria-disabled': disabled || undefined,
    tabIndex: view.tabIndex ?? (disabled ? -1 : 0),
    style: [PRESSABLE, view.style],
  } as unknown as BoxProps;
  // Only a view can be measured.
  return view.ref ? <View {...area} /> : box(area);
}
