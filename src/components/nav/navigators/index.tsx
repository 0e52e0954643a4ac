import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { HiddenGate } from '@/components/nav/hidden-gate';
import { useLayout } from '@/context/layout';
import { useTheme } from '@/hooks';

import { Tab } from './tab';
import type { ScreenStackProps, TabSetProps } from './types';

const PAGE = { headerShown: false, animation: 'slide_from_right' } as const;
const WIDE_PAGE = { headerShown: false, animation: 'none' } as const;
const OVERLAY = { headerShown: false, animation: 'none', presentation: 'transparentModal' } as const;

export function ScreenStack({ isOverlay }: ScreenStackProps): ReactNode {
  const { wide } = useLayout();
  const theme = useTheme();
  const base = theme.dark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: theme.page } }}>
      <Stack
        screenOptions={({ route }) => (isOverlay(route.name) ? OVERLAY : wide ? WIDE_PAGE : PAGE)}
        screenLayout={({ route, children }) => <HiddenGate params={route.params}>{children}</HiddenGate>}
      />
    </ThemeProvider>
  );
}

export function TabSet({ bar }: TabSetProps): ReactNode {
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ navigation, route, children }) => (
        <Tab navigation={navigation} routeKey={route.key}>
          {children}
        </Tab>
      )}
      tabBar={({ state }) => bar(state.routes[state.index].name)}
    />
  );
}
