import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import { screenParts, type ScreenPart } from './targets';
import type { CommandTarget } from './types';

/** What commands act on while this screen shows and no item has focus. Several parts of a screen may each give one. */
export function useCommandTarget(target: CommandTarget): void {
  const navigation = useNavigation();
  const latest = useRef(target);

  useEffect(() => {
    latest.current = target;
  });

  useEffect(() => {
    const part: ScreenPart = { target: () => latest.current, isFocused: navigation.isFocused };
    if (navigation.isFocused()) screenParts.add(part);
    const stop = navigation.addListener('focus', () => screenParts.add(part));
    return () => {
      stop();
      screenParts.delete(part);
    };
  }, [navigation]);
}
