import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

import { useDialogs } from '@/context/dialogs';

const DOUBLE_TAP_MS = 500;
const REACH = 32;

interface Press {
  x: number;
  y: number;
  at: number;
}

const useLastPress = create<Press>(() => ({ x: 0, y: 0, at: -Infinity }));

export function notePress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
  // A key press has no position.
  if (pageX !== undefined) useLastPress.setState({ x: pageX, y: pageY, at: performance.now() });
}

/**
 * The first tap of a double tap can close a form, and the second would then land on whatever the form had covered:
 * the notice's Undo, a row's "+" or a tab. This takes that second tap instead.
 */
export function DoubleTapGuard(): ReactNode {
  const [press, setPress] = useState<Press>();

  useEffect(
    () =>
      useDialogs.subscribe(({ count }, before) => {
        const last = useLastPress.getState();
        const left = last.at + DOUBLE_TAP_MS - performance.now();
        if (count >= before.count || left <= 0) return;
        setPress(last);
        setTimeout(() => setPress(undefined), left);
      }),
    [],
  );

  if (!press) return null;
  return (
    <View
      onStartShouldSetResponder={() => true}
      style={[styles.guard, { left: press.x - REACH, top: press.y - REACH }]}
    />
  );
}

const styles = StyleSheet.create({ guard: { position: 'absolute', width: 2 * REACH, height: 2 * REACH } });
