import type { ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { deferred } from '@/components/startup/deferred';
import { useTheme } from '@/hooks';
import { useShownTimers } from '@/hooks/use-timers';

const TimerCards = deferred('TimerCards');

/** How much of the page's foot the timers take on a phone. */
export const useDockHeight = create<number>(() => 0);

/** It has room of its own above the tab bar, so it covers nothing and moves no row. */
export function TimerDock(): ReactNode {
  const timers = useShownTimers();
  const { page } = useTheme();
  return (
    <View
      style={{ backgroundColor: page }}
      onLayout={({ nativeEvent }) => useDockHeight.setState(nativeEvent.layout.height)}
    >
      {timers.length > 0 && <TimerCards timers={timers} />}
    </View>
  );
}

export function SidebarTimers({ folded }: { folded: boolean }): ReactNode {
  const timers = useShownTimers();
  return timers.length > 0 && <TimerCards timers={timers} folded={folded} />;
}
