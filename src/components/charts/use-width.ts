import { useState, type RefCallback } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

interface Measured {
  ref: RefCallback<View>;
  onLayout(event: LayoutChangeEvent): void;
}

/** A view's width, and the props that measure it. `onLayout` alone would answer a frame late. */
export function useWidth(expected = 0): [number, Measured] {
  const [width, setWidth] = useState(expected);
  // A screen that is covered measures zero, and should keep its drawing.
  const keep = (measured = 0): void => {
    if (measured > 0) setWidth(Math.round(measured));
  };
  return [
    width,
    {
      ref: (view) => keep((view as { offsetWidth?: number } | null)?.offsetWidth),
      onLayout: (event) => keep(event.nativeEvent.layout.width),
    },
  ];
}
