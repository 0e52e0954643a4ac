import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useApp } from '@/context/app';

import { screenParts, type ScreenPart } from './screen-parts';
import type { CommandTarget } from './types';

/** What commands act on while this screen shows and no item has focus. Several parts of a screen may each give one. */
export function useCommandTarget(target: CommandTarget): void {
  const navigation = useNavigation();
  const parts = screenParts(useApp());
  const latest = useRef(target);

  useEffect(() => {
    latest.current = target;
  });

  useEffect(() => {
    const part: ScreenPart = { target: () => latest.current, isFocused: navigation.isFocused };
    if (navigation.isFocused()) parts.add(part);
    const stop = navigation.addListener('focus', () => parts.add(part));
    return () => {
      stop();
      parts.delete(part);
    };
  }, [navigation, parts]);
}
