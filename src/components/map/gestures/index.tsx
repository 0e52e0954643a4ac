import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { MapGesturesProps } from './types';

// This is below the page's scroll threshold, so the map claims the gesture first.
const PAN_START = 4;

export function MapGestures({ label, onPan, onZoom, onTap, children }: MapGesturesProps): ReactNode {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(PAN_START)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => onPan({ x: changeX, y: changeY }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => onZoom(Math.log2(scaleChange), { x: focalX, y: focalY }));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => onTap({ x, y }));
  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
      <View accessible role="img" aria-label={label} collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}
