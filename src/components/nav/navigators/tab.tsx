import { useState, type ReactNode } from 'react';

import { TabShownContext, useCurrentPage } from '@/context/current-page';

interface TabProps {
  navigation: { getState(): { index: number; routes: { key: string }[] } };
  routeKey: string;
  children: ReactNode;
}

/** Lets the queries inside tell whether their tab is the one on show. */
export function Tab({ navigation, routeKey, children }: TabProps): ReactNode {
  const [isShown] = useState(() => (): boolean => {
    const { index, routes } = navigation.getState();
    return routes[index].key === routeKey && !useCurrentPage.getState().coversTabs;
  });
  return <TabShownContext value={isShown}>{children}</TabShownContext>;
}
