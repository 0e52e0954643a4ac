import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';

import { useTheme } from '@/hooks';

/** Gives the theme to what the system draws around the app. */
export function SystemChrome(): ReactNode {
  const theme = useTheme();
  useEffect(() => void setBackgroundColorAsync(theme.page), [theme]);
  const { mode } = theme.look;
  useEffect(() => Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode), [mode]);
  return <StatusBar style={theme.dark ? 'light' : 'dark'} />;
}
