import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

export function useWindowTitle(title: string): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused && Platform.OS === 'web') document.title = `${title} · Notchbook`;
  }, [focused, title]);
}
