import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';

import { TabBar } from './tab-bar';

export function Sections(): ReactNode {
  const { wide } = useLayout();
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ navigation, route, children }) => {
        // In the browser a tab that was left stays in the page, where the keyboard could reach it.
        const { index, routes } = navigation.getState();
        return <View style={routes[index].key === route.key ? styles.shown : styles.left}>{children}</View>;
      }}
      tabBar={({ state }) => !wide && <TabBar routeName={state.routes[state.index].name} />}
    />
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  left: Platform.OS === 'web' ? { display: 'none' } : { flex: 1 },
});
