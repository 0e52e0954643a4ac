import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import { screenParts, type ScreenPart } from '@/commands/subjects';
import type { Subject } from '@/commands/types';

/** What commands act on while this screen shows and no item has focus. Several parts of a screen may each give one. */
export function useScreenSubject(subject: Subject): void {
  const navigation = useNavigation();
  const latest = useRef(subject);

  useEffect(() => {
    latest.current = subject;
  });

  useEffect(() => {
    const part: ScreenPart = { subject: () => latest.current, isFocused: navigation.isFocused };
    if (navigation.isFocused()) screenParts.add(part);
    const stop = navigation.addListener('focus', () => screenParts.add(part));
    return () => {
      stop();
      screenParts.delete(part);
    };
  }, [navigation]);
}
