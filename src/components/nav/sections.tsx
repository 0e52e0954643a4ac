import { Tabs } from 'expo-router/js-tabs';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { TimerDock } from '@/components/timers/timer-dock';
import { TabShownContext } from '@/context/current-page';
import { useLayout } from '@/context/layout';

import { TabBar } from './tab-bar';

interface TabProps {
  navigation: { getState(): { index: number; routes: { key: string }[] } };
  routeKey: string;
  shown: boolean;
  children: ReactNode;
}

function isCurrent(navigation: TabProps['navigation'], routeKey: string): boolean {
  const { index, routes } = navigation.getState();
  return routes[index].key === routeKey;
}

/** In the browser a tab that was left stays in the page, where the keyboard could reach it unless it is hidden. */
function Tab({ navigation, routeKey, shown, children }: TabProps): ReactNode {
  const [isShown] = useState(() => () => isCurrent(navigation, routeKey));
  return (
    <TabShownContext value={isShown}>
      <View style={shown ? styles.shown : styles.left}>{children}</View>
    </TabShownContext>
  );
}

export function Sections(): ReactNode {
  const { wide } = useLayout();
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ navigation, route, children }) => (
        <Tab navigation={navigation} routeKey={route.key} shown={isCurrent(navigation, route.key)}>
          {children}
        </Tab>
      )}
      tabBar={({ state }) =>
        !wide && (
          <>
            <TimerDock />
            <TabBar routeName={state.routes[state.index].name} />
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  left: Platform.OS === 'web' ? { display: 'none' } : { flex: 1 },
});
