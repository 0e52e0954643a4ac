import type { ReactNode } from 'react';

import { TimerDock } from '@/components/timers/timer-dock';
import { useLayout } from '@/context/layout';

import { TabSet } from './navigators';
import { TabBar } from './tab-bar';

export function Sections(): ReactNode {
  const { wide } = useLayout();
  return (
    <TabSet
      bar={(routeName) =>
        !wide && (
          <>
            <TimerDock />
            <TabBar routeName={routeName} />
          </>
        )
      }
    />
  );
}
