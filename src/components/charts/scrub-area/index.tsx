import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SCRUB_SLOP, type ScrubAreaProps } from './types';

const KEY_OF_ACTION: Record<string, string> = { increment: 'Next', decrement: 'Previous', activate: 'Enter' };
const ACTIONS = Object.keys(KEY_OF_ACTION).map((name) => ({ name }));

export function ScrubArea({ summary, current, onScrub, onTap, onKey }: ScrubAreaProps): ReactNode {
  // A finger that goes up or down first is left to scroll the page.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_SLOP, SCRUB_SLOP])
    .failOffsetY([-2 * SCRUB_SLOP, 2 * SCRUB_SLOP])
    .onStart(onScrub)
    .onUpdate(onScrub);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(2 * SCRUB_SLOP)
    .onStart(onTap);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        collapsable={false}
        accessible
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuetext={current?.text}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) =>
          onKey(KEY_OF_ACTION[nativeEvent.actionName])
        }
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
