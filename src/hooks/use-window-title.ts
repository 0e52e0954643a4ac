import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useAppLocked } from '@/context/lock';

export function useWindowTitle(title: string): void {
  const focused = useIsFocused();
  const locked = useAppLocked();
  useEffect(() => {
    if ((focused || locked) && Platform.OS === 'web') document.title = locked ? 'Notchbook' : `${title} · Notchbook`;
  }, [focused, locked, title]);
}
