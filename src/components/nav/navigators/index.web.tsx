// The router's own views add headers, safe areas and animations, which the browser's screens have no use for.

import { sort } from 'd3-array';
import { Navigator, TabRouter } from 'expo-router';
import { Activity, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HiddenGate } from '@/components/nav/hidden-gate';
import { Box } from '@/components/ui/primitives';
import { PreloadedContext } from '@/context/current-page';

import { usePreloading, withAskedParams, type StackState } from './preloading.web';
import { Scene } from './scene.web';
import { Tab } from './tab';
import type { ScreenStackProps, TabSetProps } from './types';

const STACK = { UNSTABLE_router: withAskedParams };
const TAB_HISTORY = { backBehavior: 'fullHistory' } as const;

function StackScenes({ isOverlay }: ScreenStackProps): ReactNode {
  const { state, descriptors, describe, NavigationContent } = Navigator.useContext();
  // Dialogs come first, so that opening one doesn't make React move the larger pages.
  const preloaded = sort((state as StackState).preloadedRoutes, ({ name }) => !isOverlay(name));
  const routes = [...state.routes, ...preloaded];
  const page = state.routes.findLastIndex(({ name }) => !isOverlay(name));
  usePreloading(routes, page < state.index);
  return (
    <NavigationContent>
      <Box style={styles.scenes}>
        {routes.map((route, index) => (
          // A preloaded screen is drawn when there is time, and runs no effects until it is opened.
          <Activity key={route.key} mode={index > state.index ? 'hidden' : 'visible'}>
            <Scene focused={index === state.index} shown={index >= page}>
              <PreloadedContext value={index > state.index}>
                <HiddenGate params={route.params}>
                  {(descriptors[route.key] ?? describe(route, true)).render()}
                </HiddenGate>
              </PreloadedContext>
            </Scene>
          </Activity>
        ))}
      </Box>
    </NavigationContent>
  );
}

export function ScreenStack(props: ScreenStackProps): ReactNode {
  return (
    <Navigator routerOptions={STACK}>
      <StackScenes {...props} />
    </Navigator>
  );
}

function TabScenes({ bar }: TabSetProps): ReactNode {
  const { state, descriptors, navigation, NavigationContent } = Navigator.useContext();
  const current = state.routes[state.index];
  const [visited, setVisited] = useState([current.key]);
  if (!visited.includes(current.key)) setVisited([...visited, current.key]);
  return (
    <NavigationContent>
      <Box style={styles.scenes}>
        {state.routes.map(
          ({ key }) =>
            visited.includes(key) && (
              <Scene key={key} focused={key === current.key} shown={key === current.key}>
                <Tab navigation={navigation} routeKey={key}>
                  {descriptors[key].render()}
                </Tab>
              </Scene>
            ),
        )}
      </Box>
      {bar(current.name)}
    </NavigationContent>
  );
}

export function TabSet(props: TabSetProps): ReactNode {
  return (
    <Navigator router={TabRouter} routerOptions={TAB_HISTORY}>
      <TabScenes {...props} />
    </Navigator>
  );
}

const styles = StyleSheet.create({ scenes: { flex: 1, overflow: 'hidden' } });
